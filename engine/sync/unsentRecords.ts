import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { SyncedRecord } from "@/types/records";
import type { SessionState } from "@/types/session";

import { putSessionRecords, type RecordCollection, type SessionRecords } from "./sessionRecords";

/** Cached per collection, so that after a score tap only the live matches are scanned again. */
export const filterUnsent = memoizeByIdentity((collection: RecordCollection) =>
  Object.values(collection).filter((record) => record.syncState !== "clean"),
) as <T extends SyncedRecord>(collection: RecordCollection<T>) => T[];

export function hasUnsentRecords(collection: RecordCollection): boolean {
  return filterUnsent(collection).length > 0;
}

export function hasUnsentChanges(state: SessionState): boolean {
  const { session, cloud: _cloud, ...collections } = state;
  return session.syncState !== "clean" || Object.values(collections).some(hasUnsentRecords);
}

export function getUnsentRecords(state: SessionState): SessionRecords {
  return {
    session: state.session.syncState === "clean" ? null : state.session,
    sessionPlayers: filterUnsent(state.sessionPlayers),
    courts: filterUnsent(state.courts),
    partnerLocks: filterUnsent(state.partnerLocks),
    matches: [state.liveMatches, state.pastMatches, state.discardedMatches].flatMap(filterUnsent),
  };
}

function markDirty<T extends SyncedRecord>(record: T): T {
  return record.syncState === "dirty" ? record : { ...record, syncState: "dirty" };
}

export function markRecordsDirty(state: SessionState, records: SessionRecords): SessionState {
  return putSessionRecords(state, {
    session: records.session && markDirty(records.session),
    sessionPlayers: records.sessionPlayers.map(markDirty),
    courts: records.courts.map(markDirty),
    partnerLocks: records.partnerLocks.map(markDirty),
    matches: records.matches.filter((match) => match.syncState !== "dirty").map(markDirty),
  });
}

/** For a session whose cloud copy the server has deleted: the next push sends every record. */
export function markSessionUnsent(state: SessionState): SessionState {
  const { liveMatches, pastMatches, discardedMatches } = state;
  const dirtyState = markRecordsDirty(state, {
    session: state.session,
    sessionPlayers: Object.values(state.sessionPlayers),
    courts: Object.values(state.courts),
    partnerLocks: Object.values(state.partnerLocks),
    matches: [...Object.values(liveMatches), ...pastMatches, ...Object.values(discardedMatches)],
  });
  return { ...dirtyState, cloud: { ...state.cloud, cursor: 0 } };
}
