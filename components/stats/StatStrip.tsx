import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

export interface Stat {
  label: string;
  value: string;
}

interface StatStripProps {
  stats: Stat[];
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Figures side by side, each above its label, with a rule between neighbours. */
export function StatStrip({ stats, maxFontScale = MAX_COMPACT_FONT_SCALE, style }: StatStripProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.strip, style]}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          style={[styles.stat, index > 0 && styles.dividedStat, { borderColor: colors.border }]}
        >
          <Text variant="section" isTabular maxFontSizeMultiplier={maxFontScale}>
            {value}
          </Text>
          <Text variant="caption" isMuted maxFontSizeMultiplier={maxFontScale}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  stat: { flexGrow: 1, minWidth: 64, alignItems: "center", paddingHorizontal: SPACING.xs },
  dividedStat: { borderLeftWidth: 1 },
});
