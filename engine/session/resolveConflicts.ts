import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import { getChainMatches, getSubstitutions } from "@/engine/records/history";
import { getChainId, getPlayerIds, hasPoints, isFinished } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { putRecords, updateRecord } from "@/engine/records/writeRecord";
import type { Match } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { findMatchCourt } from "./courts";
import { findConflictingItems } from "./findConflictingItems";
import { discardMatches, returnMatchToQueue } from "./placement";
import { getCurrentLocks } from "./partnerLocks";
import { getMatchesOnCourt } from "./queue";

/** A court beats a card, then points beat none, then the earlier start, then the lower id. */
function sortByPrecedence(matches: Match[]): Match[] {
  return sortBy(
    matches,
    (match) => match.placement.state !== "onCourt",
    (match) => !hasPoints(match),
    (match) => match.placement.startedAt,
    (match) => match.id,
  );
}

/** Of two locks on one player, the newer stays. */
function resolveLockConflicts(state: SessionState, { now, stamp }: EngineContext): SessionState {
  const locks = orderBy(getCurrentLocks(state), (lock) => lock.stamps.deletedAt, "desc");
  const staleLocks = findConflictingItems(locks, (lock) => [lock.playerAId, lock.playerBId]);
  if (staleLocks.length === 0) return state;
  const tombstones = staleLocks.map((lock) => updateRecord(lock, { deletedAt: now }, stamp));
  return { ...state, partnerLocks: putRecords(state.partnerLocks, tombstones) };
}

/** A match and its substitutions are one game: the latest result stays, or else one live match. */
function resolveChainConflicts(state: SessionState, { stamp }: EngineContext): SessionState {
  const liveMatches = Object.values(state.liveMatches);
  const substitutions = getSubstitutions(state.pastMatches).concat(
    liveMatches.filter((match) => match.originalId !== null),
  );
  const chainIds = new Set(substitutions.map(getChainId));
  const pastMatches = [...chainIds].flatMap((id) => getChainMatches(state.pastMatches, id));
  const candidates = [
    ...pastMatches.filter(isFinished).reverse(),
    ...sortByPrecedence(liveMatches.filter((match) => chainIds.has(getChainId(match)))),
  ];
  const duplicates = findConflictingItems(candidates, (match) => [getChainId(match)]);
  const struckMatches = duplicates
    .filter(isFinished)
    .map((match) => updateRecord(match, { result: { ...match.result, isStruck: true } }, stamp));
  const liveDuplicates = duplicates.filter((match) => match.result === null);
  return discardMatches(putMatches(state, struckMatches), liveDuplicates, stamp);
}

function resolvePlayerConflicts(state: SessionState, { stamp }: EngineContext): SessionState {
  const matches = sortByPrecedence(getMatchesOnCourt(state));
  return discardMatches(state, findConflictingItems(matches, getPlayerIds), stamp);
}

/** A match whose court is removed or taken goes to the front of the queue. */
function resolveCourtConflicts(state: SessionState, context: EngineContext): SessionState {
  const matches = sortByPrecedence(getMatchesOnCourt(state));
  const displacedMatches = findConflictingItems(matches, (match) => [match.placement.courtId]);
  return matches
    .filter((match) => {
      const court = findMatchCourt(state.courts, match);
      return !court || court.status === "removed" || displacedMatches.includes(match);
    })
    .reduce((nextState, match) => returnMatchToQueue(nextState, match, context), state);
}

/** Repairs what a merge of two devices' edits can break. A legal state is returned as it is. */
export function resolveConflicts(state: SessionState, context: EngineContext): SessionState {
  return [
    resolveLockConflicts,
    resolveChainConflicts,
    resolvePlayerConflicts,
    resolveCourtConflicts,
  ].reduce((nextState, resolve) => resolve(nextState, context), state);
}
