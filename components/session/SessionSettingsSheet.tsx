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

function SettingsForm({ onSaved }: { onSaved: () => void }) {
  const runCommand = useCommand();
  const form = useSessionForm(useSessionSelector((state) => state.session));

  function saveSettings() {
    // Only the changes are sent, so that another device's edit of another field survives.
    if (form.validateSettings() && runCommand({ type: "updateSettings", settings: form.changes })) {
      onSaved();
    }
  }

  return (
    <>
      <SessionFields form={form} />
      <Button label="Save" onPress={saveSettings} />
    </>
  );
}

export function SessionSettingsSheet({ isOpen, onClose }: SessionSettingsSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Session settings">
      <SettingsForm onSaved={onClose} />
    </Sheet>
  );
}
