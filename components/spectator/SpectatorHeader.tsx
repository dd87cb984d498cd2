import { useNavigation } from "@react-navigation/native";

import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { useClockSelector } from "@/hooks/useClockSelector";

import { ConnectionPill } from "./ConnectionPill";
import { formatUpdateAge } from "./connectionText";
import type { OpenLink } from "./LiveLinkGate";

export function SpectatorHeader({ shareCode, board: { session }, status, isOwnerPro }: OpenLink) {
  const navigation = useNavigation();
  const ageText = useClockSelector((now) => formatUpdateAge(now - session.updatedAt));

  return (
    <Header
      title={session.name}
      subtitle={ageText}
      actions={
        <>
          {isOwnerPro && (
            <IconButton
              icon="tv-outline"
              label="Full-screen"
              onPress={() => navigation.navigate("SpectatorTv", { shareCode })}
            />
          )}
          <ConnectionPill status={status} />
        </>
      }
    />
  );
}
