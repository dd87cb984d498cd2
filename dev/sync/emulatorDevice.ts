import { deleteApp } from "firebase/app";
import { signInWithEmailAndPassword } from "firebase/auth";

import type { TestAccount } from "@/dev/scripts/accounts";
import {
  createMemoryDependencies,
  createMemoryDisk,
  loadAppStore,
} from "@/dev/storage/memoryDependencies";
import { createEmulatorClient } from "@/dev/sync/emulatorClient";
import { createFirestoreCloudStore } from "@/services/sync/firestoreCloudStore";
import { startSync } from "@/services/sync/startSync";
import { signedIn } from "@/slices/accountSlice";
import { serverEntitlementReceived } from "@/slices/planSlice";
import { selectSyncStatus } from "@/slices/syncSlice";
import type { AppStore, RootState } from "@/store";

/** Signs a store in to the emulators and starts its sync, as the app does. */
export async function createEmulatorDevice(account: TestAccount, existingStore?: AppStore) {
  const { uid, email, password } = account;
  const store =
    existingStore ?? (await loadAppStore(createMemoryDependencies(createMemoryDisk()))).store;
  const client = createEmulatorClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  const entitlement = await client.callFunction("checkEntitlement", { proof: null });
  store.dispatch(signedIn({ uid, email }));
  store.dispatch(serverEntitlementReceived({ uid, entitlement }));

  const cloud = createFirestoreCloudStore(client, uid);
  const sync = startSync({ store, cloud, ownerId: uid, now: Date.now, onRepair: () => {} });

  function waitUntil(predicate: (state: RootState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const checkState = () => {
        if (!predicate(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(checkState);
      checkState();
    });
  }

  return {
    store,
    client,
    waitUntil,
    waitUntilSynced: () => waitUntil((state) => selectSyncStatus(state) === "synced"),
    async stop(): Promise<void> {
      sync.stop();
      await deleteApp(client.auth.app);
    },
  };
}
