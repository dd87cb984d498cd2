import { getPlayerIds } from "@/engine/records/match";
import { findMatchCourt } from "@/engine/session/courts";
import { getMatchesOnCourt, getQueueCards } from "@/engine/session/queue";
import type { BoardCourt, BoardMatch } from "@/types/board";
import type { LiveBoard } from "@/types/liveLink";
import type { PlayerId } from "@/types/records";

export type PlayerStatus =
  | { type: "onCourt"; match: BoardMatch; court: BoardCourt }
  | { type: "upFirst" | "upNext"; match: BoardMatch }
  | { type: "waiting" | "onBreak" | "checkedOut" };

export function getPlayerStatus(board: LiveBoard, playerId: PlayerId): PlayerStatus {
  const hasPlayer = (match: BoardMatch) => getPlayerIds(match).includes(playerId);

  // A player who leaves after this game is already checked out, so the court is tested first.
  const match = getMatchesOnCourt(board).find(hasPlayer);
  const court = match && findMatchCourt(board.courts, match);
  if (match && court) return { type: "onCourt", match, court };

  for (const { slot, match: queuedMatch } of getQueueCards(board)) {
    if ((slot === "upFirst" || slot === "upNext") && hasPlayer(queuedMatch)) {
      return { type: slot, match: queuedMatch };
    }
  }

  const attendanceStatus = board.sessionPlayers[playerId]?.attendance.status ?? "checkedOut";
  return { type: attendanceStatus === "checkedIn" ? "waiting" : attendanceStatus };
}
