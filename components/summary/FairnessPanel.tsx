import orderBy from "lodash/orderBy";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { NoResults } from "@/components/stats/NoResults";
import { CardList } from "@/components/ui/CardList";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { getFairness, type FairnessMeasure } from "@/engine/stats/fairness";
import { useFocusedSessionSelector } from "@/hooks/useFocusedSessionSelector";
import { getPlayerName } from "@/utils/playerNames";

import { FairnessBars } from "./FairnessBars";
import { getMeasureRanges, type MeasureRange } from "./fairnessMeasures";

interface RangeTileProps {
  range: MeasureRange;
  isSelected: boolean;
  onPress: () => void;
}

/** The heading of one column of bars. */
function RangeTile({ range, isSelected, onPress }: RangeTileProps) {
  const { label, suffix, tone, lowest, highest } = range;
  const { fill, text } = useTheme().tones[tone];
  const values = lowest === highest ? `${highest}` : `${lowest}–${highest}`;
  const textProps = { color: text, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${values}${suffix}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: isSelected ? text : fill }]}
    >
      <Text {...textProps} variant="section" isTabular>
        {values}
        <Text {...textProps} variant="caption">
          {suffix}
        </Text>
      </Text>
      <Text {...textProps} variant="caption">
        {label}
      </Text>
    </Touchable>
  );
}

export function FairnessPanel() {
  const state = useFocusedSessionSelector((sessionState) => sessionState);
  const [sortMeasure, setSortMeasure] = useState<FairnessMeasure>("gameCount");
  const rows = useMemo(() => getFairness(state), [state]);
  const names = getDisplayNames(state.sessionPlayers);
  const ranges = getMeasureRanges(rows);

  if (rows.every((row) => row.gameCount === 0)) {
    return (
      <NoResults
        icon="stats-chart"
        tone="blue"
        hint="Games, waits and partners appear after the first result."
      />
    );
  }

  return (
    <CardList
      data={orderBy(rows, sortMeasure, "desc")}
      keyExtractor={(row) => row.playerId}
      ListHeaderComponent={
        <View style={styles.header}>
          <View role="radiogroup" aria-label="Sort by" style={styles.tiles}>
            {ranges.map((range) => (
              <RangeTile
                key={range.key}
                range={range}
                isSelected={range.key === sortMeasure}
                onPress={() => setSortMeasure(range.key)}
              />
            ))}
          </View>
          <Text variant="detail" isMuted>
            Tap a tile to sort. Breaks don’t count as waiting.
          </Text>
        </View>
      }
      renderItem={({ item }) => (
        <FairnessBars row={item} name={getPlayerName(names, item.playerId)} ranges={ranges} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  tiles: { flexDirection: "row", gap: SPACING.sm },
  tile: { flex: 1, gap: 2, padding: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.control },
});
