import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerName } from "@/components/match/PlayerName";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import {
  describeWinLoss,
  formatPointDifference,
  formatStreak,
  formatWinPercent,
} from "@/engine/stats/formatStats";
import type { LeaderboardRow } from "@/engine/stats/leaderboard";

import type { DisplayName } from "@/types/board";
import { tableStyles, type TableLayout } from "./tableLayout";

interface TableRowProps {
  row: LeaderboardRow;
  name: DisplayName;
  layout: TableLayout;
  isLast: boolean;
}

/** Screen readers on phones have no table navigation, so a row is read as one sentence. */
function describeRow(row: LeaderboardRow, name: DisplayName): string {
  const record = describeWinLoss(row);
  if (row.rank === null) return `${name.text}, unranked, ${record}`;
  return [
    name.text,
    `rank ${row.rank}`,
    record,
    `streak ${formatStreak(row.streak)}`,
    formatWinPercent(row.winPercent),
    `point difference ${formatPointDifference(row.pointDifference)}`,
  ].join(", ");
}

export const TableRow = memo(function TableRow({ row, name, layout, isLast }: TableRowProps) {
  const { colors, tones } = useTheme();
  const figureProps = {
    variant: "label",
    isTabular: true,
    isCentered: true,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      role="group"
      aria-label={describeRow(row, name)}
      style={[
        tableStyles.row,
        styles.row,
        layout.isWide && [tableStyles.wideRow, isLast && tableStyles.lastWideRow],
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View
        style={[tableStyles.playerCells, styles.player, { flexBasis: layout.playerCellsWidth }]}
      >
        <Text {...figureProps} isMuted style={tableStyles.rankCell}>
          {row.rank}
        </Text>
        <View style={tableStyles.nameCell}>
          <PlayerName name={name} variant="label" numberOfLines={2} style={styles.name} />
          {!layout.isWide && row.rank !== null && (
            <Text variant="caption" isMuted isTabular>
              {formatPointDifference(row.pointDifference)} pts
            </Text>
          )}
        </View>
      </View>
      <View style={tableStyles.statCells}>
        {layout.columns.map(({ key, formatValue, getTone }) => {
          const tone = getTone?.(row);
          return (
            <View key={key} style={[styles.cell, { width: layout.cellWidth }]}>
              <View style={tone && [styles.pill, { backgroundColor: tones[tone].fill }]}>
                <Text {...figureProps} tone={tone} isMuted={row.rank === null}>
                  {formatValue(row)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  player: { minHeight: MIN_TARGET_SIZE - 2 * SPACING.xs },
  name: { maxWidth: "100%" },
  cell: { alignItems: "center" },
  pill: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.pill },
});
