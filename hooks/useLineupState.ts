import { hasSameLineups } from "@/engine/sync/compareSessions";
import type { SessionState } from "@/types/session";

import { useFocusedSessionSelector } from "./useFocusedSessionSelector";

/**
 * The session as of its last change other than a score tap or a push, so neither re-renders the
 * caller. Each `syncState` and the live scores of matches on court may be stale, and so may all of
 * it on a screen out of focus.
 */
export function useLineupState(): SessionState {
  return useFocusedSessionSelector((state) => state, hasSameLineups);
}
