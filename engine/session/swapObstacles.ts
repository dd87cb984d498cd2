import { getBracketPlayerIds } from "@/engine/bracket/progress";
import { getPlayerIds } from "@/engine/records/match";
import type { Match, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { isCheckedIn } from "./attendance";
import { getActivePartners } from "./partnerLocks";
import { getAvailableIds, getMatchesOnCourt, getUnblockedMatches } from "./queue";

export type SwapObstacle = "notCheckedIn" | "inBracket" | "reserved" | "locked";

/** The cards that wait only for a court, in queue order, followed by the matches on court. */
export function getCurrentMatches(state: SessionState): Match[] {
  return [...getUnblockedMatches(state), ...getMatchesOnCourt(state)];
}

/** Returns a function that gives the reason why a player cannot be swapped, or null. */
export function createSwapObstacleFinder(state: SessionState) {
  const matches = getCurrentMatches(state);
  const bracketIds = new Set([
    ...getBracketPlayerIds(state),
    ...matches.filter(({ fixture }) => fixture !== null).flatMap(getPlayerIds),
  ]);
  const unreservedIds = new Set([...matches.flatMap(getPlayerIds), ...getAvailableIds(state)]);
  const partners = getActivePartners(state);

  return (playerId: PlayerId): SwapObstacle | null => {
    if (!isCheckedIn(state, playerId)) return "notCheckedIn";
    if (bracketIds.has(playerId)) return "inBracket";
    if (!unreservedIds.has(playerId)) return "reserved";
    return partners.has(playerId) ? "locked" : null;
  };
}
