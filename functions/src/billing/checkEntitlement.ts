import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import type { Entitlement } from "@/types/cloud";
import {
  getEntitlementCollection,
  getPurchaseCollection,
  hashDocumentId,
  readDocument,
} from "../collections";
import { requireOrganizer, type Caller } from "../requests/callers";
import type { RequestOf } from "../requests/defineCallable";
import type { PurchaseVerifier, VerifiedPurchase } from "./PurchaseVerifier";

function getAccessEnd({ plan, paidUntil }: Entitlement): number {
  return plan === "pro" ? (paidUntil ?? 0) : 0;
}

/** Binds `purchase` to `uid` and updates the account's entitlement from it. */
function applyPurchase(
  uid: string,
  proof: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement> {
  const purchaseKey = hashDocumentId(purchase.purchaseId);
  const bindingReference = getPurchaseCollection().doc(purchaseKey);
  const entitlementReference = getEntitlementCollection().doc(uid);

  return getFirestore().runTransaction(async (transaction) => {
    const binding = (await transaction.get(bindingReference)).data();
    const stored = (await transaction.get(entitlementReference)).data();
    if (binding && binding.ownerId !== uid) {
      throw new HttpsError("already-exists", "The purchase is bound to another account.");
    }
    transaction.set(bindingReference, { ownerId: uid, proof });

    const now = Date.now();
    const plan = purchase.status === "expired" ? "free" : "pro";
    const purchased = resolveEntitlement({ ...purchase, plan }, now);
    const current = resolveEntitlement(stored, now);
    // An old subscription on a second phone must not shorten access that came from elsewhere.
    const hasOtherSource = stored?.purchaseKey !== purchaseKey;
    if (hasOtherSource && getAccessEnd(current) > getAccessEnd(purchased)) return current;

    transaction.set(entitlementReference, { ...purchased, ownerId: uid, purchaseKey });
    return purchased;
  });
}

/** Verifies the stored proof again, so a renewal also reaches a device that holds no proof. */
async function refreshEntitlement(
  uid: string,
  verifier: PurchaseVerifier | null,
): Promise<Entitlement> {
  const stored = await readDocument(getEntitlementCollection(), uid);
  if (verifier && stored?.purchaseKey) {
    const binding = await readDocument(getPurchaseCollection(), stored.purchaseKey);
    const purchase = binding && (await verifier.verifyProof(binding.proof));
    if (purchase) return applyPurchase(uid, binding.proof, purchase);
  }
  return resolveEntitlement(stored, Date.now());
}

export async function checkEntitlement(
  { proof }: RequestOf<"checkEntitlement">,
  caller: Caller,
  verifier: PurchaseVerifier | null,
): Promise<Entitlement> {
  const uid = await requireOrganizer(caller);
  if (proof === null) return refreshEntitlement(uid, verifier);

  if (!verifier) throw new HttpsError("failed-precondition", "No purchase verifier is configured.");
  const purchase = await verifier.verifyProof(proof);
  if (!purchase) throw new HttpsError("permission-denied", "The store rejected the proof.");
  return applyPurchase(uid, proof, purchase);
}
