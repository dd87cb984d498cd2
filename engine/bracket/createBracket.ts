import type { Bracket, BracketFormat, Team } from "@/types/records";

export const MIN_BRACKET_TEAMS = 2;
export const MAX_BRACKET_TEAMS = 64;

/** `teams` is in seed order. */
export function createBracket(id: string, format: BracketFormat, teams: Team[]): Bracket {
  return { id, format, teams: teams.map((playerIds) => ({ playerIds, isWithdrawn: false })) };
}
