import type { AppThunk } from "@/store";
import type { SessionId } from "@/types/records";
import type { SessionState } from "@/types/session";
import type { OwnerKey } from "@/types/workspace";
import { allDataDeleted } from "./rootReducer";
import { archiveRetried, sessionClosed, sessionOpened } from "./storageSlice";
import { selectSession, selectWorkspace } from "./workspaceSelectors";
import { sessionSaved, sessionsDeleted, workspaceDeleted } from "./workspaceSlice";

/** Reads a session without putting it in the store. */
export function readSession(sessionId: SessionId): AppThunk<Promise<SessionState>> {
  return async (_dispatch, getState, { archive }) =>
    selectSession(getState(), sessionId) ?? archive.readSession(sessionId);
}

/**
 * Keeps the session in the store until `sessionClosed`, which the caller must dispatch even if this
 * rejects. An archived session is loaded first.
 */
export function openSession(ownerKey: OwnerKey, sessionId: SessionId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { archive }) => {
    const isOnlyInArchive = () => {
      const workspace = selectWorkspace(getState(), ownerKey);
      return sessionId in workspace.archived && !workspace.sessions[sessionId];
    };
    dispatch(sessionOpened(sessionId));
    if (!isOnlyInArchive()) return;
    const state = await archive.readSession(sessionId);
    // Another caller may have loaded and edited it, or deleted it, during the read.
    if (isOnlyInArchive()) dispatch(sessionSaved({ ownerKey, state }));
  };
}

export function runWithOpenSession<Result>(
  ownerKey: OwnerKey,
  sessionId: SessionId,
  task: () => Result | Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    try {
      await dispatch(openSession(ownerKey, sessionId));
      return await task();
    } finally {
      dispatch(sessionClosed(sessionId));
    }
  };
}

/** Files go first: the index must still name them if a deletion fails and is repeated. */
export function deleteSessions(
  ownerKey: OwnerKey,
  sessionIds: SessionId[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { archive }) => {
    await Promise.all(sessionIds.map((sessionId) => archive.deleteSession(sessionId)));
    dispatch(sessionsDeleted({ ownerKey, sessionIds }));
  };
}

export function deleteWorkspace(ownerKey: OwnerKey): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { sessions, archived } = selectWorkspace(getState(), ownerKey);
    await dispatch(deleteSessions(ownerKey, Object.keys({ ...sessions, ...archived })));
    dispatch(workspaceDeleted({ ownerKey }));
  };
}

/** Resets the device to a fresh install, the data of signed-out accounts included. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const ownerKey of Object.keys(getState().workspaces)) {
      await dispatch(deleteWorkspace(ownerKey));
    }
    dispatch(allDataDeleted());
  };
}

export function retrySave(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { saveState }) => {
    dispatch(archiveRetried());
    return saveState();
  };
}
