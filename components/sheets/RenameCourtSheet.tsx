import { useState } from "react";

import { useSheetCommand } from "@/components/live/useSheetCommand";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useUnsavedChanges } from "@/components/ui/useUnsavedChanges";
import type { Court } from "@/types/records";

interface RenameCourtSheetProps {
  court: Court;
  onClose: () => void;
}

function RenameCourtForm({ court, onClose }: RenameCourtSheetProps) {
  const [label, setLabel] = useState(court.label);
  const [error, setError] = useState<string>();
  const runAndClose = useSheetCommand(onClose);
  const saveLabel = () => runAndClose({ type: "renameCourt", courtId: court.id, label }, setError);
  useUnsavedChanges(label !== court.label);

  return (
    <>
      <TextField
        label="Court name"
        hint="Announcements use this name."
        error={error}
        value={label}
        onChangeText={(text) => {
          setLabel(text);
          setError(undefined);
        }}
        onSubmitEditing={saveLabel}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Button label="Save" onPress={saveLabel} />
    </>
  );
}

export function RenameCourtSheet({ court, onClose }: RenameCourtSheetProps) {
  return (
    <Sheet isOpen title="Rename court" onClose={onClose}>
      <RenameCourtForm court={court} onClose={onClose} />
    </Sheet>
  );
}
