import partition from "lodash/partition";

import { getPlayerIds, hasOpenSeats } from "@/engine/records/match";
import type { Lineup, PlayerId } from "@/types/records";

import { getIds, type Pair } from "../candidates";
import type { Pool } from "../pool";
import { planRound } from "./planRound";
import { appendLineups, type Roster } from "./roster";

const TEAM_COUNT = 2;

/** Whether the next match to start is sure to include all of `requiredIds`. */
function canStartWithRequired(
  pairs: Pair[],
  requiredIds: PlayerId[],
  freeIds: Set<PlayerId>,
): boolean {
  if (pairs.length <= TEAM_COUNT) return true;
  const requiredPairs = pairs.filter((pair) => pair.some(({ id }) => requiredIds.includes(id)));
  return (
    requiredPairs.length <= TEAM_COUNT && requiredPairs.flat().every(({ id }) => freeIds.has(id))
  );
}

/**
 * Narrows `pool` to the players due in the current round, each tied to their partner for it. A card
 * is then built from these teams as it is from locked pairs in any other mode.
 */
export function getRoundPool(
  pool: Pool,
  roster: Roster,
  earlierLineups: Lineup[],
  openCard: Lineup | null,
): Pool {
  // Until a card's open seats are filled, nobody can tell who is left for the one after it.
  if (earlierLineups.some(hasOpenSeats)) return { ...pool, players: [] };

  const freeIds = new Set(getIds(pool.players));
  const players = appendLineups(roster.players, earlierLineups);
  const freeFirst = { ...roster, players: partition(players, ({ id }) => freeIds.has(id)).flat() };
  const requiredIds = openCard ? getPlayerIds(openCard) : [];
  const request = { courtCount: pool.courtCount, requiredIds, shouldGroupRequired: false };
  let plan = planRound(freeFirst, request);
  if (!canStartWithRequired(plan.pairs, requiredIds, freeIds)) {
    plan = planRound(freeFirst, { ...request, shouldGroupRequired: true });
  }

  const partnerIds = new Map<PlayerId, PlayerId>();
  for (const [first, second] of plan.pairs) {
    partnerIds.set(first.id, second.id).set(second.id, first.id);
  }
  const duePlayers = pool.players.filter(({ id }) => partnerIds.has(id));
  // The last match of a round is certain, so it can name players whose partners are on court.
  if (plan.pairs.length === TEAM_COUNT && duePlayers.length < partnerIds.size) {
    return { ...pool, round: plan.round, players: duePlayers, getFinishers: () => [] };
  }
  return {
    ...pool,
    round: plan.round,
    players: duePlayers.map((player) => ({ ...player, partnerId: partnerIds.get(player.id)! })),
  };
}
