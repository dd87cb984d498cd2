import { StyleSheet, View } from "react-native";

import { PlayerName } from "@/components/match/PlayerName";
import { PagedItems } from "@/components/stats/PagedItems";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { DuprCoverage } from "@/engine/export/exportDupr";
import { describeResult } from "@/engine/stats/describeResult";
import type { PlayerId } from "@/types/records";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

interface DuprOmissionsProps {
  coverage: DuprCoverage;
  names: PlayerNames;
  onAddId: (playerId: PlayerId) => void;
}

/** The players who lack a DUPR id, and the games that are left out because of them. */
export function DuprOmissions({ coverage, names, onAddId }: DuprOmissionsProps) {
  return (
    <>
      <Section title="Players without a DUPR ID">
        <PagedItems
          items={coverage.unidentifiedIds}
          itemsLabel="players"
          renderItem={(playerId) => {
            const name = getPlayerName(names, playerId);
            return (
              <View key={playerId} style={styles.player}>
                <Avatar name={name.text} />
                <View style={styles.name}>
                  <PlayerName name={name} numberOfLines={2} />
                </View>
                <Button
                  label="Add ID"
                  aria-label={`Add ID for ${name.text}`}
                  variant="tonal"
                  isCompact
                  onPress={() => onAddId(playerId)}
                />
              </View>
            );
          }}
        />
      </Section>
      <Section title="Games left out">
        <PagedItems
          items={coverage.omittedGames}
          itemsLabel="games"
          renderItem={({ match, matchNumber }) => (
            <Text key={match.id} variant="detail">
              <Text variant="label">Match {matchNumber}:</Text> {describeResult(match, names)}
            </Text>
          )}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  name: { flex: 1 },
});
