import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { CourtCard } from "@/components/court/CourtCard";
import type { PlayerListProps } from "@/components/match/players.types";
import {
  getFrontEntries,
  getRemainingEntries,
  type QueueEntry,
} from "@/components/queue/queueEntries";
import { QueueMatchCard } from "@/components/queue/QueueMatchCard";
import { SPACING } from "@/constants/layout";
import { getDisplayNames } from "@/engine/roster/displayNames";
import type { WaitEstimate } from "@/engine/rotation/waitEstimates";
import { getVisibleCourts } from "@/engine/session/courts";
import { getMatchesByCourtId, getQueueCards } from "@/engine/session/queue";
import type { BoardCourt } from "@/types/board";
import type { LiveBoard } from "@/types/liveLink";

import { CardGrid } from "./CardGrid";
import { WaitingList } from "./WaitingList";

// Every score tap delivers a new board, in which only one match has changed.
const MemoizedCourtCard = memo(CourtCard);

interface SpectatorBoardProps extends Omit<PlayerListProps, "names"> {
  board: LiveBoard;
  usableCourts: BoardCourt[];
  estimates: WaitEstimate[];
  /** Notes shown above the queue. */
  children: ReactNode;
}

export function SpectatorBoard({
  board,
  usableCourts,
  estimates,
  children,
  ...otherProps
}: SpectatorBoardProps) {
  const playerProps = { ...otherProps, names: getDisplayNames(board.sessionPlayers) };
  const cards = getQueueCards(board);
  const frontEntries = getFrontEntries(cards);
  const matchesByCourtId = getMatchesByCourtId(board);
  const renderEntry = (entry: QueueEntry, index: number) => (
    <QueueMatchCard key={index} {...entry} style={styles.card} {...playerProps} />
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <CardGrid>{frontEntries.map(renderEntry)}</CardGrid>
      <CardGrid title="Courts">
        {getVisibleCourts(board.courts).map((court) => (
          <MemoizedCourtCard
            key={court.id}
            court={court}
            match={matchesByCourtId[court.id]}
            isOverPlanLimit={!usableCourts.includes(court)}
            style={styles.card}
            {...playerProps}
          />
        ))}
      </CardGrid>
      <CardGrid title="Also in the queue">
        {getRemainingEntries(cards, frontEntries).map(renderEntry)}
      </CardGrid>
      <WaitingList estimates={estimates} {...playerProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  card: { flexGrow: 1 },
});
