import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CardList } from "@/components/ui/CardList";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { usePaidAction } from "@/hooks/usePaidAction";
import type { SessionSummary } from "@/types/session";

import { FullHistoryRow } from "./FullHistoryRow";
import { HomeShortcuts } from "./HomeShortcuts";
import { searchSessions } from "./searchSessions";
import { SessionCard } from "./SessionCard";

interface SessionListProps {
  activeSessions: SessionSummary[];
  pastSessions: SessionSummary[];
}

export function SessionList({ activeSessions, pastSessions }: SessionListProps) {
  const fullHistory = usePaidAction("fullHistory");
  const [query, setQuery] = useState("");
  const isSearchable = pastSessions.length > 1;
  const matchingSessions = isSearchable ? searchSessions(pastSessions, query) : pastSessions;

  const header = (
    <View style={styles.header}>
      {activeSessions.length > 0 && (
        <Section title="Active">
          {activeSessions.map((session) => (
            <SessionCard key={session.id} session={session} />
          ))}
        </Section>
      )}
      <HomeShortcuts />
      {pastSessions.length > 0 && (
        <Section title="Past">
          {isSearchable && (
            <SearchField label="Search sessions" value={query} onChangeText={setQuery} />
          )}
          {matchingSessions.length === 0 && (
            <Text isMuted>No session matches. Try a name, a mode or a month.</Text>
          )}
        </Section>
      )}
    </View>
  );

  return (
    <CardList
      data={matchingSessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionCard session={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        pastSessions.length > 0 && !fullHistory.isAllowed ? <FullHistoryRow /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
});
