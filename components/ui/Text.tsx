import { useContext } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import type { Tone } from "@/constants/palette";
import { TYPOGRAPHY, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";

import { MaxFontScaleContext } from "./FontScaleLimit";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  isMuted?: boolean;
  tone?: Tone;
  /** Takes precedence over `tone` and `isMuted`. */
  color?: string;
  isCentered?: boolean;
  /** Gives every digit the same width, so a changing number does not shift its neighbours. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  isMuted,
  tone,
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors, tones } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const plainColor = isMuted ? colors.muted : colors.text;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, Text does not map `aria-live` on Android.
      accessibilityLiveRegion={textProps["aria-live"] && "polite"}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: color ?? (tone ? tones[tone].text : plainColor) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
