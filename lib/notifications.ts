import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { SECOND_MS } from "@/utils/time";

import type {
  NotificationFilter,
  NotificationTapListener,
  PushRegistration,
  TimeUpNotification,
} from "./notifications.types";

// Android fixes a channel's sound and importance when the channel is first created.
const CHANNELS = {
  "on-deck": { name: "You're up first", sound: "chime.wav" },
  "time-up": { name: "Time is up", sound: "time_up.wav" },
};

async function createChannels() {
  if (Platform.OS !== "android") return;
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        ...channel,
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: [0, 400, 200, 400],
      }),
    ),
  );
}

/** Resolves to whether notifications are allowed. The system prompts only while it is undecided. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Reports each tapped notification's data once, including the tap that launched the app. */
export function subscribeToNotificationTaps(listener: NotificationTapListener): () => void {
  const handleResponse = (response: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** In the foreground the system shows only the notifications whose data `shouldShow` accepts. */
export function setForegroundFilter(shouldShow: NotificationFilter): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = shouldShow(request.content.data ?? {});
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}

/** Resolves to the device's FCM or APNs token, or to null where there is none, as in Expo Go. */
export async function getPushRegistration(): Promise<PushRegistration | null> {
  try {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { pushToken: data, platform: Platform.OS === "ios" ? "ios" : "android" };
  } catch {
    return null;
  }
}

/** Replaces every scheduled notification with `notifications`. */
export async function scheduleTimeUpNotifications(
  notifications: TimeUpNotification[],
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Promise.all(
    notifications.map(({ title, body, deliverAt, hasSound }) =>
      Notifications.scheduleNotificationAsync({
        content: { title, body, sound: hasSound && CHANNELS["time-up"].sound },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to a whole second, and rejects one that is then in the past.
          date: Math.ceil(deliverAt / SECOND_MS) * SECOND_MS,
          channelId: "time-up",
        },
      }),
    ),
  );
}
