import { getFinishedMatches } from "@/engine/records/history";
import { getPlayerIds } from "@/engine/records/match";
import type { SessionState } from "@/types/session";
import { formatDate } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

type OverviewSource = Pick<SessionState, "session" | "pastMatches">;

interface SessionOverview {
  /** Players with at least one counted result. */
  playerCount: number;
  matchCount: number;
  /** From the start of play to the latest result, however much later the session was ended. */
  playTimeMs: number;
}

export function getSessionOverview({ session, pastMatches }: OverviewSource): SessionOverview {
  const matches = getFinishedMatches(pastMatches);
  const startedAt = session.playStartedAt ?? session.startedAt;
  const finishedAt = matches.at(-1)?.result.finishedAt ?? startedAt;
  return {
    playerCount: new Set(matches.flatMap(getPlayerIds)).size,
    matchCount: matches.length,
    playTimeMs: Math.max(0, finishedAt - startedAt),
  };
}

/** Returns "Thu, Jan 7, 2027 · 12 players · 18 matches". */
export function describeSession(source: OverviewSource): string {
  const { playerCount, matchCount } = getSessionOverview(source);
  return [
    formatDate(source.session.startedAt),
    formatCount(playerCount, "player"),
    formatCount(matchCount, "match", "matches"),
  ].join(" · ");
}
