import { isFeatureAllowed } from "@/engine/plan/limits";
import { createStamp } from "@/engine/records/stamp";
import { RuleError } from "@/engine/RuleError";
import { applyCommand } from "@/engine/session/applyCommand";
import { createSession, type SessionSetup } from "@/engine/session/createSession";
import type { AppThunk } from "@/store";
import type { SessionCommand } from "@/types/commands";
import type { SessionId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import type { OwnerKey } from "@/types/workspace";
import { deleteSessions } from "./archiveThunks";
import { deviceIdAssigned } from "./deviceSlice";
import { selectPlan } from "./planSlice";
import {
  selectEndedSessions,
  selectOwnerKey,
  selectSessionsToPrune,
  selectWorkspace,
} from "./workspaceSelectors";
import { freeSessionStarted, sessionSaved } from "./workspaceSlice";

const DEVICE_ID_LENGTH = 8;

/** The caller passes `context.stamp` to the action that saves the edit. */
export function createEngineContext(ownerKey: OwnerKey): AppThunk<EngineContext> {
  return (dispatch, getState, { now, createId }) => {
    if (getState().device.deviceId === "") {
      dispatch(deviceIdAssigned(createId().slice(-DEVICE_ID_LENGTH)));
    }
    const state = getState();
    const currentTime = now();
    return {
      now: currentTime,
      stamp: createStamp(currentTime, state.device.lastStamp, state.device.deviceId),
      plan: selectPlan(state),
      players: selectWorkspace(state, ownerKey).players,
    };
  };
}

export function startSession(setup: SessionSetup): AppThunk<SessionId> {
  return (dispatch, getState, { createId, createShareCode }) => {
    const ownerKey = selectOwnerKey(getState());
    const context = dispatch(createEngineContext(ownerKey));
    const state = createSession(
      { ...setup, id: createId(), shareCode: createShareCode() },
      context,
    );
    dispatch(sessionSaved({ ownerKey, state, stamp: context.stamp }));
    if (!isFeatureAllowed(context.plan, "fullHistory")) {
      dispatch(freeSessionStarted({ ownerKey, sessionId: state.session.id }));
    }
    return state.session.id;
  };
}

/** Applies a pure `update` to a session that is in the store, and returns the new state. */
export function updateSession(
  ownerKey: OwnerKey,
  sessionId: SessionId,
  update: (state: SessionState, context: EngineContext) => SessionState,
): AppThunk<SessionState> {
  return (dispatch, getState) => {
    const currentState = selectWorkspace(getState(), ownerKey).sessions[sessionId];
    if (!currentState) throw new RuleError("notFound", "That session is no longer open.");
    const context = dispatch(createEngineContext(ownerKey));
    const state = update(currentState, context);
    if (state !== currentState) dispatch(sessionSaved({ ownerKey, state, stamp: context.stamp }));
    return state;
  };
}

export function runCommand(sessionId: SessionId, command: SessionCommand): AppThunk<SessionState> {
  return (dispatch, getState) =>
    dispatch(
      updateSession(selectOwnerKey(getState()), sessionId, (state, context) =>
        applyCommand(state, command, context),
      ),
    );
}

/** Ends the session at once. The promise resolves when the free plan's older sessions are pruned. */
export function endSession(sessionId: SessionId): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const prunedIds = selectSessionsToPrune(getState())
      .map((summary) => summary.id)
      .filter((id) => id !== sessionId);
    const ownerKey = selectOwnerKey(getState());
    // The free plan shows the session that ended last, so this one must, even if the clock went back.
    const earliestEnd = (selectEndedSessions(getState())[0]?.endedAt ?? 0) + 1;
    dispatch(
      updateSession(ownerKey, sessionId, (state, context) => {
        const now = Math.max(context.now, earliestEnd);
        return applyCommand(state, { type: "endSession" }, { ...context, now });
      }),
    );
    return dispatch(deleteSessions(ownerKey, prunedIds)).catch(() => {
      // A session that could not be deleted stays hidden, and the next end prunes it again.
    });
  };
}
