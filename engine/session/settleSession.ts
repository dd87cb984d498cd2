import differenceBy from "lodash/differenceBy";
import { scheduleBracket } from "@/engine/bracket/scheduleBracket";
import { getPlayerIds, hasPoints, isRotationCard } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { planRotation } from "@/engine/rotation/planRotation";
import type { Court, Lineup, Placement } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { isCheckedIn } from "./attendance";
import { isHoldWaiting, releaseHolds } from "./courtHolds";
import { getUsableCourts } from "./courts";
import {
  createCourtPlacement,
  createQueuePlacement,
  discardMatches,
  placeMatch,
} from "./placement";
import {
  filterEmptyCourts,
  getAvailableIds,
  getMatchesOnCourt,
  getQueuedMatches,
  getUnblockedMatches,
} from "./queue";
import { resolveConflicts } from "./resolveConflicts";
import {
  buildRotationMatch,
  discardRotationCards,
  discardStaleCards,
  getRotationCards,
  getValidCards,
  UP_FIRST_POSITION,
  UP_NEXT_POSITION,
} from "./rotationCards";

export function getOpenCourts(state: SessionState, { plan }: EngineContext): Court[] {
  const courts = getUsableCourts(state.courts, plan).filter((court) => court.status === "open");
  return filterEmptyCourts(state, courts);
}

/** A returned match at 0–0 is rebuilt like any card when a player leaves. One with points waits. */
function discardAbandonedMatches(state: SessionState, { stamp }: EngineContext): SessionState {
  const abandonedMatches = getQueuedMatches(state).filter(
    (match) =>
      match.placement.isReturned &&
      match.fixture === null &&
      !hasPoints(match) &&
      !getPlayerIds(match).every((playerId) => isCheckedIn(state, playerId)),
  );
  return discardMatches(state, abandonedMatches, stamp);
}

/** With no match in play, there is no finish left for a held court to wait for. */
function releaseIdleHolds(state: SessionState, { stamp }: EngineContext): SessionState {
  return getMatchesOnCourt(state).length === 0 ? releaseHolds(state, stamp) : state;
}

/** Starts returned and bracket matches, which go ahead of the rotation's cards. */
function startPriorityMatches(state: SessionState, context: EngineContext): SessionState {
  const matches = getUnblockedMatches(state).filter((match) => !isRotationCard(match));
  return getOpenCourts(state, context).reduce((nextState, court, index) => {
    const match = matches[index];
    if (!match) return nextState;
    // The queue fields stay, so that Undo can put the match back where it was.
    const { queuePos, isReturned, startedAt, endsAt } = match.placement;
    const placement = {
      ...createCourtPlacement(state.session, court.id, context),
      queuePos,
      isReturned,
      ...(startedAt !== null && { startedAt, endsAt }),
    };
    return placeMatch(nextState, match, placement, context.stamp);
  }, state);
}

function applyRotation(state: SessionState, context: EngineContext): SessionState {
  // During a hold no court fills, or the held court's four would move to a spare one.
  const courts = isHoldWaiting(state) ? [] : getOpenCourts(state, context);
  const availableIds = getAvailableIds(state);
  const plan = planRotation(
    state,
    { availableIds, openCourtCount: courts.length, ...getValidCards(state, availableIds) },
    context,
  );
  const buildMatches = (lineup: Lineup | null | undefined, placement: Placement) =>
    lineup ? [buildRotationMatch(state, lineup, placement, context.stamp)] : [];
  const matches = [
    ...courts.flatMap((court, index) =>
      buildMatches(plan.starts[index], createCourtPlacement(state.session, court.id, context)),
    ),
    ...buildMatches(plan.upFirst, createQueuePlacement(UP_FIRST_POSITION)),
    ...buildMatches(plan.upNext, createQueuePlacement(UP_NEXT_POSITION)),
  ];
  const replacedCards = differenceBy(getRotationCards(state), matches, (match) => match.id);
  return putMatches(discardMatches(state, replacedCards, context.stamp), matches);
}

/**
 * Brings a session to a legal state: removes conflicts, fills open courts and builds the cards.
 * It runs after each command and before each push. A second run changes nothing.
 */
export function settleSession(state: SessionState, context: EngineContext): SessionState {
  const { endedAt, playStartedAt, isLastGames } = state.session;
  let nextState = resolveConflicts(state, context);
  if (endedAt !== null) {
    return discardMatches(nextState, Object.values(nextState.liveMatches), context.stamp);
  }
  nextState = discardAbandonedMatches(nextState, context);
  nextState = discardStaleCards(nextState, context.stamp);
  nextState = scheduleBracket(nextState, context);
  nextState = releaseIdleHolds(nextState, context);
  if (playStartedAt === null || isLastGames) return discardRotationCards(nextState, context.stamp);
  return applyRotation(startPriorityMatches(nextState, context), context);
}
