import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

/** Drawn with views, because the web `Switch` holds a focusable input that cannot nest in a row. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
