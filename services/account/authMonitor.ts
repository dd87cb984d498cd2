import type { FirebaseConnection } from "@/lib/firebase/types";
import { startRetryingTask } from "@/services/retryingTask";
import { authUserReported } from "@/slices/accountSlice";
import type { AppStore } from "@/store";

import { loadAccountClient } from "./loadAccountClient";

/** Marks the sign-in as expired when Firebase drops it, as it does after a password change. */
export function startAuthMonitor(store: AppStore, firebase: FirebaseConnection): () => void {
  let unsubscribe: (() => void) | undefined;

  const task = startRetryingTask(async (signal) => {
    const accountClient = await loadAccountClient(firebase);
    if (signal.aborted) return;
    unsubscribe ??= accountClient.subscribeToUid((uid) => store.dispatch(authUserReported(uid)));
  });

  return () => {
    task.stop();
    unsubscribe?.();
  };
}
