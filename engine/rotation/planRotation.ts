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

/** The progress of one plan, which fills the courts and then the cards, one lineup at a time. */
interface PlanDraft {
  pool: Pool;
  /** Set in round robin individual. */
  roster: Roster | null;
  lineups: Lineup[];
  /** The stored card whose players must be in the next lineup. */
  requiredCard: Lineup | null;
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

function completeCard(draft: PlanDraft, isStarting: boolean): Lineup | null {
  const { roster, lineups, requiredCard, forecastIds } = draft;
  if (requiredCard && !hasOpenSeats(requiredCard)) return requiredCard;
  const freePool = removePlayers(draft.pool, getNamedIds(draft.reservedCard));
  const pool = roster ? getRoundPool(freePool, roster, lineups, requiredCard) : freePool;
  const requiredIds = getNamedIds(requiredCard);
  const lineup = buildCard(pool, { requiredIds, forecastIds, isStarting });
  if (!lineup || !isManual(requiredCard)) return lineup;
  return { ...lineup, selection: { ...lineup.selection, reason: "manual" } };
}

/** Returns `draft` with one more lineup, or null if none can be made. */
function addLineup(draft: PlanDraft, isStarting: boolean): PlanDraft | null {
  const { requiredCard, reservedCard } = draft;
  const lineup = completeCard(draft, isStarting);
  if (lineup) {
    return {
      pool: advancePool(draft.pool, lineup),
      roster: draft.roster,
      lineups: [...draft.lineups, lineup],
      requiredCard: reservedCard,
      reservedCard: null,
      forecastIds: [],
    };
  }
  if (!reservedCard) return null;
  // The reserved players are needed now, so their card moves up or gives way.
  const unreservedDraft = {
    ...draft,
    requiredCard: requiredCard ?? reservedCard,
    reservedCard: null,
  };
  return addLineup(unreservedDraft, isStarting);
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
  let draft: PlanDraft = {
    pool: createPool(state, availableIds, context),
    roster: hasRounds ? buildRoster(state, availableIds, context) : null,
    lineups: [],
    requiredCard: upFirst,
    reservedCard: isManual(upNext) ? upNext : null,
    forecastIds: [],
  };

  while (draft.lineups.length < openCourtCount) {
    const nextDraft = addLineup(draft, true);
    if (!nextDraft) break;
    const { pool, lineups } = nextDraft;
    draft = {
      ...nextDraft,
      pool: { ...pool, getFinishers: createFinisherGetter(state, lineups, context) },
      // The first start takes "Up first", so the lineup after it is "Up next" moving up.
      forecastIds: lineups.length === 1 ? getNamedIds(upNext) : [],
    };
  }

  const withUpFirst = addLineup(draft, false);
  return {
    starts: draft.lineups,
    upFirst: withUpFirst?.lineups.at(-1) ?? null,
    upNext: withUpFirst && (withUpFirst.requiredCard ?? completeCard(withUpFirst, false)),
  };
}
