import { getDisplayNames } from "@/engine/roster/displayNames";
import type { PlayerNames } from "@/utils/playerNames";
import { useSessionSelector } from "./useStore";

export function usePlayerNames(): PlayerNames {
  return useSessionSelector((state) => getDisplayNames(state.sessionPlayers));
}
