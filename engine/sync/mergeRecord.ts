import pick from "lodash/pick";

import type { Match, Stamp, SyncedRecord } from "@/types/records";

/** Positive if the local value of `field` wins, negative if the remote one does, else 0. */
type FieldComparator<T> = (local: T, remote: T, field: string) => number;

const METADATA_FIELDS: string[] = ["id", "stamps", "syncState"] satisfies (keyof SyncedRecord)[];
const IMMUTABLE_MATCH_FIELDS: string[] = [
  "teamA",
  "teamB",
  "fixture",
  "originalId",
] satisfies (keyof Match)[];

const compareStamps: FieldComparator<SyncedRecord> = (local, remote, field) => {
  const localStamp = local.stamps[field] ?? "";
  const remoteStamp = remote.stamps[field] ?? "";
  if (localStamp === remoteStamp) return 0;
  return localStamp > remoteStamp ? 1 : -1;
};

/**
 * Merges a record from the cloud into the local copy, and returns `local` itself if nothing changes.
 * A record becomes clean once the cloud has all of its edits. A clean record never becomes dirty.
 */
export function mergeRecord<T extends SyncedRecord>(
  local: T | undefined,
  remote: T,
  compareField: FieldComparator<T> = compareStamps,
): T {
  if (!local) return remote;
  const fields = Object.keys(remote).filter((field) => !METADATA_FIELDS.includes(field));
  const remoteFields = fields.filter((field) => compareField(local, remote, field) < 0);
  const hasUnsentEdits =
    local.syncState !== "clean" && fields.some((field) => compareField(local, remote, field) > 0);
  const syncState = hasUnsentEdits ? "dirty" : "clean";

  if (remoteFields.length === 0) {
    return syncState === local.syncState ? local : { ...local, syncState };
  }
  return {
    ...local,
    ...pick(remote, remoteFields),
    stamps: { ...local.stamps, ...pick(remote.stamps, remoteFields) },
    syncState,
  };
}

const compareMatchField: FieldComparator<Match> = (local, remote, field) => {
  if (IMMUTABLE_MATCH_FIELDS.includes(field)) return 0;
  // A device that still sees the match as a card must not take it off court by rebuilding the card.
  const isPlacementField = field === "placement" || field === "startCount";
  if (isPlacementField && local.startCount !== remote.startCount) {
    return local.startCount - remote.startCount;
  }
  return compareStamps(local, remote, field);
};

export function mergeMatch(local: Match | undefined, remote: Match): Match {
  return mergeRecord(local, remote, compareMatchField);
}

export function mergeRecords<T extends SyncedRecord>(
  collection: Record<string, T>,
  remoteRecords: T[],
): T[] {
  return remoteRecords.map((remote) => mergeRecord(collection[remote.id], remote));
}

export function getHighestStamp(records: SyncedRecord[]): Stamp {
  return records
    .flatMap((record) => Object.values(record.stamps))
    .reduce((highest, stamp) => (stamp > highest ? stamp : highest), "");
}
