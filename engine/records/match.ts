import type { BoardMatch } from "@/types/board";
import type {
  FinishedMatch,
  Match,
  MatchId,
  MatchStatus,
  PlayerId,
  Score,
  Stamp,
  Teams,
  TeamSide,
} from "@/types/records";

export const PLAYERS_PER_MATCH = 4;

export function getPlayerIds(teams: Teams): PlayerId[] {
  return teams.teamA.concat(teams.teamB);
}

export function hasOpenSeats(teams: Teams): boolean {
  return teams.teamA.length + teams.teamB.length < PLAYERS_PER_MATCH;
}

export function hasPoints(match: BoardMatch): boolean {
  return match.liveScore.scoreA > 0 || match.liveScore.scoreB > 0;
}

/** True for a card that the rotation built, as opposed to a returned or bracket match. */
export function isRotationCard({ placement, fixture }: BoardMatch): boolean {
  return placement.state === "queued" && !placement.isReturned && fixture === null;
}

/** True for a match whose result counts in standings and exports. */
export function isFinished(match: Match): match is FinishedMatch {
  return match.result !== null && !match.result.isStruck;
}

export function getMatchStatus(match: Pick<Match, "result" | "placement">): MatchStatus {
  if (match.result) return match.result.isStruck ? "voided" : "finished";
  const { state } = match.placement;
  return state === "queued" || state === "onCourt" ? state : "voided";
}

/** The stamp of the finish or call-off that ended a past match. */
export function getEndStamp(match: Match): Stamp {
  return match.result?.finishStamp ?? match.stamps.placement ?? "";
}

/** The id shared by a match and its substitutions. */
export function getChainId(match: Match): MatchId {
  return match.originalId ?? match.id;
}

export function getWinningSide(score: Score): TeamSide {
  return score.scoreA > score.scoreB ? "A" : "B";
}
