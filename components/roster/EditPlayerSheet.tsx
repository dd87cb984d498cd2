import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Sheet } from "@/components/ui/Sheet";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { deletePlayer } from "@/slices/playerThunks";
import { savePlayerProfile } from "@/slices/rosterThunks";
import type { Player } from "@/types/records";

import { EditProfileForm } from "./EditProfileForm";

interface EditPlayerSheetProps {
  player: Player;
  onClose: () => void;
}

export function EditPlayerSheet({ player, onClose }: EditPlayerSheetProps) {
  const dispatchGuarded = useGuardedDispatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <Sheet isOpen onClose={onClose} title="Edit player">
        <EditProfileForm
          profile={player}
          onSave={(profile, showNameError) => {
            if (dispatchGuarded(savePlayerProfile(player.id, profile), showNameError)) onClose();
          }}
        />
        <Button
          label="Delete player"
          icon="trash-outline"
          variant="text"
          tone="red"
          isCompact
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${player.name}?`}
        message="They leave the roster and your saved players. Their results keep their name."
        confirmLabel="Delete"
        onConfirm={() => {
          dispatchGuarded(deletePlayer(player.id));
          onClose();
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
