import type { Entitlement } from "@/types/cloud";
import type { Timestamp } from "@/types/records";

/** A subscription's current state, as its store reports it. */
export interface VerifiedPurchase {
  /** Stays the same across renewals and restores. */
  purchaseId: string;
  status: Entitlement["status"];
  renewsAt: Timestamp | null;
  /** The end of paid access, grace included. */
  paidUntil: Timestamp;
}

export interface PurchaseVerifier {
  /**
   * Asks the store about the subscription behind `proof`, which the app's `BillingService` made.
   * Returns null if the store rejects the proof, and throws if the store cannot be reached.
   */
  verifyProof(proof: string): Promise<VerifiedPurchase | null>;
}
