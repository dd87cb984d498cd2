import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { filterEmptyCourts } from "@/engine/session/queue";
import { useSessionSelector } from "@/hooks/useStore";
import type { Court } from "@/types/records";

import { useSheetCommand } from "./useSheetCommand";

interface RemoveCourtDialogProps {
  court: Court;
  onClose: () => void;
}

export function RemoveCourtDialog({ court, onClose }: RemoveCourtDialogProps) {
  const isInPlay = useSessionSelector((state) => filterEmptyCourts(state, [court]).length === 0);
  const runAndClose = useSheetCommand(onClose);

  return (
    <ConfirmDialog
      isOpen
      title={isInPlay ? `Remove ${court.label} mid-match?` : `Remove ${court.label}?`}
      message={
        isInPlay
          ? "A match is being played here. It stops now and goes back to the front of the queue with its score."
          : "No more matches will start here. Its results stay in the history."
      }
      confirmLabel="Remove court"
      onConfirm={() => runAndClose({ type: "removeCourt", courtId: court.id })}
      onCancel={onClose}
    />
  );
}
