import { createListenerMiddleware } from "@reduxjs/toolkit";
import { getSessionSummary } from "@/engine/session/summary";
import { hasUnsentChanges } from "@/engine/sync/unsentRecords";
import type { RootState } from "@/slices/rootReducer";
import { archiveFailed } from "@/slices/storageSlice";
import { selectOwnerKey, selectWorkspace } from "@/slices/workspaceSelectors";
import { sessionArchived } from "@/slices/workspaceSlice";
import type { SessionState } from "@/types/session";
import type { SessionArchive } from "@/types/workspace";

function selectArchivableSessions(state: RootState): SessionState[] {
  if (state.storage.isArchiveFailing) return [];
  return Object.values(selectWorkspace(state).sessions).filter(
    ({ session }) => session.endedAt !== null && !state.storage.openCounts[session.id],
  );
}

/** Moves ended sessions from the store to the archive. */
export function createArchiveMiddleware(archive: SessionArchive) {
  const { middleware, startListening } = createListenerMiddleware<RootState>();

  startListening({
    predicate: (_action, state) => selectArchivableSessions(state).length > 0,
    effect: async (_action, { dispatch, getState, subscribe, unsubscribe }) => {
      const [state] = selectArchivableSessions(getState());
      if (!state) return;
      unsubscribe();
      try {
        await archive.writeSession(state);
      } catch {
        dispatch(archiveFailed());
      }
      subscribe();
      // A session that was opened or edited during the write stays in the store for now.
      if (!selectArchivableSessions(getState()).includes(state)) return;
      const entry = {
        ...state.cloud,
        summary: getSessionSummary(state),
        hasUnsentChanges: hasUnsentChanges(state),
      };
      dispatch(sessionArchived({ ownerKey: selectOwnerKey(getState()), entry }));
    },
  });

  return middleware;
}
