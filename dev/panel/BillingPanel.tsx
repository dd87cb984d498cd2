import { useState, type ComponentType } from "react";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { useAppSelector } from "@/hooks/useStore";
import type { RootState } from "@/store";

import type { LocalBilling } from "../billing/localBilling";

const OUTCOME_OPTIONS = [
  { value: "succeeded", label: "Succeeds" },
  { value: "cancelled", label: "Cancelled" },
  { value: "failed", label: "Failed" },
] as const;

const STATUS_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "grace", label: "Grace" },
  { value: "expired", label: "Expired" },
] as const;

function selectSubscriptionStatus({ plan: { storeEntitlement } }: RootState) {
  return storeEntitlement?.paidUntil ? storeEntitlement.status : null;
}

export function createBillingPanel(billing: LocalBilling): ComponentType {
  return function BillingPanel() {
    const [outcome, setOutcome] = useState(billing.getPurchaseOutcome);
    const status = useAppSelector(selectSubscriptionStatus);

    return (
      <Section title="Developer: local billing">
        <Card>
          <SegmentedChoice
            label="Next purchase"
            options={OUTCOME_OPTIONS}
            value={outcome}
            onChange={(nextOutcome) => {
              billing.setPurchaseOutcome(nextOutcome);
              setOutcome(nextOutcome);
            }}
          />
          <SegmentedChoice
            label="Subscription"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(nextStatus) => {
              if (nextStatus) void billing.setSubscriptionStatus(nextStatus);
            }}
          />
        </Card>
      </Section>
    );
  };
}
