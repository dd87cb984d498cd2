import type { PlayerDocument, SessionChanges, SessionPush } from "@/types/cloud";
import type { PlayerId, SessionId } from "@/types/records";

export type Unsubscribe = () => void;

export type AccountCollection = "players" | "sessions";

export interface AccountSnapshot {
  documents: unknown[];
  /** Pass it to a later `watchAccount` to skip what has been delivered so far. */
  cursor: number;
}

export interface SnapshotObserver<Snapshot> {
  /** Delivers the changes since the previous call. It is also called when the connection returns. */
  onSnapshot(snapshot: Snapshot): void;
  /** The connection is lost. The listener stays attached. */
  onDisconnect(): void;
  /** The listener has ended. */
  onError(): void;
}

/** One account's documents in the cloud. Requests fail while offline; none is queued. */
export interface CloudStore {
  /** The revision in the session's head, or 0 if it has no head. */
  readRevision(sessionId: SessionId): Promise<number>;
  /** The session document, and the records whose revision is above `cursor`. */
  readChanges(sessionId: SessionId, cursor: number): Promise<SessionChanges>;
  /**
   * Writes all of `push`, or returns false if the cloud refuses it: either its revision does not
   * follow the head's, or the account may no longer write the session.
   */
  commitPush(push: SessionPush): Promise<boolean>;
  /** Reads the players and writes the result of `merge` in one transaction. */
  updatePlayers(
    playerIds: PlayerId[],
    merge: (storedDocuments: unknown[]) => PlayerDocument[],
  ): Promise<PlayerDocument[]>;
  watchAccount(
    collection: AccountCollection,
    cursor: number,
    observer: SnapshotObserver<AccountSnapshot>,
  ): Unsubscribe;
  /** Watches the session's records whose revision is above `cursor`. */
  watchSession(
    sessionId: SessionId,
    cursor: number,
    observer: Omit<SnapshotObserver<SessionChanges>, "onDisconnect">,
  ): Unsubscribe;
  /** Restarts the connection, which fails the reads in flight. */
  reconnect(): Promise<void>;
}
