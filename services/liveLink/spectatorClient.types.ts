import type { Callables } from "@/types/cloud";
import type { LiveBoard } from "@/types/liveLink";

export type LinkAccess = Omit<Callables["joinSession"]["response"], "snapshot"> & {
  board: LiveBoard;
};

export interface BoardObserver {
  /** Receives only complete boards that the server has confirmed. */
  onBoard(board: LiveBoard): void;
  /** The listeners lost the server. They stay attached and may recover without a rejoin. */
  onDisconnect(): void;
  /** The listeners have ended. */
  onError(error: unknown): void;
}

export interface SpectatorClient {
  joinSession(shareCode: string): Promise<LinkAccess>;
  /** Signs in with `access.token` and attaches the listeners. Returns the detach function. */
  subscribeToBoard(access: LinkAccess, observer: BoardObserver): () => void;
}
