import chunk from "lodash/chunk";
import { findPlayedMatch, resolveFixture } from "./fixture";
import type { BracketContext, Entrant, Fixture } from "./fixture";

/**
 * The first round's lines from top to bottom. Each doubling of the draw pairs a seed with its
 * mirror, so the top two seeds are in opposite halves and the byes fall to the top seeds.
 */
function getDrawOrder(teamCount: number): Entrant[] {
  let seeds = [0];
  while (seeds.length < teamCount) {
    const lastSeed = seeds.length * 2 - 1;
    seeds = seeds.flatMap((seed) => [seed, lastSeed - seed]);
  }
  return seeds.map((seed) => (seed < teamCount ? seed : "bye"));
}

/** A walkover is final once its winner has played on, even if the absent team returns. */
function keepUsedWalkover(context: BracketContext, fixture: Fixture): Fixture {
  if (fixture.status !== "playable" || fixture.match) return fixture;
  const nextPosition = { round: fixture.round + 1, index: Math.floor(fixture.index / 2) };
  const winner = findPlayedMatch(context, nextPosition)?.fixture?.teamIndexes[fixture.index % 2];
  return winner === undefined ? fixture : { ...fixture, status: "walkover", winner };
}

export function getEliminationRounds(context: BracketContext): Fixture[][] {
  const rounds: Fixture[][] = [];
  let entrants = getDrawOrder(context.bracket.teams.length);
  while (entrants.length > 1) {
    const round = rounds.length + 1;
    const fixtures = chunk(entrants, 2).map(([first = "bye", second = "bye"], index) =>
      keepUsedWalkover(
        context,
        resolveFixture(context, { round, index, entrants: [first, second] }),
      ),
    );
    rounds.push(fixtures);
    entrants = fixtures.map((fixture) => fixture.winner);
  }
  return rounds;
}
