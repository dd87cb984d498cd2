import { StyleSheet, View } from "react-native";

import { StatStrip } from "@/components/stats/StatStrip";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { describeWinLoss, listRecordStats } from "@/engine/stats/formatStats";
import type { PlayerRecord } from "@/engine/stats/playerRecords";
import { formatCount } from "@/utils/formatCount";

export function RecordCard({ record, onPress }: { record: PlayerRecord; onPress: () => void }) {
  const sessionsText = formatCount(record.results.length, "session");

  return (
    <FontScaleLimit>
      <Card
        aria-label={`${record.name}, ${sessionsText}, ${describeWinLoss(record)}`}
        onPress={onPress}
        style={styles.card}
      >
        <Avatar name={record.name} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{record.name}</Text>
          <Text variant="caption" isMuted>
            {record.results.length === 0 ? "No games yet" : sessionsText}
          </Text>
        </View>
        <StatStrip stats={listRecordStats(record)} />
      </Card>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingRight: 0,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, marginLeft: 10 },
});
