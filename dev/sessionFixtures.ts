import { getSessionStatus } from "@/engine/records/session";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { getMatchesByCourtId } from "@/engine/session/queue";
import type { LiveSnapshot } from "@/types/cloud";
import type { Match, SessionSettings, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";

export const DEFAULT_SETTINGS: SessionSettings = {
  name: "Thursday night",
  mode: "smart",
  targetScore: 11,
  matchMinutes: null,
};

export function findCourtMatch(state: SessionState, courtNumber = 1): Match | undefined {
  return getMatchesByCourtId(state)[`court-${courtNumber}`];
}

/** What `joinSession` returns once `state` has been pushed, before its fields are filtered. */
export function createLiveSnapshot(state: SessionState, updatedAt: Timestamp): LiveSnapshot {
  const status = getSessionStatus(state.session);
  return {
    session: { ...state.session, ...getQueueDigest(state), status, updatedAt },
    sessionPlayers: Object.values(state.sessionPlayers),
    courts: Object.values(state.courts),
    matches: Object.values(state.liveMatches),
  };
}
