import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";
import { getBracketPlayerIds } from "@/engine/bracket/progress";
import { getPlayerIds, isRotationCard } from "@/engine/records/match";
import type { BoardCourt, BoardMatch, QueueCard, QueueSlot, QueueSource } from "@/types/board";
import type { CourtId, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isCheckedIn } from "./attendance";

type MatchSource<T extends BoardMatch = BoardMatch> = Pick<QueueSource<T>, "liveMatches">;

export function getMatchesOnCourt<T extends BoardMatch>(source: MatchSource<T>): T[] {
  return Object.values(source.liveMatches).filter((match) => match.placement.state === "onCourt");
}

export function getMatchesByCourtId<T extends BoardMatch>(
  source: MatchSource<T>,
): Record<CourtId, T> {
  return keyBy(getMatchesOnCourt(source), "placement.courtId");
}

export function getPlayerIdsOnCourt(source: MatchSource): Set<PlayerId> {
  return new Set(getMatchesOnCourt(source).flatMap(getPlayerIds));
}

export function filterEmptyCourts<T extends BoardCourt>(source: MatchSource, courts: T[]): T[] {
  const occupiedIds = new Set(getMatchesOnCourt(source).map((match) => match.placement.courtId));
  return courts.filter((court) => !occupiedIds.has(court.id));
}

/** Returned matches first, then bracket matches, then the rotation's cards. */
export function getQueuedMatches<T extends BoardMatch>(source: MatchSource<T>): T[] {
  return sortBy(
    Object.values(source.liveMatches).filter((match) => match.placement.state === "queued"),
    (match) => !match.placement.isReturned,
    isRotationCard,
    (match) => match.placement.queuePos,
    (match) => match.id,
  );
}

export function getQueuePositions(source: MatchSource): number[] {
  return Object.values(source.liveMatches).map(({ placement }) => placement.queuePos ?? 0);
}

/** A match with an absent player reserves nobody, so that the other three can play meanwhile. */
function getReservedIds(source: QueueSource, match: BoardMatch): PlayerId[] {
  const playerIds = getPlayerIds(match);
  return playerIds.every((playerId) => isCheckedIn(source, playerId)) ? playerIds : [];
}

/** The queue in order. "Up first" is the first match that could start on a free court. */
export function getQueueCards<T extends BoardMatch>(source: QueueSource<T>): QueueCard<T>[] {
  const busyIds = getPlayerIdsOnCourt(source);
  const freeSlots: QueueSlot[] = ["upFirst", "upNext"];
  return getQueuedMatches(source).map((match) => {
    const unavailableIds = getPlayerIds(match).filter(
      (playerId) => busyIds.has(playerId) || !isCheckedIn(source, playerId),
    );
    for (const playerId of getReservedIds(source, match)) busyIds.add(playerId);
    const slot = unavailableIds.length > 0 ? "blocked" : (freeSlots.shift() ?? "later");
    return { match, slot, unavailableIds };
  });
}

/** The queued matches whose players are all free, in queue order. */
export function getUnblockedMatches<T extends BoardMatch>(source: QueueSource<T>): T[] {
  return getQueueCards(source)
    .filter((card) => card.slot !== "blocked")
    .map((card) => card.match);
}

export function getUpFirstMatch<T extends BoardMatch>(source: QueueSource<T>): T | null {
  return getQueueCards(source).find((card) => card.slot === "upFirst")?.match ?? null;
}

/** The players whom the rotation may use, sorted by id so that every device sees one order. */
export function getAvailableIds(state: SessionState): PlayerId[] {
  const busyIds = new Set([
    ...getPlayerIdsOnCourt(state),
    ...getBracketPlayerIds(state),
    ...getQueuedMatches(state)
      .filter((match) => !isRotationCard(match))
      .flatMap((match) => getReservedIds(state, match)),
  ]);
  return Object.keys(state.sessionPlayers)
    .filter((playerId) => !busyIds.has(playerId) && isCheckedIn(state, playerId))
    .sort();
}
