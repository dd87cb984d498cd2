import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS, GRADIENTS, type Palette, type Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { PaidMark } from "./PaidMark";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "tonal" | "text" | "confirm" | "danger" | "upgrade";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Colours the `tonal` and `text` variants. */
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  hasPaidMark?: boolean;
  /** Defaults to `label`. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, tones }: Palette, variant: ButtonVariant, tone?: Tone) {
  switch (variant) {
    case "primary":
      return { fill: colors.primary, text: colors.onPrimary };
    case "secondary":
      return { fill: colors.card, text: colors.text };
    case "tonal":
      return tones[tone ?? "blue"];
    case "text":
      return { fill: "transparent", text: tone ? tones[tone].text : colors.primary };
    case "confirm":
      return { fill: colors.confirm, text: colors.onConfirm };
    case "danger":
      return { fill: colors.danger, text: colors.onDanger };
    case "upgrade":
      return { fill: GRADIENTS.upgrade[0], text: FIXED_COLORS.ink };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  tone,
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  hasPaidMark = false,
  "aria-label": accessibleName = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { fill, text } = getButtonColors(theme, variant, tone);

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill },
        variant === "secondary" && { borderWidth: 1, borderColor: theme.colors.outline },
        style,
      ]}
    >
      {variant === "upgrade" && (
        <LinearGradient
          colors={GRADIENTS.upgrade}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.gradient}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden size={18} color={text} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <Text
        variant={isCompact ? "label" : "cardTitle"}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {hasPaidMark && <PaidMark />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: SPACING.md },
  // The negative index keeps the press feedback above the gradient.
  gradient: { position: "absolute", inset: 0, zIndex: -1 },
  label: { flexShrink: 1 },
});
