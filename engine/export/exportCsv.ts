import dayjs from "dayjs";

import { getFinishedMatches } from "@/engine/records/history";
import { getPlayerIds, getWinningSide } from "@/engine/records/match";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { findMatchCourt } from "@/engine/session/courts";
import type { Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { getPlayerName } from "@/utils/playerNames";

import { formatCsv } from "./formatCsv";

// Without it, Excel reads the file in the system's legacy encoding and garbles accents.
const BYTE_ORDER_MARK = "\uFEFF";

const HEADER = [
  "Session",
  "Match",
  "Court",
  "Started",
  "Finished",
  "Team A player 1",
  "Team A player 2",
  "Team B player 1",
  "Team B player 2",
  "Score A",
  "Score B",
  "Winner",
];

function formatLocalTime(timestamp: Timestamp | null): string | null {
  return timestamp === null ? null : dayjs(timestamp).format("YYYY-MM-DD HH:mm");
}

/** One row for each match whose result counts, oldest first. */
export function exportCsv({ session, sessionPlayers, courts, pastMatches }: SessionState): string {
  const names = getDisplayNames(sessionPlayers);
  const rows = getFinishedMatches(pastMatches).map((match, index) => [
    session.name,
    index + 1,
    findMatchCourt(courts, match)?.label ?? null,
    formatLocalTime(match.placement.startedAt),
    formatLocalTime(match.result.finishedAt),
    ...getPlayerIds(match).map((playerId) => getPlayerName(names, playerId).text),
    match.result.scoreA,
    match.result.scoreB,
    getWinningSide(match.result),
  ]);
  return BYTE_ORDER_MARK + formatCsv(HEADER, rows);
}
