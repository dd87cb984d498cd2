import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { isRetryableError } from "@/lib/firebase/errors";
import { renewExpiringLinks } from "@/services/liveLink/linkThunks";
import { startRetryingTask } from "@/services/retryingTask";
import { selectUser } from "@/slices/accountSlice";
import { MINUTE_MS } from "@/utils/time";

const RENEWAL_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Renews the organizer's live links before they lapse. */
export function LiveLinkHost() {
  const store = useAppStore();
  const { firebase } = useServices();
  const uid = useAppSelector((state) => selectUser(state)?.uid);

  useEffect(() => {
    if (!firebase || !uid) return;
    const task = startRetryingTask(() =>
      store.dispatch(renewExpiringLinks(firebase)).catch((error: unknown) => {
        // A refusal waits for the next check, because each request counts towards a rate limit.
        if (isRetryableError(error)) throw error;
      }),
    );
    const timer = setInterval(task.requestRun, RENEWAL_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      task.stop();
    };
  }, [store, firebase, uid]);

  return null;
}
