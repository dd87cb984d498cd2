import { LiveLinkGate, type OpenLink } from "@/components/spectator/LiveLinkGate";
import { TvBoard } from "@/components/tv/TvBoard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/ServicesContext";
import type { RootScreenProps } from "@/navigation/routes.types";
import { getLinkUrl } from "@/services/liveLink/linkUrl";

export function SpectatorTvScreen({ route, navigation }: RootScreenProps<"SpectatorTv">) {
  const { linkBaseUrl } = useServices();

  function renderLink({ shareCode, board, status, isOwnerPro }: OpenLink) {
    const { name, waitingIds, updatedAt } = board.session;
    if (!isOwnerPro) {
      return (
        <Screen header={<Header title={name} />}>
          <EmptyState
            icon="tv-outline"
            tone="violet"
            title="The TV view needs Pro"
            hint="This session's organizer is on the free plan. The live view shows the same courts and queue."
          >
            <Button
              label="Open live view"
              onPress={() => navigation.popTo("Spectator", { shareCode })}
            />
          </EmptyState>
        </Screen>
      );
    }
    const link = { shareCode, url: getLinkUrl(linkBaseUrl, shareCode) };
    return (
      <TvBoard
        board={board}
        waitingIds={waitingIds}
        link={link}
        connection={{ status, updatedAt }}
      />
    );
  }

  return <LiveLinkGate shareCode={route.params.shareCode}>{renderLink}</LiveLinkGate>;
}
