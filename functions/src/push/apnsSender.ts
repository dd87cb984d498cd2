import { Notification, type Provider } from "@parse/node-apn";
import { SECOND_MS } from "@/utils/time";
import type { PushSender } from "./PushSender";

const INVALID_TOKEN_REASONS = ["Unregistered", "ExpiredToken", "BadDeviceToken"];

interface ApnsClient {
  /** Holds the HTTP/2 connection and the cached provider token, so it must be reused. */
  provider: Provider;
  bundleId: string;
}

/** Sends to iOS devices through the Apple Push Notification service. */
export function createApnsSender(getClient: () => ApnsClient): PushSender {
  return {
    async sendPush(token, { title, body, data, sound, channelId, expiresAt }) {
      const { provider, bundleId } = getClient();
      const notification = new Notification();
      notification.topic = bundleId;
      notification.pushType = "alert";
      notification.alert = { title, body };
      notification.sound = sound;
      notification.collapseId = channelId;
      notification.expiry = Math.floor(expiresAt / SECOND_MS);
      // expo-notifications reads a remote notification's data from the `body` key.
      notification.payload = { body: data };

      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return "sent";
      if (!failure.response) throw new Error("APNs request failed", { cause: failure.error });
      if (INVALID_TOKEN_REASONS.includes(failure.response.reason)) return "invalidToken";
      throw new Error(`APNs responded with ${failure.status} ${failure.response.reason}`);
    },
  };
}
