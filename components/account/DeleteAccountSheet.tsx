import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useFieldErrors } from "@/hooks/useFieldErrors";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useAppDispatch } from "@/hooks/useStore";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { showToast } from "@/lib/toast";
import { describeAccountError, isCredentialError } from "@/services/account/accountErrors";
import { deleteAccount } from "@/services/account/accountThunks";
import { passwordSchema } from "@/services/account/credentials";
import type { AccountUser } from "@/slices/accountSlice";

import { PasswordField } from "./PasswordField";

interface DeleteAccountProps {
  firebase: FirebaseConnection;
  user: AccountUser;
  onClose: () => void;
}

function DeleteAccountForm({ firebase, user, onClose }: DeleteAccountProps) {
  const dispatch = useAppDispatch();
  const [password, setPassword] = useState("");
  const { errors, validateFields, setFieldError } = useFieldErrors<"password">();
  const { pendingAction, runAction } = usePendingAction<"delete">();

  async function submitDeletion() {
    if (!validateFields(passwordSchema, { password })) return;
    try {
      await dispatch(deleteAccount(firebase, user, password));
      showToast("Account deleted", { type: "success" });
      onClose();
    } catch (error) {
      if (isCredentialError(error)) setFieldError("password", "That password is wrong");
      else
        showToast("Couldn't delete the account", {
          type: "error",
          detail: describeAccountError(error),
        });
    }
  }

  return (
    <>
      <Text>
        This deletes <Text variant="bodyStrong">{user.email}</Text> with its players, sessions and
        live links, in the cloud and on this device. It can&apos;t be undone.
      </Text>
      <Note
        tone="amber"
        message="Deleting the account doesn't cancel a subscription. Cancel it in your app store first, or it keeps renewing."
      />
      <PasswordField value={password} error={errors.password} onChangeText={setPassword} />
      <Button
        label="Delete account"
        variant="danger"
        isLoading={pendingAction !== null}
        onPress={() => runAction("delete", submitDeletion)}
      />
    </>
  );
}

export function DeleteAccountSheet({
  isOpen,
  ...formProps
}: DeleteAccountProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title="Delete account and data">
      <DeleteAccountForm {...formProps} />
    </Sheet>
  );
}
