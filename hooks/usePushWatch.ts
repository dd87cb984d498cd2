import noop from "lodash/noop";
import { useCallback, useEffect, useMemo, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import {
  getPushRegistration,
  hasNotificationPermission,
  requestNotificationPermission,
} from "@/lib/notifications";
import { createPushRegistrar, type PushStatus } from "@/services/liveLink/pushRegistrar";
import type { PlayerId } from "@/types/records";

/**
 * Keeps the server's copy of the watch equal to `playerId`. It is sent again whenever the link
 * becomes live, which also picks up a permission granted in the system settings.
 */
export function usePushWatch(playerId: PlayerId | null, isLive: boolean) {
  const { firebase } = useServices();
  const [pushStatus, setPushStatus] = useState<PushStatus | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const registrar = useMemo(
    () =>
      firebase &&
      createPushRegistrar({
        hasPermission: hasNotificationPermission,
        getRegistration: getPushRegistration,
        setWatch: async (request) =>
          (await firebase.getSpectatorClient()).callFunction("setWatch", request),
        onStatusChange: setPushStatus,
      }),
    [firebase],
  );

  useEffect(() => {
    if (!registrar || !isLive) return;
    registrar.registerPlayer(playerId);
    return registrar.cancelRetries;
    // `isPromptOpen` repeats the registration once the user has answered the prompt.
  }, [registrar, playerId, isLive, isPromptOpen]);

  const requestPermission = useCallback(() => {
    setIsPromptOpen(true);
    // A failed request leaves the permission ungranted, which the registrar then reports.
    void requestNotificationPermission()
      .catch(noop)
      .then(() => setIsPromptOpen(false));
  }, []);

  return { pushStatus, requestPermission };
}
