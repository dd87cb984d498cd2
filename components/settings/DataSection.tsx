import { useState } from "react";

import { DeleteAccountSheet } from "@/components/account/DeleteAccountSheet";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Section } from "@/components/ui/Section";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { showToast } from "@/lib/toast";
import { deleteDeviceData } from "@/services/account/accountThunks";
import { selectUser } from "@/slices/accountSlice";

import { SettingsCard } from "./SettingsCard";

const DELETION_WARNING =
  "Every player, session and result on this device is deleted, including a running session. It can't be undone.";
const SIGNED_IN_WARNING = "You are signed out, and only what has synced stays in your account.";

export function DataSection() {
  const dispatch = useAppDispatch();
  const { firebase } = useServices();
  const user = useAppSelector(selectUser);
  const [deletionTarget, setDeletionTarget] = useState<"device" | "account" | null>(null);
  const closePrompt = () => setDeletionTarget(null);

  async function confirmDeviceDeletion() {
    closePrompt();
    try {
      await dispatch(deleteDeviceData(firebase));
      showToast("All data deleted", { type: "success" });
    } catch {
      showToast("Couldn't delete everything", { type: "error", detail: "Try again." });
    }
  }

  return (
    <Section title="Your data">
      <SettingsCard>
        <ActionRow
          label="Delete all data on this device"
          icon="trash"
          tone="red"
          onPress={() => setDeletionTarget("device")}
        />
        {user && firebase && (
          <ActionRow
            label="Delete account and data"
            icon="person-remove"
            tone="red"
            onPress={() => setDeletionTarget("account")}
          />
        )}
      </SettingsCard>
      <ConfirmDialog
        isOpen={deletionTarget === "device"}
        title="Delete all data on this device?"
        message={user ? `${DELETION_WARNING} ${SIGNED_IN_WARNING}` : DELETION_WARNING}
        confirmLabel="Delete all data"
        onConfirm={confirmDeviceDeletion}
        onCancel={closePrompt}
      />
      {user && firebase && (
        <DeleteAccountSheet
          isOpen={deletionTarget === "account"}
          onClose={closePrompt}
          firebase={firebase}
          user={user}
        />
      )}
    </Section>
  );
}
