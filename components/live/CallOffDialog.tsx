import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { Match } from "@/types/records";

import { useSheetCommand } from "./useSheetCommand";

interface CallOffDialogProps {
  match: Match;
  onClose: () => void;
}

export function CallOffDialog({ match, onClose }: CallOffDialogProps) {
  const runAndClose = useSheetCommand(onClose);
  const outcome = match.fixture
    ? "The two teams play this bracket match again."
    : "The players go back in the queue.";

  return (
    <ConfirmDialog
      isOpen
      title="End with no result?"
      message={`The score is dropped, and nobody gets a win or a loss. ${outcome}`}
      confirmLabel="End match"
      onConfirm={() => runAndClose({ type: "callOffMatch", matchId: match.id })}
      onCancel={onClose}
    />
  );
}
