import { randomUUID } from "node:crypto";
import { createLocalPurchase, PURCHASE_STORAGE_KEY } from "@/dev/billing/localPurchase";
import { encodeDevProof } from "@/dev/functions/devPurchase";

const createStorageEntry = (status) => [
  PURCHASE_STORAGE_KEY,
  encodeDevProof(createLocalPurchase(randomUUID(), status)),
];

/** Gives the device a subscription in the local billing. Call it before the page loads the app. */
export async function startOnPaidPlan(page) {
  await page.addInitScript(([key, proof]) => {
    if (location.protocol === "http:" && !localStorage.getItem(key))
      localStorage.setItem(key, proof);
  }, createStorageEntry("active"));
}

/** Lets the device's subscription lapse, and restarts the app on the same screen. */
export async function expirePaidPlan(page) {
  await page.evaluate((entry) => localStorage.setItem(...entry), createStorageEntry("expired"));
  await page.reload();
}
