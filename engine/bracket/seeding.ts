import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { getLevel } from "@/engine/rotation/level";
import { isCheckedIn } from "@/engine/session/attendance";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getLeaderboard } from "@/engine/stats/leaderboard";
import type { PlayerId, Team } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

export interface SeedingOptions {
  /** With `checkedIn`, locked pairs stay together and everyone else is paired evenly. */
  entrants: "checkedIn" | "lockedPairs";
  seedBy: "rating" | "standings";
}

export interface SeededTeams {
  /** Top seed first. */
  teams: Team[];
  /** With an odd count, the player who checked in last. */
  unpairedId: PlayerId | null;
}

/** Pairs the strongest with the weakest, the second strongest with the second weakest, and so on. */
function pairEvenly(rankedIds: PlayerId[]): Team[] {
  const strongest = rankedIds[0];
  const weakest = rankedIds.at(-1);
  if (strongest === undefined || weakest === undefined) return [];
  return [[strongest, weakest], ...pairEvenly(rankedIds.slice(1, -1))];
}

export function seedTeams(
  state: SessionState,
  { entrants, seedBy }: SeedingOptions,
  { players, plan }: Pick<EngineContext, "players" | "plan">,
): SeededTeams {
  const getPlayerLevel = (playerId: PlayerId) =>
    getLevel(players[playerId] ?? DEFAULT_PROFILE, plan);
  const partners = getActivePartners(state);
  const lockedTeams = [...partners].filter(([playerId, partnerId]) => playerId < partnerId);
  const singles = Object.values(state.sessionPlayers).filter(
    ({ id }) => entrants === "checkedIn" && isCheckedIn(state, id) && !partners.has(id),
  );
  const singleIds = orderBy(singles, [
    (player) => player.attendance.joinStamp,
    (player) => player.attendance.joinIndex,
  ]).map((player) => player.id);
  const unpairedId = singleIds.length % 2 === 1 ? (singleIds.pop() ?? null) : null;

  const teamsByRating = orderBy(
    [...lockedTeams, ...pairEvenly(orderBy(singleIds, getPlayerLevel, "desc"))],
    (team) => sumBy(team, getPlayerLevel),
    "desc",
  );
  if (seedBy === "rating") return { teams: teamsByRating, unpairedId };

  const rows = new Map(getLeaderboard(state).map((row) => [row.playerId, row]));
  const criteria = (["wins", "winPercent", "pointDifference"] as const).map(
    (field) => (team: Team) => sumBy(team, (playerId) => rows.get(playerId)?.[field] ?? 0),
  );
  return { teams: orderBy(teamsByRating, criteria, ["desc", "desc", "desc"]), unpairedId };
}
