import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

export function VsRule({ isVertical = false }: { isVertical?: boolean }) {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.border }]} />;

  return (
    <View style={[styles.rule, isVertical ? styles.vertical : styles.horizontal]}>
      {line}
      <Text variant="caption" isMuted maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        VS
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: "center", gap: SPACING.xs },
  horizontal: { flexDirection: "row", paddingHorizontal: SPACING.sm },
  vertical: { paddingVertical: SPACING.sm },
  line: { flexGrow: 1, width: 1, height: 1 },
});
