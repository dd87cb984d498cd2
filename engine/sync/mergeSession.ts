import keyBy from "lodash/keyBy";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { Match, MatchId } from "@/types/records";
import type { SessionCloudState, SessionState } from "@/types/session";

import { mergeMatch, mergeRecord, mergeRecords } from "./mergeRecord";
import { putSessionRecords, type SessionRecords } from "./sessionRecords";

const indexMatchesById = memoizeByIdentity((matches: Match[]) => keyBy(matches, "id"));

function findMatch(state: SessionState, matchId: MatchId): Match | undefined {
  return (
    state.liveMatches[matchId] ??
    state.discardedMatches[matchId] ??
    indexMatchesById(state.pastMatches)[matchId]
  );
}

/** Merges records from the cloud. It repairs nothing, so the result may be illegal until settled. */
export function mergeSession(state: SessionState, remote: SessionRecords): SessionState {
  const changedMatches = remote.matches.flatMap((remoteMatch) => {
    const localMatch = findMatch(state, remoteMatch.id);
    const mergedMatch = mergeMatch(localMatch, remoteMatch);
    return mergedMatch === localMatch ? [] : [mergedMatch];
  });

  return putSessionRecords(state, {
    session: remote.session && mergeRecord(state.session, remote.session),
    sessionPlayers: mergeRecords(state.sessionPlayers, remote.sessionPlayers),
    courts: mergeRecords(state.courts, remote.courts),
    partnerLocks: mergeRecords(state.partnerLocks, remote.partnerLocks),
    matches: changedMatches,
  });
}

export function updateCloudState(
  state: SessionState,
  changes: Partial<SessionCloudState>,
): SessionState {
  const cloud = { ...state.cloud, ...changes };
  const isUnchanged =
    cloud.cursor === state.cloud.cursor && cloud.sharedUntil === state.cloud.sharedUntil;
  return isUnchanged ? state : { ...state, cloud };
}
