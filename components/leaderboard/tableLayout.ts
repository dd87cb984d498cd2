import { StyleSheet } from "react-native";

import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { formatPointDifference, formatStreak, formatWinPercent } from "@/engine/stats/formatStats";
import type { LeaderboardRow, SortColumn } from "@/engine/stats/leaderboard";

const WIDE_TABLE_MIN_WIDTH = 600;
const WIDE_CELL_WIDTH = 68;
const NARROW_CELL_WIDTH = 41;
const MIN_PLAYER_CELLS_WIDTH = 120;

interface StatColumn {
  key: SortColumn;
  label: string;
  /** The column's name for screen readers. */
  description: string;
  formatValue: (row: LeaderboardRow) => string;
  getTone?: (row: LeaderboardRow) => Tone | undefined;
}

export interface TableLayout {
  /** A wide table is a card. A narrow one fills the width and has no point difference column. */
  isWide: boolean;
  columns: StatColumn[];
  cellWidth: number;
  /** Where less than this is left for rank and name, the figures wrap onto a second line. */
  playerCellsWidth: number;
}

const NARROW_COLUMNS: StatColumn[] = [
  { key: "wins", label: "W", description: "wins", formatValue: (row) => `${row.wins}` },
  { key: "losses", label: "L", description: "losses", formatValue: (row) => `${row.losses}` },
  {
    key: "streak",
    label: "Streak",
    description: "streak",
    formatValue: (row) => formatStreak(row.streak),
    getTone: (row) => (row.streak > 0 ? "green" : undefined),
  },
  {
    key: "winPercent",
    label: "Win %",
    description: "win %",
    formatValue: (row) => formatWinPercent(row.winPercent),
  },
];

const WIDE_COLUMNS: StatColumn[] = [
  ...NARROW_COLUMNS,
  {
    key: "pointDifference",
    label: "+/−",
    description: "point difference",
    formatValue: (row) => formatPointDifference(row.pointDifference),
  },
];

export function getTableLayout(windowWidth: number, fontScale: number): TableLayout {
  const scale = Math.max(1, fontScale);
  const isWide = windowWidth >= WIDE_TABLE_MIN_WIDTH * scale;
  const contentWidth = isWide ? WIDE_CELL_WIDTH : NARROW_CELL_WIDTH;
  return {
    isWide,
    columns: isWide ? WIDE_COLUMNS : NARROW_COLUMNS,
    cellWidth: Math.max(MIN_TARGET_SIZE, contentWidth * Math.min(scale, MAX_COMPACT_FONT_SCALE)),
    playerCellsWidth: MIN_PLAYER_CELLS_WIDTH * scale,
  };
}

/** Shared by the header and the rows, so that their cells line up. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
  },
  wideRow: { marginHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstWideRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastWideRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // With `flexShrink` too, Yoga would ignore the basis, and the figures would never wrap.
  playerCells: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  rankCell: { width: MIN_TARGET_SIZE },
  nameCell: { flex: 1, alignItems: "flex-start" },
  statCells: { flexDirection: "row", alignItems: "center" },
});
