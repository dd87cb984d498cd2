import partition from "lodash/partition";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { Player } from "@/types/records";
import type { SessionState } from "@/types/session";

import { getCachedNameKey, getNameKey } from "./nameKey";

export interface KnownPlayers extends Pick<SessionState, "sessionPlayers"> {
  /** Without deleted players. */
  savedPlayers: Player[];
}

const indexByName = memoizeByIdentity((savedPlayers: Player[]) => {
  const playersByName = new Map<string, Player[]>();
  for (const player of savedPlayers) {
    const key = getCachedNameKey(player);
    playersByName.set(key, [...(playersByName.get(key) ?? []), player]);
  }
  return playersByName;
});

/** Of several saved players with this name key, it prefers the one in the session. */
export function findPlayerByNameKey(nameKey: string, known: KnownPlayers): Player | undefined {
  const namesakes = indexByName(known.savedPlayers).get(nameKey) ?? [];
  return namesakes.find(({ id }) => known.sessionPlayers[id]) ?? namesakes[0];
}

export function findNamesake(name: string, known: KnownPlayers): Player | undefined {
  return name.trim() === "" ? undefined : findPlayerByNameKey(getNameKey(name), known);
}

/** Ignores case and accents. Matches at the start of a word come first. */
export function searchPlayers<T extends { name: string }>(players: T[], query: string): T[] {
  const queryKey = getNameKey(query);
  if (queryKey === "") return players;
  const matches = players.filter((player) => getCachedNameKey(player).includes(queryKey));
  return partition(matches, (player) =>
    ` ${getCachedNameKey(player)}`.includes(` ${queryKey}`),
  ).flat();
}

export function getNameTakenMessage(name: string): string {
  return `Another player is called “${name}”. Add an initial.`;
}
