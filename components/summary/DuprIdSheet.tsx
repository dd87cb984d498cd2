import { Sheet } from "@/components/ui/Sheet";
import { SingleFieldForm, type SubmitText } from "@/components/ui/SingleFieldForm";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { editPlayers } from "@/slices/playerThunks";
import type { Player } from "@/types/records";

interface DuprIdSheetProps {
  player: Player;
  onClose: () => void;
}

/** Adds a missing id without the roster, which an ended session no longer shows. */
export function DuprIdSheet({ player, onClose }: DuprIdSheetProps) {
  const dispatchGuarded = useGuardedDispatch();

  const saveId: SubmitText = (text, showError) => {
    if (text.trim() === "") {
      showError("Enter the ID from the player's DUPR profile");
      return;
    }
    const edit = { playerId: player.id, profile: { ...player, externalId: text } };
    if (dispatchGuarded(editPlayers([edit]), showError)) onClose();
  };

  return (
    <Sheet isOpen title="Add DUPR ID" subtitle={player.name} onClose={onClose}>
      <SingleFieldForm
        label="DUPR ID"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        submitLabel="Save"
        onSubmit={saveId}
      />
    </Sheet>
  );
}
