import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * `off`: nothing syncs, because the organizer is signed out, or on free with no live link.
 * `paused`: the cloud is unreachable or refuses, and sync is being retried.
 */
export type SyncStatus = "off" | "paused" | "syncing" | "synced";

const initialState: { status: SyncStatus } = { status: "off" };

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<SyncStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectSyncStatus: (state) => state.status,
  },
});

export const { syncStatusChanged } = syncSlice.actions;
export const { selectSyncStatus } = syncSlice.selectors;
