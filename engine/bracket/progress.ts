import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { Bracket, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";
import { buildBracketContext, isTeamIndex } from "./fixture";
import type { BracketContext, Fixture } from "./fixture";
import { getRoundRobinRounds, getTeamStandings } from "./roundRobin";
import { getEliminationRounds } from "./singleElimination";

export interface BracketProgress extends Pick<BracketContext, "bracket" | "isTeamAbsent"> {
  rounds: Fixture[][];
  /** Fixtures that have no winner yet, in round order. The bracket is complete when it is empty. */
  openFixtures: Fixture[];
}

/** Derives the whole bracket from the matches, so an undo or correction needs no bookkeeping. */
export function deriveBracketProgress(state: SessionState, bracket: Bracket): BracketProgress {
  const context = buildBracketContext(state, bracket);
  const rounds =
    bracket.format === "roundRobin" ? getRoundRobinRounds(context) : getEliminationRounds(context);
  const openFixtures = rounds.flat().filter((fixture) => fixture.winner === "undecided");
  return { bracket, isTeamAbsent: context.isTeamAbsent, rounds, openFixtures };
}

export const getBracketProgress = memoizeByIdentity(
  (state: SessionState): BracketProgress | null =>
    state.session.bracket && deriveBracketProgress(state, state.session.bracket),
);

export function getRemainingTeamIndexes(progress: BracketProgress): Set<number> {
  return new Set(progress.openFixtures.flatMap((fixture) => fixture.entrants).filter(isTeamIndex));
}

/** Players who have a bracket match ahead of them, and so stay out of open play. */
export function getBracketPlayerIds(state: SessionState): PlayerId[] {
  const progress = getBracketProgress(state);
  if (!progress) return [];
  const remainingIndexes = getRemainingTeamIndexes(progress);
  return progress.bracket.teams
    .filter((_team, index) => remainingIndexes.has(index) && !progress.isTeamAbsent[index])
    .flatMap((team) => team.playerIds);
}

export function getChampionIndex({
  bracket,
  rounds,
  openFixtures,
}: BracketProgress): number | null {
  if (openFixtures.length > 0) return null;
  const fixtures = rounds.flat();
  if (bracket.format === "roundRobin") {
    const [leader] = getTeamStandings(bracket.teams.length, fixtures);
    return leader && leader.wins > 0 ? leader.teamIndex : null;
  }
  const winner = fixtures.at(-1)?.winner ?? "bye";
  return isTeamIndex(winner) ? winner : null;
}
