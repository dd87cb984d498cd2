import times from "lodash/times";
import { StyleSheet, View } from "react-native";

import { BreakRow } from "@/components/queue/BreakRow";
import { QueueMatchCard } from "@/components/queue/QueueMatchCard";
import { WaitingRow } from "@/components/queue/WaitingRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { PlayerId } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

import type { BoardItem } from "./boardItems";
import type { BoardHandlers } from "./live.types";
import { LiveCourtCard } from "./LiveCourtCard";

interface BoardRowProps extends BoardHandlers {
  item: BoardItem;
  names: PlayerNames;
  onPlayerPress: (playerId: PlayerId) => void;
}

export function BoardRow({ item, onOpenSheet, onCommands, ...playerProps }: BoardRowProps) {
  switch (item.type) {
    case "courts":
      return (
        <View style={[styles.block, styles.grid]}>
          {times(item.columnCount, (index) => {
            const entry = item.entries[index];
            return (
              <View key={index} style={styles.cell}>
                {entry && (
                  <LiveCourtCard
                    {...entry}
                    onPlayerPress={playerProps.onPlayerPress}
                    onOpenSheet={onOpenSheet}
                    onCommands={onCommands}
                  />
                )}
              </View>
            );
          })}
        </View>
      );
    case "card": {
      const { slot, card } = item;
      return (
        <QueueMatchCard
          slot={slot}
          card={card}
          {...playerProps}
          onCardPress={card && (() => onOpenSheet({ type: "card", matchId: card.match.id }))}
          style={styles.block}
        />
      );
    }
    case "heading":
      return (
        <Text role="heading" aria-level={2} variant="overline" isMuted style={styles.heading}>
          {item.text}
        </Text>
      );
    case "waiting":
      return (
        <View testID="waiting-row" style={styles.row}>
          <WaitingRow {...item.estimate} {...playerProps} />
        </View>
      );
    case "break":
      return (
        <View style={styles.row}>
          <BreakRow
            playerId={item.playerId}
            {...playerProps}
            onReturnPress={() =>
              onCommands({ type: "setAttendance", playerIds: [item.playerId], status: "checkedIn" })
            }
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  block: { marginBottom: SPACING.sm },
  row: { marginBottom: SPACING.xs },
  grid: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1 },
  heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
