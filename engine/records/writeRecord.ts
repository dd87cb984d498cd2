import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import type { RecordFields, Stamp, SyncedRecord } from "@/types/records";

export function createRecord<Fields extends object>(
  id: string,
  fields: Fields,
  stamp: Stamp,
): Fields & SyncedRecord {
  return { id, ...fields, stamps: mapValues(fields, () => stamp), syncState: "new" };
}

/**
 * Writes and stamps the fields of `changes` that differ from the record's, and returns `record`
 * itself when none does. An unchanged field keeps its stamp, so it cannot override another
 * device's edit.
 */
export function updateRecord<T extends SyncedRecord>(
  record: T,
  changes: Partial<RecordFields<T>>,
  stamp: Stamp,
): T {
  const changedFields = pickBy(
    changes,
    (value, field) => !isEqual(value, record[field as keyof T]),
  );
  if (Object.keys(changedFields).length === 0) return record;
  return {
    ...record,
    ...changedFields,
    stamps: { ...record.stamps, ...mapValues(changedFields, () => stamp) },
    syncState: record.syncState === "new" ? "new" : "dirty",
  };
}

/** Adds or replaces `records` by id, and returns `collection` itself when nothing changes. */
export function putRecords<T extends SyncedRecord>(
  collection: Record<string, T>,
  records: T[],
): Record<string, T> {
  if (records.every((record) => collection[record.id] === record)) return collection;
  const nextCollection = { ...collection };
  for (const record of records) nextCollection[record.id] = record;
  return nextCollection;
}
