import partition from "lodash/partition";

import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { Lineup, PlayerId } from "@/types/records";

import { getIds, groupIntoUnits, isFour, type Candidate } from "./candidates";
import { choosePlayers, type Choice, type ChoiceRequest } from "./choosePlayers";
import { countSharedMatches } from "./encounters";
import type { Pool } from "./pool";
import { splitTeams } from "./splitTeams";

export type CardRequest = Omit<ChoiceRequest, "seatCount">;

const TEAM_SIZE = 2;

function createLineup({ players, skipped, reason }: Choice, { rules, round }: Pool): Lineup {
  const { teamA, teamB } = isFour(players)
    ? splitTeams(players, rules)
    : { teamA: players, teamB: [] };
  const fallback = rules.getMisfit(players) > 0 ? rules.fallback : null;
  return {
    teamA: getIds(teamA),
    teamB: getIds(teamB),
    selection: { reason: round ? "round" : reason, fallback, skippedIds: getIds(skipped), round },
  };
}

/** With one to three waiting, names those whom the next court to finish can join in a proper four. */
function nameWaitingPlayers(pool: Pool, promisedIds: PlayerId[]): Choice | null {
  const { getMisfit } = pool.rules;
  const [promisedUnits, otherUnits] = partition(groupIntoUnits(pool.players), (unit) =>
    unit.some(({ id }) => promisedIds.includes(id)),
  );
  let named: Candidate[] = promisedUnits.flat();
  let reason: Choice["reason"] = "queueOrder";
  for (const unit of otherUnits) {
    const extended = [...named, ...unit];
    if (named.length === 0 || getMisfit(extended) <= getMisfit(named)) named = extended;
    else reason = "mode";
  }
  if (pool.hasPairsOnlyCourt && named.length % TEAM_SIZE !== 0) {
    const lastSingle = named.filter((player) => !player.partnerId).pop();
    named = named.filter((player) => player !== lastSingle);
    reason = "partnerLock";
  }
  const players = pool.players.filter((player) => named.includes(player));
  return players.length > 0 ? { players, skipped: [], reason } : null;
}

/**
 * Whether the only four waiting should be split across two cards. On a single court that costs two
 * of them a whole game's wait, so there they play together once more first.
 */
function shouldSplitWaitingFour(pool: Pool, promisedIds: PlayerId[]): boolean {
  if (!pool.rules.canReorder || promisedIds.length > TEAM_SIZE) return false;
  const waiting = groupIntoUnits(pool.players).flat();
  const allowedMatchCount = pool.courtCount === 1 ? 2 : 1;
  return isFour(waiting) && countSharedMatches(waiting) >= allowedMatchCount;
}

function chooseForCard(pool: Pool, request: CardRequest): Choice | null {
  const { isStarting, promisedIds } = request;
  if (!isStarting && shouldSplitWaitingFour(pool, promisedIds)) {
    const choice = choosePlayers(pool, { ...request, seatCount: TEAM_SIZE });
    return choice && { ...choice, reason: "variety" };
  }
  const choice = choosePlayers(pool, { ...request, seatCount: PLAYERS_PER_MATCH });
  return choice ?? (isStarting ? null : nameWaitingPlayers(pool, promisedIds));
}

/** Builds the next lineup from `pool`. Unless it `isStarting`, it may have open seats. */
export function buildCard(pool: Pool, request: CardRequest): Lineup | null {
  const choice = chooseForCard(pool, request);
  return choice && createLineup(choice, pool);
}
