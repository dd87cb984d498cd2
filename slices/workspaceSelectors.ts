import { createSelector } from "@reduxjs/toolkit";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { isFeatureAllowed } from "@/engine/plan/limits";
import { getSessionSummary } from "@/engine/session/summary";
import type { SessionId } from "@/types/records";
import type { SessionState, SessionSummary } from "@/types/session";
import type { OwnerKey, Workspace } from "@/types/workspace";
import { foldCaseAndAccents } from "@/utils/text";
import { selectIsPlanKnown, selectPlan } from "./planSlice";
import type { RootState } from "./rootReducer";
import { createWorkspace, LOCAL_OWNER_KEY } from "./workspaceSlice";

const EMPTY_WORKSPACE = createWorkspace();

export function selectOwnerKey(state: RootState): OwnerKey {
  return state.account.user?.uid ?? LOCAL_OWNER_KEY;
}

export function selectWorkspace(state: RootState, ownerKey = selectOwnerKey(state)): Workspace {
  return state.workspaces[ownerKey] ?? EMPTY_WORKSPACE;
}

/** All saved players by id, deleted ones included. */
export function selectPlayers(state: RootState): Workspace["players"] {
  return selectWorkspace(state).players;
}

export const selectSavedPlayers = createSelector([selectPlayers], (players) =>
  sortBy(
    Object.values(players).filter((player) => player.deletedAt === null),
    (player) => foldCaseAndAccents(player.name),
  ),
);

/** Undefined for an archived session until `openSession` has loaded it. */
export function selectSession(state: RootState, sessionId: SessionId): SessionState | undefined {
  return selectWorkspace(state).sessions[sessionId];
}

const selectLoadedSummaries = createSelector(
  [(state: RootState) => selectWorkspace(state).sessions],
  (sessions) => Object.values(sessions).map(getSessionSummary),
  // A score tap changes no summary, so the session lists are not sorted again.
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectActiveSessions = createSelector([selectLoadedSummaries], (summaries) =>
  orderBy(
    summaries.filter((summary) => summary.endedAt === null),
    "startedAt",
    "desc",
  ),
);

/** Every ended session, the last one to end first, whatever the plan shows. */
export const selectEndedSessions = createSelector(
  [selectLoadedSummaries, (state: RootState) => selectWorkspace(state).archived],
  (loadedSummaries, archived): SessionSummary[] => {
    const archivedSummaries = Object.values(archived).map((entry) => entry.summary);
    const summaries = uniqBy([...loadedSummaries, ...archivedSummaries], "id");
    return orderBy(
      summaries.filter((summary) => summary.endedAt !== null),
      "endedAt",
      "desc",
    );
  },
);

export const selectPastSessions = createSelector(
  [selectEndedSessions, selectPlan],
  (summaries, plan) => (isFeatureAllowed(plan, "fullHistory") ? summaries : summaries.slice(0, 1)),
);

/** The ended sessions that are kept on the device, but that the plan does not show. */
export const selectHiddenSessionIds = createSelector(
  [selectEndedSessions, selectPastSessions],
  (endedSessions, pastSessions) =>
    new Set(difference(endedSessions, pastSessions).map(({ id }) => id)),
);

/** The ended sessions that ending another one would delete. */
export const selectSessionsToPrune = createSelector(
  [
    selectEndedSessions,
    (state: RootState) => selectWorkspace(state).freeSessionIds,
    selectPlan,
    selectIsPlanKnown,
  ],
  (summaries, freeSessionIds, plan, isPlanKnown) =>
    isPlanKnown && !isFeatureAllowed(plan, "fullHistory")
      ? summaries.filter((summary) => freeSessionIds.includes(summary.id))
      : [],
);
