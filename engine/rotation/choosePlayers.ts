import sumBy from "lodash/sumBy";
import type { Selection } from "@/types/records";
import { isFour, type Candidate } from "./candidates";
import { PENALTIES } from "./costs";
import { createLookahead } from "./lookahead";
import { assessMatch, getEncounterCost, getLowestMatchCost } from "./matchQuality";
import { USUAL_MAX_DEEPER_COUNT } from "./modeRules";
import type { Pool } from "./pool";
import { buildShortlist, type ChoiceRequest, type ShortlistEntry } from "./shortlist";

export interface Choice {
  /** In queue order. */
  players: Candidate[];
  skipped: Candidate[];
  reason: Selection["reason"];
}

/**
 * Branch and bound over the shortlist. No cost is negative, so a partial group is dropped once it
 * costs as much as the best full one. Groups are visited in queue order, and the first wins a tie.
 */
function findCheapestGroup(entries: ShortlistEntry[], pool: Pool, request: ChoiceRequest) {
  const { rules } = pool;
  const shortlist = entries.flatMap((entry) => entry.unit);
  const getLookaheadCost = createLookahead(shortlist, pool, request.isStarting);
  const laterOmissionCosts = entries.map((_, index) =>
    sumBy(entries.slice(index + 1), (entry) => entry.omissionCost),
  );
  let best = { players: [] as Candidate[], cost: Infinity };

  function considerGroup(players: Candidate[], partialCost: number): void {
    let cost = partialCost;
    if (rules.canReorder) {
      const lowestMatchCost = getLowestMatchCost(players);
      if (cost + lowestMatchCost >= best.cost) return;
      cost += getLookaheadCost(players);
      if (cost + lowestMatchCost >= best.cost) return;
      cost += assessMatch(players, rules).cost;
    }
    if (cost < best.cost) best = { players, cost };
  }

  const requiredDeeperCount = sumBy(entries, (entry) => (entry.isRequired ? entry.deeperCount : 0));
  const usualDeeperCount = Math.max(USUAL_MAX_DEEPER_COUNT, requiredDeeperCount);
  const maxDeeperCount = Math.max(usualDeeperCount, rules.maxDeeperCount);

  function getRulePenalty(players: Candidate[], deeperCount: number): number {
    const violationDegree = rules.getViolationDegree(players);
    if (deeperCount <= usualDeeperCount) return PENALTIES.violation * violationDegree;
    return violationDegree === 0 ? PENALTIES.extraDeeper : PENALTIES.extraDeeperViolation;
  }

  function extendGroup(group: Candidate[], cost: number, startIndex: number, frontCount: number) {
    let omissionCost = 0;
    for (let index = startIndex; index < entries.length; index += 1) {
      const entry = entries[index]!;
      let nextCost = cost + omissionCost + entry.inclusionCost;
      omissionCost += entry.omissionCost;
      const freeSeatCount = request.seatCount - group.length - entry.unit.length;
      const nextFrontCount = frontCount + entry.unit.length - entry.deeperCount;
      // Once past the front of the queue, every seat still free also goes to a deeper player.
      const deeperCount = entry.deeperCount > 0 ? request.seatCount - nextFrontCount : 0;
      if (freeSeatCount < 0 || deeperCount > maxDeeperCount || nextCost >= best.cost) continue;

      const players = group.concat(entry.unit);
      const penalty = getRulePenalty(players, deeperCount);
      if (rules.canReorder) {
        for (const player of entry.unit) nextCost += getEncounterCost(player, group);
      }
      if (nextCost + penalty >= best.cost) continue;
      if (freeSeatCount > 0) extendGroup(players, nextCost, index + 1, nextFrontCount);
      else considerGroup(players, nextCost + penalty + laterOmissionCosts[index]!);
    }
  }

  extendGroup([], 0, 0, 0);
  return best.players;
}

/**
 * Chooses `seatCount` players, or returns null if the pool cannot supply them. The top four are
 * taken whenever they meet the mode's constraints; otherwise up to two come from deeper.
 */
export function choosePlayers(pool: Pool, request: ChoiceRequest): Choice | null {
  const entries = buildShortlist(pool, request);
  const front = entries.flatMap((entry) => entry.unit).slice(0, request.seatCount);
  if (front.length < request.seatCount) return null;

  const { unmetConstraint } = assessMatch(front, pool.rules);
  const hasDeeperRequiredPlayer = entries.some(
    (entry) => entry.isRequired && entry.deeperCount > 0,
  );
  const isFrontAcceptable = isFour(front) && !unmetConstraint && !hasDeeperRequiredPlayer;
  const players = isFrontAcceptable ? front : findCheapestGroup(entries, pool, request);
  const isFront = players.every((player) => front.includes(player));
  return {
    players,
    skipped: entries
      .filter((entry) => entry.isDue && !players.includes(entry.unit[0]))
      .flatMap((entry) => entry.unit),
    reason: isFront ? "queueOrder" : (unmetConstraint ?? "variety"),
  };
}
