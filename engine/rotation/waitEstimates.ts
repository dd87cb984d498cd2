import clamp from "lodash/clamp";
import sortBy from "lodash/sortBy";
import times from "lodash/times";

import { getPlayerIds, PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { BoardCourt, BoardMatch } from "@/types/board";
import type { QueueDigest } from "@/types/cloud";
import type { PlayerId, Timestamp } from "@/types/records";
import { formatMinutes, MINUTE_MS } from "@/utils/time";

/** Only what a spectator can read, so every screen shows the same estimates. */
interface WaitSource extends Pick<QueueDigest, "waitingIds" | "typicalGameMs"> {
  courts: BoardCourt[];
  /** Queued and on-court matches. */
  matches: BoardMatch[];
  isLastGames: boolean;
}

export interface WaitEstimate {
  playerId: PlayerId;
  /** From 1. */
  position: number;
  /** Null when no court will take another match. */
  waitMs: number | null;
}

/** The time until each court takes its next match, shortest first. */
function getCourtWaits(source: WaitSource, now: Timestamp): number[] {
  const { courts, matches, typicalGameMs, waitingIds } = source;
  const activeCourts = courts.filter(({ status }) => status === "open" || status === "held");
  const remainingTimes = matches.flatMap(({ placement: { state, courtId, startedAt, endsAt } }) => {
    if (state !== "onCourt" || startedAt === null) return [];
    if (!activeCourts.some((court) => court.id === courtId)) return [];
    const expectedEnd = Math.min(startedAt + typicalGameMs, endsAt ?? Infinity);
    return [clamp(expectedEnd - now, 0, typicalGameMs)];
  });
  if (remainingTimes.length === 0) return [];
  // A court that is empty while four wait is held for the next finish, or for the next round.
  const heldCount =
    waitingIds.length >= PLAYERS_PER_MATCH ? activeCourts.length - remainingTimes.length : 0;
  return sortBy([...remainingTimes, ...times(heldCount, () => Math.min(...remainingTimes))]);
}

/** The index of the match that each waiting player is expected to be in. */
function getMatchIndexes({ waitingIds, matches }: WaitSource): number[] {
  const cards = matches.filter((match) => match.placement.state === "queued");
  let matchIndex = -1;
  let freeSeatCount = 0;
  let previousCard: BoardMatch | undefined;
  return waitingIds.map((playerId) => {
    const card = cards.find((match) => getPlayerIds(match).includes(playerId));
    // A card's open seats go to players who are on court now, not to the next in the list.
    if (freeSeatCount === 0 || card !== previousCard) {
      matchIndex += 1;
      freeSeatCount = PLAYERS_PER_MATCH;
    }
    previousCard = card;
    freeSeatCount -= 1;
    return matchIndex;
  });
}

export function estimateWaits(source: WaitSource, now: Timestamp): WaitEstimate[] {
  const courtWaits = source.isLastGames ? [] : getCourtWaits(source, now);
  const matchIndexes = getMatchIndexes(source);
  return source.waitingIds.map((playerId, index) => {
    const matchIndex = matchIndexes[index]!;
    const courtWaitMs = courtWaits[matchIndex % courtWaits.length];
    const earlierGameCount = Math.floor(matchIndex / courtWaits.length);
    const waitMs =
      courtWaitMs === undefined ? null : courtWaitMs + earlierGameCount * source.typicalGameMs;
    return { playerId, position: index + 1, waitMs };
  });
}

/** Game lengths vary too much for a longer wait to be worth giving to the minute. */
const COARSE_WAIT_MS = 10 * MINUTE_MS;
const COARSE_STEP_MS = 5 * MINUTE_MS;

export function formatWait(waitMs: number | null): string {
  if (waitMs === null) return "";
  if (waitMs < MINUTE_MS) return "Any moment";
  const stepMs = waitMs < COARSE_WAIT_MS ? MINUTE_MS : COARSE_STEP_MS;
  return `About ${formatMinutes(Math.round(waitMs / stepMs) * stepMs)}`;
}
