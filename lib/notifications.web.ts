// Browsers have no device token and cannot schedule a notification, so alerts need an open page.
import type { PushRegistration, TimeUpNotification } from "./notifications.types";

export async function requestNotificationPermission(): Promise<boolean> {
  // Safari on iOS defines `Notification` only for Home Screen apps.
  return "Notification" in window && (await Notification.requestPermission()) === "granted";
}

export async function getPushRegistration(): Promise<PushRegistration | null> {
  return null;
}

export async function scheduleTimeUpNotifications(
  _notifications: TimeUpNotification[],
): Promise<void> {}
