import { selectHasFullSync, selectLatestSharedUntil } from "@/slices/syncSelectors";
import { selectSyncStatus, type SyncStatus, syncStatusChanged } from "@/slices/syncSlice";
import type { AppStore } from "@/store";
import type { NetworkState } from "@/types/network";
import { hasResumed } from "@/utils/networkState";

import { type CloudListeners, startCloudListeners } from "./cloudListeners";
import { createChangeTracker } from "./changeTracker";
import { createLocalStore } from "./localStore";
import type { SyncContext } from "./syncContext.types";
import { createSyncScheduler } from "./syncScheduler";
import { createTaskQueue } from "./taskQueue";

interface SyncOptions extends Omit<SyncContext, "local"> {
  store: AppStore;
  ownerId: string;
}

interface SyncController {
  setNetworkState(state: NetworkState): void;
  stop(): void;
}

/** Syncs the workspace of `ownerId` on its current plan. Restart it when either changes. */
export function startSync({ store, ownerId, ...options }: SyncOptions): SyncController {
  const hasFullSync = selectHasFullSync(store.getState());
  const local = createLocalStore(store, ownerId);
  const context: SyncContext = { ...options, local };
  const queue = createTaskQueue(handleTaskSettled);
  const scheduler = createSyncScheduler(context, queue, hasFullSync);
  const tracker = createChangeTracker(local, scheduler, updateStatus);
  let listeners: CloudListeners | null = null;
  let network: NetworkState = { isConnected: true, isForeground: true };
  let isReportedOffline = false;

  function getStatus(): SyncStatus {
    if (!hasFullSync && selectLatestSharedUntil(store.getState()) <= context.now()) return "off";
    const connectionState = listeners?.getConnectionState();
    if (isReportedOffline || connectionState === "down" || queue.hasFailed()) return "paused";
    const isBusy = connectionState === "connecting" || queue.isBusy() || tracker.hasDelayedPush();
    return isBusy ? "syncing" : "synced";
  }

  function updateStatus(): void {
    if (!local.isOpen()) return;
    const status = getStatus();
    if (status !== selectSyncStatus(store.getState())) store.dispatch(syncStatusChanged(status));
  }

  function handleTaskSettled(isSuccess: boolean): void {
    if (!local.isOpen()) return;
    if (isSuccess) isReportedOffline = false;
    listeners?.updateSessionListeners();
    updateStatus();
  }

  function handleListenerChange(): void {
    if (listeners?.getConnectionState() === "live") isReportedOffline = false;
    updateStatus();
  }

  function handleStoreChange(): void {
    if (!local.isOpen()) return;
    tracker.detectChanges();
    updateStatus();
  }

  function restartListeners(): void {
    listeners?.stop();
    const shouldListen = hasFullSync && network.isForeground && local.isOpen();
    listeners = shouldListen ? startCloudListeners(context, scheduler, handleListenerChange) : null;
    updateStatus();
  }

  async function resumeSync(): Promise<void> {
    listeners?.stop();
    listeners = null;
    await context.cloud.reconnect();
    queue.retryFailed();
    restartListeners();
  }

  // Until an account's first paid sync, the server may delete its cloud copies.
  const { sessions, archived, syncCursors } = local.getWorkspace();
  if (hasFullSync && syncCursors.sessions === 0) {
    Object.keys({ ...sessions, ...archived }).forEach(scheduler.verifySession);
  }
  tracker.detectChanges();
  restartListeners();
  const unsubscribeFromStore = store.subscribe(handleStoreChange);

  return {
    setNetworkState(state) {
      const previous = network;
      network = state;
      if (state.isConnected !== previous.isConnected) isReportedOffline = !state.isConnected;
      if (previous.isForeground && !state.isForeground) {
        // Timers stop in the background, and listeners there would only cost reads.
        tracker.flush();
        restartListeners();
      } else if (hasResumed(previous, state)) {
        void resumeSync();
      } else {
        updateStatus();
      }
    },
    stop() {
      local.close();
      unsubscribeFromStore();
      tracker.stop();
      queue.stop();
      listeners?.stop();
      store.dispatch(syncStatusChanged("off"));
    },
  };
}
