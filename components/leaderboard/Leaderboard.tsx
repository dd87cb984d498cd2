import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { NoResults } from "@/components/stats/NoResults";
import { ResultsList } from "@/components/stats/ResultsList";
import { SPACING } from "@/constants/layout";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { listRecordStats } from "@/engine/stats/formatStats";
import {
  getLeaderboard,
  getLeaders,
  sortLeaderboard,
  type LeaderboardSort,
} from "@/engine/stats/leaderboard";
import { useFocusedSessionSelector } from "@/hooks/useFocusedSessionSelector";
import { getPlayerName } from "@/utils/playerNames";

import { LeaderCard } from "./LeaderCard";
import { TableHeader } from "./TableHeader";
import { getTableLayout } from "./tableLayout";
import { TableRow } from "./TableRow";

// The column headings are the list's first item, because only an item can be sticky.
const HEADER_ITEM = "header" as const;
const STICKY_INDEXES = [0];

interface LeaderboardProps {
  /** Scrolls with the list, above the leaders. */
  header?: ReactNode;
}

export function Leaderboard({ header }: LeaderboardProps) {
  const sessionPlayers = useFocusedSessionSelector((state) => state.sessionPlayers);
  const pastMatches = useFocusedSessionSelector((state) => state.pastMatches);
  const { width, fontScale } = useWindowDimensions();
  const [sort, setSort] = useState<LeaderboardSort>({ column: "rank", direction: "asc" });

  const rows = useMemo(
    () => getLeaderboard({ sessionPlayers, pastMatches }),
    [sessionPlayers, pastMatches],
  );
  const items = useMemo(() => [HEADER_ITEM, ...sortLeaderboard(rows, sort)], [rows, sort]);
  const names = getDisplayNames(sessionPlayers);
  const layout = useMemo(() => getTableLayout(width, fontScale), [width, fontScale]);

  if (rows.every((row) => row.rank === null)) {
    return <NoResults icon="trophy" tone="green" hint="Standings appear after the first result." />;
  }

  return (
    <ResultsList
      data={items}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : item.playerId)}
      getItemType={(item) => (item === HEADER_ITEM ? item : "row")}
      stickyHeaderIndices={STICKY_INDEXES}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.leaders}>
          {header}
          {getLeaders(rows).map((row) => (
            <LeaderCard
              key={row.playerId}
              rank={row.rank}
              name={getPlayerName(names, row.playerId).text}
              stats={listRecordStats(row)}
            />
          ))}
        </View>
      }
      renderItem={({ item, index }) =>
        item === HEADER_ITEM ? (
          <TableHeader layout={layout} sort={sort} onSortChange={setSort} />
        ) : (
          <TableRow
            row={item}
            name={getPlayerName(names, item.playerId)}
            layout={layout}
            isLast={index === items.length - 1}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  leaders: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
