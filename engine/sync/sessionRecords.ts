import { putMatches } from "@/engine/records/putMatches";
import { putRecords } from "@/engine/records/writeRecord";
import type {
  Court,
  Match,
  PartnerLock,
  Session,
  SessionPlayer,
  SyncedRecord,
} from "@/types/records";
import type { SessionState } from "@/types/session";

export type RecordCollection<T = SyncedRecord> = Record<string, T> | T[];

/** Some of a session's records, grouped by their cloud collection. */
export interface SessionRecords {
  session: Session | null;
  sessionPlayers: SessionPlayer[];
  courts: Court[];
  partnerLocks: PartnerLock[];
  matches: Match[];
}

export const NO_RECORDS: SessionRecords = {
  session: null,
  sessionPlayers: [],
  courts: [],
  partnerLocks: [],
  matches: [],
};

export function flattenSessionRecords({ session, ...collections }: SessionRecords): SyncedRecord[] {
  const records = Object.values(collections).flat();
  return session ? [session, ...records] : records;
}

/** Adds or replaces `records`, and returns `state` itself if it already holds them all. */
export function putSessionRecords(state: SessionState, records: SessionRecords): SessionState {
  const session = records.session ?? state.session;
  const sessionPlayers = putRecords(state.sessionPlayers, records.sessionPlayers);
  const courts = putRecords(state.courts, records.courts);
  const partnerLocks = putRecords(state.partnerLocks, records.partnerLocks);
  const isUnchanged =
    session === state.session &&
    sessionPlayers === state.sessionPlayers &&
    courts === state.courts &&
    partnerLocks === state.partnerLocks;

  return putMatches(
    isUnchanged ? state : { ...state, session, sessionPlayers, courts, partnerLocks },
    records.matches,
  );
}
