import type { Match, Placement, Score, Session, Timestamp } from "@/types/records";

export const MAX_SCORE = 99;

export interface ScoreRules {
  targetScore: number;
  winBy: number;
  /** After time is up, any lead wins. */
  isTimeUp: boolean;
}

export function isTimeUp(placement: Pick<Placement, "endsAt">, now: Timestamp): boolean {
  return placement.endsAt !== null && now >= placement.endsAt;
}

/** A finished match is judged as of its finish, so a correction follows the same rules. */
export function getScoreRules(
  session: Pick<Session, "targetScore" | "winBy">,
  match: Pick<Match, "placement" | "result">,
  now: Timestamp,
): ScoreRules {
  return {
    targetScore: session.targetScore,
    winBy: session.winBy,
    isTimeUp: isTimeUp(match.placement, match.result?.finishedAt ?? now),
  };
}

/** Returns the reason why `score` cannot be a final score, or null if it can. */
export function getScoreError({ scoreA, scoreB }: Score, rules: ScoreRules): string | null {
  if (![scoreA, scoreB].every((points) => Number.isInteger(points) && points >= 0)) {
    return "Enter both scores as whole numbers";
  }
  const winnerScore = Math.max(scoreA, scoreB);
  const lead = Math.abs(scoreA - scoreB);
  if (winnerScore > MAX_SCORE) return `A score can't be more than ${MAX_SCORE}`;
  if (rules.isTimeUp) return lead === 0 ? "It's a tie: play one point" : null;
  if (lead === 0) return "A game can't end in a tie";
  if (winnerScore < rules.targetScore) return `The winner needs at least ${rules.targetScore}`;
  if (lead < rules.winBy) return `Win by ${rules.winBy}`;
  return null;
}

/** The score at which a game played to its end is won against `loserScore`. */
export function getWinnerScore(loserScore: number, rules: ScoreRules): number {
  return Math.max(rules.targetScore, loserScore + rules.winBy);
}

/** True for a valid score past the point where the game would have ended, such as 17–7 to 11. */
export function isUnusualScore(score: Score, rules: ScoreRules): boolean {
  const loserScore = Math.min(score.scoreA, score.scoreB);
  const winnerScore = Math.max(score.scoreA, score.scoreB);
  return getScoreError(score, rules) === null && winnerScore > getWinnerScore(loserScore, rules);
}
