import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import difference from "lodash/difference";
import type { Player, SessionId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import type { ArchivedSession, OwnerKey, Workspace } from "@/types/workspace";
import { signedIn } from "./accountSlice";

export const LOCAL_OWNER_KEY = "local";

type WorkspacesState = Record<OwnerKey, Workspace>;

/** Every action names its owner, so a late reply cannot land in another account's data. */
type WorkspaceAction<Payload = object> = PayloadAction<{ ownerKey: OwnerKey } & Payload>;

export function createWorkspace(): Workspace {
  return {
    players: {},
    sessions: {},
    archived: {},
    freeSessionIds: [],
    syncCursors: { players: 0, sessions: 0 },
  };
}

function getOrCreateWorkspace(state: WorkspacesState, ownerKey: OwnerKey): Workspace {
  return (state[ownerKey] ??= createWorkspace());
}

const initialState: WorkspacesState = {};

export const workspaceSlice = createSlice({
  name: "workspaces",
  initialState,
  reducers: {
    /** `stamp` is the highest stamp in the records, if it may be new to this device. */
    playersSaved(state, { payload }: WorkspaceAction<{ players: Player[]; stamp?: Stamp }>) {
      const workspace = getOrCreateWorkspace(state, payload.ownerKey);
      for (const player of payload.players) workspace.players[player.id] = player;
    },
    sessionSaved(state, { payload }: WorkspaceAction<{ state: SessionState; stamp?: Stamp }>) {
      const workspace = getOrCreateWorkspace(state, payload.ownerKey);
      workspace.sessions[payload.state.session.id] = payload.state;
    },
    freeSessionStarted(state, { payload }: WorkspaceAction<{ sessionId: SessionId }>) {
      getOrCreateWorkspace(state, payload.ownerKey).freeSessionIds.push(payload.sessionId);
    },
    freeSessionIdsCleared(state, { payload }: WorkspaceAction) {
      getOrCreateWorkspace(state, payload.ownerKey).freeSessionIds = [];
    },
    sessionArchived(state, { payload }: WorkspaceAction<{ entry: ArchivedSession }>) {
      const workspace = getOrCreateWorkspace(state, payload.ownerKey);
      workspace.archived[payload.entry.summary.id] = payload.entry;
      delete workspace.sessions[payload.entry.summary.id];
    },
    sessionsDeleted(state, { payload }: WorkspaceAction<{ sessionIds: SessionId[] }>) {
      const workspace = getOrCreateWorkspace(state, payload.ownerKey);
      for (const sessionId of payload.sessionIds) {
        delete workspace.sessions[sessionId];
        delete workspace.archived[sessionId];
      }
      workspace.freeSessionIds = difference(workspace.freeSessionIds, payload.sessionIds);
    },
    syncCursorsMoved(
      state,
      { payload }: WorkspaceAction<{ cursors: Partial<Workspace["syncCursors"]> }>,
    ) {
      Object.assign(getOrCreateWorkspace(state, payload.ownerKey).syncCursors, payload.cursors);
    },
    workspaceDeleted(state, { payload }: WorkspaceAction) {
      delete state[payload.ownerKey];
    },
  },
  extraReducers: (builder) => {
    // Local records have never been pushed, so they need no dirty mark when an account adopts them.
    builder.addCase(signedIn, (state, { payload }) => {
      const local = state[LOCAL_OWNER_KEY];
      if (!local) return;
      const workspace = getOrCreateWorkspace(state, payload.uid);
      Object.assign(workspace.players, local.players);
      Object.assign(workspace.sessions, local.sessions);
      Object.assign(workspace.archived, local.archived);
      workspace.freeSessionIds.push(...local.freeSessionIds);
      delete state[LOCAL_OWNER_KEY];
    });
  },
});

export const {
  playersSaved,
  sessionSaved,
  freeSessionStarted,
  freeSessionIdsCleared,
  sessionArchived,
  sessionsDeleted,
  syncCursorsMoved,
  workspaceDeleted,
} = workspaceSlice.actions;
