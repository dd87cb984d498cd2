import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PlayerId } from "@/types/records";

/** A spectator's "That's me" choice for one live link. */
interface OnDeckWatch {
  shareCode: string;
  playerId: PlayerId;
  /** The turn of the latest on-deck alert. It is persisted so that a reload does not repeat it. */
  alertedTurnKey: string | null;
}

interface WatchState {
  /** Newest first. */
  watches: OnDeckWatch[];
}

const MAX_WATCH_COUNT = 10;

const initialState: WatchState = { watches: [] };

export const watchSlice = createSlice({
  name: "watch",
  initialState,
  reducers: {
    watchStarted(state, action: PayloadAction<{ shareCode: string; playerId: PlayerId }>) {
      const { shareCode, playerId } = action.payload;
      if (selectWatch({ watch: state }, shareCode)?.playerId === playerId) return;
      const otherWatches = state.watches.filter((watch) => watch.shareCode !== shareCode);
      const newWatch = { shareCode, playerId, alertedTurnKey: null };
      state.watches = [newWatch, ...otherWatches].slice(0, MAX_WATCH_COUNT);
    },
    watchStopped(state, action: PayloadAction<{ shareCode: string }>) {
      state.watches = state.watches.filter((watch) => watch.shareCode !== action.payload.shareCode);
    },
    turnAlerted(state, action: PayloadAction<{ shareCode: string; turnKey: string }>) {
      const watch = selectWatch({ watch: state }, action.payload.shareCode);
      if (watch) watch.alertedTurnKey = action.payload.turnKey;
    },
  },
});

export const { watchStarted, watchStopped, turnAlerted } = watchSlice.actions;

export function selectWatch(state: { watch: WatchState }, shareCode: string): OnDeckWatch | null {
  return state.watch.watches.find((watch) => watch.shareCode === shareCode) ?? null;
}
