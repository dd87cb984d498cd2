import { Header } from "@/components/ui/Header";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { RADIUS } from "@/constants/layout";
import type { ConnectionStatus } from "@/types/liveLink";

import { ConnectionPill } from "./ConnectionPill";

const DELAY_MESSAGES: Partial<Record<ConnectionStatus, string>> = {
  offline: "You're offline. The courts appear as soon as you're connected.",
  reconnecting: "Can't reach the session yet. This page keeps trying.",
};

export function LinkLoadingPage({ status }: { status: ConnectionStatus }) {
  const message = DELAY_MESSAGES[status];

  return (
    <Screen header={<Header title="Live view" actions={<ConnectionPill status={status} />} />}>
      {message && <Note tone="amber" icon="cloud-offline" message={message} />}
      <Skeleton height={64} radius={RADIUS.card} />
      <Skeleton height={148} radius={RADIUS.card} />
      <Skeleton height={192} radius={RADIUS.card} />
    </Screen>
  );
}
