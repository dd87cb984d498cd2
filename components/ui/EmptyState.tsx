import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone = "blue", children }: EmptyStateProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={52} color={text} />
      </View>
      <Text variant="title" isCentered>
        {title}
      </Text>
      {hint ? (
        <Text isMuted isCentered style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  disc: {
    width: 108,
    height: 108,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  hint: { maxWidth: 340, lineHeight: 21 },
  actions: { minWidth: 200, gap: SPACING.sm, marginTop: SPACING.md },
});
