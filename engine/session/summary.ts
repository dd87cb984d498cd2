import { getFinishedMatches } from "@/engine/records/history";
import type { SessionState, SessionSummary } from "@/types/session";
import { getVisibleCourts } from "./courts";

export function getSessionSummary(state: SessionState): SessionSummary {
  const { id, name, mode, targetScore, matchMinutes, startedAt, endedAt } = state.session;
  return {
    id,
    name,
    mode,
    targetScore,
    matchMinutes,
    startedAt,
    endedAt,
    courtCount: getVisibleCourts(state.courts).length,
    playerCount: Object.keys(state.sessionPlayers).length,
    matchCount: getFinishedMatches(state.pastMatches).length,
  };
}
