import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface VsRuleProps {
  isVertical?: boolean;
  /** The length of the line above a vertical rule's label, which is otherwise centred. */
  leadLength?: number;
}

export function VsRule({ isVertical = false, leadLength }: VsRuleProps) {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.border }];
  const leadStyle = isVertical && leadLength !== undefined && { flexGrow: 0, height: leadLength };

  return (
    <View style={[styles.rule, isVertical ? styles.vertical : styles.horizontal]}>
      <View style={[lineStyle, leadStyle]} />
      <Text variant="caption" isMuted maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        VS
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: "center", gap: SPACING.xs },
  horizontal: { flexDirection: "row", paddingHorizontal: SPACING.sm },
  vertical: { paddingVertical: SPACING.sm },
  line: { flexGrow: 1, width: 1, height: 1 },
});
