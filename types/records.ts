/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A hybrid logical clock value. Stamps order edits by string comparison and are never displayed. */
export type Stamp = string;

export type PlayerId = string;
export type SessionId = string;
export type CourtId = string;
export type MatchId = string;

/** `new` has never been sent to the cloud; `dirty` may have been sent and has unconfirmed edits. */
export type SyncState = "new" | "dirty" | "clean";

/**
 * A record that merges per top-level field: the higher stamp wins, and a field without a stamp
 * loses to any edit. Values that must agree with each other are nested in one field.
 */
export interface SyncedRecord {
  id: string;
  stamps: Record<string, Stamp>;
  syncState: SyncState;
}

/** The fields of a record that hold its data. */
export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

export type Gender = "M" | "F" | "U";

export interface PlayerProfile {
  name: string;
  skill: number;
  gender: Gender;
  externalRating: number | null;
  externalId: string | null;
}

/** A saved player. Private to the organizer. */
export interface Player extends SyncedRecord, PlayerProfile {
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export type Mode = "smart" | "mixed" | "skill" | "fcfo" | "roundRobinIndividual";

export interface SessionSettings {
  name: string;
  mode: Mode;
  targetScore: number;
  matchMinutes: number | null;
}

export interface Session extends SyncedRecord, SessionSettings {
  winBy: number;
  shareCode: string;
  startedAt: Timestamp;
  /** Set by the roster's first "Done". Courts do not fill before it. */
  playStartedAt: Timestamp | null;
  /** "Last games": matches in progress finish, and courts do not refill. */
  isLastGames: boolean;
  /** The session's status is `active` while this is null and `ended` afterwards. */
  endedAt: Timestamp | null;
  bracket: Bracket | null;
}

export type AttendanceStatus = "checkedIn" | "onBreak" | "checkedOut";

export interface Attendance {
  /** A player who is on court and not `checkedIn` leaves after that game. */
  status: AttendanceStatus;
  /** Time, stamp and list index of the latest check-in. */
  joinedAt: Timestamp;
  joinStamp: Stamp;
  joinIndex: number;
  /** Added to games played in the priority order, so a latecomer gets no catch-up games. */
  gamesCredit: number;
  /** Previous values of `joinedAt`, oldest first, so that a break is not counted as a wait. */
  earlierJoinTimes: Timestamp[];
}

/** A player's part in one session. Its id is the player's id. Spectators can read it. */
export interface SessionPlayer extends SyncedRecord {
  name: string;
  attendance: Attendance;
}

/** `held` stays empty after its match until another court finishes. "Playing" is derived. */
export type CourtStatus = "open" | "held" | "paused" | "removed";

export interface Court extends SyncedRecord {
  label: string;
  order: number;
  status: CourtStatus;
}

export interface PartnerLock extends SyncedRecord {
  playerAId: PlayerId;
  playerBId: PlayerId;
  deletedAt: Timestamp | null;
}

export type Team = [PlayerId, PlayerId];
export type TeamSide = "A" | "B";

export interface Score {
  scoreA: number;
  scoreB: number;
}

/** Why the rotation chose a lineup. Spectators can read it, so it holds no skill or gender. */
export interface Selection {
  /** `manual` is a lineup that the organizer changed; the rotation keeps it as it is. */
  reason: "queueOrder" | "variety" | "balance" | "mode" | "partnerLock" | "round" | "manual";
  /** Set when the lineup does not meet its mode's rule. */
  fallback: "notMixed" | "mergedTiers" | null;
  /** Waiting players who were ahead of a chosen player and were passed over. */
  skippedIds: PlayerId[];
  /** The round, from 1, in round robin individual. */
  round: number | null;
}

/**
 * Two teams. A card with open seats has fewer than four players, all listed in `teamA`, because its
 * teams are not decided yet. Every other match has two players in each team.
 */
export interface Teams {
  teamA: PlayerId[];
  teamB: PlayerId[];
}

export interface Lineup extends Teams {
  selection: Selection;
}

export interface Placement {
  /** `calledOff` was ended with no result; `discarded` was rebuilt or replaced. */
  state: "queued" | "onCourt" | "calledOff" | "discarded";
  courtId: CourtId | null;
  /** Orders queued matches of one kind: returned, bracket, or built by the rotation. */
  queuePos: number | null;
  /** Sent back to the queue by Undo, a removed court or a sync conflict. */
  isReturned: boolean;
  startedAt: Timestamp | null;
  endsAt: Timestamp | null;
  /** The match whose finish put this one on court. Undoing that finish takes this one back. */
  startedByMatchId: MatchId | null;
}

export interface MatchResult extends Score {
  finishedAt: Timestamp;
  /** Orders finishes. A correction does not change it. */
  finishStamp: Stamp;
  /** Struck out: left out of standings and exports, but still a turn in the rotation. */
  isStruck: boolean;
  /** The players whom "Up first" named before this finish, so that Undo can restore the card. */
  calledIds: PlayerId[];
}

/** A match with a result is finished, whatever its placement says. Its teams never change. */
export interface Match extends SyncedRecord, Lineup {
  fixture: FixtureRef | null;
  /** For a substitution, the first match of the chain. One match per chain keeps a result. */
  originalId: MatchId | null;
  placement: Placement;
  /** How often the match has gone on court. A merge takes the placement with the higher count. */
  startCount: number;
  liveScore: Score;
  result: MatchResult | null;
}

export interface FinishedMatch extends Match {
  result: MatchResult;
}

export type MatchStatus = "queued" | "onCourt" | "finished" | "voided";

export type BracketFormat = "singleElimination" | "roundRobin";

export interface BracketTeam {
  playerIds: Team;
  isWithdrawn: boolean;
}

/** A bracket's entrants in seed order. Its progress is derived from the matches. */
export interface Bracket {
  id: string;
  format: BracketFormat;
  teams: BracketTeam[];
}

/** One pairing of a bracket. `round` counts from 1 and `index` from 0 within the round. */
export interface FixtureRef {
  bracketId: string;
  round: number;
  index: number;
  /** The indexes in `Bracket.teams` of team A and team B. */
  teamIndexes: [number, number];
}
