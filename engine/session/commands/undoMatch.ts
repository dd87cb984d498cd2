import partition from "lodash/partition";
import { getUndoableMatch } from "@/engine/records/history";
import { getPlayerIds, hasPoints, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import type { FinishedMatch, Lineup, Match, MatchId, PlayerId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { getVisibleCourts, setCourtStatus } from "../courts";
import { createQueuePlacement, discardMatches, placeMatch, returnMatchToQueue } from "../placement";
import { filterEmptyCourts, getMatchesOnCourt, getPlayerIdsOnCourt } from "../queue";
import {
  buildRotationMatch,
  getRotationCards,
  UP_FIRST_POSITION,
  UP_NEXT_POSITION,
} from "../rotationCards";
import type { CommandHandler } from "./handler.types";

/** Marks the matches that went on court between `before` and `after` as started by `matchId`. */
export function markStartedMatches(
  before: SessionState,
  after: SessionState,
  matchId: MatchId,
  stamp: Stamp,
): SessionState {
  const startedMatches = getMatchesOnCourt(after)
    .filter((match) => before.liveMatches[match.id]?.placement.state !== "onCourt")
    .map((match) =>
      updateRecord(match, { placement: { ...match.placement, startedByMatchId: matchId } }, stamp),
    );
  return putMatches(after, startedMatches);
}

/** Puts returned and bracket matches back where they were in the queue. */
function requeueMatches(state: SessionState, matches: Match[], stamp: Stamp): SessionState {
  const requeuedMatches = matches.map((match) => {
    const { queuePos, isReturned } = match.placement;
    const placement = { ...createQueuePlacement(queuePos ?? 0), isReturned };
    return updateRecord(match, { placement }, stamp);
  });
  return putMatches(state, requeuedMatches);
}

/**
 * Takes `matches` off court and names `calledIds` on "Up first" again. Settling rebuilds "Up next",
 * so of the other cards only one that the organizer arranged is kept.
 */
function restoreRotationCards(
  state: SessionState,
  matches: Match[],
  calledIds: PlayerId[],
  stamp: Stamp,
): SessionState {
  const rotationMatches = [...matches, ...getRotationCards(state)];
  const calledMatch = rotationMatches.find(
    (match) => calledIds.length > 0 && calledIds.every((id) => getPlayerIds(match).includes(id)),
  );
  if (!calledMatch && matches.length === 0) return state;

  const clearedState = discardMatches(state, rotationMatches, stamp);
  const buildCards = (lineup: Lineup | undefined, queuePos: number) =>
    lineup ? [buildRotationMatch(clearedState, lineup, createQueuePlacement(queuePos), stamp)] : [];
  const hadOpenSeats = calledMatch && calledIds.length < PLAYERS_PER_MATCH;
  const upFirst = hadOpenSeats
    ? { teamA: calledIds, teamB: [], selection: calledMatch.selection }
    : calledMatch;
  const upNext = rotationMatches.find(
    (match) => match !== calledMatch && match.selection.reason === "manual",
  );
  return putMatches(clearedState, [
    ...buildCards(upFirst, UP_FIRST_POSITION),
    ...buildCards(upNext, UP_NEXT_POSITION),
  ]);
}

/** Reverts the effects of the finish of `match`, except matches that have points by now. */
function revertFinishEffects(
  state: SessionState,
  match: FinishedMatch,
  stamp: Stamp,
): SessionState {
  const startedMatches = getMatchesOnCourt(state).filter(
    (other) => other.placement.startedByMatchId === match.id && !hasPoints(other),
  );
  const [priorityMatches, rotationMatches] = partition(
    startedMatches,
    ({ placement, fixture }) => placement.isReturned || fixture !== null,
  );
  // A finish writes a court's status only to release a hold.
  const releasedCourts = Object.values(state.courts).filter(
    ({ stamps }) => stamps.status === match.result.finishStamp,
  );
  let nextState = setCourtStatus(state, releasedCourts, "held", stamp);
  nextState = requeueMatches(nextState, priorityMatches, stamp);
  return restoreRotationCards(nextState, rotationMatches, match.result.calledIds, stamp);
}

function canResumeOnCourt(state: SessionState, match: Match): boolean {
  const emptyCourts = filterEmptyCourts(state, getVisibleCourts(state.courts));
  const playingIds = getPlayerIdsOnCourt(state);
  return (
    emptyCourts.some((court) => court.id === match.placement.courtId) &&
    !getPlayerIds(match).some((playerId) => playingIds.has(playerId))
  );
}

export const undoMatch: CommandHandler<"undoMatch"> = (state, { matchId }, context) => {
  const isRepeat = matchId in state.liveMatches;
  if (isRepeat) return state;
  const finishedMatch = getUndoableMatch(state.pastMatches);
  if (finishedMatch?.id !== matchId) {
    throw new RuleError("notAllowed", "Only the latest result can be undone.");
  }

  const { scoreA, scoreB } = finishedMatch.result;
  const changes = { result: null, liveScore: { scoreA, scoreB } };
  const match = updateRecord<Match>(finishedMatch, changes, context.stamp);
  const nextState = revertFinishEffects(state, finishedMatch, context.stamp);
  return canResumeOnCourt(nextState, match)
    ? placeMatch(nextState, match, { ...match.placement, state: "onCourt" }, context.stamp)
    : returnMatchToQueue(nextState, match, context);
};
