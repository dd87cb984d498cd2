import { useMemo } from "react";

import type { KnownPlayers } from "@/engine/roster/playerSearch";
import { selectSavedPlayers } from "@/slices/workspaceSelectors";

import { useAppSelector, useSessionSelector } from "./useStore";

export function useKnownPlayers(): KnownPlayers {
  const savedPlayers = useAppSelector(selectSavedPlayers);
  const sessionPlayers = useSessionSelector((state) => state.sessionPlayers);
  return useMemo(() => ({ savedPlayers, sessionPlayers }), [savedPlayers, sessionPlayers]);
}
