import difference from "lodash/difference";
import partition from "lodash/partition";
import { hasOpenSeats, hasPoints } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { isCheckedIn } from "@/engine/session/attendance";
import { buildMatch } from "@/engine/session/buildMatch";
import { findConflictingItems } from "@/engine/session/findConflictingItems";
import { createQueuePlacement, discardMatches } from "@/engine/session/placement";
import { getQueuePositions } from "@/engine/session/queue";
import type { Bracket, Match, Selection, Stamp } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { getFixtureKey, isTeamIndex } from "./fixture";
import type { Entrant, Fixture } from "./fixture";
import { getBracketProgress } from "./progress";
import type { BracketProgress } from "./progress";

const BRACKET_SELECTION: Selection = {
  reason: "queueOrder",
  fallback: null,
  skippedIds: [],
  round: null,
};

/** Bracket matches that a correction, an undo, a withdrawal or closing the bracket invalidated. */
function findObsoleteMatches(state: SessionState, progress: BracketProgress | null): Match[] {
  const currentMatches = new Set(progress?.openFixtures.map((fixture) => fixture.match));
  return Object.values(state.liveMatches).filter((match) => {
    if (match.fixture === null) return false;
    if (match.fixture.bracketId === progress?.bracket.id) return !currentMatches.has(match);
    return match.placement.state === "queued" && !hasPoints(match);
  });
}

/** A fixture that was just called off lets another match go first, if there is one. */
function getPostponedKey(state: SessionState, bracket: Bracket): string | null {
  const lastMatch = state.pastMatches.at(-1);
  if (lastMatch?.fixture?.bracketId !== bracket.id || lastMatch.result) return null;
  const hasOtherMatch = Object.values(state.liveMatches).some((match) => !hasOpenSeats(match));
  return hasOtherMatch ? getFixtureKey(lastMatch.fixture) : null;
}

/** The earliest playable fixtures, with each team in at most one queued or running match. */
function findFixturesToQueue(state: SessionState, progress: BracketProgress): Fixture[] {
  const { bracket, openFixtures } = progress;
  const postponedKey = getPostponedKey(state, bracket);
  const isTeamReady = bracket.teams.map((team) =>
    team.playerIds.every((playerId) => isCheckedIn(state, playerId)),
  );
  // In a round robin the opponent of a team on a break can play someone else meanwhile.
  const canQueueEntrant = (entrant: Entrant) =>
    isTeamIndex(entrant) && (bracket.format !== "roundRobin" || isTeamReady[entrant]);

  const [liveFixtures, idleFixtures] = partition(openFixtures, (fixture) => fixture.match !== null);
  const candidates = idleFixtures.filter(
    (fixture) => fixture.entrants.every(canQueueEntrant) && getFixtureKey(fixture) !== postponedKey,
  );
  return difference(
    candidates,
    findConflictingItems([...liveFixtures, ...candidates], (fixture) => fixture.entrants),
  );
}

function buildBracketMatch(
  state: SessionState,
  bracket: Bracket,
  { round, index, entrants }: Fixture,
  queuePos: number,
  stamp: Stamp,
): Match {
  const [indexA = -1, indexB = -1] = entrants.filter(isTeamIndex);
  const teamA = bracket.teams[indexA]?.playerIds;
  const teamB = bracket.teams[indexB]?.playerIds;
  if (!teamA || !teamB)
    throw new RangeError(`entrants ${entrants.join()} are not two team indexes`);
  return buildMatch(
    state,
    {
      teamA,
      teamB,
      selection: BRACKET_SELECTION,
      fixture: { bracketId: bracket.id, round, index, teamIndexes: [indexA, indexB] },
      placement: createQueuePlacement(queuePos),
    },
    stamp,
  );
}

/** Brings the queue in line with the bracket, adding matches as they become playable. */
export function scheduleBracket(state: SessionState, { stamp }: EngineContext): SessionState {
  const obsoleteMatches = findObsoleteMatches(state, getBracketProgress(state));
  const nextState = discardMatches(state, obsoleteMatches, stamp);
  const progress = getBracketProgress(nextState);
  if (!progress) return nextState;

  const firstPosition = Math.max(0, ...getQueuePositions(state)) + 1;
  const matches = findFixturesToQueue(nextState, progress).map((fixture, offset) =>
    buildBracketMatch(nextState, progress.bracket, fixture, firstPosition + offset, stamp),
  );
  return putMatches(nextState, matches);
}
