import { configureStore, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { persistReducer, persistStore, REHYDRATE } from "redux-persist";
import { createArchiveMiddleware } from "@/services/storage/archiver";
import { getFormatVersion, MIGRATIONS, type Migration } from "@/services/storage/format";
import { createPagedStorage, type KeyValueStore } from "@/services/storage/pagedStorage";
import { createSessionArchive } from "@/services/storage/sessionArchive";
import { createStateStorage } from "@/services/storage/stateStorage";
import { createPlanMiddleware } from "@/slices/planMiddleware";
import { PERSISTED_KEYS, rootReducer, type RootState } from "@/slices/rootReducer";
import { loadSettled, saveSettled } from "@/slices/storageSlice";
import type { Timestamp } from "@/types/records";
import type { FileStore, SessionArchive } from "@/types/workspace";

const PERSIST_KEY = "root";

interface Generators {
  now: () => Timestamp;
  createId: () => string;
  createShareCode: () => string;
}

export interface StoreDependencies extends Generators {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}

export interface ThunkExtra extends Generators {
  archive: SessionArchive;
  saveState: () => Promise<void>;
}

export function createAppStore(
  { keyValueStore, fileStore, ...generators }: StoreDependencies,
  migrations: Migration[] = MIGRATIONS,
) {
  const archive = createSessionArchive(fileStore, migrations);
  const { loadState, saveState, getLoadStatus } = createStateStorage({
    pagedStorage: createPagedStorage(keyValueStore, generators.createId),
    migrations,
    onSaveSettled: (outcome): void => {
      if (outcome.isFailed !== store.getState().storage.isSaveFailing) {
        store.dispatch(saveSettled(outcome));
      }
    },
  });

  const persistConfig = {
    key: PERSIST_KEY,
    version: getFormatVersion(migrations),
    whitelist: PERSISTED_KEYS,
    // The default gives up on a slow read after 5 s and starts from empty state.
    timeout: 0,
    // The storage takes the state as an object, so that it can write only the pages that changed.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: loadState,
      setItem: (_key: string, state: object) => saveState(state),
      removeItem: () => Promise.reject(new Error("Use deleteAllData instead of persistor.purge")),
    },
  };
  const extraArgument: ThunkExtra = { ...generators, archive, saveState };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on every action, which takes frames at 30 courts.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createArchiveMiddleware(archive), createPlanMiddleware()),
  });
  const persistor = persistStore(store, null, () => store.dispatch(loadSettled(getLoadStatus())));

  /** Replaces the persisted slices with what another process has saved. */
  async function reloadState(): Promise<void> {
    store.dispatch({ type: REHYDRATE, key: PERSIST_KEY, payload: await loadState() });
    store.dispatch(loadSettled(getLoadStatus()));
  }

  return { store, persistor, reloadState };
}

export type { RootState };
export type AppStore = ReturnType<typeof createAppStore>["store"];
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
