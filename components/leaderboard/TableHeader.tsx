import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getNextSort, type LeaderboardSort, type SortColumn } from "@/engine/stats/leaderboard";
import { playHaptic } from "@/lib/haptics";

import { tableStyles, type TableLayout } from "./tableLayout";

const DIRECTIONS = {
  asc: { icon: "caret-up", description: "ascending" },
  desc: { icon: "caret-down", description: "descending" },
} as const;

interface SortProps {
  sort: LeaderboardSort;
  onSortChange: (sort: LeaderboardSort) => void;
}

interface SortButtonProps extends SortProps {
  column: SortColumn;
  label: string;
  description: string;
  style: StyleProp<ViewStyle>;
}

function SortButton({ column, label, description, sort, onSortChange, style }: SortButtonProps) {
  const { colors } = useTheme();
  const direction = sort.column === column ? DIRECTIONS[sort.direction] : null;

  return (
    <Touchable
      aria-label={`Sort by ${description}${direction ? `, ${direction.description}` : ""}`}
      onPress={() => {
        playHaptic("selection");
        onSortChange(getNextSort(sort, column));
      }}
      style={[styles.button, style]}
    >
      <View style={styles.label}>
        <Text
          variant="caption"
          color={direction ? colors.primary : colors.muted}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        {direction && (
          <View style={styles.arrow}>
            <Icon name={direction.icon} size={12} color={colors.primary} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function TableHeader({ layout, ...sortProps }: SortProps & { layout: TableLayout }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        tableStyles.row,
        styles.header,
        layout.isWide && [tableStyles.wideRow, tableStyles.firstWideRow],
        { backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      <View style={[tableStyles.playerCells, { flexBasis: layout.playerCellsWidth }]}>
        <SortButton
          {...sortProps}
          column="rank"
          label="#"
          description="rank"
          style={tableStyles.rankCell}
        />
        <SortButton
          {...sortProps}
          column="name"
          label="Player"
          description="player"
          style={tableStyles.nameCell}
        />
      </View>
      <View style={tableStyles.statCells}>
        {layout.columns.map(({ key, label, description }) => (
          <SortButton
            key={key}
            {...sortProps}
            column={key}
            label={label}
            description={description}
            style={{ width: layout.cellWidth }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderTopWidth: 1 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  label: { alignItems: "center" },
  // Under the label, because a narrow column has no room beside it.
  arrow: { position: "absolute", top: "100%" },
});
