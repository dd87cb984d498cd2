import { isFeatureAllowed } from "@/engine/plan/limits";
import { putMatches } from "@/engine/records/putMatches";
import { updateRecord } from "@/engine/records/writeRecord";
import { isTimeUp } from "@/engine/scoring/score";
import type { CourtId, Match, Placement, Session, Stamp } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { MINUTE_MS } from "@/utils/time";
import { getQueuePositions } from "./queue";

const EMPTY_PLACEMENT: Omit<Placement, "state"> = {
  courtId: null,
  queuePos: null,
  isReturned: false,
  startedAt: null,
  endsAt: null,
  startedByMatchId: null,
};

export function createQueuePlacement(queuePos: number): Placement {
  return { ...EMPTY_PLACEMENT, state: "queued", queuePos };
}

export function createCourtPlacement(
  { matchMinutes }: Session,
  courtId: CourtId,
  { now, plan }: EngineContext,
): Placement {
  const isTimed = matchMinutes !== null && isFeatureAllowed(plan, "timedMatches");
  const endsAt = isTimed ? now + matchMinutes * MINUTE_MS : null;
  return { ...EMPTY_PLACEMENT, state: "onCourt", courtId, startedAt: now, endsAt };
}

export function updatePlacement(match: Match, placement: Placement, stamp: Stamp): Match {
  const isStarting = placement.state === "onCourt" && match.placement.state !== "onCourt";
  return updateRecord(
    match,
    { placement, startCount: match.startCount + Number(isStarting) },
    stamp,
  );
}

export function placeMatch(
  state: SessionState,
  match: Match,
  placement: Placement,
  stamp: Stamp,
): SessionState {
  return putMatches(state, [updatePlacement(match, placement, stamp)]);
}

export function discardMatches(state: SessionState, matches: Match[], stamp: Stamp): SessionState {
  const discardedMatches = matches.map((match) =>
    // The court and start stay, for a result that another device may still deliver.
    updateRecord(match, { placement: { ...match.placement, state: "discarded" } }, stamp),
  );
  return putMatches(state, discardedMatches);
}

/** Puts `match` at the front of the queue with its live score. */
export function returnMatchToQueue(
  state: SessionState,
  match: Match,
  context: EngineContext,
): SessionState {
  const queuePos = Math.min(0, ...getQueuePositions(state)) - 1;
  const placement = { ...createQueuePlacement(queuePos), isReturned: true };
  // An expired clock is kept: with a new one, the match's time-up score would be refused.
  if (isTimeUp(match.placement, context.now)) {
    placement.startedAt = match.placement.startedAt;
    placement.endsAt = match.placement.endsAt;
  }
  return placeMatch(state, match, placement, context.stamp);
}
