import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { serverEntitlementReceived, storeEntitlementReceived } from "@/slices/planSlice";
import type { AppThunk } from "@/store";
import type { Entitlement } from "@/types/cloud";

import type { Purchase } from "./billing.types";

/** Asks the server for the signed-in account's entitlement, after it has verified `proof`. */
export function checkServerEntitlement(
  firebase: FirebaseConnection,
  proof: string | null,
): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState) => {
    const { account, plan } = getState();
    const client = await firebase.getOrganizerClient();
    const entitlement = await client.callFunction("checkEntitlement", { proof });

    // The reply is outdated if the account changed or the listener reported in the meantime.
    const isCurrent =
      getState().account.user?.uid === account.user?.uid && getState().plan.server === plan.server;
    if (account.user && isCurrent) {
      dispatch(serverEntitlementReceived({ uid: account.user.uid, entitlement }));
    }
    return entitlement;
  };
}

/**
 * Records the store's answer and resolves to the entitlement that counts: the store's when signed
 * out, and the server's when signed in. Rejects if the server refuses or cannot be reached.
 */
export function submitPurchase(
  firebase: FirebaseConnection | null,
  purchase: Purchase | null,
): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState) => {
    const storeEntitlement = resolveEntitlement(purchase?.entitlement, Date.now());
    dispatch(storeEntitlementReceived(storeEntitlement));
    if (!firebase || !getState().account.user) return storeEntitlement;
    return dispatch(checkServerEntitlement(firebase, purchase?.proof ?? null));
  };
}
