import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { startFirestoreSync } from "@/services/sync/startFirestoreSync";
import { selectIsSignInExpired } from "@/slices/accountSlice";
import { selectHasFullSync, selectSyncOwnerId } from "@/slices/syncSelectors";

/** Runs sync while the signed-in organizer is on the paid plan or has a live link. */
export function SyncHost() {
  const store = useAppStore();
  const { firebase } = useServices();
  const ownerId = useAppSelector(selectSyncOwnerId);
  const hasFullSync = useAppSelector(selectHasFullSync);
  const isSignInExpired = useAppSelector(selectIsSignInExpired);

  // A new plan or a renewed sign-in restarts sync, instead of leaving it to wait for a retry.
  useEffect(() => {
    if (firebase && ownerId !== null) return startFirestoreSync(store, firebase, ownerId);
  }, [store, firebase, ownerId, hasFullSync, isSignInExpired]);

  return null;
}
