import sortBy from "lodash/sortBy";

import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { PlayerId, Stamp } from "@/types/records";

import { PLAYERS_PER_TEAM, type Candidate, type Unit } from "../candidates";

interface ByeCriteria {
  round: number;
  /** The stamp at which the round's first match started, if one has. */
  roundStartStamp: Stamp | undefined;
  requiredIds: PlayerId[];
  /** Breaks ties between players who are equally due a bye. */
  isPreferredBye: (player: Candidate) => boolean;
}

function countRoundsSinceBye({ matches }: Candidate, round: number): number {
  let count = 0;
  while (matches[matches.length - 1 - count]?.selection.round === round - 1 - count) count += 1;
  return count;
}

function hasJoinedAfter({ priority }: Candidate, stamp: Stamp | undefined): boolean {
  return stamp !== undefined && !priority.lastTurn && priority.queueStamp > stamp;
}

/**
 * Removes the players who sit the round out, leaving a multiple of four. Byes go first to those who
 * checked in during the round, then to whoever has gone longest without one. The sort is stable, so
 * among equals a bye goes to the back of the queue.
 */
export function removeByes(units: Unit[], criteria: ByeCriteria): Unit[] {
  const { round, roundStartStamp, requiredIds, isPreferredBye } = criteria;
  let byeCount = units.flat().length % PLAYERS_PER_MATCH;
  if (byeCount === 0) return units;
  const byeOrder = sortBy(
    units.filter((unit) => !requiredIds.includes(unit[0].id)),
    (unit) => hasJoinedAfter(unit[0], roundStartStamp),
    (unit) => countRoundsSinceBye(unit[0], round),
    (unit) => unit[0].matches.length,
    (unit) => isPreferredBye(unit[0]),
  ).reverse();
  // An odd number of required players needs one more single to play.
  const needsSingle = requiredIds.length % PLAYERS_PER_TEAM !== 0;
  const neededUnit = needsSingle && byeOrder.findLast((unit) => unit.length === 1);
  const byes = new Set<Unit>();
  for (const unit of byeOrder) {
    if (unit.length > byeCount || unit === neededUnit) continue;
    byes.add(unit);
    byeCount -= unit.length;
  }
  return units.filter((unit) => !byes.has(unit));
}
