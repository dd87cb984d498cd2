import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface FieldBoxState {
  hasError: boolean;
  isFocused?: boolean;
}

/** The outlined box that text fields and pickers share. */
export function useFieldBoxStyle({ hasError, isFocused }: FieldBoxState): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.danger : validColor;

  return [
    styles.box,
    { backgroundColor: colors.inset, borderColor },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control },
});
