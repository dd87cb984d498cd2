import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { getPlayerMatches } from "@/engine/records/history";
import { getEndStamp, getPlayerIds, hasOpenSeats, isRotationCard } from "@/engine/records/match";
import type { Lineup, Match, Placement, PlayerId, Stamp, Teams } from "@/types/records";
import type { SessionState } from "@/types/session";
import { buildMatch } from "./buildMatch";
import { findConflictingItems } from "./findConflictingItems";
import { getActivePartners, hasSplitLock } from "./partnerLocks";
import { discardMatches } from "./placement";
import { getQueuedMatches } from "./queue";

export const UP_FIRST_POSITION = 0;
export const UP_NEXT_POSITION = 1;

export function getRotationCards(state: SessionState): Match[] {
  return getQueuedMatches(state).filter(isRotationCard);
}

export function discardRotationCards(state: SessionState, stamp: Stamp): SessionState {
  return discardMatches(state, getRotationCards(state), stamp);
}

/** True when a player has had a turn since the card was queued, as after a merge. */
function isCardStale(state: SessionState, card: Match): boolean {
  return getPlayerIds(card).some((playerId) => {
    const lastMatch = getPlayerMatches(state.pastMatches, playerId).at(-1);
    return lastMatch !== undefined && getEndStamp(lastMatch) > (card.stamps.placement ?? "");
  });
}

export function discardStaleCards(state: SessionState, stamp: Stamp): SessionState {
  const staleCards = getRotationCards(state).filter((card) => isCardStale(state, card));
  return discardMatches(state, staleCards, stamp);
}

/** The stored cards that can still be played as they stand. */
export function getValidCards(
  state: SessionState,
  availableIds: PlayerId[],
): { upFirst: Match | null; upNext: Match | null } {
  const partners = getActivePartners(state);
  const playableCards = getRotationCards(state).filter(
    (card) =>
      getPlayerIds(card).every((playerId) => availableIds.includes(playerId)) &&
      !hasSplitLock(card, partners),
  );
  const [first = null, second = null] = difference(
    playableCards,
    findConflictingItems(playableCards, getPlayerIds),
  );
  return first?.placement.queuePos === UP_FIRST_POSITION
    ? { upFirst: first, upNext: second }
    : { upFirst: null, upNext: first };
}

/** One order for the same two teams, so that they get the same match id on every device. */
function sortTeams(state: SessionState, { teamA, teamB }: Teams): Teams {
  if (hasOpenSeats({ teamA, teamB })) return { teamA, teamB };
  const getSortKey = (playerId: PlayerId) => `${state.sessionPlayers[playerId]?.name}\n${playerId}`;
  const first = sortBy(teamA, getSortKey);
  const second = sortBy(teamB, getSortKey);
  return first.map(getSortKey).join() < second.map(getSortKey).join()
    ? { teamA: first, teamB: second }
    : { teamA: second, teamB: first };
}

export function buildRotationMatch(
  state: SessionState,
  lineup: Lineup,
  placement: Placement,
  stamp: Stamp,
): Match {
  const draft = { ...sortTeams(state, lineup), selection: lineup.selection, placement };
  return buildMatch(state, draft, stamp);
}
