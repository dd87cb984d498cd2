import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { memo, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { useClockSelector } from "@/hooks/useClockSelector";
import { useCommand } from "@/hooks/useCommand";
import { useCooldown } from "@/hooks/useCooldown";
import { useLineupState } from "@/hooks/useLineupState";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useAppSelector } from "@/hooks/useStore";
import { selectPlan } from "@/slices/planSlice";
import type { SessionCommand } from "@/types/commands";
import type { SessionState } from "@/types/session";
import { MINUTE_MS } from "@/utils/time";

import {
  createSection,
  getCardItems,
  getCourtItems,
  getPlayerItems,
  getQueueEntries,
  type BoardItem,
} from "./boardItems";
import { BoardList } from "./BoardList";
import { BoardSummary } from "./BoardSummary";
import { HoldOffer } from "./HoldOffer";
import type { OpenSheet } from "./live.types";
import { QueueDock } from "./QueueDock";
import { QUEUE_PANEL_WIDTH, useBoardLayout } from "./useBoardLayout";

interface BoardViewProps {
  state: SessionState;
  onOpenSheet: OpenSheet;
}

// Separate from `LiveBoard`, which also renders whenever its tab gains or loses focus.
const BoardView = memo(function BoardView({ state, onOpenSheet }: BoardViewProps) {
  const { colors } = useTheme();
  const { isWide, hasQueuePanel, columnCount } = useBoardLayout();
  const isMotionReduced = useReducedMotion();
  const names = getDisplayNames(state.sessionPlayers);
  const plan = useAppSelector(selectPlan);
  // Estimated waits are shown to the minute.
  const now = useClockSelector((time) => time - (time % MINUTE_MS));
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  useScrollToTop(listRef);

  const runCommand = useCommand();
  const { isCoolingDown, runWithCooldown } = useCooldown();
  const onCommands = useCallback(
    (...commands: SessionCommand[]) =>
      runWithCooldown(() => commands.forEach((command) => runCommand(command))),
    [runCommand, runWithCooldown],
  );

  const { pinned, others } = getQueueEntries(state);
  const courtItems = getCourtItems(state, plan, columnCount);
  const laterItems = createSection("Also in the queue", getCardItems(others));
  const playerItems = getPlayerItems(state, plan, now);
  const waitingCount = playerItems.filter(({ type }) => type === "waiting").length;
  const listProps = { names, onOpenSheet, onCommands };

  const scrollToPlayers = () =>
    void listRef.current?.scrollToIndex({
      index: courtItems.length + laterItems.length,
      animated: !isMotionReduced,
    });

  return (
    <View style={styles.board}>
      <View style={styles.courts}>
        <BoardList
          ref={listRef}
          testID="court-list"
          items={hasQueuePanel ? courtItems : [...courtItems, ...laterItems, ...playerItems]}
          header={
            <BoardSummary
              state={state}
              plan={plan}
              waitingCount={waitingCount}
              onWaitingPress={
                !hasQueuePanel && playerItems.length > 0
                  ? () => runWithCooldown(scrollToPlayers)
                  : undefined
              }
              onCommands={onCommands}
            />
          }
          {...listProps}
        />
        {waitingCount === 0 && <HoldOffer plan={plan} now={now} onCommands={onCommands} />}
        {!hasQueuePanel && (
          <QueueDock entries={pinned} isWide={isWide} names={names} onOpenSheet={onOpenSheet} />
        )}
      </View>
      {hasQueuePanel && (
        <View style={[styles.queuePanel, { borderColor: colors.border }]}>
          <BoardList
            testID="queue-list"
            items={[...getCardItems([...pinned, ...others]), ...playerItems]}
            {...listProps}
          />
        </View>
      )}
      {/* Absorbs the second press of a double tap, which would land on a row that has moved. */}
      {isCoolingDown && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

/** The courts and the queue: one list over a dock, or two lists side by side. */
export function LiveBoard({ onOpenSheet }: { onOpenSheet: OpenSheet }) {
  const state = useLineupState();
  return <BoardView state={state} onOpenSheet={onOpenSheet} />;
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: "row" },
  courts: { flex: 1 },
  queuePanel: { width: QUEUE_PANEL_WIDTH, borderLeftWidth: 1 },
});
