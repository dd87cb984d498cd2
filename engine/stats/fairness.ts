import max from "lodash/max";
import sortBy from "lodash/sortBy";

import { getPlayerMatches } from "@/engine/records/history";
import { getPlayerIds, isFinished } from "@/engine/records/match";
import { getCachedNameKey } from "@/engine/roster/nameKey";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Attendance, Match, PlayerId, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { MINUTE_MS } from "@/utils/time";

export interface FairnessRow {
  playerId: PlayerId;
  /** Matches with a counted result, so it equals the leaderboard's wins plus losses. */
  gameCount: number;
  longestWaitMinutes: number;
  partnerCount: number;
}

export type FairnessMeasure = Exclude<keyof FairnessRow, "playerId">;

/** One interval off court. `from` is null before the player's first match. */
interface Gap {
  from: Timestamp | null;
  to: Timestamp;
}

function countPartners(playerId: PlayerId, matches: Match[]): number {
  const partnerIds = matches
    .flatMap(({ teamA, teamB }) => (teamA.includes(playerId) ? teamA : teamB))
    .filter((id) => id !== playerId);
  return new Set(partnerIds).size;
}

/** `waitingUntil` ends the gap after the last turn. It is null unless the player is waiting. */
function getGaps(turns: Match[], waitingUntil: Timestamp | null): Gap[] {
  const gaps: Gap[] = [];
  let from: Timestamp | null = null;
  for (const { placement, result } of turns) {
    if (placement.startedAt !== null) gaps.push({ from, to: placement.startedAt });
    // A called-off match has no end time.
    from = result?.finishedAt ?? placement.startedAt ?? from;
  }
  if (waitingUntil !== null) gaps.push({ from, to: waitingUntil });
  return gaps;
}

/** The part of `gap` spent in the queue: time before a check-in or before play began is no wait. */
function getWaitMs(gap: Gap, attendance: Attendance, playStartedAt: Timestamp | null): number {
  const joinTimes = [...attendance.earlierJoinTimes, attendance.joinedAt];
  const queuedAt = max([gap.from, ...joinTimes.filter((joinedAt) => joinedAt <= gap.to)]) ?? gap.to;
  return Math.max(0, gap.to - Math.max(queuedAt, playStartedAt ?? queuedAt));
}

/** Everyone who has played or is present, by name. */
export function getFairness(state: SessionState): FairnessRow[] {
  const matchesOnCourt = getMatchesOnCourt(state);
  // A wait in progress is measured to the latest start, so a session left open does not inflate it.
  const latestStart =
    max([...state.pastMatches, ...matchesOnCourt].map((match) => match.placement.startedAt)) ??
    null;
  const players = sortBy(Object.values(state.sessionPlayers), getCachedNameKey);

  return players.flatMap(({ id, attendance }) => {
    const currentTurns = matchesOnCourt.filter((match) => getPlayerIds(match).includes(id));
    const turns = [...getPlayerMatches(state.pastMatches, id), ...currentTurns];
    if (turns.length === 0 && attendance.status === "checkedOut") return [];

    const isWaiting = attendance.status === "checkedIn" && currentTurns.length === 0;
    const waitsMs = getGaps(turns, isWaiting ? latestStart : null).map((gap) =>
      getWaitMs(gap, attendance, state.session.playStartedAt),
    );
    const finishedMatches = turns.filter(isFinished);
    return {
      playerId: id,
      gameCount: finishedMatches.length,
      longestWaitMinutes: Math.round((max(waitsMs) ?? 0) / MINUTE_MS),
      partnerCount: countPartners(id, finishedMatches),
    };
  });
}
