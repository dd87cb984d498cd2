import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import { usePulse } from "@/hooks/usePulse";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a pulsing dot. */
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

function LiveDot({ color }: { color: string }) {
  const opacity = usePulse();
  return <Animated.View style={[styles.dot, { backgroundColor: color, opacity }]} />;
}

export function StatusPill({ label, tone = "neutral", icon, isLive, style }: StatusPillProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {isLive && <LiveDot color={text} />}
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
