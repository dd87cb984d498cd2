import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { searchPlayers } from "@/engine/roster/playerSearch";

const PAGE_SIZE = 20;

interface PlayerSearchListProps<Item> {
  players: Item[];
  searchLabel: string;
  renderPlayer: (player: Item) => ReactNode;
}

/** A sheet cannot hold a virtualized list, so this one renders a page at a time. */
export function PlayerSearchList<Item extends { id: string; name: string }>({
  players,
  searchLabel,
  renderPlayer,
}: PlayerSearchListProps<Item>) {
  const [query, setQuery] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = searchPlayers(players, query);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    setVisibleCount(PAGE_SIZE);
  }

  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={changeQuery} />
      <View style={styles.list}>
        {matches.slice(0, visibleCount).map((player) => (
          <Fragment key={player.id}>{renderPlayer(player)}</Fragment>
        ))}
        {matches.length === 0 && <Text isMuted>Nobody has that name. Check the spelling.</Text>}
      </View>
      {matches.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
