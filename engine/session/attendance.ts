import type { QueueSource } from "@/types/board";
import type { PlayerId } from "@/types/records";

type RosterSource = Pick<QueueSource, "sessionPlayers">;

export function isCheckedIn(source: RosterSource, playerId: PlayerId): boolean {
  return source.sessionPlayers[playerId]?.attendance.status === "checkedIn";
}

/** True for a player who is checked in or on a break. */
export function isPresent(source: RosterSource, playerId: PlayerId): boolean {
  return (source.sessionPlayers[playerId]?.attendance.status ?? "checkedOut") !== "checkedOut";
}

/** The count that the free limit applies to. It includes players on a break. */
export function getPresentCount(source: RosterSource): number {
  return Object.values(source.sessionPlayers).filter(
    (player) => player.attendance.status !== "checkedOut",
  ).length;
}
