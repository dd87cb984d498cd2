import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { getFinishedMatches } from "@/engine/records/history";
import type { Player, PlayerId, Session } from "@/types/records";
import type { SessionState } from "@/types/session";

import { rankRows, type LeaderboardRow } from "./leaderboard";
import { getStandings, getWinPercent, type Standing } from "./standings";

type SessionLabel = Pick<Session, "id" | "name" | "startedAt">;

/** What the records need from one session. It holds no match, so the session can be released. */
export interface SessionStandings {
  session: SessionLabel;
  standings: Map<PlayerId, Standing>;
}

interface SessionResult {
  session: SessionLabel;
  standing: Standing;
}

export interface PlayerRecord extends Omit<LeaderboardRow, "streak"> {
  /** The sessions in which the player has a result, newest first. */
  results: SessionResult[];
}

export function getSessionStandings(state: SessionState): SessionStandings {
  const { id, name, startedAt } = state.session;
  return {
    session: { id, name, startedAt },
    standings: getStandings(getFinishedMatches(state.pastMatches)),
  };
}

/** The record of each of `players` over `sessions`, in ranking order. */
export function getPlayerRecords(
  players: Pick<Player, "id" | "name">[],
  sessions: SessionStandings[],
): PlayerRecord[] {
  const resultsByPlayer = new Map<PlayerId, SessionResult[]>(players.map(({ id }) => [id, []]));
  const newestFirst = orderBy(sessions, ({ session }) => session.startedAt, "desc");
  for (const { session, standings } of newestFirst) {
    standings.forEach((standing, id) => resultsByPlayer.get(id)?.push({ session, standing }));
  }

  const records = players.map(({ id, name }) => {
    const results = resultsByPlayer.get(id) ?? [];
    const wins = sumBy(results, ({ standing }) => standing.wins);
    const losses = sumBy(results, ({ standing }) => standing.losses);
    const pointDifference = sumBy(results, ({ standing }) => standing.pointDifference);
    const winPercent = getWinPercent({ wins, losses });
    return { playerId: id, name, wins, losses, winPercent, pointDifference, results };
  });
  return rankRows(records);
}
