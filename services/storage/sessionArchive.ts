import type { SessionId } from "@/types/records";
import type { SessionState } from "@/types/session";
import type { FileStore, SessionArchive } from "@/types/workspace";
import { parseSessionFile, serializeSessionFile, type Migration } from "./format";

function getFileName(sessionId: SessionId): string {
  return `${sessionId}.json`;
}

export function createSessionArchive(files: FileStore, migrations: Migration[]): SessionArchive {
  // A session that was only viewed is not written back.
  const unchangedStates = new WeakSet<SessionState>();
  return {
    async readSession(sessionId) {
      const state = parseSessionFile(await files.readText(getFileName(sessionId)), migrations);
      unchangedStates.add(state);
      return state;
    },
    async writeSession(state) {
      if (unchangedStates.has(state)) return;
      await files.writeText(getFileName(state.session.id), serializeSessionFile(state, migrations));
    },
    deleteSession: (sessionId) => files.deleteFile(getFileName(sessionId)),
  };
}
