import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";

import { RowContent, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

export interface ActionRowProps extends RowContentProps, AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Non-interactive content at the trailing edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One action in a sheet or a card. */
export function ActionRow({
  label,
  description,
  icon,
  tone,
  hasPaidMark,
  trailing,
  style,
  ...touchableProps
}: ActionRowProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      {...touchableProps}
      style={[styles.row, style]}
    >
      <RowContent
        label={label}
        description={description}
        icon={icon}
        tone={tone}
        hasPaidMark={hasPaidMark}
      />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
