import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";
import { useOffers } from "@/hooks/useOffers";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useAppDispatch } from "@/hooks/useStore";
import { showToast, type ToastType } from "@/lib/toast";
import type { BillingService, Offer } from "@/services/billing/billing.types";
import {
  purchasePlan,
  restorePurchase,
  type PurchaseResult,
} from "@/services/billing/purchaseFlow";
import type { AppThunk } from "@/store";

import { LegalLinks } from "./LegalLinks";
import { OfferChoice } from "./OfferChoice";

const RESULT_TOASTS: Record<PurchaseResult, { type: ToastType; title: string; detail?: string }> = {
  unlocked: { type: "success", title: "Pro is unlocked" },
  cancelled: { type: "info", title: "Purchase cancelled", detail: "You weren't charged." },
  storeFailed: {
    type: "error",
    title: "The store couldn't finish that",
    detail: "Check your connection and payment method, then try again.",
  },
  noSubscription: { type: "info", title: "No active subscription found" },
  awaitingServer: {
    type: "info",
    title: "Your purchase is saved",
    detail: "Pro unlocks as soon as the server can be reached.",
  },
  signInExpired: {
    type: "info",
    title: "Your purchase is saved",
    detail: "Sign in again from Settings to unlock Pro.",
  },
  otherAccount: {
    type: "error",
    title: "This subscription belongs to another account",
    detail: "Sign in to that account to use it.",
  },
  unverified: {
    type: "error",
    title: "Couldn't verify the purchase",
    detail: "Try Restore purchase, or contact us through Help.",
  },
};

interface PurchasePanelProps {
  billing: BillingService;
  onUnlock: () => void;
}

export function PurchasePanel({ billing, onUnlock }: PurchasePanelProps) {
  const dispatch = useAppDispatch();
  const { firebase } = useServices();
  const { offers, reloadOffers } = useOffers(billing);
  const [chosenOffer, setChosenOffer] = useState<Offer>();
  const { pendingAction, runAction } = usePendingAction<"subscribe" | "restore">();
  const offer = chosenOffer ?? offers?.[0];

  async function runPurchaseFlow(flow: AppThunk<Promise<PurchaseResult>>) {
    const result = await dispatch(flow);
    const { title, ...toastOptions } = RESULT_TOASTS[result];
    showToast(title, toastOptions);
    if (result === "unlocked") onUnlock();
  }

  return (
    <>
      {offers === null && <Skeleton height={184} radius={RADIUS.card} />}
      {offers?.length === 0 && (
        <Note
          tone="red"
          message="Couldn't load the prices."
          action={{ label: "Retry", onPress: reloadOffers }}
        />
      )}
      {offers && offer && (
        <>
          <OfferChoice offers={offers} selectedOffer={offer} onSelect={setChosenOffer} />
          <Button
            label="Subscribe"
            variant="upgrade"
            isLoading={pendingAction === "subscribe"}
            onPress={() =>
              runAction("subscribe", () =>
                runPurchaseFlow(purchasePlan(firebase, billing, offer.planId)),
              )
            }
          />
          <Text variant="detail" isMuted isCentered>
            Renews at {offer.price} a {offer.period} until you cancel in your app store. Fairfour
            also works without Pro.
          </Text>
        </>
      )}
      <View>
        <Button
          label="Restore purchase"
          variant="text"
          isCompact
          isLoading={pendingAction === "restore"}
          onPress={() =>
            runAction("restore", () => runPurchaseFlow(restorePurchase(firebase, billing)))
          }
        />
        <LegalLinks />
      </View>
    </>
  );
}
