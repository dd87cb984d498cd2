import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import { isRotationCard } from "@/engine/records/match";
import { UP_FIRST_POSITION } from "@/engine/session/rotationCards";
import type { SyncedRecord } from "@/types/records";
import type { SessionState } from "@/types/session";

import type { RecordCollection } from "./sessionRecords";

const LINEUP_COLLECTIONS = ["sessionPlayers", "courts", "partnerLocks", "pastMatches"] as const;

/** Each edit replaces a record's `stamps` object. A change of `syncState` alone keeps it. */
export function hasSameEdits(first?: SyncedRecord, second?: SyncedRecord): boolean {
  return first?.stamps === second?.stamps;
}

/** Cached per pair, so that the score taps after a push do not each scan the history. */
const getEditComparator = memoizeByIdentity((first: RecordCollection) =>
  memoizeByIdentity((second: RecordCollection): boolean => {
    const firstRecords = Object.values(first);
    const secondRecords = Object.values(second);
    return (
      firstRecords.length === secondRecords.length &&
      firstRecords.every((record, index) => hasSameEdits(record, secondRecords[index]))
    );
  }),
);

/** True if the states differ only in sync bookkeeping and in the live scores of matches on court. */
export function hasSameLineups(first: SessionState, second: SessionState): boolean {
  const matches = Object.values(first.liveMatches);
  return (
    hasSameEdits(first.session, second.session) &&
    LINEUP_COLLECTIONS.every(
      (key) => first[key] === second[key] || getEditComparator(first[key])(second[key]),
    ) &&
    matches.length === Object.keys(second.liveMatches).length &&
    matches.every((match) => {
      const other = second.liveMatches[match.id];
      return match.placement.state === "onCourt"
        ? match.placement === other?.placement
        : hasSameEdits(match, other);
    })
  );
}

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
