import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TARGET_SIZE, RADIUS } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Draws a tinted disc behind the icon. */
  tone?: Tone;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isChecked,
  isDisabled,
  style,
}: IconButtonProps) {
  const { tones } = useTheme();
  const toneColors = tone && tones[tone];

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: toneColors?.fill }, style]}
    >
      <Icon name={icon} size={24} color={toneColors?.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
