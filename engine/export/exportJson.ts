import sortBy from "lodash/sortBy";

import { getFinishedMatches } from "@/engine/records/history";
import { getMatchStatus } from "@/engine/records/match";
import { getSessionStatus } from "@/engine/records/session";
import { getLevel } from "@/engine/rotation/level";
import { getQueueStanding } from "@/engine/rotation/priority";
import { getTier } from "@/engine/rotation/tiers";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { EMPTY_STANDING, getStandings, getWinPercent } from "@/engine/stats/standings";
import type { Session, Timestamp } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

/** Increase it when a field is removed or changes its meaning. A new field does not change it. */
const FORMAT_VERSION = 1;

function formatTimestamp(timestamp: Timestamp | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

// `shareCode` is left out, because it would open the live link to anyone who receives the file.
function serializeSession(session: Session) {
  return {
    id: session.id,
    name: session.name,
    mode: session.mode,
    targetScore: session.targetScore,
    winBy: session.winBy,
    matchMinutes: session.matchMinutes,
    status: getSessionStatus(session),
    startedAt: formatTimestamp(session.startedAt),
    endedAt: formatTimestamp(session.endedAt),
  };
}

function serializePlayers(state: SessionState, { players, plan }: EngineContext) {
  const standings = getStandings(getFinishedMatches(state.pastMatches));
  return Object.values(state.sessionPlayers).map(({ id, name, attendance }) => {
    const profile = players[id];
    const queueStanding = getQueueStanding(state, id);
    const standing = standings.get(id) ?? EMPTY_STANDING;
    return {
      id,
      name,
      skill: profile?.skill ?? null,
      gender: profile?.gender ?? "U",
      externalRating: profile?.externalRating ?? null,
      externalId: profile?.externalId ?? null,
      deletedAt: formatTimestamp(profile?.deletedAt ?? null),
      checkedIn: attendance.status === "checkedIn",
      gamesPlayed: queueStanding.gamesPlayed,
      gamesWaited: queueStanding.gamesWaited,
      lastPlayedAt: formatTimestamp(queueStanding.lastPlayedAt),
      queueJoinedAt: formatTimestamp(queueStanding.queueJoinedAt),
      tier: profile ? getTier(getLevel(profile, plan)) : null,
      ...standing,
      winPercent: getWinPercent(standing),
    };
  });
}

function serializeCourts(state: SessionState) {
  const playingIds = new Set(getMatchesOnCourt(state).map((match) => match.placement.courtId));
  return sortBy(Object.values(state.courts), "order").map(({ id, label, order, status }) => ({
    id,
    label,
    order,
    status: playingIds.has(id) ? "playing" : status,
  }));
}

function serializeMatches({ session, pastMatches }: SessionState) {
  return getFinishedMatches(pastMatches).map((match) => ({
    id: match.id,
    sessionId: session.id,
    courtId: match.placement.courtId,
    teamA: match.teamA,
    teamB: match.teamB,
    scoreA: match.result.scoreA,
    scoreB: match.result.scoreB,
    status: getMatchStatus(match),
    startedAt: formatTimestamp(match.placement.startedAt),
    endsAt: formatTimestamp(match.placement.endsAt),
    finishedAt: formatTimestamp(match.result.finishedAt),
    bracketRound: match.fixture?.round ?? null,
  }));
}

/** The session, its players, its courts and the matches whose results count. */
export function exportJson(state: SessionState, context: EngineContext): string {
  const document = {
    formatVersion: FORMAT_VERSION,
    exportedAt: formatTimestamp(context.now),
    session: serializeSession(state.session),
    players: serializePlayers(state, context),
    courts: serializeCourts(state),
    matches: serializeMatches(state),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
