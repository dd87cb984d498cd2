import type { Entitlement } from "@/types/cloud";

export interface Offer {
  planId: string;
  title: string;
  /** The billed amount, formatted by the store in the buyer's currency. */
  price: string;
  period: "month" | "year";
}

export interface Purchase {
  /** The store's own answer. It counts only while the organizer is signed out. */
  entitlement: Entitlement;
  /** Opaque to the app. The server's purchase verifier checks it. */
  proof: string;
}

/** Subscriptions sold through an app store. A method rejects when the store fails. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Resolves to null if the buyer cancels. */
  purchase(planId: string): Promise<Purchase | null>;
  /** May prompt for the store account. Resolves to null if it has never subscribed. */
  restore(): Promise<Purchase | null>;
  /** The latest purchase known to this device, expired or not. Never prompts. */
  getEntitlement(): Promise<Purchase | null>;
  /** Reports purchases, renewals, lapses and refunds. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
