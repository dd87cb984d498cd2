import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { PaidMark } from "./PaidMark";
import { Text } from "./Text";

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  hasPaidMark?: boolean;
  onPress: () => void;
}

/** Up to three equal tiles that each open a screen or a sheet. */
export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }) {
  const { tones } = useTheme();
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, tone, hasPaidMark, onPress }) => (
        <Card key={label} aria-label={label} onPress={onPress} style={styles.tile}>
          <View style={styles.iconRow}>
            <Icon name={icon} size={22} color={tones[tone].text} />
            {hasPaidMark && <PaidMark />}
          </View>
          <Text variant="detail" isCentered style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  iconRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { fontWeight: "700" },
});
