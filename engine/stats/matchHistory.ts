import type { FinishedMatch, Match } from "@/types/records";

export interface HistoryEntry {
  match: FinishedMatch;
  /** From 1 in finish order, as in the exports. Null for a match that was struck out. */
  matchNumber: number | null;
}

function hasResult(match: Match): match is FinishedMatch {
  return match.result !== null;
}

/** Every match with a result, struck ones included, newest first. */
export function getMatchHistory(pastMatches: Match[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let matchCount = 0;
  for (const match of pastMatches.filter(hasResult)) {
    if (!match.result.isStruck) matchCount += 1;
    entries.push({ match, matchNumber: match.result.isStruck ? null : matchCount });
  }
  return entries.reverse();
}
