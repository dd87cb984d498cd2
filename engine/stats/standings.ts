import type { FinishedMatch, PlayerId } from "@/types/records";

export interface WinLoss {
  wins: number;
  losses: number;
}

export interface Standing extends WinLoss {
  /** Consecutive wins (positive) or losses (negative) up to the player's latest result. */
  streak: number;
  /** Points scored minus points conceded. */
  pointDifference: number;
}

export const EMPTY_STANDING: Standing = { wins: 0, losses: 0, streak: 0, pointDifference: 0 };

/** The standing of each player who has a result. `matches` must be in finish order. */
export function getStandings(matches: readonly FinishedMatch[]): Map<PlayerId, Standing> {
  const standings = new Map<PlayerId, Standing>();
  for (const { teamA, teamB, result } of matches) {
    const marginA = result.scoreA - result.scoreB;
    for (const playerId of teamA) addResult(standings, playerId, marginA);
    for (const playerId of teamB) addResult(standings, playerId, -marginA);
  }
  return standings;
}

/** A whole number from 0 to 100, or null for a player with no result. */
export function getWinPercent({ wins, losses }: WinLoss): number | null {
  const gameCount = wins + losses;
  return gameCount === 0 ? null : Math.round((100 * wins) / gameCount);
}

function addResult(standings: Map<PlayerId, Standing>, playerId: PlayerId, margin: number): void {
  const standing = standings.get(playerId) ?? { ...EMPTY_STANDING };
  if (margin > 0) {
    standing.wins += 1;
    standing.streak = Math.max(standing.streak, 0) + 1;
  } else {
    standing.losses += 1;
    standing.streak = Math.min(standing.streak, 0) - 1;
  }
  standing.pointDifference += margin;
  standings.set(playerId, standing);
}
