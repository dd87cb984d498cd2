import { getPlayerIds } from "@/engine/records/match";
import { getUsableCourts } from "@/engine/session/courts";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Lineup, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import { buildCandidates, type Candidate } from "./candidates";
import { MODE_RULES, type ModeRules } from "./modeRules";

/** What a card is built from. */
export interface Pool {
  /** The available players who are not on an earlier card, in queue order. */
  players: Candidate[];
  rules: ModeRules;
  courtCount: number;
  /** The next court to finish may free locked pairs only, who cannot fill an odd seat. */
  hasPairsOnlyCourt: boolean;
  round: number | null;
  starts: number[];
}

function hasPairsOnlyCourt(state: SessionState): boolean {
  const partners = getActivePartners(state);
  return getMatchesOnCourt(state).some((match) => {
    const stayingIds = getPlayerIds(match).filter(
      (id) => state.sessionPlayers[id]?.attendance.status === "checkedIn",
    );
    return stayingIds.length > 0 && stayingIds.every((id) => partners.has(id));
  });
}

export function createPool(
  state: SessionState,
  availableIds: PlayerId[],
  context: EngineContext,
): Pool {
  return {
    players: buildCandidates(state, availableIds, context),
    rules: MODE_RULES[state.session.mode],
    courtCount: Math.max(1, getUsableCourts(state.courts, context.plan).length),
    hasPairsOnlyCourt: hasPairsOnlyCourt(state),
    round: null,
    starts: getMatchesOnCourt(state)
      .map((m) => m.placement.startedAt ?? 0)
      .sort((a, b) => a - b),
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
