import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS, GRADIENTS } from "@/constants/palette";

export function Wordmark() {
  return (
    <LinearGradient colors={GRADIENTS.wordmark} start={[0, 0]} end={[1, 1]} style={styles.lozenge}>
      <Text
        role="heading"
        variant="section"
        color={FIXED_COLORS.ink}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        Fairfour
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  lozenge: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.control },
  name: { fontWeight: "900" },
});
