import difference from "lodash/difference";
import intersection from "lodash/intersection";
import union from "lodash/union";

import { getPlayerIds } from "@/engine/records/match";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import type { Match, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { getAvailableIds } from "./queue";
import { createSwapObstacleFinder, getCurrentMatches } from "./swapObstacles";

function getAvailableIdsInQueueOrder(state: SessionState): PlayerId[] {
  return intersection(getQueueDigest(state).waitingIds, getAvailableIds(state));
}

export function getSubstituteCandidates(state: SessionState, match: Match): PlayerId[] {
  return difference(getAvailableIdsInQueueOrder(state), getPlayerIds(match));
}

/** The players with whom a swap is allowed and changes a lineup: waiting ones first, in queue order. */
export function getSwapCandidates(state: SessionState, playerId: PlayerId): PlayerId[] {
  const teams = getCurrentMatches(state).flatMap(({ teamA, teamB }) => [teamA, teamB]);
  const findObstacle = createSwapObstacleFinder(state);
  const swappableIds = union(getAvailableIdsInQueueOrder(state), teams.flat()).filter(
    (id) => findObstacle(id) === null,
  );
  if (!swappableIds.includes(playerId)) return [];

  const ownTeam = teams.find((team) => team.includes(playerId));
  return ownTeam ? difference(swappableIds, ownTeam) : intersection(swappableIds, teams.flat());
}
