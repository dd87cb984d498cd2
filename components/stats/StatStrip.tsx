import { Fragment } from "react";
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
        <Fragment key={label}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          <View style={styles.stat}>
            <Text variant="section" isTabular maxFontSizeMultiplier={maxFontScale}>
              {value}
            </Text>
            <Text variant="caption" isMuted maxFontSizeMultiplier={maxFontScale}>
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With `flexGrow` on the figures, Yoga would stretch the strip over the name beside it.
  strip: { flexDirection: "row", justifyContent: "space-evenly" },
  stat: { minWidth: 64, alignItems: "center", paddingHorizontal: SPACING.xs },
  divider: { width: 1 },
});
