import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { FinishedMatch, Match, PlayerId } from "@/types/records";
import { getPlayerIds, isFinished } from "./match";

const groupMatchesByPlayer = memoizeByIdentity((pastMatches: Match[]) => {
  const matchesByPlayer = new Map<PlayerId, Match[]>();
  for (const match of pastMatches) {
    for (const playerId of getPlayerIds(match)) {
      const matches = matchesByPlayer.get(playerId);
      if (matches) matches.push(match);
      else matchesByPlayer.set(playerId, [match]);
    }
  }
  return matchesByPlayer;
});

/** Every turn the player has had, oldest first, struck and called-off matches included. */
export function getPlayerMatches(pastMatches: Match[], playerId: PlayerId): Match[] {
  return groupMatchesByPlayer(pastMatches).get(playerId) ?? [];
}

/** The matches whose results count, oldest first. */
export const getFinishedMatches = memoizeByIdentity((pastMatches: Match[]): FinishedMatch[] =>
  pastMatches.filter(isFinished),
);

export function getUndoableMatch(pastMatches: Match[]): FinishedMatch | null {
  return pastMatches.findLast(isFinished) ?? null;
}
