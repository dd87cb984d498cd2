import { Platform } from "react-native";

import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { RowContent } from "@/components/ui/RowContent";
import { Section } from "@/components/ui/Section";
import { FREE_COURT_LIMIT, FREE_PLAYER_LIMIT } from "@/engine/plan/limits";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { openUrl } from "@/lib/openUrl";
import { showToast } from "@/lib/toast";
import { isPaid, selectEntitlement } from "@/slices/planSlice";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { Entitlement } from "@/types/cloud";
import { formatDate } from "@/utils/dates";

import { SettingsCard } from "./SettingsCard";
import { SettingsItem } from "./SettingsItem";

const SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
});

function openSubscriptions() {
  if (SUBSCRIPTIONS_URL) openUrl(SUBSCRIPTIONS_URL);
  else showToast("Open Subscriptions in the App Store or Google Play on your phone");
}

function describePlan(entitlement: Entitlement | null): string {
  if (entitlement?.status === "expired") return "Pro has expired. Nothing was deleted.";
  if (!isPaid(entitlement))
    return `Up to ${FREE_PLAYER_LIMIT} players on ${FREE_COURT_LIMIT} courts`;

  const { status, renewsAt, paidUntil } = entitlement;
  if (status === "grace" && paidUntil) {
    return `Your payment failed. Update it by ${formatDate(paidUntil)} to keep Pro.`;
  }
  if (renewsAt) return `Renews on ${formatDate(renewsAt)}`;
  return paidUntil ? `Ends on ${formatDate(paidUntil)}` : "Active";
}

export function PlanSection() {
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = isPaid(entitlement);
  const isInGrace = entitlement?.status === "grace";

  return (
    <Section title="Plan">
      <SettingsCard>
        <SettingsItem>
          <RowContent
            icon={isInGrace ? "warning" : "ribbon"}
            tone={isInGrace ? "amber" : "violet"}
            label={isPro ? "Pro plan" : "Free plan"}
            description={describePlan(entitlement)}
          />
          {!isPro && (
            <Button
              label="Upgrade"
              variant="upgrade"
              icon="sparkles"
              onPress={() => dispatch(upgradeOpened(null))}
            />
          )}
        </SettingsItem>
        {isPro && (
          <ActionRow
            label="Manage subscription"
            description="Change or cancel it in your app store"
            icon="card-outline"
            tone="neutral"
            onPress={openSubscriptions}
          />
        )}
      </SettingsCard>
    </Section>
  );
}
