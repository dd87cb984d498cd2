import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Note } from "@/components/ui/Note";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { searchPlayers } from "@/engine/roster/playerSearch";
import { usePlayerRecords } from "@/hooks/usePlayerRecords";
import type { PlayerId } from "@/types/records";
import { formatCount } from "@/utils/formatCount";

import { RecordCard } from "./RecordCard";
import { RecordSheet } from "./RecordSheet";

export function RecordList() {
  const { records, progress, failedCount, retryRead } = usePlayerRecords();
  const [query, setQuery] = useState("");
  const [selectedId, setSelectedId] = useState<PlayerId | null>(null);
  const selectedRecord = records?.find((record) => record.playerId === selectedId);

  if (records?.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="No saved players yet"
        hint="Everyone you add to a session gets a record here."
      />
    );
  }

  const openRecord = (playerId: PlayerId) => {
    Keyboard.dismiss();
    setSelectedId(playerId);
  };

  return (
    <>
      <View style={styles.header}>
        <SearchField label="Search players" value={query} onChangeText={setQuery} />
        {failedCount > 0 && (
          <Note
            tone="red"
            message={`These records leave out ${formatCount(failedCount, "session")} that couldn't be read.`}
            action={{ label: "Retry", onPress: retryRead }}
          />
        )}
      </View>
      {records ? (
        <CardList
          data={searchPlayers(records, query)}
          keyExtractor={(record) => record.playerId}
          renderItem={({ item }) => (
            <RecordCard record={item} onPress={() => openRecord(item.playerId)} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="No players found"
              hint="Try another part of the name."
            />
          }
          contentContainerStyle={styles.content}
        />
      ) : (
        <View style={styles.progress}>
          <Text isMuted isCentered>
            Adding up past sessions…
          </Text>
          <View>
            <ProgressBar aria-label="Sessions read" animatedValue={progress} />
          </View>
        </View>
      )}
      {selectedRecord && (
        <RecordSheet record={selectedRecord} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  progress: { gap: SPACING.md, padding: SPACING.xxl },
});
