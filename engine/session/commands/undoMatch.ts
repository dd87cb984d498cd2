import intersection from "lodash/intersection";
import partition from "lodash/partition";
import { getUndoableMatch } from "@/engine/records/history";
import { getPlayerIds, hasPoints, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import type { Lineup, Match, MatchId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { getVisibleCourts, setCourtStatus } from "../courts";
import { createQueuePlacement, discardMatches, placeMatch, returnMatchToQueue } from "../placement";
import { filterEmptyCourts, getMatchesOnCourt, getPlayerIdsOnCourt } from "../queue";
import {
  buildRotationMatch,
  discardRotationCards,
  getRotationCards,
  UP_FIRST_POSITION,
  UP_NEXT_POSITION,
} from "../rotationCards";
import type { CommandHandler } from "./handler.types";

/** Marks the matches that went on court between `before` and `after` as started by `matchId`. */
export function recordStartTriggers(
  before: SessionState,
  after: SessionState,
  matchId: MatchId,
  stamp: Stamp,
): SessionState {
  const promisedIds = getRotationCards(before).slice(0, 1).flatMap(getPlayerIds);
  const startedMatches = getMatchesOnCourt(after)
    .filter((match) => before.liveMatches[match.id]?.placement.state !== "onCourt")
    .map((match) => {
      const trigger = {
        matchId,
        calledIds: intersection(promisedIds, getPlayerIds(match)),
        wasCourtHeld: before.courts[match.placement.courtId ?? ""]?.status === "held",
      };
      return updateRecord(match, { placement: { ...match.placement, trigger } }, stamp);
    });
  return putMatches(after, startedMatches);
}

/** The card, with its open seats, that `match` was made from. */
function getCalledLineup(match: Match): Lineup | null {
  const calledIds = intersection(match.placement.trigger?.calledIds, getPlayerIds(match));
  if (calledIds.length === 0) return null;
  if (calledIds.length === PLAYERS_PER_MATCH) return match;
  return { teamA: calledIds, teamB: [], selection: match.selection };
}

/** Settling rebuilds "Up next", so of the later cards only one that the organizer set is kept. */
function restoreRotationCards(state: SessionState, matches: Match[], stamp: Stamp): SessionState {
  if (matches.length === 0) return state;
  const clearedState = discardMatches(discardRotationCards(state, stamp), matches, stamp);
  const buildCards = (lineup: Lineup | null | undefined, queuePos: number) =>
    lineup ? [buildRotationMatch(clearedState, lineup, createQueuePlacement(queuePos), stamp)] : [];
  const upFirst = matches.map(getCalledLineup).find((lineup) => lineup !== null);
  const upNext = getRotationCards(state).find((card) => card.selection.reason === "manual");
  return putMatches(clearedState, [
    ...buildCards(upFirst, UP_FIRST_POSITION),
    ...buildCards(upNext, UP_NEXT_POSITION),
  ]);
}

function restoreHolds(state: SessionState, matches: Match[], stamp: Stamp): SessionState {
  const courts = getVisibleCourts(state.courts).filter(
    (court) =>
      court.status === "open" &&
      matches.some(
        ({ placement }) => placement.courtId === court.id && placement.trigger?.wasCourtHeld,
      ),
  );
  return setCourtStatus(state, courts, "held", stamp);
}

/** Takes off court every match that the finish of `matchId` started and that is still at 0–0. */
function revertStartedMatches(state: SessionState, matchId: MatchId, stamp: Stamp): SessionState {
  const matches = getMatchesOnCourt(state).filter(
    (match) => match.placement.trigger?.matchId === matchId && !hasPoints(match),
  );
  const [priorityMatches, rotationMatches] = partition(
    matches,
    (match) => match.placement.isReturned || match.fixture !== null,
  );
  const requeuedMatches = priorityMatches.map((match) => {
    const { queuePos, isReturned } = match.placement;
    const placement = { ...createQueuePlacement(queuePos ?? 0), isReturned };
    return updateRecord(match, { placement }, stamp);
  });
  const nextState = putMatches(restoreHolds(state, matches, stamp), requeuedMatches);
  return restoreRotationCards(nextState, rotationMatches, stamp);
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
  const nextState = revertStartedMatches(state, matchId, context.stamp);
  return canResumeOnCourt(nextState, match)
    ? placeMatch(nextState, match, { ...match.placement, state: "onCourt" }, context.stamp)
    : returnMatchToQueue(nextState, match, context);
};
