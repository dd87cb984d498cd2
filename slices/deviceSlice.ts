import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Stamp } from "@/types/records";
import { playersSaved, sessionSaved } from "./workspaceSlice";

export interface DeviceState {
  /** Breaks ties between stamps. Empty until the first edit. */
  deviceId: string;
  /** The highest stamp written or received. */
  lastStamp: Stamp;
}

const initialState: DeviceState = { deviceId: "", lastStamp: "" };

function raiseLastStamp(state: DeviceState, stamp: Stamp = ""): void {
  if (stamp > state.lastStamp) state.lastStamp = stamp;
}

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceIdAssigned(state, action: PayloadAction<string>) {
      state.deviceId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionSaved, (state, action) => raiseLastStamp(state, action.payload.stamp))
      .addCase(playersSaved, (state, action) => raiseLastStamp(state, action.payload.stamp));
  },
});

export const { deviceIdAssigned } = deviceSlice.actions;
