import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Appearance = "system" | "light" | "dark";

export interface Preferences {
  isVoiceEnabled: boolean;
  /** A multiplier of the system's normal speech rate. */
  voiceRate: number;
  isSoundEnabled: boolean;
  isVibrationEnabled: boolean;
  appearance: Appearance;
}

const initialState: Preferences = {
  isVoiceEnabled: true,
  voiceRate: 1,
  isSoundEnabled: true,
  isVibrationEnabled: true,
  appearance: "system",
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectPreferences: (state) => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
