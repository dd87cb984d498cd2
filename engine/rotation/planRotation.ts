import { getPlayerIds, hasOpenSeats } from "@/engine/records/match";
import type { Lineup, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { buildCard } from "./buildCard";
import { advancePool, createFinisherGetter, createPool, removePlayers, type Pool } from "./pool";
import { buildRoster, type Roster } from "./roundRobin/roster";
import { getRoundPool } from "./roundRobin/roundPool";

interface Cards {
  upFirst: Lineup | null;
  upNext: Lineup | null;
}

/** The cards are the stored ones that are still valid. */
interface RotationRequest extends Cards {
  /** Checked in, off court and not reserved. Includes the players on the two cards. */
  availableIds: PlayerId[];
  openCourtCount: number;
}

interface RotationPlan extends Cards {
  /** One lineup for each open court that can be filled. */
  starts: Lineup[];
}

/** The progress of one plan, which deals the courts and then the cards, one lineup at a time. */
interface Deal {
  pool: Pool;
  /** Set in round robin individual. */
  roster: Roster | null;
  lineups: Lineup[];
  /** The stored card whose players must be in the next lineup. */
  promisedCard: Lineup | null;
  /** An "Up next" that the organizer changed. Its players are kept for the lineup after that. */
  reservedCard: Lineup | null;
  forecastIds: PlayerId[];
}

function getNamedIds(card: Lineup | null): PlayerId[] {
  return card ? getPlayerIds(card) : [];
}

function isManual(card: Lineup | null): boolean {
  return card?.selection.reason === "manual";
}

function completeCard(deal: Deal, isStarting: boolean): Lineup | null {
  const { roster, lineups, promisedCard, forecastIds } = deal;
  if (promisedCard && !hasOpenSeats(promisedCard)) return promisedCard;
  const freePool = removePlayers(deal.pool, getNamedIds(deal.reservedCard));
  const pool = roster ? getRoundPool(freePool, roster, lineups, promisedCard) : freePool;
  const promisedIds = getNamedIds(promisedCard);
  const lineup = buildCard(pool, { promisedIds, forecastIds, isStarting });
  if (!lineup || !isManual(promisedCard)) return lineup;
  return { ...lineup, selection: { ...lineup.selection, reason: "manual" } };
}

/** Returns `deal` with one more lineup, or null if none can be made. */
function dealLineup(deal: Deal, isStarting: boolean): Deal | null {
  const { promisedCard, reservedCard } = deal;
  const lineup = completeCard(deal, isStarting);
  if (lineup) {
    return {
      pool: advancePool(deal.pool, lineup),
      roster: deal.roster,
      lineups: [...deal.lineups, lineup],
      promisedCard: reservedCard,
      reservedCard: null,
      forecastIds: [],
    };
  }
  if (!reservedCard) return null;
  // The reserved players are needed now, so their card moves up or gives way.
  const unreservedDeal = {
    ...deal,
    promisedCard: promisedCard ?? reservedCard,
    reservedCard: null,
  };
  return dealLineup(unreservedDeal, isStarting);
}

/**
 * Fills the open courts and builds both cards. "Up first" keeps everyone it names, and "Up next"
 * is rebuilt unless the organizer changed it. Planning again from the outcome changes nothing.
 */
export function planRotation(
  state: SessionState,
  { availableIds, openCourtCount, upFirst, upNext }: RotationRequest,
  context: EngineContext,
): RotationPlan {
  const hasRounds = state.session.mode === "roundRobinIndividual";
  let deal: Deal = {
    pool: createPool(state, availableIds, context),
    roster: hasRounds ? buildRoster(state, availableIds, context) : null,
    lineups: [],
    promisedCard: upFirst,
    reservedCard: isManual(upNext) ? upNext : null,
    forecastIds: [],
  };

  while (deal.lineups.length < openCourtCount) {
    const nextDeal = dealLineup(deal, true);
    if (!nextDeal) break;
    const { pool, lineups } = nextDeal;
    deal = {
      ...nextDeal,
      pool: { ...pool, getFinishers: createFinisherGetter(state, lineups, context) },
      // The first start takes "Up first", so the lineup after it is "Up next" moving up.
      forecastIds: lineups.length === 1 ? getNamedIds(upNext) : [],
    };
  }

  const withUpFirst = dealLineup(deal, false);
  return {
    starts: deal.lineups,
    upFirst: withUpFirst?.lineups.at(-1) ?? null,
    upNext: withUpFirst && (withUpFirst.promisedCard ?? completeCard(withUpFirst, false)),
  };
}
