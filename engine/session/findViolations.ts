import { getFinishedMatches } from "@/engine/records/history";
import { getChainId, getPlayerIds, hasOpenSeats, isRotationCard } from "@/engine/records/match";
import type { Match } from "@/types/records";
import type { SessionState } from "@/types/session";
import { getVisibleCourts } from "./courts";
import { findConflictingItems } from "./findConflictingItems";
import { getActivePartners, getCurrentLocks, hasSplitLock } from "./partnerLocks";
import { getAvailableIds, getMatchesOnCourt } from "./queue";
import { getRotationCards } from "./rotationCards";

const MAX_ROTATION_CARDS = 2;

function hasValidTeams(match: Match): boolean {
  const playerIds = getPlayerIds(match);
  if (new Set(playerIds).size !== playerIds.length) return false;
  if (hasOpenSeats(match)) return isRotationCard(match) && match.teamB.length === 0;
  return match.teamA.length === 2 && match.teamB.length === 2;
}

/** Lists every way in which `state` is illegal. The list is empty for a settled session. */
export function findViolations(state: SessionState): string[] {
  const liveMatches = Object.values(state.liveMatches);
  const matches = [...state.pastMatches, ...liveMatches];
  const storedMatches = [...matches, ...Object.values(state.discardedMatches)];
  const finishedMatches = getFinishedMatches(state.pastMatches);
  const courtMatches = getMatchesOnCourt(state);
  const cards = getRotationCards(state);
  const courts = getVisibleCourts(state.courts);
  const availableIds = new Set(getAvailableIds(state));
  const partners = getActivePartners(state);

  const offenders: Record<string, { id: string }[]> = {
    "is stored twice": findConflictingItems(storedMatches, (match) => [match.id]),
    "has invalid teams": matches.filter((match) => !hasValidTeams(match)),
    "has a player who is not in the session": matches.filter((match) =>
      getPlayerIds(match).some((playerId) => !state.sessionPlayers[playerId]),
    ),
    "has a tied result": finishedMatches.filter(({ result }) => result.scoreA === result.scoreB),
    "duplicates a substituted match": findConflictingItems<Match, string>(
      [...finishedMatches, ...liveMatches],
      (match) => [getChainId(match)],
    ),
    "is live in an ended session": state.session.endedAt === null ? [] : liveMatches,
    "has a player who is on another court": findConflictingItems(courtMatches, getPlayerIds),
    "shares its court": findConflictingItems(courtMatches, (match) => [match.placement.courtId]),
    "is on a missing or removed court": courtMatches.filter(
      (match) => !courts.some((court) => court.id === match.placement.courtId),
    ),
    "is a third card": cards.slice(MAX_ROTATION_CARDS),
    "has a player who is on another card": findConflictingItems(cards, getPlayerIds),
    "has an unavailable player": cards.filter((card) =>
      getPlayerIds(card).some((playerId) => !availableIds.has(playerId)),
    ),
    "splits a locked pair": cards.filter((card) => hasSplitLock(card, partners)),
    "is a second lock on one player": findConflictingItems(getCurrentLocks(state), (lock) => [
      lock.playerAId,
      lock.playerBId,
    ]),
  };
  return Object.entries(offenders).flatMap(([violation, records]) =>
    records.map((record) => `${record.id} ${violation}`),
  );
}
