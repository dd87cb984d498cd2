import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit";
import { isFeatureAllowed } from "@/engine/plan/limits";
import { settleSession } from "@/engine/session/settleSession";
import type { ThunkExtra } from "@/store";
import { selectPlan } from "./planSlice";
import type { RootState } from "./rootReducer";
import { updateSession } from "./sessionThunks";
import { selectActiveSessions, selectOwnerKey, selectWorkspace } from "./workspaceSelectors";
import { freeSessionIdsCleared } from "./workspaceSlice";

/** Applies the plan to the sessions that are already on the device. */
export function createPlanMiddleware() {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, ThunkExtra, UnknownAction>
  >();

  // A session that was ever held on the paid plan is never pruned.
  startListening({
    predicate: (_action, state) =>
      isFeatureAllowed(selectPlan(state), "fullHistory") &&
      selectWorkspace(state).freeSessionIds.length > 0,
    effect: (_action, { dispatch, getState }) => {
      dispatch(freeSessionIdsCleared({ ownerKey: selectOwnerKey(getState()) }));
    },
  });

  // Courts that stood empty after expiry fill as soon as the plan is renewed.
  startListening({
    predicate: (_action, state, previousState) =>
      previousState.storage.loadStatus === "loaded" &&
      selectPlan(state) !== selectPlan(previousState),
    effect: (_action, { dispatch, getState }) => {
      for (const { id } of selectActiveSessions(getState())) {
        dispatch(updateSession(selectOwnerKey(getState()), id, settleSession));
      }
    },
  });

  return middleware;
}
