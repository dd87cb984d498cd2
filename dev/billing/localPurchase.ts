import dayjs from "dayjs";

import type { DevPurchase } from "../functions/devPurchase";

export const PURCHASE_STORAGE_KEY = "fairfour-dev/purchase";

export type SubscriptionStatus = DevPurchase["status"];

/** Days from now until the renewal, and until paid access ends. */
const SCHEDULES: Record<SubscriptionStatus, { renewalDays: number; paidDays: number }> = {
  active: { renewalDays: 30, paidDays: 30 },
  grace: { renewalDays: -1, paidDays: 6 },
  expired: { renewalDays: -8, paidDays: -1 },
};

export function createLocalPurchase(purchaseId: string, status: SubscriptionStatus): DevPurchase {
  const { renewalDays, paidDays } = SCHEDULES[status];
  return {
    purchaseId,
    status,
    renewsAt: dayjs().add(renewalDays, "day").valueOf(),
    paidUntil: dayjs().add(paidDays, "day").valueOf(),
  };
}
