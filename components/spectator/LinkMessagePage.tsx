import type { ComponentProps } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useGoBack } from "@/hooks/useGoBack";
import type { LinkFailure } from "@/types/liveLink";

type Reason = LinkFailure | "ended";

const MESSAGES: Record<Reason, ComponentProps<typeof EmptyState>> = {
  unknown: {
    icon: "search-outline",
    tone: "amber",
    title: "No session has this code",
    hint: "Check the code with the organizer, or scan their QR code again.",
  },
  stopped: {
    icon: "eye-off-outline",
    tone: "neutral",
    title: "This link was stopped",
    hint: "The organizer is no longer sharing it. Ask them for a new code.",
  },
  lapsed: {
    icon: "time-outline",
    tone: "neutral",
    title: "This link has expired",
    hint: "Ask the organizer to share the session again.",
  },
  ended: {
    icon: "flag-outline",
    tone: "green",
    title: "This session has ended",
    hint: "Thanks for playing. The organizer has the results.",
  },
  rateLimited: {
    icon: "hourglass-outline",
    tone: "amber",
    title: "Too many wrong codes",
    hint: "They came from the network you're on. Switch to mobile data, or try again in 10 minutes.",
  },
  invalidData: {
    icon: "alert-circle-outline",
    tone: "red",
    title: "Can't show this session",
    hint: "It may come from a newer version of Fairfour. Update the app or reload the page.",
  },
  noCloud: {
    icon: "cloud-offline-outline",
    tone: "neutral",
    title: "Live links aren't available",
    hint: "This version of Fairfour works on this device only.",
  },
};

const TEMPORARY_REASONS: Reason[] = ["lapsed", "rateLimited", "invalidData"];

interface LinkMessagePageProps {
  reason: Reason;
  sessionName?: string;
  onRetry?: () => void;
}

/** Replaces the live view when a link has nothing to show. */
export function LinkMessagePage({ reason, sessionName, onRetry }: LinkMessagePageProps) {
  const goBack = useGoBack();

  return (
    <Screen header={<Header title={sessionName ?? "Live view"} />}>
      <EmptyState {...MESSAGES[reason]}>
        {onRetry && TEMPORARY_REASONS.includes(reason) && (
          <Button label="Try again" onPress={onRetry} />
        )}
        <Button label="Close" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
