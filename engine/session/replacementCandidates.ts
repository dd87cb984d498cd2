import difference from "lodash/difference";
import intersection from "lodash/intersection";
import union from "lodash/union";

import { getBracketPlayerIds } from "@/engine/bracket/progress";
import { getPlayerIds } from "@/engine/records/match";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import type { Match, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { isCheckedIn } from "./attendance";
import { getActivePartners } from "./partnerLocks";
import { getAvailableIds, getMatchesOnCourt, getUnblockedMatches } from "./queue";

function getAvailableIdsInQueueOrder(state: SessionState): PlayerId[] {
  return intersection(getQueueDigest(state).waitingIds, getAvailableIds(state));
}

export function getSubstituteCandidates(state: SessionState, match: Match): PlayerId[] {
  return difference(getAvailableIdsInQueueOrder(state), getPlayerIds(match));
}

/** The players with whom a swap is allowed and changes a lineup: waiting ones first, in queue order. */
export function getSwapCandidates(state: SessionState, playerId: PlayerId): PlayerId[] {
  const matches = [...getUnblockedMatches(state), ...getMatchesOnCourt(state)];
  const teams = matches
    .filter(({ fixture }) => fixture === null)
    .flatMap(({ teamA, teamB }) => [teamA, teamB]);
  const swappableIds = difference(
    union(getAvailableIdsInQueueOrder(state), teams.flat()),
    getBracketPlayerIds(state),
    [...getActivePartners(state).keys()],
  ).filter((id) => isCheckedIn(state, id));
  if (!swappableIds.includes(playerId)) return [];

  const ownTeam = teams.find((team) => team.includes(playerId));
  return ownTeam ? difference(swappableIds, ownTeam) : intersection(swappableIds, teams.flat());
}
