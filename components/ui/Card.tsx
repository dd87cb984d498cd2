import type { ReactNode } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { RADIUS, SHADOWS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { Touchable } from "./Touchable";

interface CardProps extends AccessibilityProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ onPress, style, ...otherProps }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];

  if (onPress) return <Touchable {...otherProps} onPress={onPress} style={cardStyle} />;
  return <View {...otherProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
});
