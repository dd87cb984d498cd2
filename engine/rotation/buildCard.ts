import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { Lineup, PlayerId } from "@/types/records";
import { getIds, groupIntoUnits, isFour, PLAYERS_PER_TEAM, type Candidate } from "./candidates";
import { choosePlayers, type Choice } from "./choosePlayers";
import { countSharedMatches } from "./encounters";
import { findCompletableGroup, nameWaitingPlayers } from "./openSeats";
import type { Pool } from "./pool";
import type { ChoiceRequest } from "./shortlist";
import { splitTeams } from "./splitTeams";

type CardRequest = Omit<ChoiceRequest, "seatCount">;

function createLineup({ players, skipped, reason }: Choice, { rules, round }: Pool): Lineup {
  const { teamA, teamB } = isFour(players)
    ? splitTeams(players, rules)
    : { teamA: players, teamB: [] };
  const fallback = rules.getViolationDegree(players) > 0 ? rules.fallback : null;
  return {
    teamA: getIds(teamA),
    teamB: getIds(teamB),
    selection: { reason: round ? "round" : reason, fallback, skippedIds: getIds(skipped), round },
  };
}

/** A card with open seats passes nobody over until those seats are filled. */
function createOpenChoice(players: Candidate[], reason: Choice["reason"]): Choice | null {
  return players.length > 0 ? { players, skipped: [], reason } : null;
}

/**
 * Whether the only four waiting should be split across two cards. On a single court that costs two
 * of them a whole game's wait, so there they play together once more first.
 */
function shouldSplitWaitingFour(pool: Pool, requiredIds: PlayerId[]): boolean {
  if (!pool.rules.canReorder || requiredIds.length > PLAYERS_PER_TEAM) return false;
  const waiting = groupIntoUnits(pool.players).flat();
  if (!isFour(waiting) || pool.getFinishers().length === 0) return false;
  return countSharedMatches(waiting) >= (pool.courtCount === 1 ? 2 : 1);
}

function chooseForQueue(pool: Pool, request: CardRequest): Choice | null {
  const { requiredIds } = request;
  if (shouldSplitWaitingFour(pool, requiredIds)) {
    const half = choosePlayers(pool, { ...request, seatCount: PLAYERS_PER_TEAM });
    return half && createOpenChoice(half.players, "variety");
  }
  const choice = choosePlayers(pool, { ...request, seatCount: PLAYERS_PER_MATCH });
  if (!choice) return createOpenChoice(nameWaitingPlayers(pool, requiredIds), "queueOrder");
  if (pool.rules.needsOneCategory && pool.rules.getViolationDegree(choice.players) > 0) {
    return createOpenChoice(findCompletableGroup(pool, requiredIds), "mode") ?? choice;
  }
  return choice;
}

/** Builds the next lineup from `pool`. Unless it `isStarting`, it may have open seats. */
export function buildCard(pool: Pool, request: CardRequest): Lineup | null {
  const choice = request.isStarting
    ? choosePlayers(pool, { ...request, seatCount: PLAYERS_PER_MATCH })
    : chooseForQueue(pool, request);
  return choice && createLineup(choice, pool);
}
