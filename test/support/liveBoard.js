import { parseSnapshot } from "@/engine/link/boardSchemas";
import { getQueueDigest } from "@/engine/rotation/queueDigest";

/** The `joinSession` snapshot of a session driver's current state. */
export function createSnapshot({ state, now }) {
  const status = state.session.endedAt === null ? "active" : "ended";
  return {
    session: { ...state.session, ...getQueueDigest(state), status, updatedAt: now },
    sessionPlayers: Object.values(state.sessionPlayers),
    courts: Object.values(state.courts),
    matches: Object.values(state.liveMatches),
  };
}

export const createBoard = (driver) => parseSnapshot(createSnapshot(driver));

export const createFunctionError = (code, details) =>
  Object.assign(new Error(code), { code: `functions/${code}`, details });
