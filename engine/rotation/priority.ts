import sortedLastIndexBy from "lodash/sortedLastIndexBy";

import { getPlayerMatches } from "@/engine/records/history";
import { getEndStamp, getPlayerIds } from "@/engine/records/match";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Match, PlayerId, SessionPlayer, Stamp, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";

type PrioritySource = Pick<SessionState, "pastMatches" | "sessionPlayers" | "partnerLocks">;

/** The values that order the queue. All come from stamps, so a clock change cannot reorder it. */
export interface Priority {
  id: PlayerId;
  /** Matches that ended since the player joined the queue. */
  gamesWaited: number;
  /** Turns on court, struck and called-off ones included, plus the check-in credit. */
  turnCount: number;
  /** When the player joined the queue: the later of `joinStamp` and the end of their last turn. */
  queueStamp: Stamp;
  joinStamp: Stamp;
  joinIndex: number;
  /** The turn after which the player rejoined the queue; null if they joined by checking in. */
  lastTurn: Match | null;
}

interface QueueStanding {
  /** Matches with a counted result. */
  gamesPlayed: number;
  gamesWaited: number;
  lastPlayedAt: Timestamp | null;
  queueJoinedAt: Timestamp;
  /** Stays the same from joining the queue until the end of the player's next match. */
  turnKey: string;
}

function getSessionPlayer(state: PrioritySource, playerId: PlayerId): SessionPlayer {
  const player = state.sessionPlayers[playerId];
  if (!player) throw new RangeError(`playerId ${playerId} is not in the session`);
  return player;
}

function isOnCourt(state: SessionState, playerId: PlayerId): boolean {
  return getMatchesOnCourt(state).some((match) => getPlayerIds(match).includes(playerId));
}

export function getPriority(state: PrioritySource, id: PlayerId): Priority {
  const { joinStamp, joinIndex, gamesCredit } = getSessionPlayer(state, id).attendance;
  const matches = getPlayerMatches(state.pastMatches, id);
  const lastMatch = matches[matches.length - 1];
  const lastTurn = lastMatch && getEndStamp(lastMatch) > joinStamp ? lastMatch : null;
  const queueStamp = lastTurn ? getEndStamp(lastTurn) : joinStamp;
  const earlierMatchCount = sortedLastIndexBy<Match | Stamp>(
    state.pastMatches,
    queueStamp,
    (item) => (typeof item === "string" ? item : getEndStamp(item)),
  );
  return {
    id,
    gamesWaited: state.pastMatches.length - earlierMatchCount,
    turnCount: matches.length + gamesCredit,
    queueStamp,
    joinStamp,
    joinIndex,
    lastTurn,
  };
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function comparePriority(left: Priority, right: Priority): number {
  return (
    right.gamesWaited - left.gamesWaited ||
    left.turnCount - right.turnCount ||
    compareStrings(left.queueStamp, right.queueStamp) ||
    left.joinIndex - right.joinIndex ||
    compareStrings(left.id, right.id)
  );
}

/**
 * Sorts `playerIds` into queue order. Locked partners are adjacent, at the index of whichever is
 * further back, so that a lock buys no priority.
 */
export function sortByPriority(state: PrioritySource, playerIds: PlayerId[]): Priority[] {
  const partners = getActivePartners(state);
  const includedIds = new Set(playerIds);
  const deferred = new Map<PlayerId, Priority>();
  const queue: Priority[] = [];
  for (const priority of playerIds.map((id) => getPriority(state, id)).sort(comparePriority)) {
    const partnerId = partners.get(priority.id);
    if (!partnerId || !includedIds.has(partnerId)) {
      queue.push(priority);
      continue;
    }
    const partner = deferred.get(partnerId);
    if (partner) queue.push({ ...partner, gamesWaited: priority.gamesWaited }, priority);
    else deferred.set(priority.id, priority);
  }
  return queue;
}

/**
 * The credit to store when `playerId` checks in. It makes their turn count equal to the highest
 * among those present, so they join at the back and get no run of catch-up games.
 */
export function getGamesCredit(state: SessionState, playerId: PlayerId): number {
  const currentCredit = state.sessionPlayers[playerId]?.attendance.gamesCredit ?? 0;
  if (state.pastMatches.length === 0 || isOnCourt(state, playerId)) return currentCredit;
  const countTurns = (id: PlayerId) => getPlayerMatches(state.pastMatches, id).length;
  const turnCounts = Object.values(state.sessionPlayers)
    .filter(({ attendance }) => attendance.status === "checkedIn")
    .map(({ id, attendance }) => countTurns(id) + attendance.gamesCredit);
  return Math.max(currentCredit, Math.max(...turnCounts) - countTurns(playerId));
}

export function getQueueStanding(state: SessionState, playerId: PlayerId): QueueStanding {
  const { attendance } = getSessionPlayer(state, playerId);
  const { gamesWaited, lastTurn } = getPriority(state, playerId);
  const results = getPlayerMatches(state.pastMatches, playerId).flatMap(({ result }) =>
    result && !result.isStruck ? [result] : [],
  );
  const isWaiting = attendance.status === "checkedIn" && !isOnCourt(state, playerId);
  return {
    gamesPlayed: results.length,
    gamesWaited: isWaiting ? gamesWaited : 0,
    lastPlayedAt: results[results.length - 1]?.finishedAt ?? null,
    queueJoinedAt:
      lastTurn?.result?.finishedAt ?? lastTurn?.placement.startedAt ?? attendance.joinedAt,
    turnKey: lastTurn?.id ?? attendance.joinStamp,
  };
}
