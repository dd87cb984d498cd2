import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { SyncedRecord } from "@/types/records";
import type { SessionState } from "@/types/session";

export const hasUnsentRecords = memoizeByIdentity(
  (collection: Record<string, SyncedRecord> | SyncedRecord[]) =>
    Object.values(collection).some((record) => record.syncState !== "clean"),
);

export function hasUnsentChanges(state: SessionState): boolean {
  const { session, cloud: _cloud, ...collections } = state;
  return session.syncState !== "clean" || Object.values(collections).some(hasUnsentRecords);
}
