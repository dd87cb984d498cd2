import type { Match } from "@/types/records";

interface IndexState {
  pastMatches: Match[];
  groups: Map<string, Match[]>;
}

const NO_MATCHES: Match[] = [];

function getCommonPrefixLength(first: Match[], second: Match[]): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

/**
 * Returns a lookup of the past matches that have a given key, oldest first. A finish or an undo
 * changes only the end of the history, so only that end is indexed again. `getKeys` must return
 * distinct keys. The arrays that the lookup returns are never mutated.
 */
export function createHistoryIndex(getKeys: (match: Match) => string[]) {
  // Keyed by a history's first match, which tells one session's history from another's.
  const indexStates = new WeakMap<Match, IndexState>();

  function updateIndex(index: IndexState, pastMatches: Match[]): void {
    const { groups } = index;
    const prefixLength = getCommonPrefixLength(index.pastMatches, pastMatches);
    for (const match of index.pastMatches.slice(prefixLength)) {
      for (const key of getKeys(match)) groups.set(key, (groups.get(key) ?? []).slice(0, -1));
    }
    for (const match of pastMatches.slice(prefixLength)) {
      for (const key of getKeys(match)) groups.set(key, [...(groups.get(key) ?? []), match]);
    }
    index.pastMatches = pastMatches;
  }

  return function getMatches(pastMatches: Match[], key: string): Match[] {
    const firstMatch = pastMatches[0];
    if (!firstMatch) return NO_MATCHES;
    let index = indexStates.get(firstMatch);
    if (!index) {
      index = { pastMatches: [], groups: new Map() };
      indexStates.set(firstMatch, index);
    }
    if (index.pastMatches !== pastMatches) updateIndex(index, pastMatches);
    return index.groups.get(key) ?? NO_MATCHES;
  };
}
