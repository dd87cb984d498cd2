import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/lib/toast";

import { AddPlayerForm } from "./AddPlayerForm";

interface AddPlayerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddPlayerSheet({ isOpen, onClose }: AddPlayerSheetProps) {
  function confirmCheckIn(name: string) {
    onClose();
    showToast(`${name} is checked in`, { type: "success" });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add player"
      subtitle="They join behind everyone who is waiting."
    >
      <AddPlayerForm isForLatecomer onAdded={confirmCheckIn} />
    </Sheet>
  );
}
