import { hasPoints } from "@/engine/records/match";
import type { Match, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { MINUTE_MS } from "@/utils/time";
import { getMatchesOnCourt } from "./queue";

// Many organizers enter only final scores, so 0–0 alone does not show that play has not begun.
const MAX_MATCH_AGE_MS = 2 * MINUTE_MS;

/** Open-play matches whose players are still walking on, and that can be taken back at no loss. */
export function getJustCalledMatches(
  state: Pick<SessionState, "liveMatches">,
  now: Timestamp,
): Match[] {
  return getMatchesOnCourt(state).filter(
    (match) =>
      match.fixture === null &&
      !match.placement.isReturned &&
      !hasPoints(match) &&
      now - (match.placement.startedAt ?? now) <= MAX_MATCH_AGE_MS,
  );
}

/** The just-called matches that a finish put on court. A hold takes these back. */
export function getJustCalledRefills(
  state: Pick<SessionState, "liveMatches">,
  now: Timestamp,
): Match[] {
  return getJustCalledMatches(state, now).filter(
    ({ placement }) => placement.startedByMatchId !== null,
  );
}
