import type { LoadStatus } from "@/slices/storageSlice";
import { migrateStoredRoot, NewerFormatError, type Migration } from "./format";
import type { PagedStorage } from "./pagedStorage";

interface StateStorageOptions {
  pagedStorage: PagedStorage;
  migrations: Migration[];
  onSaveSettled: (outcome: { isFailed: boolean }) => void;
}

/**
 * Loads and saves the persisted state, one operation at a time. After a failed read or migration
 * redux-persist saves the initial state, so nothing is written until a load has succeeded.
 */
export function createStateStorage({
  pagedStorage,
  migrations,
  onSaveSettled,
}: StateStorageOptions) {
  let loadStatus: LoadStatus = "loading";
  let unsavedState: object | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** `operation` must not reject. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result;
    return result;
  }

  /** Resolves to undefined if nothing is stored or the load fails. */
  function loadState(): Promise<object | undefined> {
    return enqueueOperation(async () => {
      try {
        const stored = await pagedStorage.readState();
        const state = stored === undefined ? undefined : migrateStoredRoot(stored, migrations);
        loadStatus = "loaded";
        return state;
      } catch (error) {
        loadStatus = error instanceof NewerFormatError ? "newerFormat" : "failed";
        return undefined;
      }
    });
  }

  /** Without `state`, retries the last save. Saves requested during a write are coalesced. */
  function saveState(state?: object): Promise<void> {
    // redux-persist reuses and mutates the object that it passes in.
    if (state) unsavedState = { ...state };
    return enqueueOperation(async () => {
      const stateToSave = unsavedState;
      if (stateToSave === null || loadStatus !== "loaded") return;
      try {
        await pagedStorage.writeState(stateToSave);
        if (unsavedState === stateToSave) unsavedState = null;
        onSaveSettled({ isFailed: false });
      } catch {
        onSaveSettled({ isFailed: true });
      }
    });
  }

  return { loadState, saveState, getLoadStatus: () => loadStatus };
}
