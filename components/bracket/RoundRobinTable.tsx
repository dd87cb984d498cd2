import { StyleSheet, View } from "react-native";
import { BatchedItems } from "@/components/ui/BatchedItems";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { BracketProgress } from "@/engine/bracket/progress";
import { getTeamStandings } from "@/engine/bracket/roundRobin";
import { describeWinLoss, formatPointDifference, formatWinLoss } from "@/engine/stats/formatStats";
import { TeamLine } from "./TeamLine";

const ROW_BATCH_SIZE = 12;

interface RoundRobinTableProps {
  progress: BracketProgress;
  teamNames: string[];
}

export function RoundRobinTable({ progress, teamNames }: RoundRobinTableProps) {
  const { colors } = useTheme();
  const fixtures = progress.rounds.flat();
  const decidedCount = fixtures.length - progress.openFixtures.length;

  return (
    <Section title="Table">
      <Card role="region" aria-label="Round robin table">
        <View style={[styles.track, { backgroundColor: colors.inset }]}>
          <View
            style={{
              width: `${(100 * decidedCount) / fixtures.length}%`,
              backgroundColor: colors.primary,
            }}
          />
        </View>
        <View>
          <View style={styles.header}>
            <Text
              variant="caption"
              isMuted
              style={styles.fill}
            >{`${decidedCount} of ${fixtures.length} played`}</Text>
            <Text variant="caption" isMuted style={styles.figure}>
              W-L
            </Text>
            <Text variant="caption" isMuted style={styles.figure}>
              Points
            </Text>
          </View>
          <BatchedItems batchSize={ROW_BATCH_SIZE}>
            {getTeamStandings(teamNames.length, fixtures).map((standing, index) => (
              <TeamLine
                key={standing.teamIndex}
                position={index + 1}
                teamName={teamNames[standing.teamIndex] ?? ""}
              >
                <Text
                  variant="bodyStrong"
                  isTabular
                  aria-label={describeWinLoss(standing)}
                  style={styles.figure}
                >
                  {formatWinLoss(standing)}
                </Text>
                <Text isMuted isTabular style={styles.figure}>
                  {formatPointDifference(standing.pointDifference)}
                </Text>
              </TeamLine>
            ))}
          </BatchedItems>
        </View>
        <Text variant="detail" isMuted>
          Equal wins go by head-to-head, then point difference.
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, flexDirection: "row", borderRadius: RADIUS.pill, overflow: "hidden" },
  header: { flexDirection: "row", gap: SPACING.sm },
  fill: { flex: 1 },
  figure: { minWidth: 44, textAlign: "right" },
});
