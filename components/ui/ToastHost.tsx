import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { SHADOWS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import type { ToastType } from "@/lib/toast";

import { Note } from "./Note";

function ToastCard({
  tone,
  text1 = "",
  text2,
  isVisible,
}: ToastConfigParams<unknown> & { tone: Tone }) {
  const { tones } = useTheme();
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;

  return (
    <View role="status" style={styles.toast}>
      <Note
        tone={tone}
        title={text2 ? text1 : undefined}
        message={text2 || text1}
        style={[styles.card, { borderColor: tones[tone].accent }]}
      />
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => <ToastCard {...params} tone="green" />,
  info: (params) => <ToastCard {...params} tone="blue" />,
  error: (params) => <ToastCard {...params} tone="red" />,
};

/** Taps pass through a toast, so it never blocks the header under it. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + SPACING.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  toast: { width: "92%", maxWidth: 480, pointerEvents: "none" },
  card: { borderWidth: 1, boxShadow: SHADOWS.raised },
});
