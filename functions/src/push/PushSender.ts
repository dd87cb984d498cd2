import type { Timestamp } from "@/types/records";
import type { Watch } from "../collections";

export interface PushMessage {
  title: string;
  body: string;
  /** Reaches the app as the notification's `content.data`. */
  data: Record<string, string>;
  /** The name of a sound file in the app's bundle. */
  sound: string;
  /** The Android channel. On both platforms, a message replaces the last one with the same id. */
  channelId: string;
  /** The push service drops the message if it is still undelivered at this time. */
  expiresAt: Timestamp;
}

export interface PushSender {
  /** Returns `invalidToken` if `pushToken` can never be reached. Throws on any other failure. */
  sendPush(pushToken: string, message: PushMessage): Promise<"sent" | "invalidToken">;
}

export type PushSenders = Record<Watch["platform"], PushSender>;
