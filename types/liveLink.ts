import type { BoardCourt, QueueSource } from "./board";
import type { LiveSnapshot } from "./cloud";
import type { CourtId } from "./records";

/** Everything that the spectator and TV views display, with the records keyed by id. */
export interface LiveBoard extends QueueSource {
  session: LiveSnapshot["session"];
  courts: Record<CourtId, BoardCourt>;
}

/** `live` means that the server is delivering changes. `connecting` is the first attempt. */
export type ConnectionStatus = "connecting" | "live" | "reconnecting" | "offline";

/** Why a link cannot be shown. None of these is retried on a timer. */
export type LinkFailure =
  "unknown" | "stopped" | "lapsed" | "rateLimited" | "invalidData" | "noCloud";

export interface LiveLink {
  shareCode: string;
  url: string;
}
