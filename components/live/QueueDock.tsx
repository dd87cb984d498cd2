import { ScrollView, StyleSheet } from "react-native";

import { QueueStrip } from "@/components/queue/QueueStrip";
import { useTheme } from "@/context/ThemeContext";
import type { PlayerNames } from "@/utils/playerNames";

import type { QueueEntry } from "./boardItems";
import type { OpenSheet } from "./live.types";

interface QueueDockProps {
  entries: QueueEntry[];
  names: PlayerNames;
  onOpenSheet: OpenSheet;
}

/** Keeps the front of the queue in view on a phone, however far the courts are scrolled. */
export function QueueDock({ entries, names, onOpenSheet }: QueueDockProps) {
  const { colors } = useTheme();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={[styles.dock, { backgroundColor: colors.border }]}
      contentContainerStyle={styles.strips}
    >
      {entries.map((entry) => (
        <QueueStrip
          key={entry.slot}
          {...entry}
          names={names}
          onCardPress={({ match }) => onOpenSheet({ type: "card", matchId: match.id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 0, maxHeight: "40%" },
  // The dock's background shows through as dividers.
  strips: { gap: 1, paddingTop: 1 },
});
