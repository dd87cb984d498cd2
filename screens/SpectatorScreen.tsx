import { LiveLinkGate } from "@/components/spectator/LiveLinkGate";
import { SpectatorView } from "@/components/spectator/SpectatorView";
import type { RootScreenProps } from "@/navigation/routes.types";

export function SpectatorScreen({ route }: RootScreenProps<"Spectator">) {
  return (
    <LiveLinkGate shareCode={route.params.shareCode}>
      {(link) => <SpectatorView {...link} />}
    </LiveLinkGate>
  );
}
