import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useUnsavedChanges } from "@/components/ui/useUnsavedChanges";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { editPlayers } from "@/slices/playerThunks";
import type { Player } from "@/types/records";

interface DuprIdSheetProps {
  player: Player;
  onClose: () => void;
}

function DuprIdForm({ player, onClose }: DuprIdSheetProps) {
  const dispatchGuarded = useGuardedDispatch();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  useUnsavedChanges(text !== "");

  const saveId = () => {
    if (text.trim() === "") {
      setError("Enter the ID from the player's DUPR profile");
      return;
    }
    const edit = { playerId: player.id, profile: { ...player, externalId: text } };
    if (dispatchGuarded(editPlayers([edit]), setError)) onClose();
  };

  return (
    <>
      <TextField
        label="DUPR ID"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={saveId}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label="Save" onPress={saveId} />
    </>
  );
}

/** Adds a missing id without the roster, which an ended session no longer shows. */
export function DuprIdSheet({ player, onClose }: DuprIdSheetProps) {
  return (
    <Sheet isOpen title="Add DUPR ID" subtitle={player.name} onClose={onClose}>
      <DuprIdForm player={player} onClose={onClose} />
    </Sheet>
  );
}
