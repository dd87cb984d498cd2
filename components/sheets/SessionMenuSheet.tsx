import { useNavigation } from "@react-navigation/native";

import type { LiveSheetProps } from "@/components/live/live.types";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { ActionRow } from "@/components/ui/ActionRow";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useSessionSelector } from "@/hooks/useStore";

export function SessionMenuSheet({ onOpenSheet, onClose }: LiveSheetProps) {
  const navigation = useNavigation();
  const session = useSessionSelector((state) => state.session);
  const runAndClose = useSheetCommand(onClose);
  const brackets = usePaidAction("brackets");

  const openScreen = (screen: "Bracket" | "Summary") => {
    onClose();
    navigation.navigate(screen, { sessionId: session.id });
  };
  const openBracket = () => openScreen("Bracket");

  return (
    <Sheet isOpen title="Session menu" subtitle={session.name} onClose={onClose}>
      <ActionRow
        icon="options-outline"
        label="Session settings"
        description={`${MODE_LABELS[session.mode].label} · Games to ${session.targetScore}`}
        onPress={() => onOpenSheet({ type: "settings" })}
      />
      <ActionRow
        icon="git-network-outline"
        tone="violet"
        label="Bracket Tools"
        description="Single elimination or round robin"
        hasPaidMark={!brackets.isAllowed}
        // A bracket that was started before the plan expired can still be viewed.
        onPress={session.bracket ? openBracket : () => brackets.runIfAllowed(openBracket)}
      />
      <SwitchRow
        icon="flag-outline"
        tone="amber"
        label="Last games"
        description="Courts stop refilling"
        value={session.isLastGames}
        onChange={(isLastGames) => runAndClose({ type: "setLastGames", isLastGames })}
      />
      <ActionRow
        icon="podium-outline"
        tone="green"
        label="Session Summary"
        description="Results, exports and End session"
        onPress={() => openScreen("Summary")}
      />
    </Sheet>
  );
}
