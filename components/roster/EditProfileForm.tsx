import { Button } from "@/components/ui/Button";
import { useUnsavedChanges } from "@/components/ui/useUnsavedChanges";
import { useProfileForm } from "@/hooks/useProfileForm";
import type { PlayerProfile } from "@/types/records";

import { DetailFields, NameField } from "./ProfileFields";

interface EditProfileFormProps {
  profile: PlayerProfile;
  onSave: (profile: PlayerProfile, showNameError: (message: string) => void) => void;
}

export function EditProfileForm({ profile, onSave }: EditProfileFormProps) {
  const form = useProfileForm(() => profile);
  useUnsavedChanges(form.hasChanges);

  function submitDraft() {
    const validProfile = form.validateDraft();
    if (validProfile) onSave(validProfile, form.showNameError);
  }

  return (
    <>
      <NameField form={form} onSubmit={submitDraft} enterKeyHint="done" />
      <DetailFields form={form} onSubmit={submitDraft} />
      <Button label="Save" onPress={submitDraft} />
    </>
  );
}
