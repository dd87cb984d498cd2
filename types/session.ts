import type {
  Court,
  CourtId,
  Match,
  MatchId,
  PartnerLock,
  Player,
  PlayerId,
  Session,
  SessionId,
  SessionPlayer,
  SessionSettings,
  Stamp,
  Timestamp,
} from "./records";

/** Everything stored for one session. Each match is in exactly one of the three match collections. */
export interface SessionState {
  session: Session;
  sessionPlayers: Record<PlayerId, SessionPlayer>;
  courts: Record<CourtId, Court>;
  partnerLocks: Record<string, PartnerLock>;
  /** Queued and on-court matches. Kept apart so that a score tap never reads the history. */
  liveMatches: Record<MatchId, Match>;
  /** Finished, struck and called-off matches, oldest first. */
  pastMatches: Match[];
  /** Tombstones of discarded matches that the cloud may hold. */
  discardedMatches: Record<MatchId, Match>;
  cloud: SessionCloudState;
}

/** This device's knowledge of the session's cloud copy. It is never pushed. */
export interface SessionCloudState {
  /** The head revision of the last full pull or own push; 0 before the first. */
  cursor: number;
  /** When the live link lapses, as the server set it. */
  sharedUntil: Timestamp | null;
}

/** What Home shows for an ended session without loading it. */
export interface SessionSummary extends SessionSettings {
  id: SessionId;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  courtCount: number;
  playerCount: number;
  matchCount: number;
}

export type Plan = "free" | "pro";

export type PaidFeature =
  | "extraPlayers"
  | "extraCourts"
  | "timedMatches"
  | "fullScreen"
  | "partnerLocks"
  | "brackets"
  | "externalRatings"
  | "export"
  | "shareHistory"
  | "fullHistory"
  | "cloudSync"
  | "prioritySupport";

/** What the engine needs from outside a session. One command uses one stamp. */
export interface EngineContext {
  now: Timestamp;
  stamp: Stamp;
  plan: Plan;
  /** May lack a session player whose saved record has not synced yet. */
  players: Record<PlayerId, Player>;
}
