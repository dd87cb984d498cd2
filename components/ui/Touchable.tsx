import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { DISABLED_OPACITY } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: the platform's press feedback, clipped to the control's shape. */
export function Touchable({
  role = "button",
  onPress,
  isDisabled = false,
  style,
  children,
  ...otherProps
}: TouchableProps) {
  const { colors } = useTheme();

  return (
    <TouchableRipple
      {...otherProps}
      borderless
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, isDisabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
