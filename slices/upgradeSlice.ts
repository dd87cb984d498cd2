import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PaidFeature } from "@/types/session";

export interface UpgradeState {
  isOpen: boolean;
  /** The paid feature that opened the sheet, or null when it was opened from Settings. */
  feature: PaidFeature | null;
}

const initialState: UpgradeState = { isOpen: false, feature: null };

export const upgradeSlice = createSlice({
  name: "upgrade",
  initialState,
  reducers: {
    upgradeOpened: (_state, action: PayloadAction<PaidFeature | null>) => ({
      isOpen: true,
      feature: action.payload,
    }),
    upgradeClosed(state) {
      state.isOpen = false;
    },
  },
});

export const { upgradeOpened, upgradeClosed } = upgradeSlice.actions;
