import sortBy from "lodash/sortBy";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { PlayerSeat } from "@/components/match/PlayerSeat";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { getCachedNameKey } from "@/engine/roster/nameKey";
import { searchPlayers } from "@/engine/roster/playerSearch";
import { useBackKey } from "@/hooks/useBackKey";
import type { LiveBoard } from "@/types/liveLink";
import type { PlayerId } from "@/types/records";

interface NamePickerProps {
  sessionPlayers: LiveBoard["sessionPlayers"];
  watchedId: PlayerId | null;
  /** Null stops the alerts. */
  onChoose: (playerId: PlayerId | null) => void;
  onClose: () => void;
}

/** Lists everyone in the session, including those who are not on the board. */
export function NamePicker({ sessionPlayers, watchedId, onChoose, onClose }: NamePickerProps) {
  const { colors } = useTheme();
  const [query, setQuery] = useState("");
  const names = getDisplayNames(sessionPlayers);
  const players = searchPlayers(sortBy(Object.values(sessionPlayers), getCachedNameKey), query);
  useBackKey(true, onClose);

  return (
    <Screen
      isScrollable={false}
      header={<Header title="Which player are you?" onBack={onClose} />}
      footer={
        watchedId !== null && (
          <Button
            label="Stop my alerts"
            icon="notifications-off-outline"
            variant="secondary"
            onPress={() => onChoose(null)}
          />
        )
      }
    >
      <View style={styles.search}>
        <SearchField label="Search names" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={players}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PlayerSeat
            playerId={item.id}
            names={names}
            highlightedId={watchedId}
            onPlayerPress={onChoose}
            style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="person-add-outline"
            title="Not on the list"
            hint="Ask the organizer to add you."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg },
  list: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
