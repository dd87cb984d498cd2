import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SessionId } from "@/types/records";

export type LoadStatus = "loading" | "loaded" | "failed" | "newerFormat";

export interface StorageState {
  loadStatus: LoadStatus;
  isSaveFailing: boolean;
  isArchiveFailing: boolean;
  /** How many screens and jobs use each session. One in use stays out of the archive. */
  openCounts: Record<SessionId, number>;
}

const initialState: StorageState = {
  loadStatus: "loading",
  isSaveFailing: false,
  isArchiveFailing: false,
  openCounts: {},
};

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    loadSettled(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
    saveSettled(state, action: PayloadAction<{ isFailed: boolean }>) {
      state.isSaveFailing = action.payload.isFailed;
    },
    archiveFailed(state) {
      state.isArchiveFailing = true;
    },
    archiveRetried(state) {
      state.isArchiveFailing = false;
    },
    sessionOpened(state, { payload: sessionId }: PayloadAction<SessionId>) {
      state.openCounts[sessionId] = (state.openCounts[sessionId] ?? 0) + 1;
    },
    sessionClosed(state, { payload: sessionId }: PayloadAction<SessionId>) {
      const count = (state.openCounts[sessionId] ?? 0) - 1;
      if (count > 0) state.openCounts[sessionId] = count;
      else delete state.openCounts[sessionId];
    },
  },
});

export const {
  loadSettled,
  saveSettled,
  archiveFailed,
  archiveRetried,
  sessionOpened,
  sessionClosed,
} = storageSlice.actions;
