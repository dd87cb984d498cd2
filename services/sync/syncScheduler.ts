import { isShared } from "@/engine/link/isShared";
import type { SessionId } from "@/types/records";

import { pushPlayers } from "./pushPlayers";
import type { SyncContext } from "./syncContext.types";
import { syncSession } from "./syncSession";
import type { TaskQueue } from "./taskQueue";

/** Forces a pull of a session whose cloud revision has not been reported. */
const UNKNOWN_REVISION = Infinity;

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/** Turns requests to sync into tasks, and tracks which sessions are behind the cloud. */
export function createSyncScheduler(context: SyncContext, queue: TaskQueue, hasFullSync: boolean) {
  const { local } = context;
  const cloudRevisions = new Map<SessionId, number>();

  const isStale = (sessionId: SessionId) =>
    (cloudRevisions.get(sessionId) ?? 0) > local.getCloudState(sessionId).cursor;

  const canSync = (sessionId: SessionId) =>
    hasFullSync || isShared(local.getCloudState(sessionId), context.now());

  async function runSessionTask(sessionId: SessionId): Promise<void> {
    // A link can lapse while its task waits for a retry.
    if (!canSync(sessionId)) return;
    const revision = cloudRevisions.get(sessionId);
    await syncSession(context, sessionId, isStale(sessionId));
    if (cloudRevisions.get(sessionId) === revision) cloudRevisions.delete(sessionId);
  }

  function scheduleSession(sessionId: SessionId, isUrgent: boolean): void {
    if (!canSync(sessionId)) return;
    queue.add({ key: `sessions/${sessionId}`, isUrgent, run: () => runSessionTask(sessionId) });
  }

  return {
    canSync,
    isStale,
    scheduleSession,
    hasStaleSessions: () => [...cloudRevisions.keys()].some(isStale),

    setCloudRevision(sessionId: SessionId, revision: number): void {
      cloudRevisions.set(sessionId, revision);
    },

    /** Reads the head of a session that was pushed before, in case the server has deleted it. */
    verifySession(sessionId: SessionId): void {
      if (local.getCloudState(sessionId).cursor === 0) return;
      cloudRevisions.set(sessionId, UNKNOWN_REVISION);
      scheduleSession(sessionId, local.getSession(sessionId) !== undefined);
    },

    schedulePlayers(): void {
      if (!hasFullSync) return;
      queue.add({ key: "players", isUrgent: true, run: () => pushPlayers(context) });
    },
  };
}
