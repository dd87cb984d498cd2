import { isScoreOnlyChange } from "@/engine/sync/compareSessions";
import { hasUnsentChanges, hasUnsentRecords } from "@/engine/sync/unsentRecords";
import { createWorkspace } from "@/slices/workspaceSlice";
import type { SessionId } from "@/types/records";
import type { SessionState } from "@/types/session";

import type { LocalStore } from "./localStore";
import type { SyncScheduler } from "./syncScheduler";

/** Every push costs each spectator reads, so the score taps of this period go as one. */
export const SCORE_PUSH_DELAY_MS = 2_000;

/** Watches the workspace for unsent changes, and schedules their push. */
export function createChangeTracker(
  local: LocalStore,
  scheduler: SyncScheduler,
  onFlush: () => void,
) {
  const timers = new Map<SessionId, ReturnType<typeof setTimeout>>();
  let previous = createWorkspace();

  function cancelPush(sessionId: SessionId): void {
    clearTimeout(timers.get(sessionId));
    timers.delete(sessionId);
  }

  function flushSession(sessionId: SessionId): void {
    cancelPush(sessionId);
    scheduler.scheduleSession(sessionId, true);
    onFlush();
  }

  function trackSession(before: SessionState | undefined, after: SessionState): void {
    const sessionId = after.session.id;
    const { sharedUntil } = after.cloud;
    // The server may have deleted the cloud copy while the session had no link.
    const isNewlyShared =
      after.session.endedAt === null &&
      sharedUntil !== null &&
      sharedUntil !== before?.cloud.sharedUntil;
    if (isNewlyShared) scheduler.verifySession(sessionId);
    if (!hasUnsentChanges(after) || !scheduler.canSync(sessionId)) return cancelPush(sessionId);

    const isScoreOnly = before !== undefined && isScoreOnlyChange(before, after);
    if (isScoreOnly && timers.has(sessionId)) return;
    // Even an immediate push waits for a timer, so that the screen is drawn first.
    cancelPush(sessionId);
    const delayMs = isScoreOnly ? SCORE_PUSH_DELAY_MS : 0;
    timers.set(
      sessionId,
      setTimeout(() => flushSession(sessionId), delayMs),
    );
  }

  return {
    /** Runs after every action. It compares identities, so a score tap reads no history. */
    detectChanges(): void {
      const before = previous;
      const workspace = local.getWorkspace();
      const { players, sessions, archived } = workspace;
      // Set before scheduling, which dispatches and so calls this function again.
      previous = workspace;

      for (const [sessionId, state] of Object.entries(sessions)) {
        const previousState = before.sessions[sessionId];
        const isLoadedFromArchive = !previousState && sessionId in before.archived;
        if (state !== previousState && !isLoadedFromArchive) trackSession(previousState, state);
      }
      if (players !== before.players && hasUnsentRecords(players)) scheduler.schedulePlayers();
      if (archived === before.archived) return;
      for (const [sessionId, entry] of Object.entries(archived)) {
        const isKnown = sessionId in before.sessions || sessionId in before.archived;
        if (entry.hasUnsentChanges && !isKnown) scheduler.scheduleSession(sessionId, false);
      }
    },
    hasDelayedPush: () => timers.size > 0,
    flush: () => [...timers.keys()].forEach(flushSession),
    stop: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
