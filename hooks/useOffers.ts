import { useEffect, useState } from "react";

import type { BillingService, Offer } from "@/services/billing/billing.types";

/** `offers` is null while loading, and empty if the store failed or has none. */
export function useOffers(billing: BillingService) {
  const [offers, setOffers] = useState<Offer[] | null>(null);

  useEffect(() => {
    if (offers === null) billing.getOffers().then(setOffers, () => setOffers([]));
  }, [billing, offers]);

  return { offers, reloadOffers: () => setOffers(null) };
}
