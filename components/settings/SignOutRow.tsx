import { useState } from "react";

import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useServices } from "@/context/ServicesContext";
import { useAppStore } from "@/hooks/useStore";
import { showToast } from "@/lib/toast";
import { describeAccountError } from "@/services/account/accountErrors";
import { signOut } from "@/services/account/accountThunks";
import { selectHasUnsentChanges } from "@/slices/syncSelectors";
import { selectActiveSessions } from "@/slices/workspaceSelectors";
import type { RootState } from "@/store";

function selectSignOutWarnings(state: RootState): string[] {
  const warnings = [];
  if (selectActiveSessions(state).length > 0) warnings.push("A session is still running.");
  if (selectHasUnsentChanges(state)) warnings.push("Some changes haven't synced yet.");
  return warnings;
}

export function SignOutRow() {
  const store = useAppStore();
  const { firebase } = useServices();
  const [warnings, setWarnings] = useState<string[]>([]);

  async function completeSignOut() {
    setWarnings([]);
    try {
      await store.dispatch(signOut(firebase));
      showToast("Signed out", { detail: "Sign in again to see that account's sessions." });
    } catch (error) {
      showToast("Sign-out didn't finish", { type: "error", detail: describeAccountError(error) });
    }
  }

  function requestSignOut() {
    const currentWarnings = selectSignOutWarnings(store.getState());
    if (currentWarnings.length > 0) setWarnings(currentWarnings);
    else void completeSignOut();
  }

  return (
    <>
      <ActionRow label="Sign out" icon="log-out-outline" tone="neutral" onPress={requestSignOut} />
      <ConfirmDialog
        isOpen={warnings.length > 0}
        title="Sign out?"
        message={`${warnings.join(" ")} This account's sessions stay on the device, hidden until you sign in again.`}
        confirmLabel="Sign out"
        onConfirm={completeSignOut}
        onCancel={() => setWarnings([])}
      />
    </>
  );
}
