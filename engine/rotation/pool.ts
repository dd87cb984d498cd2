import min from "lodash/min";
import { getPlayerIds } from "@/engine/records/match";
import { isCheckedIn } from "@/engine/session/attendance";
import { getUsableCourts } from "@/engine/session/courts";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Lineup, PlayerId, Stamp, Teams } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import once from "lodash/once";
import sortBy from "lodash/sortBy";
import { buildCandidates, getTraits, type Candidate, type Traits } from "./candidates";
import { MODE_RULES, type ModeRules } from "./modeRules";
import { getPriority } from "./priority";

/** A player on court who will rejoin the queue. */
interface Finisher extends Traits {
  isLocked: boolean;
  /** Includes the match in play. */
  turnCount: number;
}

/** What a card is built from. */
export interface Pool {
  /** The available players who are not on an earlier card, in queue order. */
  players: Candidate[];
  rules: ModeRules;
  courtCount: number;
  /** For each match in play, the earliest first, who will come off. Lazy: few cards need it. */
  getFinishers: () => Finisher[][];
  /** The round being scheduled, in round robin individual. */
  round: number | null;
}

function listFinishers(state: SessionState, starts: Teams[], context: EngineContext): Finisher[][] {
  const partners = getActivePartners(state);
  const describeMatch = (teams: Teams, startStamp: Stamp | undefined) => ({
    playerIds: getPlayerIds(teams).filter((id) => isCheckedIn(state, id)),
    startStamp,
  });
  const matches = [
    ...getMatchesOnCourt(state).map((match) => describeMatch(match, match.stamps.placement)),
    ...starts.map((teams) => describeMatch(teams, context.stamp)),
  ];
  return sortBy(
    matches,
    (match) => match.startStamp,
    (match) => min(match.playerIds),
  ).map(({ playerIds }) =>
    playerIds.map((id) => ({
      ...getTraits(id, context),
      isLocked: partners.has(id),
      turnCount: getPriority(state, id).turnCount + 1,
    })),
  );
}

/** `starts` are lineups that have been given a court but are not in `state` yet. */
export function createFinisherGetter(
  state: SessionState,
  starts: Teams[],
  context: EngineContext,
): Pool["getFinishers"] {
  return once(() => listFinishers(state, starts, context));
}

export function createPool(
  state: SessionState,
  availableIds: PlayerId[],
  context: EngineContext,
): Pool {
  const courts = getUsableCourts(state.courts, context.plan);
  return {
    players: buildCandidates(state, availableIds, context),
    rules: MODE_RULES[state.session.mode],
    courtCount: Math.max(1, courts.filter((court) => court.status !== "paused").length),
    getFinishers: createFinisherGetter(state, [], context),
    round: null,
  };
}

export function removePlayers(pool: Pool, playerIds: PlayerId[]): Pool {
  return { ...pool, players: pool.players.filter(({ id }) => !playerIds.includes(id)) };
}

/** The pool for the card after `lineup`. */
export function advancePool(pool: Pool, lineup: Lineup): Pool {
  const { skippedIds } = lineup.selection;
  const players = removePlayers(pool, getPlayerIds(lineup)).players.map((player) =>
    skippedIds.includes(player.id) ? { ...player, skipCount: player.skipCount + 1 } : player,
  );
  return { ...pool, players };
}
