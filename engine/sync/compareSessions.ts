import { isRotationCard } from "@/engine/records/match";
import { UP_FIRST_POSITION } from "@/engine/session/rotationCards";
import type { SessionState } from "@/types/session";

/** True if settling dropped or moved a match that players were told about. "Up next" is a forecast. */
export function hasRepairedMatch(before: SessionState, after: SessionState): boolean {
  if (after.session.endedAt !== null) return false;
  return Object.values(before.liveMatches).some((match) => {
    const { state, courtId, queuePos } = match.placement;
    const settledMatch = after.liveMatches[match.id];
    if (settledMatch) return state === "onCourt" && settledMatch.placement.courtId !== courtId;
    return !isRotationCard(match) || queuePos === UP_FIRST_POSITION;
  });
}

/** True if nothing but live scores differs. It reads no history. */
export function isScoreOnlyChange(before: SessionState, after: SessionState): boolean {
  const matches = Object.values(after.liveMatches);
  return (
    before.session === after.session &&
    before.sessionPlayers === after.sessionPlayers &&
    before.courts === after.courts &&
    before.partnerLocks === after.partnerLocks &&
    before.pastMatches === after.pastMatches &&
    before.discardedMatches === after.discardedMatches &&
    before.cloud.sharedUntil === after.cloud.sharedUntil &&
    matches.every((match) => match.placement === before.liveMatches[match.id]?.placement)
  );
}
