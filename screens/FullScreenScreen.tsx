import { useState } from "react";

import { PaidFeatureNotice } from "@/components/account/PaidFeatureNotice";
import { ShareLinkSheet } from "@/components/share/ShareLinkSheet";
import { TvBoard } from "@/components/tv/TvBoard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/ServicesContext";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useSessionLink } from "@/hooks/useSessionLink";
import { useSessionSelector } from "@/hooks/useStore";

export function FullScreenScreen() {
  const { firebase } = useServices();
  const state = useSessionSelector((sessionState) => sessionState);
  const link = useSessionLink();
  const { isAllowed } = usePaidAction("fullScreen");
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const header = <Header title={state.session.name} />;

  if (state.session.endedAt !== null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="flag-outline"
          tone="green"
          title="This session has ended"
          hint="Thanks for playing."
        />
      </Screen>
    );
  }
  if (!isAllowed) {
    return (
      <Screen header={header}>
        <PaidFeatureNotice
          feature="fullScreen"
          icon="tv-outline"
          title="The TV view needs Pro"
          hint="Put every court and the queue on a TV, large enough to read across the gym."
        />
      </Screen>
    );
  }
  return (
    <>
      <TvBoard
        board={state}
        waitingIds={getQueueDigest(state).waitingIds}
        link={link}
        onSharePress={firebase ? () => setIsShareSheetOpen(true) : undefined}
      />
      <ShareLinkSheet isOpen={isShareSheetOpen} onClose={() => setIsShareSheetOpen(false)} />
    </>
  );
}
