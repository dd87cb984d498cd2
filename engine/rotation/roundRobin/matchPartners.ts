import type { Candidate, Pair } from "../candidates";
import { getEncounter } from "../encounters";

interface Pairing {
  pairs: Pair[];
  /** 0 when nobody repeats a partner ahead of their turn. */
  cost: number;
}

/** The cost of making two players partners. */
type PairCost = (first: Candidate, second: Candidate) => number;

/**
 * Bounds the backtracking after the first full pairing, so that a card is built within a frame.
 * Ten players have 945 pairings, and pruning leaves few of them to visit.
 */
const MAX_BACKTRACK_STEPS = 1000;

/**
 * Prices a partnership by how far it is ahead of each player's least frequent partner among
 * `players`. Once someone has had them all, a second cycle is therefore free.
 */
export function createPairCost(players: Candidate[]): PairCost {
  const cycleCounts = new Map<Candidate, number>();
  const getCycleCount = (player: Candidate) => {
    if (player.matches.length < players.length - 1) return 0;
    let cycleCount = cycleCounts.get(player);
    if (cycleCount === undefined) {
      const others = players.filter((other) => other !== player);
      cycleCount = Math.min(...others.map((other) => getEncounter(player, other).partnerCount));
      cycleCounts.set(player, cycleCount);
    }
    return cycleCount;
  };
  return (first, second) =>
    2 * getEncounter(first, second).partnerCount - getCycleCount(first) - getCycleCount(second);
}

/** Pairs an even number of `players` at the lowest cost, preferring those adjacent in the list. */
export function matchPartners(players: Candidate[], getPairCost: PairCost): Pair[] {
  let best: Pairing = { pairs: [], cost: Infinity };
  let stepCount = 0;

  function extendPairing(unpaired: Candidate[], pairs: Pair[], cost: number): void {
    const [first, ...others] = unpaired;
    if (!first) {
      best = { pairs, cost };
      return;
    }
    const options = others
      .map((second) => ({ second, totalCost: cost + getPairCost(first, second) }))
      .sort((left, right) => left.totalCost - right.totalCost);
    for (const { second, totalCost } of options) {
      if (totalCost >= best.cost || stepCount >= MAX_BACKTRACK_STEPS) return;
      if (best.cost < Infinity) stepCount += 1;
      const remaining = others.filter((player) => player !== second);
      extendPairing(remaining, [...pairs, [first, second]], totalCost);
    }
  }

  extendPairing(players, [], 0);
  return best.pairs;
}
