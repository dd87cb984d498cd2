import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { PulsingView } from "./PulsingView";
import { Text } from "./Text";

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a pulsing dot. */
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = "neutral", icon, isLive, style }: StatusPillProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {isLive && <PulsingView style={[styles.dot, { backgroundColor: text }]} />}
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  label: { flexShrink: 1, fontWeight: "700" },
});
