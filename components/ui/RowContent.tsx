import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { PaidMark } from "./PaidMark";
import { Text } from "./Text";

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Tints the icon's tile. `red` also colours the label, for a destructive action. */
  tone?: Tone;
  hasPaidMark?: boolean;
}

/** The icon tile and text that menu, action and switch rows share. */
export function RowContent({
  label,
  description,
  icon,
  tone = "blue",
  hasPaidMark,
}: RowContentProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View style={styles.content}>
      {icon && (
        <View style={[styles.tile, { backgroundColor: fill }]}>
          <Icon name={icon} size={22} color={text} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="cardTitle" tone={tone === "red" ? tone : undefined}>
          {label}
        </Text>
        {description ? (
          <Text variant="detail" isMuted>
            {description}
          </Text>
        ) : null}
      </View>
      {hasPaidMark && <PaidMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  tile: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
});
