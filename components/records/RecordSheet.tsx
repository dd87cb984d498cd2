import { useNavigation } from "@react-navigation/native";

import { PagedItems } from "@/components/stats/PagedItems";
import { StatStrip } from "@/components/stats/StatStrip";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { StatusPill } from "@/components/ui/StatusPill";
import { useTheme } from "@/context/ThemeContext";
import {
  describeWinLoss,
  formatPointDifference,
  formatWinLoss,
  listRecordStats,
} from "@/engine/stats/formatStats";
import type { PlayerRecord } from "@/engine/stats/playerRecords";
import { formatDate } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

/** One player's totals and their record in each session. Open while mounted. */
export function RecordSheet({ record, onClose }: { record: PlayerRecord; onClose: () => void }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const points = { label: "Points", value: formatPointDifference(record.pointDifference) };

  return (
    <Sheet isOpen title={record.name} onClose={onClose}>
      <Card>
        <StatStrip stats={[...listRecordStats(record), points]} />
      </Card>
      {record.results.length > 0 && (
        <Section title={formatCount(record.results.length, "session")}>
          <PagedItems
            items={record.results}
            itemsLabel="sessions"
            renderItem={({ session, standing }) => (
              <ActionRow
                key={session.id}
                label={session.name}
                aria-label={`${session.name}, ${describeWinLoss(standing)}`}
                description={formatDate(session.startedAt)}
                onPress={() => navigation.navigate("Summary", { sessionId: session.id })}
                trailing={
                  <>
                    <StatusPill
                      label={formatWinLoss(standing)}
                      tone={standing.wins > standing.losses ? "green" : "neutral"}
                    />
                    <Icon name="chevron-forward" color={colors.muted} />
                  </>
                }
              />
            )}
          />
        </Section>
      )}
    </Sheet>
  );
}
