import type { Court, Match, MatchId, PlayerId, SessionPlayer } from "./records";

// The parts of each record that the organizer's, spectator's and TV views all have.
export type BoardPlayer = Pick<SessionPlayer, "id" | "name" | "attendance">;
export type BoardCourt = Pick<Court, "id" | "label" | "order" | "status">;
export type BoardMatch = Pick<
  Match,
  "id" | "teamA" | "teamB" | "selection" | "fixture" | "placement" | "liveScore"
>;

export interface QueueSource<T extends BoardMatch = BoardMatch> {
  liveMatches: Record<MatchId, T>;
  sessionPlayers: Record<PlayerId, BoardPlayer>;
}

/** `blocked` is a returned or bracket match that cannot start until all its players are free. */
export type QueueSlot = "blocked" | "upFirst" | "upNext" | "later";

export interface QueueCard<T extends BoardMatch = BoardMatch> {
  match: T;
  slot: QueueSlot;
  /** The match's players who are on a court, on a break or checked out. */
  unavailableIds: PlayerId[];
}

/** A name split for narrow layouts. `prefix + discriminator + suffix` equals `text`. */
export interface DisplayName {
  text: string;
  /** May be clipped. It is the whole name when no other name begins the same way. */
  prefix: string;
  /** The part that tells this player from the others. It must never be clipped. */
  discriminator: string;
  /** May be clipped. */
  suffix: string;
  spoken: string;
}
