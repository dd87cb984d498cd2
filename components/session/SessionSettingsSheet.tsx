import { type Ref, useImperativeHandle, useRef } from "react";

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

interface SettingsFormHandle {
  saveSettings: () => void;
}

/** The form's state has to live inside the sheet, so the footer reaches it through `ref`. */
function SettingsForm({ ref, onSaved }: { ref: Ref<SettingsFormHandle>; onSaved: () => void }) {
  const runCommand = useCommand();
  const form = useSessionForm(useSessionSelector((state) => state.session));

  function saveSettings() {
    // Only the changes are sent, so that another device's edit of another field survives.
    if (form.validateSettings() && runCommand({ type: "updateSettings", settings: form.changes })) {
      onSaved();
    }
  }

  useImperativeHandle(ref, () => ({ saveSettings }));
  return <SessionFields form={form} />;
}

export function SessionSettingsSheet({ isOpen, onClose }: SessionSettingsSheetProps) {
  const formRef = useRef<SettingsFormHandle>(null);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Session settings"
      footer={<Button label="Save" onPress={() => formRef.current?.saveSettings()} />}
    >
      <SettingsForm ref={formRef} onSaved={onClose} />
    </Sheet>
  );
}
