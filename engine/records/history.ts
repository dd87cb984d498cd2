import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { FinishedMatch, Match } from "@/types/records";
import { createHistoryIndex } from "./historyIndex";
import { getChainId, getPlayerIds, isFinished } from "./match";

/** Every turn a player has had, oldest first, struck and called-off matches included. */
export const getPlayerMatches = createHistoryIndex(getPlayerIds);

/** The past matches with a given chain id: one match, or substitutions of it. */
export const getChainMatches = createHistoryIndex((match) => [getChainId(match)]);

const getMatchesByKind = createHistoryIndex((match) => (match.originalId ? ["substitution"] : []));

export function getSubstitutions(pastMatches: Match[]): Match[] {
  return getMatchesByKind(pastMatches, "substitution");
}

/** The matches whose results count, oldest first. */
export const getFinishedMatches = memoizeByIdentity((pastMatches: Match[]): FinishedMatch[] =>
  pastMatches.filter(isFinished),
);

export function getUndoableMatch(pastMatches: Match[]): FinishedMatch | null {
  return pastMatches.findLast(isFinished) ?? null;
}
