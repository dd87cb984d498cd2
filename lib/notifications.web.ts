// Browsers have no device token and cannot schedule a notification, so alerts need an open page.
import noop from "lodash/noop";

import type {
  NotificationFilter,
  NotificationTapListener,
  PushRegistration,
  TimeUpNotification,
} from "./notifications.types";

export async function requestNotificationPermission(): Promise<boolean> {
  // Safari on iOS defines `Notification` only for Home Screen apps.
  return "Notification" in window && (await Notification.requestPermission()) === "granted";
}

export async function hasNotificationPermission(): Promise<boolean> {
  return "Notification" in window && Notification.permission === "granted";
}

export function subscribeToNotificationTaps(_listener: NotificationTapListener): () => void {
  return noop;
}

export function setForegroundFilter(_shouldShow: NotificationFilter): void {}

export async function getPushRegistration(): Promise<PushRegistration | null> {
  return null;
}

export async function scheduleTimeUpNotifications(
  _notifications: TimeUpNotification[],
): Promise<void> {}
