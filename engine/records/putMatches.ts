import omitBy from "lodash/omitBy";
import sortedIndexBy from "lodash/sortedIndexBy";
import type { Match, MatchId } from "@/types/records";
import type { SessionState } from "@/types/session";
import { getChainMatches } from "./history";
import { getChainId, getEndStamp } from "./match";
import { putRecords } from "./writeRecord";

type MatchCollection = "live" | "past" | "discarded" | "none";

function getCollection(match: Match): MatchCollection {
  if (match.result || match.placement.state === "calledOff") return "past";
  if (match.placement.state !== "discarded") return "live";
  // A match that was never pushed needs no tombstone.
  return match.syncState === "new" ? "none" : "discarded";
}

function updateCollection(
  stored: Record<MatchId, Match>,
  collection: MatchCollection,
  matches: Match[],
): Record<MatchId, Match> {
  const members = matches.filter((match) => getCollection(match) === collection);
  const removedIds = new Set(
    matches
      .filter((match) => match.id in stored && getCollection(match) !== collection)
      .map((match) => match.id),
  );
  const retained = removedIds.size > 0 ? omitBy(stored, ({ id }) => removedIds.has(id)) : stored;
  return putRecords(retained, members);
}

function getSortKey(match: Match): string {
  return `${getEndStamp(match)} ${match.id}`;
}

function updatePastMatches(stored: Match[], matches: Match[]): Match[] {
  const members = matches.filter((match) => getCollection(match) === "past");
  const replacedMatches = matches.flatMap((match) =>
    getChainMatches(stored, getChainId(match)).filter(({ id }) => id === match.id),
  );
  if (members.length === 0 && replacedMatches.length === 0) return stored;

  const pastMatches = [...stored];
  for (const match of replacedMatches) pastMatches.splice(pastMatches.lastIndexOf(match), 1);
  for (const match of members) {
    pastMatches.splice(sortedIndexBy(pastMatches, match, getSortKey), 0, match);
  }
  return pastMatches;
}

/**
 * Stores each match, by id, in the collection that its result and placement call for. Ids in
 * `matches` must be distinct. A collection that does not change keeps its identity.
 */
export function putMatches(state: SessionState, matches: Match[]): SessionState {
  const changedMatches = matches.filter((match) => state.liveMatches[match.id] !== match);
  if (changedMatches.length === 0) return state;
  return {
    ...state,
    liveMatches: updateCollection(state.liveMatches, "live", changedMatches),
    pastMatches: updatePastMatches(state.pastMatches, changedMatches),
    discardedMatches: updateCollection(state.discardedMatches, "discarded", changedMatches),
  };
}
