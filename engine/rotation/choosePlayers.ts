import { groupIntoUnits, isFour, type Candidate, type Unit } from "./candidates";
import { findUnmetConstraint } from "./constraints";
import { COSTS, getMatchCost } from "./costs";
import type { ModeRules } from "./modeRules";
import type { Pool } from "./pool";
import type { PlayerId, Selection } from "@/types/records";

export interface ChoiceRequest {
  seatCount: number;
  promisedIds: PlayerId[];
  forecastIds: PlayerId[];
  isStarting: boolean;
  skipGames?: number;
}

export interface Choice {
  players: Candidate[];
  skipped: Candidate[];
  reason: Selection["reason"];
}

const MAX_DEEPER_COUNT = 2;

function getShortlist(units: Unit[], rules: ModeRules): Unit[] {
  const counts = new Map<string, number>();
  let singleCount = 0;
  return units.filter((unit) => {
    const category = rules.getCategory(unit[0]);
    const count = counts.get(category) ?? 0;
    counts.set(category, count + unit.length);
    singleCount += Number(unit.length === 1);
    return count < rules.shortlistSize || (unit.length === 1 && singleCount <= 4);
  });
}

function listGroups(units: Unit[], front: Candidate[]): Candidate[][] {
  const groups: Candidate[][] = [];
  const deeperCounts = units.map((unit) => unit.filter((p) => !front.includes(p)).length);
  const extend = (group: Candidate[], startIndex: number, deeperCount: number) => {
    if (group.length === front.length) return void groups.push(group);
    for (let index = startIndex; index < units.length; index++) {
      const unit = units[index]!;
      const nextCount = deeperCount + deeperCounts[index]!;
      if (nextCount > MAX_DEEPER_COUNT || group.length + unit.length > front.length) continue;
      extend(group.concat(unit), index + 1, nextCount);
    }
  };
  extend([], 0, 0);
  return groups;
}

export function choosePlayers(pool: Pool, request: ChoiceRequest): Choice | null {
  const { rules, courtCount } = pool;
  const { seatCount, promisedIds, forecastIds } = request;
  const allUnits = groupIntoUnits(pool.players);
  const isPromised = (unit: Unit) => unit.some(({ id }) => promisedIds.includes(id));
  const units = getShortlist(
    [...allUnits.filter(isPromised), ...allUnits.filter((u) => !isPromised(u))],
    rules,
  );
  const queue = units.flat();
  if (queue.length < seatCount) return null;
  const front = queue.slice(0, seatCount);
  const reason = isFour(front) ? findUnmetConstraint(front, rules) : "variety";
  if (!reason) return { players: front, skipped: [], reason: "queueOrder" };

  const minTurns = Math.min(...queue.map((p) => p.priority.turnCount));
  const maxWait = Math.max(...queue.map((p) => p.priority.gamesWaited));
  let best: Choice | null = null;
  let bestCost = Infinity;
  for (const players of listGroups(units, front)) {
    let cost = 1e7 * rules.getMisfit(players);
    if (cost >= bestCost) continue;
    const rest = queue.filter((p) => !players.includes(p));
    const skipped = rest.filter(
      (p) =>
        front.includes(p) ||
        (COSTS.strict &&
          players.some(
            (o) =>
              !front.includes(o) &&
              o.priority.gamesWaited < p.priority.gamesWaited &&
              rules.getCategory(o) === rules.getCategory(p),
          )),
    );
    for (const p of skipped) {
      if (promisedIds.includes(p.id)) cost += 1e13;
      else if (p.skipCount >= 2) cost += 1e9 * p.skipCount;
      else if (p.skipCount === 1) cost += 1e5;
    }
    if (rules.canReorder) {
      for (const p of skipped) {
        const w = p.priority.gamesWaited / courtCount;
        cost += front.includes(p)
          ? (COSTS.skip + COSTS.skipWait * w) *
            (COSTS.timeFloor + COSTS.timeSkip * (request.skipGames ?? 0))
          : COSTS.overtake;
      }
      for (const p of players) {
        cost +=
          (COSTS.wait * (maxWait - p.priority.gamesWaited)) / courtCount +
          COSTS.turn * (p.priority.turnCount - minTurns) +
          COSTS.rank * queue.indexOf(p) +
          (forecastIds.includes(p.id) ? 0 : COSTS.forecast);
        if (
          !p.priority.lastTurn &&
          !front.includes(p) &&
          skipped.some((s) => s.priority.gamesWaited > p.priority.gamesWaited)
        )
          cost += 1e4;
      }
      if (cost >= bestCost) continue;
      cost += getMatchCost(players, rules);
      if (cost >= bestCost) continue;
      cost +=
        (request.isStarting && rest.length <= 4 ? COSTS.lookForced : COSTS.lookFree) *
        getMatchCost(rest.slice(0, 4), rules);
    }
    if (cost >= bestCost) continue;
    bestCost = cost;
    best = { players, skipped, reason: skipped.length > 0 ? reason : "queueOrder" };
  }
  return best;
}
