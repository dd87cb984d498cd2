import type { FirebaseConnection } from "@/lib/firebase/types";
import { subscribeToNetwork } from "@/lib/network";
import { showToast } from "@/lib/toast";
import { startRetryingTask } from "@/services/retryingTask";
import type { AppStore } from "@/store";

import { startSync } from "./startSync";

function showRepairToast(): void {
  showToast("A match was changed", {
    detail: "Another device edited this session too. Check the courts and the queue.",
  });
}

/** Loads Firestore, then syncs the workspace of `ownerId` until the returned function is called. */
export function startFirestoreSync(
  store: AppStore,
  firebase: FirebaseConnection,
  ownerId: string,
): () => void {
  let stopSync: (() => void) | undefined;

  const loadTask = startRetryingTask(async (signal) => {
    const [client, { createFirestoreCloudStore }] = await Promise.all([
      firebase.getOrganizerClient(),
      import("./firestoreCloudStore"),
    ]);
    if (signal.aborted) return;
    loadTask.stop();

    const cloud = createFirestoreCloudStore(client, ownerId);
    const sync = startSync({ store, cloud, ownerId, now: Date.now, onRepair: showRepairToast });
    const unsubscribeFromNetwork = subscribeToNetwork(sync.setNetworkState);
    stopSync = () => {
      unsubscribeFromNetwork();
      sync.stop();
    };
  });

  return () => {
    loadTask.stop();
    stopSync?.();
  };
}
