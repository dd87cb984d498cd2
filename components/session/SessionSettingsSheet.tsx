import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useCommand } from "@/hooks/useCommand";
import { useSessionForm } from "@/hooks/useSessionForm";
import { useSessionSelector } from "@/hooks/useStore";

import { SessionFields } from "./SessionFields";

interface SessionSettingsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function OpenSettingsSheet({ onClose }: Pick<SessionSettingsSheetProps, "onClose">) {
  const runCommand = useCommand();
  const form = useSessionForm(useSessionSelector((state) => state.session));

  function saveSettings() {
    // Only the changes are sent, so that another device's edit of another field survives.
    if (form.validateSettings() && runCommand({ type: "updateSettings", settings: form.changes })) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Session settings"
      footer={<Button label="Save" onPress={saveSettings} />}
    >
      <SessionFields form={form} />
    </Sheet>
  );
}

/** Closing unmounts the form, which discards its unsaved changes. */
export function SessionSettingsSheet({ isOpen, onClose }: SessionSettingsSheetProps) {
  return isOpen ? <OpenSettingsSheet onClose={onClose} /> : null;
}
