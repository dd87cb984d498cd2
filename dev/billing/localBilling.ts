import AsyncStorage from "@react-native-async-storage/async-storage";
import dayjs from "dayjs";
import { randomUUID } from "expo-crypto";

import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import type { BillingService, Offer, Purchase } from "@/services/billing/billing.types";

import { decodeDevProof, encodeDevProof, type DevPurchase } from "../functions/devPurchase";
import {
  createLocalPurchase,
  PURCHASE_STORAGE_KEY,
  type SubscriptionStatus,
} from "./localPurchase";

const OFFERS: Offer[] = [
  { planId: "pro-yearly", title: "Yearly", price: "$39.99", period: "year" },
  { planId: "pro-monthly", title: "Monthly", price: "$4.99", period: "month" },
];

export type PurchaseOutcome = "succeeded" | "cancelled" | "failed";

export interface LocalBilling extends BillingService {
  getPurchaseOutcome(): PurchaseOutcome;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Changes the subscription as the store would, creating one if there is none. */
  setSubscriptionStatus(status: SubscriptionStatus): Promise<void>;
}

async function readStoredPurchase(): Promise<DevPurchase | null> {
  const proof = await AsyncStorage.getItem(PURCHASE_STORAGE_KEY);
  return proof === null ? null : decodeDevProof(proof);
}

/** A store keeps one id for a subscription through every lapse and renewal. */
async function getPurchaseId(): Promise<string> {
  return (await readStoredPurchase())?.purchaseId ?? randomUUID();
}

async function getEntitlement(): Promise<Purchase | null> {
  const purchase = await readStoredPurchase();
  if (!purchase) return null;
  const entitlement = resolveEntitlement({ ...purchase, plan: "pro" }, Date.now());
  return { entitlement, proof: encodeDevProof(purchase) };
}

/** A stand-in for an app store. It charges nothing and keeps its subscription on the device. */
export function createLocalBilling(): LocalBilling {
  const listeners = new Set<() => void>();
  let purchaseOutcome: PurchaseOutcome = "succeeded";

  async function storePurchase(purchase: DevPurchase) {
    await AsyncStorage.setItem(PURCHASE_STORAGE_KEY, encodeDevProof(purchase));
    listeners.forEach((listener) => listener());
  }

  return {
    getOffers: async () => OFFERS,
    getEntitlement,
    restore: getEntitlement,

    async purchase(planId) {
      const offer = OFFERS.find((candidate) => candidate.planId === planId);
      if (!offer) throw new Error(`Unknown planId "${planId}"`);
      if (purchaseOutcome === "failed") throw new Error("Simulated payment failure");
      if (purchaseOutcome === "cancelled") return null;

      const renewsAt = dayjs().add(1, offer.period).valueOf();
      await storePurchase({
        purchaseId: await getPurchaseId(),
        status: "active",
        renewsAt,
        paidUntil: renewsAt,
      });
      return getEntitlement();
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getPurchaseOutcome: () => purchaseOutcome,

    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },

    async setSubscriptionStatus(status) {
      await storePurchase(createLocalPurchase(await getPurchaseId(), status));
    },
  };
}
