import countBy from "lodash/countBy";
import memoize from "lodash/memoize";
import sum from "lodash/sum";
import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import { getIds, isFour, type Candidate } from "./candidates";
import { COSTS, LOOKAHEAD_WEIGHTS } from "./costs";
import { assessMatch, getEncounterCost } from "./matchQuality";
import type { Pool } from "./pool";

/**
 * Returns a function that counts the players at the next `front` who will lack three of their
 * category once `chosen` are gone, even with those from the next court to finish.
 */
function createShortageCounter({ players, rules, getFinishers }: Pool) {
  if (!rules.needsOneCategory) return () => 0;
  const totals = countBy([...players, ...(getFinishers()[0] ?? [])], rules.getCategory);
  return (front: Candidate[], chosen: Candidate[]) => {
    const counts = { ...totals };
    for (const player of chosen) counts[rules.getCategory(player)]! -= 1;
    return front.filter((player) => counts[rules.getCategory(player)]! < PLAYERS_PER_MATCH).length;
  };
}

/**
 * Returns a function that prices what a card leaves for the next one. Without it a card takes the
 * best players for itself and leaves a four who have all just played together.
 */
export function createLookahead(
  shortlist: Candidate[],
  pool: Pool,
  isStarting: boolean,
): (chosen: Candidate[]) => number {
  const leavesNoChoice = isStarting && shortlist.length <= 2 * PLAYERS_PER_MATCH;
  const getFrontCost = memoize(
    (front: Candidate[]) => {
      const { cost, unmetConstraint } = assessMatch(front, pool.rules);
      const encounterCosts = front.map((player, index) =>
        getEncounterCost(player, front.slice(0, index)),
      );
      const isFixed = leavesNoChoice || (isFour(front) && !unmetConstraint);
      return LOOKAHEAD_WEIGHTS[isFixed ? "fixed" : "replaceable"] * (cost + sum(encounterCosts));
    },
    (front) => getIds(front).join(),
  );
  const countShortages = createShortageCounter(pool);
  const nearFront = shortlist.slice(0, 2 * PLAYERS_PER_MATCH);
  return (chosen) => {
    const front = nearFront
      .filter((player) => !chosen.includes(player))
      .slice(0, PLAYERS_PER_MATCH);
    return getFrontCost(front) + COSTS.categoryShortage * countShortages(front, chosen);
  };
}
