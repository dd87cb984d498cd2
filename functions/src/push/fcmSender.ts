import { FirebaseMessagingError, type Messaging } from "firebase-admin/messaging";
import type { PushSender } from "./PushSender";

const INVALID_TOKEN_CODES = [
  "messaging/registration-token-not-registered",
  // FCM's answer to a malformed token. No other part of the request comes from the spectator.
  "messaging/invalid-argument",
];

/** Sends to Android devices through Firebase Cloud Messaging. */
export function createFcmSender(getMessaging: () => Messaging): PushSender {
  return {
    async sendPush(token, { title, body, data, sound, channelId, expiresAt }) {
      try {
        await getMessaging().send({
          token,
          data,
          notification: { title, body },
          android: {
            priority: "high",
            ttl: Math.max(0, expiresAt - Date.now()),
            notification: { channelId, sound, tag: channelId },
          },
        });
        return "sent";
      } catch (error) {
        if (error instanceof FirebaseMessagingError && INVALID_TOKEN_CODES.includes(error.code)) {
          return "invalidToken";
        }
        throw error;
      }
    },
  };
}
