import { getErrorCode } from "@/lib/firebase/errors";
import type { PushRegistration } from "@/lib/notifications.types";
import type { Callables } from "@/types/cloud";
import type { PlayerId } from "@/types/records";
import { createBackoff } from "@/utils/backoff";

/** Alerts reach a backgrounded app only while the status is `registered`. */
export type PushStatus = "registered" | "denied" | "unavailable";

interface RegistrarSettings {
  hasPermission(): Promise<boolean>;
  getRegistration(): Promise<PushRegistration | null>;
  setWatch(request: Callables["setWatch"]["request"]): Promise<unknown>;
  onStatusChange(status: PushStatus): void;
}

interface PushRegistrar {
  /** Stores `playerId` as this device's watch on the server. Null removes the watch. */
  registerPlayer(playerId: PlayerId | null): void;
  cancelRetries(): void;
}

export function createPushRegistrar(settings: RegistrarSettings): PushRegistrar {
  const backoff = createBackoff();
  let latestRequestId = 0;
  // Requests are sent one at a time, so a slow one cannot overwrite a later choice.
  let requestQueue = Promise.resolve();

  async function sendWatch(playerId: PlayerId | null): Promise<PushStatus> {
    if (!(await settings.hasPermission())) return "denied";
    const registration = await settings.getRegistration();
    if (!registration) return "unavailable";
    await settings.setWatch({ playerId, ...registration });
    return "registered";
  }

  function enqueueRequest(requestId: number, playerId: PlayerId | null) {
    requestQueue = requestQueue.then(async () => {
      if (requestId !== latestRequestId) return;
      try {
        const status = await sendWatch(playerId);
        if (requestId === latestRequestId) settings.onStatusChange(status);
      } catch (error) {
        if (requestId !== latestRequestId) return;
        settings.onStatusChange("unavailable");
        const isWatchLimitReached = getErrorCode(error) === "resource-exhausted";
        if (!isWatchLimitReached) backoff.schedule(() => enqueueRequest(requestId, playerId));
      }
    });
  }

  function cancelRetries() {
    latestRequestId += 1;
    backoff.reset();
  }

  function registerPlayer(playerId: PlayerId | null) {
    cancelRetries();
    enqueueRequest(latestRequestId, playerId);
  }

  return { registerPlayer, cancelRetries };
}
