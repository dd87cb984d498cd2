import { StyleSheet, View } from "react-native";

import { PlayerName } from "@/components/match/PlayerName";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { FairnessRow } from "@/engine/stats/fairness";

import type { DisplayName } from "@/types/board";
import type { MeasureRange } from "./fairnessMeasures";

interface FairnessBarsProps {
  row: FairnessRow;
  name: DisplayName;
  ranges: MeasureRange[];
}

function Bar({ value, range }: { value: number; range: MeasureRange }) {
  const { colors, tones } = useTheme();
  const percent = range.highest === 0 ? 0 : (100 * value) / range.highest;

  return (
    <View style={styles.measure}>
      <Text variant="caption" isMuted isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
        {range.suffix}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.track,
            { width: `${percent}%`, backgroundColor: tones[range.tone].accent },
          ]}
        />
      </View>
    </View>
  );
}

/** One player's name above a bar for each measure. */
export function FairnessBars({ row, name, ranges }: FairnessBarsProps) {
  const descriptions = ranges.map(({ key, label, suffix }) => `${label} ${row[key]}${suffix}`);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name.text}: ${descriptions.join(", ")}`}
      style={styles.row}
    >
      <PlayerName name={name} />
      <View style={styles.measures}>
        {ranges.map((range) => (
          <Bar key={range.key} value={row[range.key]} range={range} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.xs },
  measures: { flexDirection: "row", gap: SPACING.sm },
  measure: { flex: 1, gap: 2 },
  track: { height: 8, borderRadius: RADIUS.pill },
});
