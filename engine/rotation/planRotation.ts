import { getPlayerIds, hasOpenSeats } from "@/engine/records/match";
import type { Lineup, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import { buildCard } from "./buildCard";
import { advancePool, createPool, removePlayers, type Pool } from "./pool";
import { buildRoster } from "./roundRobin/roster";
import { getRoundPool } from "./roundRobin/roundPool";

export interface RotationRequest {
  /** Checked in, off court and not reserved. Includes the players on the two cards. */
  availableIds: PlayerId[];
  openCourtCount: number;
  /** The stored cards that are still valid. */
  upFirst: Lineup | null;
  upNext: Lineup | null;
}

export interface RotationPlan {
  /** One lineup for each open court that can be filled. */
  starts: Lineup[];
  upFirst: Lineup | null;
  upNext: Lineup | null;
}

const CARD_COUNT = 2;

function getNamedIds(card: Lineup | null | undefined): PlayerId[] {
  return card ? getPlayerIds(card) : [];
}

function isManual(card: Lineup | null | undefined): boolean {
  return card?.selection.reason === "manual";
}

/**
 * Fills the open courts and builds both cards. "Up first" keeps everyone it names, and "Up next"
 * is rebuilt unless the organizer changed it. Planning again from the outcome changes nothing.
 */
export function planRotation(
  state: SessionState,
  request: RotationRequest,
  context: EngineContext,
): RotationPlan {
  const { availableIds, openCourtCount, upFirst, upNext } = request;
  let pool = createPool(state, availableIds, context);
  const keptCards = [upFirst, isManual(upNext) ? upNext : null];
  const roster =
    state.session.mode === "roundRobinIndividual"
      ? buildRoster(state, availableIds, context)
      : null;
  const lineups: Lineup[] = [];
  const times = [...pool.starts];

  function completeCard(card: Lineup | null, reservedIds: PlayerId[], isStarting: boolean) {
    if (card && !hasOpenSeats(card)) return card;
    const freePool = removePlayers(pool, reservedIds);
    const cardPool = roster ? getRoundPool(freePool, roster, lineups, card) : freePool;
    const k = lineups.length - startCount;
    const G = 14 * 60000;
    const at = (i: number) => times[i % times.length]! + G * (1 + Math.floor(i / times.length));
    const skipGames = times.length
      ? Math.max(
          0,
          Math.min(
            1,
            (isStarting
              ? startCount + 1 < openCourtCount
                ? 0
                : at(0) - context.now
              : at(k + 1) - at(k)) / G,
          ),
        )
      : 0;
    const lineup = buildCard(cardPool, {
      promisedIds: getNamedIds(card),
      forecastIds: lineups.length === 1 && startCount > 0 ? getNamedIds(upNext) : [],
      isStarting,
      skipGames,
    });
    if (lineup && isManual(card)) lineup.selection.reason = "manual";
    return lineup;
  }

  function dealLineup(isStarting: boolean): boolean {
    const card = keptCards.shift() ?? null;
    const lineup = completeCard(card, getNamedIds(keptCards[0]), isStarting);
    if (lineup) {
      lineups.push(lineup);
      pool = advancePool(pool, lineup);
      return true;
    }
    // Too few players are left without those on the organizer's "Up next".
    const reservedCard = keptCards.shift();
    const merged = reservedCard && completeCard(card ?? reservedCard, [], isStarting);
    if (merged) {
      lineups.push(merged);
      pool = advancePool(pool, merged);
      return true;
    }
    keptCards.unshift(card, reservedCard ?? null);
    return false;
  }

  let startCount = 0;
  while (startCount < openCourtCount && dealLineup(true)) startCount += 1;
  for (let index = 0; index < CARD_COUNT; index++) if (!dealLineup(false)) break;
  return {
    starts: lineups.slice(0, startCount),
    upFirst: lineups[startCount] ?? null,
    upNext: lineups[startCount + 1] ?? null,
  };
}
