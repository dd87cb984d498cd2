import { combineSlices, createAction, type Reducer } from "@reduxjs/toolkit";
import { accountSlice } from "./accountSlice";
import { deviceSlice } from "./deviceSlice";
import { feedbackSlice } from "./feedbackSlice";
import { planSlice } from "./planSlice";
import { preferencesSlice } from "./preferencesSlice";
import { storageSlice } from "./storageSlice";
import { syncSlice } from "./syncSlice";
import { upgradeSlice } from "./upgradeSlice";
import { watchSlice } from "./watchSlice";
import { workspaceSlice } from "./workspaceSlice";

const PERSISTED_SLICES = [
  accountSlice,
  deviceSlice,
  feedbackSlice,
  planSlice,
  preferencesSlice,
  watchSlice,
  workspaceSlice,
] as const;

export const PERSISTED_KEYS = PERSISTED_SLICES.map((slice) => slice.reducerPath);

const combinedReducer = combineSlices(...PERSISTED_SLICES, storageSlice, syncSlice, upgradeSlice);

export type RootState = ReturnType<typeof combinedReducer>;

export const allDataDeleted = createAction("root/allDataDeleted");

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(allDataDeleted.match(action) ? { storage: state?.storage } : state, action);
