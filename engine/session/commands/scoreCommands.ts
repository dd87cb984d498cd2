import clamp from "lodash/clamp";
import { getFinishedMatches } from "@/engine/records/history";
import { getPlayerIds } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import { getScoreError, getScoreRules, MAX_SCORE } from "@/engine/scoring/score";
import type { FinishedMatch, Match, MatchId, Score, Stamp, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isHoldWaiting, releaseHolds } from "../courtHolds";
import { getRotationCards } from "../rotationCards";
import type { CommandHandler } from "./handler.types";
import { requireLiveMatch } from "./lookups";

function requireStartedMatch(state: SessionState, matchId: MatchId): Match {
  const match = requireLiveMatch(state, matchId);
  if (match.placement.state !== "onCourt" && !match.placement.isReturned) {
    throw new RuleError("notAllowed", "That match hasn't started.");
  }
  return match;
}

function findFinishedMatch(state: SessionState, matchId: MatchId): FinishedMatch | undefined {
  return getFinishedMatches(state.pastMatches).findLast((match) => match.id === matchId);
}

function parseFinalScore(state: SessionState, match: Match, score: Score, now: Timestamp): Score {
  const message = getScoreError(score, getScoreRules(state.session, match, now));
  if (message !== null) throw new RuleError("invalidInput", message);
  return { scoreA: score.scoreA, scoreB: score.scoreB };
}

/** Stores a match that has just ended. Its end is what any empty held court was waiting for. */
function putEndedMatch(state: SessionState, match: Match, stamp: Stamp): SessionState {
  return putMatches(isHoldWaiting(state) ? releaseHolds(state, stamp) : state, [match]);
}

export const adjustScore: CommandHandler<"adjustScore"> = (state, input, { stamp }) => {
  const match = requireStartedMatch(state, input.matchId);
  const field = `score${input.side}` as const;
  const points = clamp(match.liveScore[field] + input.delta, 0, MAX_SCORE);
  const liveScore = { ...match.liveScore, [field]: points };
  return putMatches(state, [updateRecord(match, { liveScore }, stamp)]);
};

export const finishMatch: CommandHandler<"finishMatch"> = (state, input, { now, stamp }) => {
  const isRepeat = !state.liveMatches[input.matchId] && findFinishedMatch(state, input.matchId);
  if (isRepeat) return state;
  const match = requireStartedMatch(state, input.matchId);
  const score = parseFinalScore(state, match, input.score, now);
  const calledIds = getRotationCards(state).slice(0, 1).flatMap(getPlayerIds);
  const result = { ...score, finishedAt: now, finishStamp: stamp, isStruck: false, calledIds };
  return putEndedMatch(state, updateRecord(match, { result }, stamp), stamp);
};

export const callOffMatch: CommandHandler<"callOffMatch"> = (state, { matchId }, { stamp }) => {
  const match = requireStartedMatch(state, matchId);
  const placement = { ...match.placement, state: "calledOff" as const };
  return putEndedMatch(state, updateRecord(match, { placement }, stamp), stamp);
};

export const correctScore: CommandHandler<"correctScore"> = (state, input, { now, stamp }) => {
  const match = findFinishedMatch(state, input.matchId);
  if (!match) throw new RuleError("notFound", "That match no longer has a result.");
  const result = { ...match.result, ...parseFinalScore(state, match, input.score, now) };
  return putMatches(state, [updateRecord(match, { result }, stamp)]);
};

export const strikeMatch: CommandHandler<"strikeMatch"> = (state, { matchId }, { stamp }) => {
  const match = findFinishedMatch(state, matchId);
  if (!match) return state;
  const result = { ...match.result, isStruck: true };
  return putMatches(state, [updateRecord(match, { result }, stamp)]);
};
