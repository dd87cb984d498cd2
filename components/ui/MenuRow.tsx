import { StyleSheet } from "react-native";

import { RADIUS, SHADOWS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { ActionRow, type ActionRowProps } from "./ActionRow";
import { Icon } from "./Icon";

/** A card on a page that leads to another screen or a sheet. */
export function MenuRow({ style, ...rowProps }: ActionRowProps) {
  const { colors } = useTheme();

  return (
    <ActionRow
      trailing={<Icon name="chevron-forward" color={colors.muted} />}
      {...rowProps}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.card,
  },
});
