import type { Player, PlayerId, SessionId } from "./records";
import type { SessionCloudState, SessionState, SessionSummary } from "./session";

/** An account's uid, or `LOCAL_OWNER_KEY` for an organizer who is not signed in. */
export type OwnerKey = string;

/** The index entry of an ended session that is stored in the archive. */
export interface ArchivedSession extends SessionCloudState {
  summary: SessionSummary;
  hasUnsentChanges: boolean;
}

/** One owner's data on this device. */
export interface Workspace {
  players: Record<PlayerId, Player>;
  /** Active sessions, and ended ones that are open or not yet archived. Newer than the archive. */
  sessions: Record<SessionId, SessionState>;
  archived: Record<SessionId, ArchivedSession>;
  /** Sessions never held on the paid plan. Only these may be pruned. */
  freeSessionIds: SessionId[];
  syncCursors: { players: number; sessions: number };
}

/** Text files by name. Each ended session is one file, so history has no size limit. */
export interface FileStore {
  readText(name: string): Promise<string>;
  writeText(name: string, text: string): Promise<void>;
  /** Resolves without error if the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface SessionArchive {
  readSession(sessionId: SessionId): Promise<SessionState>;
  writeSession(state: SessionState): Promise<void>;
  deleteSession(sessionId: SessionId): Promise<void>;
}
