import orderBy from "lodash/orderBy";

import {
  decodePlayers,
  decodeSessionChanges,
  decodeSessionListings,
  type SessionListing,
} from "@/engine/sync/decodeDocuments";
import { NO_RECORDS } from "@/engine/sync/sessionRecords";
import type { SessionChanges } from "@/types/cloud";
import type { SessionId } from "@/types/records";
import { createBackoff } from "@/utils/backoff";

import type { AccountCollection, AccountSnapshot } from "./cloudStore.types";
import { type RetryingListener, startRetryingListener } from "./retryingListener";
import type { SyncContext } from "./syncContext.types";
import type { SyncScheduler } from "./syncScheduler";

type ConnectionState = "connecting" | "live" | "down";

export type CloudListeners = ReturnType<typeof startCloudListeners>;

/**
 * Follows the account's players, its session documents, and the records of each active session.
 * A snapshot is only merged: it repairs nothing, marks nothing dirty and moves no session's cursor.
 */
export function startCloudListeners(
  { local, cloud }: SyncContext,
  scheduler: SyncScheduler,
  onChange: () => void,
) {
  const sessionListeners = new Map<SessionId, RetryingListener>();
  const reconnectBackoff = createBackoff();
  let connectionState: ConnectionState = "connecting";
  let listingCursor = 0;

  function createCallbacks<Snapshot>(handleSnapshot: (snapshot: Snapshot) => void) {
    const onSnapshot = (snapshot: Snapshot) => {
      if (!local.isOpen()) return;
      handleSnapshot(snapshot);
      onChange();
    };
    return { onSnapshot, onError: onChange };
  }

  function watchAccount(
    collection: AccountCollection,
    handleSnapshot: (snapshot: AccountSnapshot) => void,
    onDisconnect = () => {},
  ): RetryingListener {
    return startRetryingListener((callbacks) => {
      const cursor = local.getWorkspace().syncCursors[collection];
      return cloud.watchAccount(collection, cursor, { ...callbacks, onDisconnect });
    }, createCallbacks(handleSnapshot));
  }

  function watchSession(sessionId: SessionId): RetryingListener {
    return startRetryingListener(
      (callbacks) =>
        cloud.watchSession(sessionId, local.getCloudState(sessionId).cursor, callbacks),
      createCallbacks((changes: SessionChanges) => {
        const state = local.getSession(sessionId);
        if (state) local.mergeSession(state, decodeSessionChanges(changes));
      }),
    );
  }

  function handlePlayers({ documents, cursor }: AccountSnapshot): void {
    local.mergePlayers(decodePlayers(documents));
    local.moveAccountCursor("players", cursor);
  }

  function handleListing({ session, revision, sharedUntil }: SessionListing): void {
    const state = local.getSession(session.id);
    const isActive = session.endedAt === null;
    const isWatched = isActive && sessionListeners.has(session.id);
    if (revision > local.getCloudState(session.id).cursor) {
      scheduler.setCloudRevision(session.id, revision);
      if (!isWatched) scheduler.scheduleSession(session.id, isActive || state !== undefined);
    }
    if (state) {
      const records = { ...NO_RECORDS, session: isWatched ? session : null };
      local.mergeSession(state, records, { sharedUntil });
    }
  }

  function handleSessions({ documents, cursor }: AccountSnapshot): void {
    connectionState = "live";
    reconnectBackoff.reset();
    listingCursor = cursor;
    orderBy(decodeSessionListings(documents), "session.startedAt", "desc").forEach(handleListing);
    updateSessionListeners();
  }

  function scheduleReconnect(): void {
    reconnectBackoff.schedule(() => {
      scheduleReconnect();
      void cloud.reconnect();
    });
  }

  function handleDisconnect(): void {
    if (connectionState === "down") return;
    connectionState = "down";
    scheduleReconnect();
    onChange();
  }

  /** Watches each active session once it has caught up, so a listener never reads its history. */
  function updateSessionListeners(): void {
    if (connectionState !== "live") return;
    const activeIds = Object.values(local.getWorkspace().sessions)
      .filter((state) => state.session.endedAt === null && state.cloud.cursor > 0)
      .map((state) => state.session.id);

    for (const [sessionId, listener] of sessionListeners) {
      if (activeIds.includes(sessionId)) continue;
      listener.stop();
      sessionListeners.delete(sessionId);
    }
    for (const sessionId of activeIds) {
      if (sessionListeners.has(sessionId) || scheduler.isStale(sessionId)) continue;
      sessionListeners.set(sessionId, watchSession(sessionId));
    }
    // While a listed session is stale, a restart must list it again in order to pull it.
    if (!scheduler.hasStaleSessions()) local.moveAccountCursor("sessions", listingCursor);
  }

  const accountListeners = [
    watchAccount("players", handlePlayers),
    watchAccount("sessions", handleSessions, handleDisconnect),
  ];
  const getListeners = () => [...accountListeners, ...sessionListeners.values()];

  return {
    updateSessionListeners,
    getConnectionState: (): ConnectionState =>
      getListeners().some((listener) => listener.hasFailed()) ? "down" : connectionState,
    stop(): void {
      reconnectBackoff.reset();
      for (const listener of getListeners()) listener.stop();
    },
  };
}
