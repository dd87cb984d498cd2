import type { Timestamp } from "@/types/records";

export interface PushRegistration {
  pushToken: string;
  platform: "ios" | "android";
}

export interface TimeUpNotification {
  title: string;
  body: string;
  deliverAt: Timestamp;
  hasSound: boolean;
}

export type NotificationTapListener = (data: Record<string, unknown>) => void;

export type NotificationFilter = (data: Record<string, unknown>) => boolean;
