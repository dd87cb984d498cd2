import { getErrorCode, isRetryableError } from "@/lib/firebase/errors";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { isPaid } from "@/slices/planSlice";
import type { AppThunk } from "@/store";

import type { BillingService, Purchase } from "./billing.types";
import { submitPurchase } from "./entitlementThunks";

export type PurchaseResult =
  | "unlocked"
  | "cancelled"
  | "storeFailed"
  | "noSubscription"
  | "awaitingServer"
  | "signInExpired"
  | "otherAccount"
  | "unverified";

const REFUSAL_RESULTS: Record<string, PurchaseResult> = {
  "already-exists": "otherAccount",
  unauthenticated: "signInExpired",
};

function confirmPurchase(
  firebase: FirebaseConnection | null,
  requestPurchase: () => Promise<Purchase | null>,
  emptyResult: PurchaseResult,
): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch) => {
    let purchase: Purchase | null;
    try {
      purchase = await requestPurchase();
    } catch {
      return "storeFailed";
    }
    if (!purchase) return emptyResult;

    try {
      const entitlement = await dispatch(submitPurchase(firebase, purchase));
      return isPaid(entitlement) ? "unlocked" : "noSubscription";
    } catch (error) {
      if (!isPaid(purchase.entitlement)) return "noSubscription";
      // The store keeps the purchase, and the entitlement sync submits it again.
      if (isRetryableError(error)) return "awaitingServer";
      return REFUSAL_RESULTS[getErrorCode(error)] ?? "unverified";
    }
  };
}

export function purchasePlan(
  firebase: FirebaseConnection | null,
  billing: BillingService,
  planId: string,
) {
  return confirmPurchase(firebase, () => billing.purchase(planId), "cancelled");
}

export function restorePurchase(firebase: FirebaseConnection | null, billing: BillingService) {
  return confirmPurchase(firebase, () => billing.restore(), "noSubscription");
}
