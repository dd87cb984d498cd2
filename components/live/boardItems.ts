import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";

import {
  getFrontEntries,
  getRemainingEntries,
  type QueueEntry,
} from "@/components/queue/queueEntries";
import { getPlayerIds, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { estimateWaits, type WaitEstimate } from "@/engine/rotation/waitEstimates";
import { isHoldWaiting } from "@/engine/session/courtHolds";
import { getUsableCourts, getVisibleCourts } from "@/engine/session/courts";
import { getAvailableIds, getMatchesByCourtId, getQueueCards } from "@/engine/session/queue";
import type { Court, Match, MatchId, PlayerId, Timestamp } from "@/types/records";
import type { Plan, SessionState } from "@/types/session";
import { formatCount } from "@/utils/formatCount";

export interface CourtEntry {
  court: Court;
  matchId: MatchId | undefined;
  isOverPlanLimit: boolean;
  /** Who leaves after this game, or why an open court is empty. */
  note: string | undefined;
}

export type BoardItem = { key: string } & (
  | { type: "courts"; entries: CourtEntry[]; columnCount: number }
  | ({ type: "card" } & QueueEntry)
  | { type: "heading"; text: string }
  | { type: "waiting"; estimate: WaitEstimate }
  | { type: "break"; playerId: PlayerId }
);

/** Open courts fill in order, and `index` is this one's position among them. */
function explainOpenCourt(state: SessionState, index: number): string {
  if (state.session.isLastGames) return "No more matches start";
  if (isHoldWaiting(state)) return "Waiting for the next court to finish";
  const missingCount = (index + 1) * PLAYERS_PER_MATCH - getAvailableIds(state).length;
  if (missingCount > 0) return `Needs ${formatCount(missingCount, "more player")}`;
  return state.session.mode === "roundRobinIndividual"
    ? "Waiting for the round to finish"
    : "Waiting for players";
}

function describeLeavers(state: SessionState, match: Match): string | undefined {
  const sentences = getPlayerIds(match).flatMap((playerId) => {
    const player = state.sessionPlayers[playerId];
    if (!player || player.attendance.status === "checkedIn") return [];
    const action = player.attendance.status === "onBreak" ? "takes a break" : "leaves";
    return [`${player.name} ${action} after this game.`];
  });
  return sentences.join(" ") || undefined;
}

export function getCourtItems(state: SessionState, plan: Plan, columnCount: number): BoardItem[] {
  const matchesByCourt = getMatchesByCourtId(state);
  const usableCourts = getUsableCourts(state.courts, plan);
  const openCourts = usableCourts.filter(
    ({ id, status }) => status === "open" && !matchesByCourt[id],
  );
  const entries = getVisibleCourts(state.courts).map((court): CourtEntry => {
    const match = matchesByCourt[court.id];
    const isOverPlanLimit = !usableCourts.includes(court);
    const openIndex = openCourts.indexOf(court);
    const emptyNote = openIndex === -1 ? undefined : explainOpenCourt(state, openIndex);
    return {
      court,
      matchId: match?.id,
      isOverPlanLimit,
      note: match ? describeLeavers(state, match) : emptyNote,
    };
  });
  return chunk(entries, columnCount).map((rowEntries, index) => ({
    type: "courts",
    key: `courts/${index}`,
    entries: rowEntries,
    columnCount,
  }));
}

/** Splits the queue into the entries that stay in view and the rest. */
export function getQueueEntries(state: SessionState): Record<"pinned" | "others", QueueEntry[]> {
  const cards = getQueueCards(state);
  // During last games no card will fill an empty slot.
  const frontEntries = getFrontEntries(cards).filter(
    ({ card }) => card || !state.session.isLastGames,
  );
  const returnedEntry = getRemainingEntries(cards, frontEntries).find(
    ({ slot, card }) => slot === "blocked" && card?.match.placement.isReturned,
  );
  const pinned = returnedEntry ? [returnedEntry, ...frontEntries] : frontEntries;
  return { pinned, others: getRemainingEntries(cards, pinned) };
}

export function getCardItems(entries: QueueEntry[]): BoardItem[] {
  return entries.map((entry, index) => ({ type: "card", key: `card/${index}`, ...entry }));
}

export function createSection(title: string, items: BoardItem[]): BoardItem[] {
  return items.length === 0 ? [] : [{ type: "heading", key: title, text: title }, ...items];
}

/** The waiting list, followed by the players on a break. */
export function getPlayerItems(state: SessionState, plan: Plan, now: Timestamp): BoardItem[] {
  const waitSource = {
    ...getQueueDigest(state),
    courts: getUsableCourts(state.courts, plan),
    matches: Object.values(state.liveMatches),
    isLastGames: state.session.isLastGames,
  };
  const waitingItems = estimateWaits(waitSource, now).map((estimate): BoardItem => ({
    type: "waiting",
    key: `waiting/${estimate.position}`,
    estimate,
  }));
  const playersOnBreak = Object.values(state.sessionPlayers).filter(
    ({ attendance }) => attendance.status === "onBreak",
  );
  const breakItems = sortBy(playersOnBreak, "name").map(({ id }): BoardItem => ({
    type: "break",
    key: `break/${id}`,
    playerId: id,
  }));
  return [
    ...createSection("Waiting list", waitingItems),
    ...createSection("On a break", breakItems),
  ];
}
