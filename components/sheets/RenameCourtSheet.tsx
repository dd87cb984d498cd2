import { useSheetCommand } from "@/components/live/useSheetCommand";
import { Sheet } from "@/components/ui/Sheet";
import { SingleFieldForm, type SubmitText } from "@/components/ui/SingleFieldForm";
import type { Court } from "@/types/records";

interface RenameCourtSheetProps {
  court: Court;
  onClose: () => void;
}

export function RenameCourtSheet({ court, onClose }: RenameCourtSheetProps) {
  const runAndClose = useSheetCommand(onClose);
  const saveLabel: SubmitText = (label, showError) =>
    runAndClose({ type: "renameCourt", courtId: court.id, label }, showError);

  return (
    <Sheet isOpen title="Rename court" onClose={onClose}>
      <SingleFieldForm
        label="Court name"
        hint="Announcements use this name."
        initialValue={court.label}
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus
        submitLabel="Save"
        onSubmit={saveLabel}
      />
    </Sheet>
  );
}
