import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import { isRetryableError } from "@/lib/firebase/errors";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { loadAccountClient } from "@/services/account/loadAccountClient";
import { startRetryingTask } from "@/services/retryingTask";
import {
  isPaid,
  planClockTicked,
  selectEntitlement,
  serverEntitlementReceived,
} from "@/slices/planSlice";
import type { AppStore } from "@/store";
import { MINUTE_MS } from "@/utils/time";

import type { BillingService } from "./billing.types";
import { checkServerEntitlement, submitPurchase } from "./entitlementThunks";

interface EntitlementSyncOptions {
  store: AppStore;
  firebase: FirebaseConnection | null;
  billing: BillingService | null;
  /** The signed-in account, or null. */
  uid: string | null;
}

async function refreshEntitlement({ store, firebase, billing }: EntitlementSyncOptions) {
  const purchase = (await billing?.getEntitlement()) ?? null;
  try {
    await store.dispatch(submitPurchase(firebase, purchase));
  } catch (error) {
    if (isRetryableError(error)) throw error;
    // The device's purchase was refused, but the account may have a plan of its own.
    if (firebase && purchase) await store.dispatch(checkServerEntitlement(firebase, null));
  }
}

/** Follows the server's document, so a purchase or a lapse on one device reaches the others. */
function listenToEntitlement(store: AppStore, firebase: FirebaseConnection, uid: string) {
  return startRetryingTask(async (signal) => {
    const accountClient = await loadAccountClient(firebase);
    if (signal.aborted) return;
    // Stays pending while the listener is attached. An error ends the listener and causes a retry.
    await new Promise<never>((_, reject) => {
      const unsubscribe = accountClient.subscribeToEntitlement(
        uid,
        (stored) => {
          const entitlement = resolveEntitlement(stored, Date.now());
          store.dispatch(serverEntitlementReceived({ uid, entitlement }));
        },
        reject,
      );
      signal.addEventListener("abort", unsubscribe);
    });
  });
}

/** Keeps the plan current for one account, or for none. Returns the function that stops it. */
export function startEntitlementSync(options: EntitlementSyncOptions): () => void {
  const { store, firebase, billing, uid } = options;
  store.dispatch(planClockTicked(Date.now()));

  const refreshTask = startRetryingTask(() => refreshEntitlement(options));
  const listenerTask = firebase && uid ? listenToEntitlement(store, firebase, uid) : null;
  const unsubscribeFromBilling = billing?.subscribeToChanges(refreshTask.requestRun);

  const timer = setInterval(() => {
    const now = Date.now();
    const entitlement = selectEntitlement(store.getState());
    const isRenewalDue = isPaid(entitlement) && !isPaid(resolveEntitlement(entitlement, now));
    store.dispatch(planClockTicked(now));
    if (isRenewalDue) refreshTask.requestRun();
  }, MINUTE_MS);

  return () => {
    clearInterval(timer);
    refreshTask.stop();
    listenerTask?.stop();
    unsubscribeFromBilling?.();
  };
}
