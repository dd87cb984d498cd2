import { ScrollView, StyleSheet } from "react-native";

import type { QueueEntry } from "@/components/queue/queueEntries";
import { QueueStrip } from "@/components/queue/QueueStrip";
import { SHADOWS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { PlayerNames } from "@/utils/playerNames";

import type { OpenSheet } from "./live.types";

interface QueueDockProps {
  entries: QueueEntry[];
  isWide: boolean;
  names: PlayerNames;
  onOpenSheet: OpenSheet;
}

/** Keeps the front of the queue in view, however far the courts are scrolled. */
export function QueueDock({ entries, isWide, names, onOpenSheet }: QueueDockProps) {
  const { colors } = useTheme();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={[styles.dock, { backgroundColor: colors.border }]}
      contentContainerStyle={[styles.strips, isWide && styles.row]}
    >
      {entries.map((entry, index) => (
        <QueueStrip
          key={index}
          {...entry}
          style={isWide && styles.cell}
          names={names}
          onCardPress={({ match }) => onOpenSheet({ type: "card", matchId: match.id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 0, maxHeight: "40%", boxShadow: SHADOWS.raised },
  // The dock's background shows through as dividers.
  strips: { gap: 1, paddingTop: 1 },
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, flexBasis: "40%" },
});
