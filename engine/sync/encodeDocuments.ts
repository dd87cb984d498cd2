import { getMatchStatus } from "@/engine/records/match";
import { getSessionStatus } from "@/engine/records/session";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import type { SessionPush } from "@/types/cloud";
import type { SyncedRecord, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";

import { getUnsentRecords } from "./unsentRecords";

export function encodeRecord<T extends SyncedRecord>({ syncState, ...fields }: T, ownerId: string) {
  return { ...fields, ownerId };
}

/** Encodes the session and the records that `preparePush` marked, as the revision after the cursor. */
export function encodePush(state: SessionState, ownerId: string, now: Timestamp): SessionPush {
  const records = getUnsentRecords(state);
  const encodeDocument = <T extends SyncedRecord>(record: T) => ({
    ...encodeRecord(record, ownerId),
    revision: state.cloud.cursor + 1,
  });

  return {
    session: {
      ...encodeDocument(state.session),
      ...getQueueDigest(state),
      status: getSessionStatus(state.session),
      updatedAt: now,
      liveMatchIds: Object.keys(state.liveMatches),
    },
    sessionPlayers: records.sessionPlayers.map(encodeDocument),
    courts: records.courts.map(encodeDocument),
    partnerLocks: records.partnerLocks.map(encodeDocument),
    matches: records.matches
      .filter((match) => match.syncState === "dirty")
      .map((match) => ({ ...encodeDocument(match), status: getMatchStatus(match) })),
  };
}
