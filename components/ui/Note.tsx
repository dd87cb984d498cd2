import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoteProps {
  message: string;
  title?: string;
  /** A `red` note is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  blue: "information-circle",
  green: "checkmark-circle",
  amber: "warning",
  red: "alert-circle",
  violet: "sparkles",
};

/** An inline message with an optional action. */
export function Note({ message, title, tone = "blue", icon, action, style }: NoteProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View
      role={tone === "red" ? "alert" : undefined}
      style={[styles.note, action && styles.withAction, { backgroundColor: fill }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={text} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={text}>
            {title}
          </Text>
        ) : null}
        <Text color={text} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="text" tone={tone} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
  },
  withAction: { paddingRight: 0 },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
  message: { fontSize: 14, lineHeight: 19 },
  action: { maxWidth: "40%" },
});
