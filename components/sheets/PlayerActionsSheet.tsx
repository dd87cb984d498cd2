import type { LiveSheetProps } from "@/components/live/live.types";
import { getPlayerLocations } from "@/components/live/playerLocations";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { ActionRow } from "@/components/ui/ActionRow";
import { Sheet } from "@/components/ui/Sheet";
import { getPlayerMatches } from "@/engine/records/history";
import { getPlayerIds, isFinished, isRotationCard } from "@/engine/records/match";
import { getMatchesOnCourt, getQueuedMatches } from "@/engine/session/queue";
import { getSwapCandidates } from "@/engine/session/replacementCandidates";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { useAppSelector } from "@/hooks/useStore";
import { selectPlayers } from "@/slices/workspaceSelectors";
import type { AttendanceStatus, Match, PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

interface PlayerActionsSheetProps extends LiveSheetProps {
  playerId: PlayerId;
}

export function PlayerActionsSheet({ playerId, onOpenSheet, onClose }: PlayerActionsSheetProps) {
  const state = useLineupState();
  const names = usePlayerNames();
  const isDeleted = Boolean(useAppSelector(selectPlayers)[playerId]?.deletedAt);
  const runAndClose = useSheetCommand(onClose);
  const setStatus = (status: AttendanceStatus) =>
    runAndClose({ type: "setAttendance", playerIds: [playerId], status });

  const hasPlayer = (match: Match) => getPlayerIds(match).includes(playerId);
  const courtMatch = getMatchesOnCourt(state).find(hasPlayer);
  // The rotation rebuilds its own cards, so only returned and bracket matches need a substitute.
  const fixedMatch =
    courtMatch ??
    getQueuedMatches(state).find((match) => hasPlayer(match) && !isRotationCard(match));
  const status = state.sessionPlayers[playerId]?.attendance.status;
  const location =
    getPlayerLocations(state).get(playerId) ??
    (status === "onBreak" ? "On a break" : "Checked out");
  const gameCount = getPlayerMatches(state.pastMatches, playerId).filter(isFinished).length;

  return (
    <Sheet
      isOpen
      title={getPlayerName(names, playerId).text}
      subtitle={`${location} · ${gameCount} played`}
      onClose={onClose}
    >
      {status !== "checkedIn" && !isDeleted && (
        <ActionRow
          icon="enter-outline"
          tone="green"
          label={courtMatch ? "Keep playing" : "Back in"}
          description={
            courtMatch ? "Joins the queue after this game" : "Joins the back of the queue"
          }
          onPress={() => setStatus("checkedIn")}
        />
      )}
      {status === "checkedIn" && (
        <ActionRow
          icon="cafe-outline"
          tone="amber"
          label="Take a break"
          description={courtMatch ? "Starts after this game" : "Sits out until you tap Back in"}
          onPress={() => setStatus("onBreak")}
        />
      )}
      {getSwapCandidates(state, playerId).length > 0 && (
        <ActionRow
          icon="swap-horizontal"
          label="Swap"
          description="Trades places with another player"
          onPress={() => onOpenSheet({ type: "swap", playerId })}
        />
      )}
      {fixedMatch && (
        <ActionRow
          icon="medkit-outline"
          label="Substitute"
          description="Someone else takes over, with the score kept"
          onPress={() =>
            onOpenSheet({ type: "substitute", matchId: fixedMatch.id, outgoingId: playerId })
          }
        />
      )}
      {status !== "checkedOut" && (
        <ActionRow
          icon="exit-outline"
          tone="neutral"
          label={courtMatch ? "Leave after this game" : "Check out"}
          description="Results stay on the leaderboard"
          onPress={() => setStatus("checkedOut")}
        />
      )}
    </Sheet>
  );
}
