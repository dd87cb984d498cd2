import { getFinishedMatches } from "@/engine/records/history";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { describeResult } from "@/engine/stats/describeResult";
import { formatPointDifference, formatWinLoss, formatWinPercent } from "@/engine/stats/formatStats";
import { getLeaderboard, type LeaderboardRow } from "@/engine/stats/leaderboard";
import { describeSession } from "@/engine/stats/overview";
import type { SessionState } from "@/types/session";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

function formatStandingLine(row: LeaderboardRow, names: PlayerNames): string {
  const name = getPlayerName(names, row.playerId).text;
  const details = [formatWinPercent(row.winPercent), formatPointDifference(row.pointDifference)];
  return `${row.rank}. ${name} ${formatWinLoss(row)} (${details.join(", ")})`;
}

/** The standings and every result as a chat message. Chat fonts are proportional, so no columns. */
export function getTextSummary(state: SessionState): string {
  const names = getDisplayNames(state.sessionPlayers);
  const rankedRows = getLeaderboard(state).filter((row) => row.rank !== null);
  const matches = getFinishedMatches(state.pastMatches);
  const sections = [
    [state.session.name, describeSession(state)],
    ["Leaderboard", ...rankedRows.map((row) => formatStandingLine(row, names))],
    ["Matches", ...matches.map((match, index) => `${index + 1}. ${describeResult(match, names)}`)],
    ["Played with Fairfour"],
  ];
  return sections.map((lines) => lines.join("\n")).join("\n\n");
}
