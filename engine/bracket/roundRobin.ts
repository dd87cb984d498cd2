import memoize from "lodash/memoize";
import orderBy from "lodash/orderBy";
import range from "lodash/range";
import createSchedule from "roundrobin";
import { isTeamIndex, resolveFixture } from "./fixture";
import type { BracketContext, Fixture, Pairing } from "./fixture";

export interface TeamStanding {
  teamIndex: number;
  wins: number;
  losses: number;
  /** Wins against teams with the same number of wins. */
  headToHeadWins: number;
  pointDifference: number;
}

const getPairings = memoize((teamCount: number): Pairing[][] =>
  createSchedule(teamCount, range(teamCount)).map((pairs, roundIndex) =>
    pairs.map((entrants, index) => ({ round: roundIndex + 1, index, entrants })),
  ),
);

export function getRoundRobinRounds(context: BracketContext): Fixture[][] {
  return getPairings(context.bracket.teams.length).map((pairings) =>
    pairings.map((pairing) => resolveFixture(context, pairing)),
  );
}

/** Ranks by wins, head-to-head wins, point difference and seed. A walkover is a win of no points. */
export function getTeamStandings(teamCount: number, fixtures: Fixture[]): TeamStanding[] {
  const standings = range(teamCount).map((teamIndex): TeamStanding => ({
    teamIndex,
    wins: 0,
    losses: 0,
    headToHeadWins: 0,
    pointDifference: 0,
  }));
  const outcomes = fixtures.flatMap(({ entrants, winner: winnerIndex, match }) => {
    const loserIndex = entrants[0] === winnerIndex ? entrants[1] : entrants[0];
    const winner = isTeamIndex(winnerIndex) && standings[winnerIndex];
    const loser = isTeamIndex(loserIndex) && standings[loserIndex];
    const margin = match?.result ? Math.abs(match.result.scoreA - match.result.scoreB) : 0;
    return winner && loser ? [{ winner, loser, margin }] : [];
  });
  for (const { winner, loser, margin } of outcomes) {
    winner.wins += 1;
    winner.pointDifference += margin;
    loser.losses += 1;
    loser.pointDifference -= margin;
  }
  for (const { winner, loser } of outcomes) {
    if (winner.wins === loser.wins) winner.headToHeadWins += 1;
  }
  return orderBy(
    standings,
    ["wins", "headToHeadWins", "pointDifference"],
    ["desc", "desc", "desc"],
  );
}
