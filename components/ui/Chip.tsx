import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { PaidMark } from "./PaidMark";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that acts as a button. */
  isSelected?: boolean;
  role?: "button" | "checkbox" | "radio";
  icon?: IconName;
  isDisabled?: boolean;
  hasPaidMark?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? "button" : "checkbox",
  icon,
  isDisabled,
  hasPaidMark,
  "aria-label": accessibleName = label,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const textColor = isSelected ? colors.card : colors.text;

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { backgroundColor: colors.card, borderColor: colors.outline },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={textColor} />}
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
      {hasPaidMark && <PaidMark />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
