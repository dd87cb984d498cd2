import orderBy from "lodash/orderBy";

import { getFinishedMatches } from "@/engine/records/history";
import { getNameKey } from "@/engine/roster/nameKey";
import type { PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { EMPTY_STANDING, getStandings, getWinPercent, type Standing } from "./standings";

const LEADER_COUNT = 3;
const RANKING_FIELDS = ["wins", "winPercent", "pointDifference"] as const;

type ResultsSource = Pick<SessionState, "sessionPlayers" | "pastMatches">;

export interface LeaderboardRow extends Standing {
  playerId: PlayerId;
  name: string;
  winPercent: number | null;
  /** From 1, shared by tied players (1, 1, 3). Null for a player with no result. */
  rank: number | null;
}

export type SortColumn = Exclude<keyof LeaderboardRow, "playerId">;

export interface LeaderboardSort {
  column: SortColumn;
  direction: "asc" | "desc";
}

type Rankable = Pick<LeaderboardRow, "name" | (typeof RANKING_FIELDS)[number]>;

/** Everyone who has a result or is present, in ranking order. */
export function getLeaderboard({ sessionPlayers, pastMatches }: ResultsSource): LeaderboardRow[] {
  const standings = getStandings(getFinishedMatches(pastMatches));
  const rows = Object.values(sessionPlayers)
    .filter(({ id, attendance }) => standings.has(id) || attendance.status !== "checkedOut")
    .map(({ id, name }) => {
      const standing = standings.get(id) ?? EMPTY_STANDING;
      return { playerId: id, name, ...standing, winPercent: getWinPercent(standing) };
    });
  return rankRows(rows);
}

/** Orders by wins, then win %, then point difference. Players with no result come last. */
export function rankRows<T extends Rankable>(rows: T[]): (T & Pick<LeaderboardRow, "rank">)[] {
  const orderedRows = orderBy(
    rows,
    [hasResult, ...RANKING_FIELDS, getNameSortKey],
    ["desc", "desc", "desc", "desc", "asc"],
  );
  let rank = 0;
  return orderedRows.map((row, index) => {
    const previousRow = orderedRows[index - 1];
    const isTied = RANKING_FIELDS.every((field) => row[field] === previousRow?.[field]);
    if (!isTied) rank = index + 1;
    return { ...row, rank: hasResult(row) ? rank : null };
  });
}

/** The top three of `rows`, which must be in ranking order. A leader has at least one win. */
export function getLeaders(rows: LeaderboardRow[]): LeaderboardRow[] {
  return rows.slice(0, LEADER_COUNT).filter((row) => row.wins > 0);
}

/**
 * Equal values keep the order of `rows`. In a numeric column, players with no result stay last in
 * both directions.
 */
export function sortLeaderboard(
  rows: LeaderboardRow[],
  { column, direction }: LeaderboardSort,
): LeaderboardRow[] {
  return column === "name"
    ? orderBy(rows, getNameSortKey, direction)
    : orderBy(rows, [hasResult, column], ["desc", direction]);
}

/** The sort after a tap on `column`: a second tap on the same column reverses it. */
export function getNextSort(sort: LeaderboardSort, column: SortColumn): LeaderboardSort {
  if (column === sort.column) {
    return { column, direction: sort.direction === "asc" ? "desc" : "asc" };
  }
  return { column, direction: column === "rank" || column === "name" ? "asc" : "desc" };
}

function hasResult(row: Rankable): boolean {
  return row.winPercent !== null;
}

function getNameSortKey(row: Rankable): string {
  return getNameKey(row.name);
}
