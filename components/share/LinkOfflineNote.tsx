import { Note } from "@/components/ui/Note";
import { useSessionLink } from "@/hooks/useSessionLink";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsSignInExpired } from "@/slices/accountSlice";
import { selectSyncStatus } from "@/slices/syncSlice";

/** Warns the organizer while a shared session's changes are not reaching the cloud. */
export function LinkOfflineNote() {
  const link = useSessionLink();
  const isSignInExpired = useAppSelector(selectIsSignInExpired);
  const isSyncPaused = useAppSelector((state) => selectSyncStatus(state) === "paused");
  if (!link || !(isSyncPaused || isSignInExpired)) return null;

  const remedy = isSignInExpired ? "you sign in again" : "you're back online";
  return (
    <Note
      tone="amber"
      icon="cloud-offline"
      message={`Players get no updates or alerts until ${remedy}.`}
    />
  );
}
