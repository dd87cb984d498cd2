import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import { getFinishedMatches } from "@/engine/records/history";
import { getWinningSide, hasPoints } from "@/engine/records/match";
import type { Bracket, Match } from "@/types/records";
import type { SessionState } from "@/types/session";

/** An index in `Bracket.teams`, no team at all, or the winner of a match that is still to finish. */
export type Entrant = number | "bye" | "undecided";

/** One pairing of a bracket with its progress. */
export interface Fixture {
  round: number;
  index: number;
  entrants: [Entrant, Entrant];
  status: "undecided" | "playable" | "finished" | "bye" | "walkover";
  /** The queued, on-court or finished match. */
  match: Match | null;
  winner: Entrant;
}

export type Pairing = Pick<Fixture, "round" | "index" | "entrants">;

/** The inputs that decide a bracket's fixtures, indexed once per session state. */
export interface BracketContext {
  bracket: Bracket;
  /** By fixture key: the latest result first, then matches on court, then queued ones. */
  matches: Map<string, Match[]>;
  /** By team index: the team has withdrawn, or one of its players has checked out. */
  isTeamAbsent: boolean[];
}

export function getFixtureKey({ round, index }: Pick<Fixture, "round" | "index">): string {
  return `${round}-${index}`;
}

export function isTeamIndex(entrant: Entrant): entrant is number {
  return typeof entrant === "number";
}

export function buildBracketContext(state: SessionState, bracket: Bracket): BracketContext {
  const finishedMatches = [...getFinishedMatches(state.pastMatches)].reverse();
  const liveMatches = sortBy(
    Object.values(state.liveMatches),
    (match) => match.placement.state !== "onCourt",
    (match) => match.id,
  );
  const matches = new Map<string, Match[]>();
  for (const match of [...finishedMatches, ...liveMatches]) {
    if (match.fixture?.bracketId !== bracket.id) continue;
    const key = getFixtureKey(match.fixture);
    matches.set(key, [...(matches.get(key) ?? []), match]);
  }
  const isTeamAbsent = bracket.teams.map(
    (team) =>
      team.isWithdrawn ||
      team.playerIds.some((id) => state.sessionPlayers[id]?.attendance.status === "checkedOut"),
  );
  return { bracket, matches, isTeamAbsent };
}

/** A match with a result or points keeps its teams, even if an earlier round is corrected. */
export function findPlayedMatch(
  context: BracketContext,
  position: Pick<Fixture, "round" | "index">,
): Match | undefined {
  return context.matches
    .get(getFixtureKey(position))
    ?.find((match) => match.result !== null || hasPoints(match));
}

export function resolveFixture(context: BracketContext, pairing: Pairing): Fixture {
  const { round, index } = pairing;
  const match =
    findPlayedMatch(context, pairing) ??
    context.matches
      .get(getFixtureKey(pairing))
      ?.find(({ fixture }) => isEqual(fixture?.teamIndexes, pairing.entrants)) ??
    null;
  const entrants = match?.fixture?.teamIndexes ?? pairing.entrants;

  if (match?.result) {
    const winner = getWinningSide(match.result) === "A" ? entrants[0] : entrants[1];
    return { round, index, entrants, status: "finished", match, winner };
  }
  if (entrants.some((entrant) => entrant === "undecided")) {
    return { round, index, entrants, status: "undecided", match: null, winner: "undecided" };
  }

  // A player who checks out finishes a game under way; only a withdrawal stops it.
  const isUnderWay = match !== null && (match.placement.state === "onCourt" || hasPoints(match));
  const presentTeams = entrants
    .filter(isTeamIndex)
    .filter((team) =>
      isUnderWay ? !context.bracket.teams[team]?.isWithdrawn : !context.isTeamAbsent[team],
    );
  if (presentTeams.length === 2) {
    return { round, index, entrants, status: "playable", match, winner: "undecided" };
  }
  const status = entrants.every(isTeamIndex) ? "walkover" : "bye";
  return { round, index, entrants, status, match: null, winner: presentTeams[0] ?? "bye" };
}
