import findLast from "lodash/findLast";
import intersection from "lodash/intersection";
import partition from "lodash/partition";
import without from "lodash/without";
import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { PlayerId } from "@/types/records";
import {
  groupIntoUnits,
  PLAYERS_PER_TEAM,
  type Candidate,
  type Traits,
  type Unit,
} from "./candidates";
import type { Pool } from "./pool";

/** In a small group, a player who never fits the mode would otherwise miss most of the games. */
const MAX_TURN_DEFICIT = 2;

/** Adds each of `units`, in order, that `isAllowed` accepts and that leaves a seat open. */
function addUnits(
  seed: Candidate[],
  units: Unit[],
  isAllowed: (extended: Candidate[], current: Candidate[]) => boolean,
): Candidate[] {
  return units.reduce((current, unit) => {
    const extended = current.concat(unit);
    return extended.length < PLAYERS_PER_MATCH && isAllowed(extended, current) ? extended : current;
  }, seed);
}

/** Whether `named` plus some of `others` make a proper four. */
function canComplete(named: Traits[], others: Traits[], { rules }: Pool): boolean {
  let group = named;
  for (const other of others) {
    if (rules.getViolationDegree([...group, other]) === 0) group = [...group, other];
    if (group.length === PLAYERS_PER_MATCH) return true;
  }
  return false;
}

/**
 * The card must be completable whichever court finishes next. If one would free only locked pairs,
 * an odd seat could stay empty, so the last single is not named.
 */
function leaveFillableSeats(named: Candidate[], pool: Pool): Candidate[] {
  const players = intersection(pool.players, named);
  if (players.length % PLAYERS_PER_TEAM === 0) return players;
  const hasWaitingPair = pool.players.some((player) => player.partnerId && !named.includes(player));
  const canLackSingle = pool
    .getFinishers()
    .some(
      (group) => group.every(({ isLocked }) => isLocked) && (group.length > 0 || hasWaitingPair),
    );
  const lastSingle = findLast(named, (player) => !player.partnerId);
  return canLackSingle && lastSingle ? without(players, lastSingle) : players;
}

function mustPlayNext(unit: Unit, { rules }: Pool, requiredIds: PlayerId[]): boolean {
  return unit.some(({ id, skipCount }) => requiredIds.includes(id) || skipCount >= rules.skipLimit);
}

/**
 * Up to three waiting players who make a proper four with players from one of the courts in play.
 * Empty if there are none.
 */
export function findCompletableGroup(pool: Pool, requiredIds: PlayerId[]): Candidate[] {
  const units = groupIntoUnits(pool.players);
  const waiting = units.flat();
  const front = waiting.slice(0, PLAYERS_PER_MATCH);
  const minFrontCount = Math.max(1, front.length - pool.rules.maxDeeperCount);
  const isCompletable = (named: Candidate[]) =>
    pool.rules.getViolationDegree(named) === 0 &&
    pool
      .getFinishers()
      .some((finishers) => canComplete(named, [...finishers, ...without(waiting, ...named)], pool));

  const [mandatoryUnits, otherUnits] = partition(units, (unit) =>
    mustPlayNext(unit, pool, requiredIds),
  );
  const mandatory = mandatoryUnits.flat();
  if (mandatory.length >= PLAYERS_PER_MATCH || (mandatory.length > 0 && !isCompletable(mandatory)))
    return [];
  // The first unit added decides the tier, so each of those at the front is tried as the first.
  for (let startIndex = 0; startIndex < front.length; startIndex += 1) {
    const named = addUnits(mandatory, otherUnits.slice(startIndex), isCompletable);
    const fillable = leaveFillableSeats(named, pool);
    if (intersection(fillable, front).length >= minFrontCount) return fillable;
  }
  return [];
}

/** Whether to name nobody, so that the next finishers can stay on as a proper four. */
function canWaitAnotherGame(units: Unit[], pool: Pool, requiredIds: PlayerId[]): boolean {
  const finishers = pool.getFinishers();
  const mostTurns = Math.max(...finishers.flat().map((player) => player.turnCount));
  const isFarBehind = ({ priority }: Candidate) =>
    mostTurns - priority.turnCount > MAX_TURN_DEFICIT;
  return (
    finishers.some((group) => canComplete([], group, pool)) &&
    !units.some((unit) => mustPlayNext(unit, pool, requiredIds) || unit.some(isFarBehind))
  );
}

/** Whom a card names when fewer than four are waiting. */
export function nameWaitingPlayers(pool: Pool, requiredIds: PlayerId[]): Candidate[] {
  const { getViolationDegree, fallback } = pool.rules;
  const units = groupIntoUnits(pool.players);
  if (fallback) {
    const named = findCompletableGroup(pool, requiredIds);
    if (named.length > 0) return named;
    if (canWaitAnotherGame(units, pool, requiredIds)) return [];
  }
  const [requiredUnits, otherUnits] = partition(units, ([{ id }]) => requiredIds.includes(id));
  const named = addUnits(
    requiredUnits.flat(),
    otherUnits,
    (extended, current) =>
      current.length === 0 || getViolationDegree(extended) <= getViolationDegree(current),
  );
  return leaveFillableSeats(named, pool);
}
