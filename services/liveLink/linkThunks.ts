import { isShared } from "@/engine/link/isShared";
import { isFeatureAllowed } from "@/engine/plan/limits";
import { updateCloudState } from "@/engine/sync/mergeSession";
import { getErrorCode } from "@/lib/firebase/errors";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { selectPlan } from "@/slices/planSlice";
import { runCommand, updateSession } from "@/slices/sessionThunks";
import { selectOwnerKey, selectSession, selectWorkspace } from "@/slices/workspaceSelectors";
import type { AppThunk, RootState } from "@/store";
import type { Session, SessionId, Timestamp } from "@/types/records";
import type { OwnerKey } from "@/types/workspace";
import { HOUR_MS } from "@/utils/time";

/** Half of a link's lifetime, so that a renewal survives hours without signal. */
const RENEWAL_MARGIN_MS = 6 * HOUR_MS;

/** The server refuses a code that another session holds or that was stopped before. */
const isCodeRefusal = (error: unknown) => getErrorCode(error) === "already-exists";

function saveSharedUntil(
  ownerKey: OwnerKey,
  sessionId: SessionId,
  sharedUntil: Timestamp | null,
): AppThunk {
  return (dispatch, getState) => {
    // The session can be archived or deleted while a request is in flight.
    if (!selectWorkspace(getState(), ownerKey).sessions[sessionId]) return;
    dispatch(
      updateSession(ownerKey, sessionId, (state) => updateCloudState(state, { sharedUntil })),
    );
  };
}

/** Opens or renews the link under the session's current code. */
function requestLink(firebase: FirebaseConnection, sessionId: SessionId): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    const shareCode = selectSession(getState(), sessionId)?.session.shareCode;
    if (shareCode === undefined) return;
    const client = await firebase.getOrganizerClient();
    const sendRequest = () => client.callFunction("shareSession", { sessionId, shareCode });
    // The server's transaction can lose to a push of the same session. The request is idempotent.
    const { sharedUntil } = await sendRequest().catch((error: unknown) => {
      if (getErrorCode(error) !== "internal") throw error;
      return sendRequest();
    });
    dispatch(saveSharedUntil(ownerKey, sessionId, sharedUntil));
  };
}

/** The sessions whose links the server stops when `sessionId` is shared: free has one at a time. */
export function selectReplacedSessions(
  state: RootState,
  sessionId: SessionId,
  now: Timestamp,
): Session[] {
  if (isFeatureAllowed(selectPlan(state), "cloudSync")) return [];
  return Object.values(selectWorkspace(state).sessions)
    .filter(({ session, cloud }) => session.id !== sessionId && isShared(cloud, now))
    .map(({ session }) => session);
}

export function shareLink(
  firebase: FirebaseConnection,
  sessionId: SessionId,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createShareCode, now }) => {
    const ownerKey = selectOwnerKey(getState());
    const replacedSessions = selectReplacedSessions(getState(), sessionId, now());
    try {
      await dispatch(requestLink(firebase, sessionId));
    } catch (error) {
      if (!isCodeRefusal(error)) throw error;
      dispatch(runCommand(sessionId, { type: "setShareCode", shareCode: createShareCode() }));
      await dispatch(requestLink(firebase, sessionId));
    }
    for (const { id } of replacedSessions) dispatch(saveSharedUntil(ownerKey, id, null));
  };
}

export function stopLink(
  firebase: FirebaseConnection,
  sessionId: SessionId,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    const client = await firebase.getOrganizerClient();
    await client.callFunction("stopSharing", { sessionId });
    dispatch(saveSharedUntil(ownerKey, sessionId, null));
  };
}

/** Renews the links of active sessions that lapse within `RENEWAL_MARGIN_MS`. */
export function renewExpiringLinks(firebase: FirebaseConnection): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    const ownerKey = selectOwnerKey(getState());
    for (const { session, cloud } of Object.values(selectWorkspace(getState()).sessions)) {
      const isExpiring = isShared(cloud, now()) && !isShared(cloud, now() + RENEWAL_MARGIN_MS);
      if (session.endedAt !== null || !isExpiring) continue;
      try {
        await dispatch(requestLink(firebase, session.id));
      } catch (error) {
        if (!isCodeRefusal(error)) throw error;
        // Another device stopped the link. A new code would share the session again unasked.
        dispatch(saveSharedUntil(ownerKey, session.id, null));
      }
    }
  };
}
