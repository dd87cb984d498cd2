import type { DisplayName } from "@/types/board";
import type { PlayerId } from "@/types/records";

export type PlayerNames = Record<PlayerId, DisplayName>;

// A synced match can arrive before the record of one of its players.
const UNKNOWN_NAME: DisplayName = {
  text: "Player",
  prefix: "Player",
  discriminator: "",
  suffix: "",
  spoken: "a player",
};

export function getPlayerName(names: PlayerNames, playerId: PlayerId): DisplayName {
  return names[playerId] ?? UNKNOWN_NAME;
}

/** Returns "Ana and Ben". */
export function formatTeamName(
  names: PlayerNames,
  playerIds: PlayerId[],
  form: "text" | "spoken" = "text",
): string {
  return playerIds.map((playerId) => getPlayerName(names, playerId)[form]).join(" and ");
}
