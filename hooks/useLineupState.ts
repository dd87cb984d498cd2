import type { SessionState } from "@/types/session";

import { useFocusedSessionSelector } from "./useFocusedSessionSelector";

const COMPARED_KEYS = [
  "session",
  "sessionPlayers",
  "courts",
  "partnerLocks",
  "pastMatches",
] as const;

function hasSameLineups(first: SessionState, second: SessionState): boolean {
  const matches = Object.values(first.liveMatches);
  return (
    COMPARED_KEYS.every((key) => first[key] === second[key]) &&
    matches.length === Object.keys(second.liveMatches).length &&
    matches.every((match) => {
      const other = second.liveMatches[match.id];
      return match.placement.state === "onCourt"
        ? match.placement === other?.placement
        : match === other;
    })
  );
}

/**
 * The session as of its last change other than a score tap, so a tap does not re-render the caller.
 * The live scores of matches on court may be stale, and so may all of it on a screen out of focus.
 */
export function useLineupState(): SessionState {
  return useFocusedSessionSelector((state) => state, hasSameLineups);
}
