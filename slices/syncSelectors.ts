import { createSelector } from "@reduxjs/toolkit";

import { isFeatureAllowed } from "@/engine/plan/limits";
import { hasUnsentChanges, hasUnsentRecords } from "@/engine/sync/unsentRecords";
import type { SessionId, Timestamp } from "@/types/records";
import type { SessionCloudState } from "@/types/session";

import { selectPlan } from "./planSlice";
import type { RootState } from "./rootReducer";
import { selectSyncStatus, type SyncStatus } from "./syncSlice";
import { selectSession, selectWorkspace } from "./workspaceSelectors";

/** True if the whole workspace syncs. Otherwise only a session with a live link does. */
export function selectHasFullSync(state: RootState): boolean {
  return state.account.user !== null && isFeatureAllowed(selectPlan(state), "cloudSync");
}

const selectArchivedSharedUntil = createSelector(
  [(state: RootState) => selectWorkspace(state).archived],
  (archived) => Math.max(0, ...Object.values(archived).map((entry) => entry.sharedUntil ?? 0)),
);

/** When the workspace's last live link lapses, or 0 if it has none. */
export function selectLatestSharedUntil(state: RootState): Timestamp {
  const sessions = Object.values(selectWorkspace(state).sessions);
  const expiries = sessions.map(({ cloud }) => cloud.sharedUntil ?? 0);
  return Math.max(selectArchivedSharedUntil(state), ...expiries);
}

/** The uid whose data syncs, or null if nothing does. */
export function selectSyncOwnerId(state: RootState): string | null {
  const { user } = state.account;
  return user && (selectHasFullSync(state) || selectLatestSharedUntil(state) > 0) ? user.uid : null;
}

/** The status of one session, or of the whole workspace if `sessionId` is null. */
export function selectSessionSyncStatus(state: RootState, sessionId: SessionId | null): SyncStatus {
  const isShared =
    sessionId !== null && Boolean(selectSession(state, sessionId)?.cloud.sharedUntil);
  return selectHasFullSync(state) || isShared ? selectSyncStatus(state) : "off";
}

/** True if data that is meant to sync has not reached the cloud yet. */
export function selectHasUnsentChanges(state: RootState): boolean {
  const { players, sessions, archived } = selectWorkspace(state);
  const hasFullSync = selectHasFullSync(state);
  const isSynced = (cloud: SessionCloudState) => hasFullSync || cloud.sharedUntil !== null;
  return (
    (hasFullSync && hasUnsentRecords(players)) ||
    Object.values(sessions).some(
      (session) => isSynced(session.cloud) && hasUnsentChanges(session),
    ) ||
    Object.values(archived).some(
      (entry) => isSynced(entry) && entry.hasUnsentChanges && !sessions[entry.summary.id],
    )
  );
}
