import sumBy from "lodash/sumBy";
import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { PlayerId } from "@/types/records";
import { groupIntoUnits, type Candidate, type Unit } from "./candidates";
import { COSTS, PENALTIES } from "./costs";
import type { Pool } from "./pool";

export interface ChoiceRequest {
  seatCount: number;
  /** The players whom this card already names. */
  requiredIds: PlayerId[];
  /** The players whom "Up next" named, when this is that card moving up. */
  forecastIds: PlayerId[];
  /** The card goes on court now. */
  isStarting: boolean;
}

/** A unit that may go on the card, priced by its position in the queue alone. */
export interface ShortlistEntry {
  unit: Unit;
  isRequired: boolean;
  /** Its players who are not among the first `seatCount` in the queue. */
  deeperCount: number;
  /** Whether a card without it has passed its players over. */
  isDue: boolean;
  inclusionCost: number;
  omissionCost: number;
}

/** The first players of each category, and enough singles to make a four among many locks. */
function selectUnits({ players, rules }: Pool, requiredIds: PlayerId[]): Unit[] {
  const categoryCounts = new Map<string, number>();
  let singleCount = 0;
  return groupIntoUnits(players).filter((unit) => {
    const category = rules.getCategory(unit[0]);
    const aheadCount = categoryCounts.get(category) ?? 0;
    categoryCounts.set(category, aheadCount + unit.length);
    if (unit.length === 1) singleCount += 1;
    return (
      aheadCount < rules.shortlistSize ||
      (unit.length === 1 && singleCount <= PLAYERS_PER_MATCH) ||
      requiredIds.includes(unit[0].id)
    );
  });
}

/** False only for a player who came off in the latest finish. */
function hasBeenWaiting({ priority }: Candidate): boolean {
  return priority.gamesWaited > 0 || !priority.lastTurn;
}

/** Whether replacing one of `rivals` would give a latecomer an early first game or a catch-up. */
function isLatecomerJump({ isLatecomer, priority }: Candidate, rivals: Candidate[]): boolean {
  if (!isLatecomer) return false;
  if (!priority.lastTurn) return rivals.some(hasBeenWaiting);
  return rivals.every((rival) => rival.priority.turnCount < priority.turnCount);
}

function getSkipCost({ skipCount, priority }: Candidate, pool: Pool): number {
  const { rules, players, courtCount } = pool;
  const penalty = skipCount >= rules.skipLimit ? PENALTIES.overdueSkip : PENALTIES.repeatedSkip;
  if (!rules.canReorder) return penalty * skipCount;
  // In a strict queue, those at the front have waited one finish for each four behind them.
  const fairWait = players.length / PLAYERS_PER_MATCH - 1;
  const excessWait = Math.max(0, priority.gamesWaited - fairWait);
  return penalty * skipCount + (COSTS.longWaitSkip * excessWait ** 2) / courtCount;
}

export function buildShortlist(pool: Pool, request: ChoiceRequest): ShortlistEntry[] {
  const { seatCount, requiredIds, forecastIds } = request;
  const units = selectUnits(pool, requiredIds);
  const players = units.flat();
  const front = players.slice(0, seatCount);
  const replaceable = front.filter(({ id }) => !requiredIds.includes(id));
  const fewestTurns = Math.min(...players.map((player) => player.priority.turnCount));
  const longestWait = Math.max(...players.map((player) => player.priority.gamesWaited));

  function getSeatCost(player: Candidate): number {
    const extraTurnCount = player.priority.turnCount - fewestTurns;
    const shortfallInGames = (longestWait - player.priority.gamesWaited) / pool.courtCount;
    return (
      COSTS.extraTurn * pool.rules.turnWeight * extraTurnCount +
      COSTS.shorterWait * shortfallInGames +
      (forecastIds.length === 0 || forecastIds.includes(player.id) ? 0 : COSTS.notForecast) +
      (!front.includes(player) && isLatecomerJump(player, replaceable)
        ? PENALTIES.latecomerJump
        : 0)
    );
  }

  return units.map((unit) => {
    const isRequired = unit.some(({ id }) => requiredIds.includes(id));
    const deeperCount = unit.filter((player) => !front.includes(player)).length;
    const isDue = deeperCount < unit.length;
    const skipCost = isDue ? sumBy(unit, (player) => getSkipCost(player, pool)) : 0;
    return {
      unit,
      isRequired,
      deeperCount,
      isDue,
      inclusionCost: pool.rules.canReorder ? sumBy(unit, getSeatCost) : 0,
      omissionCost: isRequired ? PENALTIES.requiredOmission : skipCost,
    };
  });
}
