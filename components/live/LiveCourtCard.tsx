import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { CourtCard } from "@/components/court/CourtCard";
import { CardAction } from "@/components/match/CardAction";
import { getPlayerIds } from "@/engine/records/match";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { hasSameEdits } from "@/engine/sync/compareSessions";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useSessionSelector } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { PlayerId } from "@/types/records";

import type { CourtEntry } from "./boardItems";
import type { BoardHandlers } from "./live.types";

interface LiveCourtCardProps extends CourtEntry, BoardHandlers {
  onPlayerPress: (playerId: PlayerId) => void;
}

/** The organizer's court card. It alone subscribes to its match, so a score tap re-renders one card. */
export const LiveCourtCard = memo(function LiveCourtCard({
  court,
  matchId,
  isOverPlanLimit,
  note,
  onPlayerPress,
  onOpenSheet,
  onCommands,
}: LiveCourtCardProps) {
  const match = useSessionSelector(
    (state) => (matchId ? state.liveMatches[matchId] : undefined),
    hasSameEdits,
  );
  // Only this match's names, so that a new player does not re-render every court.
  const names = useSessionSelector(
    (state) => pick(getDisplayNames(state.sessionPlayers), match ? getPlayerIds(match) : []),
    isEqual,
  );
  const dispatch = useAppDispatch();
  const runCommand = useCommand();

  const renderAction = () => {
    if (match) {
      return (
        <CardAction
          label="Finish match"
          onPress={() => onOpenSheet({ type: "finish", matchId: match.id })}
        />
      );
    }
    if (isOverPlanLimit) {
      return <CardAction label="Upgrade" onPress={() => dispatch(upgradeOpened("extraCourts"))} />;
    }
    if (court.status === "open") return null;
    return (
      <CardAction
        label={court.status === "held" ? "Play now" : "Resume"}
        onPress={() => onCommands({ type: "resumeCourt", courtId: court.id })}
      />
    );
  };

  return (
    <CourtCard
      court={court}
      match={match}
      names={names}
      note={note}
      isOverPlanLimit={isOverPlanLimit}
      action={renderAction()}
      onCourtPress={() => onOpenSheet({ type: "court", courtId: court.id })}
      onPlayerPress={onPlayerPress}
      onScoreAdjust={
        match &&
        ((side, delta) => runCommand({ type: "adjustScore", matchId: match.id, side, delta }))
      }
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
