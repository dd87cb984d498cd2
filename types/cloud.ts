import type { BoardCourt, BoardMatch, BoardPlayer } from "./board";
import type {
  Court,
  Match,
  MatchId,
  MatchStatus,
  PartnerLock,
  Player,
  PlayerId,
  Session,
  SessionId,
  SessionPlayer,
  SyncedRecord,
  Timestamp,
} from "./records";
import type { Plan } from "./session";

/**
 * Times in documents are `Timestamp` numbers. The exception is `syncedAt`, a server timestamp that
 * the cloud store adds to player and session documents as a query cursor.
 */
type OwnedDocument<T extends SyncedRecord> = Omit<T, "syncState"> & { ownerId: string };

/** `revision` is the head revision of the push that last wrote the document. */
type RevisedDocument<T extends SyncedRecord> = OwnedDocument<T> & { revision: number };

/** `players/{playerId}` */
export type PlayerDocument = OwnedDocument<Player>;

/** What spectators cannot derive, because they cannot read finished matches. */
export interface QueueDigest {
  /** Checked-in players who are not on court, in the order in which they are expected to play. */
  waitingIds: PlayerId[];
  typicalGameMs: number;
  upFirstId: MatchId | null;
  /** For each player on "Up first", a key that stays the same for that player's turn. */
  upFirstTurns: Record<PlayerId, string>;
}

/** Written only by the server. Absent until the session is first shared. */
export interface LinkFields {
  sharedUntil?: Timestamp | null;
  linkId?: string | null;
}

/** `sessions/{sessionId}`, written by every push. */
export type SessionDocument = RevisedDocument<Session> &
  QueueDigest &
  LinkFields & {
    status: "active" | "ended";
    updatedAt: Timestamp;
    /** The queued and on-court matches. Release 1.0.0 neither writes nor updates it. */
    liveMatchIds?: MatchId[];
  };

/** `sessions/{sessionId}/sessionPlayers/{playerId}` */
export type SessionPlayerDocument = RevisedDocument<SessionPlayer>;

/** `sessions/{sessionId}/courts/{courtId}` */
export type CourtDocument = RevisedDocument<Court>;

/** `sessions/{sessionId}/matches/{matchId}` */
export type MatchDocument = RevisedDocument<Match> & { status: MatchStatus };

/** `sessions/{sessionId}/partnerLocks/{lockId}` */
export type PartnerLockDocument = RevisedDocument<PartnerLock>;

/** The documents that one push writes, all with the same revision. */
export interface SessionPush {
  session: Omit<SessionDocument, keyof LinkFields>;
  sessionPlayers: SessionPlayerDocument[];
  courts: CourtDocument[];
  partnerLocks: PartnerLockDocument[];
  matches: MatchDocument[];
}

export type SessionCollection = Exclude<keyof SessionPush, "session">;

/** Some of a session's documents as they were read, before validation. */
export type SessionChanges = { session?: unknown } & { [Name in SessionCollection]?: unknown[] };

/** `sessions/{sessionId}/sync/head` */
export interface HeadDocument {
  ownerId: string;
  revision: number;
}

export interface Entitlement {
  plan: Plan;
  status: "active" | "grace" | "expired";
  renewsAt: Timestamp | null;
  /** The end of paid access, grace included. */
  paidUntil: Timestamp | null;
  checkedAt: Timestamp;
}

/** `entitlements/{uid}` */
export type EntitlementDocument = Entitlement & { ownerId: string };

/** The session as a spectator sees it. */
export interface LiveSnapshot {
  session: Pick<
    SessionDocument,
    | "id"
    | "name"
    | "mode"
    | "targetScore"
    | "matchMinutes"
    | "isLastGames"
    | "status"
    | "updatedAt"
    | keyof QueueDigest
  >;
  sessionPlayers: BoardPlayer[];
  courts: BoardCourt[];
  matches: BoardMatch[];
}

/** The request and response of each callable Cloud Function. */
export interface Callables {
  checkEntitlement: { request: { proof: string | null }; response: Entitlement };
  deleteAccount: { request: null; response: null };
  sendFeedback: {
    /** `id` makes a retry idempotent. */
    request: { id: string; message: string; email: string | null; appVersion: string };
    response: { isPriority: boolean };
  };
  shareSession: {
    request: { sessionId: SessionId; shareCode: string };
    response: { sharedUntil: Timestamp };
  };
  stopSharing: { request: { sessionId: SessionId }; response: null };
  joinSession: {
    request: { shareCode: string };
    response: { snapshot: LiveSnapshot; token: string; expiresAt: Timestamp; isOwnerPro: boolean };
  };
  /** Called with a spectator's token. A null `playerId` removes the watch. */
  setWatch: {
    request: { playerId: PlayerId | null; pushToken: string; platform: "ios" | "android" };
    response: null;
  };
}
