import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { HAS_NATIVE_DRIVER } from "@/constants/motion";
import { FIXED_COLORS, TV_COLORS } from "@/constants/palette";
import { useReducedMotion } from "@/hooks/useReducedMotion";

// One flash a second stays under WCAG's limit of three.
const FLASH_PERIOD_MS = 1000;
export const FLASH_DURATION_MS = 3 * FLASH_PERIOD_MS;

const TEXT_PROPS = {
  color: FIXED_COLORS.ink,
  isCentered: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

interface OnDeckFlashProps {
  playerName: string;
  onDismiss: () => void;
}

/** Covers the screen and flashes. Under reduced motion it holds one colour. */
export function OnDeckFlash({ playerName, onDismiss }: OnDeckFlashProps) {
  const isMotionReduced = useReducedMotion();
  const [whiteOpacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [1, 0].map((toValue) =>
      Animated.timing(whiteOpacity, {
        toValue,
        duration: FLASH_PERIOD_MS / 2,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, whiteOpacity]);

  return (
    <View testID="on-deck-flash" role="alert" style={styles.overlay}>
      <Animated.View style={[styles.whiteLayer, { opacity: whiteOpacity }]} />
      <View style={styles.content}>
        <Icon name="notifications" size={72} color={FIXED_COLORS.ink} />
        <Text variant="pageTitle" {...TEXT_PROPS} style={styles.headline}>
          You&apos;re on deck
        </Text>
        <Text variant="title" {...TEXT_PROPS}>
          {playerName}, you play on the next free court.
        </Text>
        <Touchable aria-label="Got it" onPress={onDismiss} style={styles.button}>
          <Text variant="cardTitle" color={FIXED_COLORS.white}>
            Got it
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    backgroundColor: TV_COLORS.accent,
  },
  whiteLayer: { position: "absolute", inset: 0, backgroundColor: FIXED_COLORS.white },
  content: { alignItems: "center", gap: SPACING.md, padding: SPACING.xl },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    marginTop: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.ink,
  },
  headline: { fontSize: 40 },
});
