import * as Haptics from "expo-haptics";
import noop from "lodash/noop";
import { Platform } from "react-native";

// A phone's haptic pulse is too short to notice in a pocket. A browser plays a longer pattern.
const ALERT_PULSE_DELAYS_MS = Platform.OS === "web" ? [] : [350, 700, 1050];

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

let isEnabled = true;

/** Applies the Vibration setting to every later call. */
export function setHapticsEnabled(isVibrationEnabled: boolean): void {
  isEnabled = isVibrationEnabled;
}

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // The call rejects on devices without a vibration motor.
  if (isEnabled) EFFECTS[effect]().catch(noop);
}

/** The vibration for time-up and on-deck alerts. */
export function playAlertHaptic(): void {
  playHaptic("warning");
  for (const delayMs of ALERT_PULSE_DELAYS_MS) setTimeout(() => playHaptic("warning"), delayMs);
}
