import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { StatStrip } from "@/components/stats/StatStrip";
import { Card } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { StatusPill } from "@/components/ui/StatusPill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import { getSessionOverview } from "@/engine/stats/overview";
import { useSessionSelector } from "@/hooks/useStore";
import { formatDate } from "@/utils/dates";
import { formatMinutes } from "@/utils/time";

export function SessionOverview() {
  const navigation = useNavigation();
  const session = useSessionSelector((state) => state.session);
  const pastMatches = useSessionSelector((state) => state.pastMatches);
  const { playerCount, matchCount, playTimeMs } = getSessionOverview({ session, pastMatches });

  return (
    <>
      <Card role="group" aria-label="Overview" style={styles.card}>
        <View style={styles.heading}>
          <Text variant="caption" isMuted style={styles.details}>
            {formatDate(session.startedAt)} · {MODE_LABELS[session.mode].label}
          </Text>
          {session.endedAt === null ? (
            <StatusPill label="In progress" tone="amber" />
          ) : (
            <StatusPill label="Ended" />
          )}
        </View>
        <StatStrip
          stats={[
            { label: "Players", value: `${playerCount}` },
            { label: "Matches", value: `${matchCount}` },
            { label: "Play time", value: formatMinutes(playTimeMs) },
          ]}
        />
      </Card>
      {session.bracket && (
        <MenuRow
          icon="git-network-outline"
          tone="violet"
          label="Bracket"
          onPress={() => navigation.navigate("Bracket", { sessionId: session.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  details: { flex: 1 },
});
