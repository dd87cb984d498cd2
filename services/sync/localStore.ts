import { getHighestStamp, mergeRecords } from "@/engine/sync/mergeRecord";
import { mergeSession, updateCloudState } from "@/engine/sync/mergeSession";
import { flattenSessionRecords, type SessionRecords } from "@/engine/sync/sessionRecords";
import { runWithOpenSession } from "@/slices/archiveThunks";
import { updateSession } from "@/slices/sessionThunks";
import { selectOwnerKey, selectWorkspace } from "@/slices/workspaceSelectors";
import { playersSaved, sessionSaved, syncCursorsMoved } from "@/slices/workspaceSlice";
import type { AppDispatch, AppStore } from "@/store";
import type { Player, SessionId } from "@/types/records";
import type { EngineContext, SessionCloudState, SessionState } from "@/types/session";

import type { AccountCollection } from "./cloudStore.types";

export type LocalStore = ReturnType<typeof createLocalStore>;

/** Sync's access to one account's workspace on the device. */
export function createLocalStore(store: AppStore, ownerId: string) {
  let isClosed = false;
  const isOpen = () => !isClosed && selectOwnerKey(store.getState()) === ownerId;
  const getWorkspace = () => selectWorkspace(store.getState(), ownerId);

  /** Throws after a sign-out, so that a late reply cannot restore a deleted workspace. */
  function getDispatch(): AppDispatch {
    if (!isOpen()) throw new Error(`Sync has stopped for ownerId ${ownerId}`);
    return store.dispatch;
  }

  return {
    ownerId,
    isOpen,
    getWorkspace,

    close(): void {
      isClosed = true;
    },

    getSession: (sessionId: SessionId) => getWorkspace().sessions[sessionId],

    getCloudState(sessionId: SessionId): SessionCloudState {
      const { sessions, archived } = getWorkspace();
      return sessions[sessionId]?.cloud ?? archived[sessionId] ?? { cursor: 0, sharedUntil: null };
    },

    /** Loads an archived session, and keeps the archiver off it until `task` settles. */
    runWithSession: (sessionId: SessionId, task: () => Promise<void>) =>
      getDispatch()(runWithOpenSession(ownerId, sessionId, task)),

    updateSession: (
      sessionId: SessionId,
      update: (state: SessionState, context: EngineContext) => SessionState,
    ) => getDispatch()(updateSession(ownerId, sessionId, update)),

    /** Merges `records` into `current`, and saves them with `cloudChanges` in one action. */
    mergeSession(
      current: SessionState,
      records: SessionRecords,
      cloudChanges: Partial<SessionCloudState> = {},
    ): void {
      const state = updateCloudState(mergeSession(current, records), cloudChanges);
      if (state === current) return;
      const stamp = getHighestStamp(flattenSessionRecords(records));
      getDispatch()(sessionSaved({ ownerKey: ownerId, state, stamp }));
    },

    mergePlayers(records: Player[]): void {
      const current = getWorkspace().players;
      const players = mergeRecords(current, records).filter(
        (player) => player !== current[player.id],
      );
      if (players.length === 0) return;
      getDispatch()(playersSaved({ ownerKey: ownerId, players, stamp: getHighestStamp(records) }));
    },

    moveAccountCursor(collection: AccountCollection, cursor: number): void {
      if (cursor <= getWorkspace().syncCursors[collection]) return;
      getDispatch()(syncCursorsMoved({ ownerKey: ownerId, cursors: { [collection]: cursor } }));
    },
  };
}
