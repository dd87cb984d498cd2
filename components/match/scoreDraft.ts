import { getWinningSide } from "@/engine/records/match";
import { getScoreError, getWinnerScore, type ScoreRules } from "@/engine/scoring/score";
import type { Score, TeamSide } from "@/types/records";

/** Both scores as text, so that invalid input stays in its field. */
type ScoreDraft = Record<TeamSide, string>;

const parsePoints = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

export function createScoreDraft({ scoreA, scoreB }: Score): ScoreDraft {
  return { A: String(scoreA), B: String(scoreB) };
}

/** Text that is not a whole number becomes NaN, which validation rejects. */
export function parseScoreDraft(draft: ScoreDraft): Score {
  return { scoreA: parsePoints(draft.A), scoreB: parsePoints(draft.B) };
}

/** Returns null while the draft is not a valid final score. */
export function getDraftWinner(draft: ScoreDraft, rules: ScoreRules): TeamSide | null {
  const score = parseScoreDraft(draft);
  return getScoreError(score, rules) === null ? getWinningSide(score) : null;
}

/**
 * Makes `side` the loser with `points` and derives the winner's score. After time is up the
 * winner's score cannot be derived, so only `side` changes.
 */
export function applyScoreChip(
  draft: ScoreDraft,
  side: TeamSide,
  points: number,
  rules: ScoreRules,
): ScoreDraft {
  // Tapping 7 under the loser and then 11 under the winner means 11–7, not 11–13.
  const confirmsWinner =
    getDraftWinner(draft, rules) === side && parsePoints(draft[side]) === points;
  if (rules.isTimeUp || confirmsWinner) return { ...draft, [side]: String(points) };

  const winnerText = String(getWinnerScore(points, rules));
  return { A: winnerText, B: winnerText, [side]: String(points) };
}
