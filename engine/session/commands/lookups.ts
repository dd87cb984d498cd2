import { RuleError } from "@/engine/RuleError";
import type { Court, CourtId, Match, MatchId, PlayerId, SessionPlayer } from "@/types/records";
import type { SessionState } from "@/types/session";

// Another device can change a record between the render of a button and the tap on it.

export function requireCourt(state: SessionState, courtId: CourtId): Court {
  const court = state.courts[courtId];
  if (!court || court.status === "removed") {
    throw new RuleError("notFound", "That court has been removed.");
  }
  return court;
}

export function requireLiveMatch(state: SessionState, matchId: MatchId): Match {
  const match = state.liveMatches[matchId];
  if (!match) throw new RuleError("notFound", "That match is no longer in play.");
  return match;
}

export function requireSessionPlayer(state: SessionState, playerId: PlayerId): SessionPlayer {
  const player = state.sessionPlayers[playerId];
  if (!player) throw new RuleError("notFound", "That player isn't in this session.");
  return player;
}
