import { PlayerPicker } from "@/components/live/PlayerPicker";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { Sheet } from "@/components/ui/Sheet";
import { getSwapCandidates } from "@/engine/session/replacementCandidates";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import type { PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

interface SwapSheetProps {
  playerId: PlayerId;
  onClose: () => void;
}

export function SwapSheet({ playerId, onClose }: SwapSheetProps) {
  const state = useLineupState();
  const names = usePlayerNames();
  const runAndClose = useSheetCommand(onClose);
  const name = getPlayerName(names, playerId);

  return (
    <Sheet
      isOpen
      title={`Swap ${name.text}`}
      subtitle="Who trades places with them?"
      onClose={onClose}
    >
      <PlayerPicker
        playerIds={getSwapCandidates(state, playerId)}
        onPick={(otherId) => runAndClose({ type: "swapPlayers", playerIds: [playerId, otherId] })}
      />
    </Sheet>
  );
}
