import intersection from "lodash/intersection";
import mapValues from "lodash/mapValues";
import mean from "lodash/mean";
import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";
import { getPlayerIds, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { getTier } from "@/engine/rotation/tiers";
import { getAvailableIds, getMatchesOnCourt, getQueueCards } from "@/engine/session/queue";
import type { QueueSlot } from "@/types/board";
import type { PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";
import { MINUTE_SECONDS } from "./generateNights";
import type { Game, Night } from "./night";
import { playNight } from "./playNight";

type NightPlayer = Night["players"][number];

function getPlayers(night: Night, playerIds: PlayerId[]): NightPlayer[] {
  return night.players.filter((player) => playerIds.includes(player.id));
}

function getCardIds(state: SessionState, slot: QueueSlot): PlayerId[] {
  const card = getQueueCards(state).find((other) => other.slot === slot);
  return card ? getPlayerIds(card.match) : [];
}

function getPercent<T>(items: T[], predicate: (item: T) => boolean): number {
  return (100 * items.filter(predicate).length) / items.length;
}

function getRepeatPercent(groups: PlayerId[][]): number {
  const distinctCount = uniqBy(groups, (ids) => [...ids].sort().join()).length;
  return (100 * (groups.length - distinctCount)) / groups.length;
}

function getTeamGap(night: Night, { teamA, teamB }: Game): number {
  const sumSkills = (team: PlayerId[]) => sumBy(getPlayers(night, team), (player) => player.skill);
  return Math.abs(sumSkills(teamA) - sumSkills(teamB));
}

function isProperGame(night: Night, game: Game): boolean {
  const countDistinct = (ids: PlayerId[], getKey: (player: NightPlayer) => string) =>
    uniqBy(getPlayers(night, ids), getKey).length;
  if (night.mode === "skill") {
    return countDistinct(getPlayerIds(game), (player) => getTier(player.skill)) === 1;
  }
  const isMixed = (team: PlayerId[]) => countDistinct(team, (player) => player.gender) === 2;
  return night.mode !== "mixed" || (isMixed(game.teamA) && isMixed(game.teamB));
}

function measurePlayer(night: Night, games: Game[], player: NightPlayer) {
  const ownGames = games.filter((game) => getPlayerIds(game).includes(player.id));
  const metIds = new Set(ownGames.flatMap(getPlayerIds));
  metIds.delete(player.id);
  let waitStart = player.arrives;
  let longestWait = 0;
  for (const { start, end } of ownGames) {
    longestWait = Math.max(longestWait, start - waitStart);
    waitStart = end;
  }
  return {
    isAllNight: player.arrives === 0 && player.leaves === null,
    gameCount: ownGames.length,
    metCount: metIds.size,
    longestWait: Math.max(longestWait, (player.leaves ?? night.seconds) - waitStart),
  };
}

/** Empty courts that the waiting players are enough to fill. */
function countIdleCourts(night: Night, state: SessionState): number {
  const emptyCount = night.courts - getMatchesOnCourt(state).length;
  return Math.min(emptyCount, Math.floor(getAvailableIds(state).length / PLAYERS_PER_MATCH));
}

/** Plays `night`, and counts what can only be seen on the screen while it runs. */
function observeNight(night: Night) {
  const totals = { forecastCount: 0, correctCount: 0, idleSeconds: 0 };
  let idle = { courtCount: 0, since: 0 };
  const games = playNight(night, ({ before, after, time, startedGames }) => {
    if (startedGames.length === 1) {
      const forecastIds = getCardIds(before, "upNext");
      totals.forecastCount += forecastIds.length;
      totals.correctCount += intersection(forecastIds, getCardIds(after, "upFirst")).length;
    }
    totals.idleSeconds += idle.courtCount * (time - idle.since);
    idle = { courtCount: countIdleCourts(night, after), since: time };
  });
  totals.idleSeconds += idle.courtCount * (night.seconds - idle.since);
  return { games, ...totals };
}

export function measureNight(night: Night) {
  const { games, forecastCount, correctCount, idleSeconds } = observeNight(night);
  const players = night.players.map((player) => measurePlayer(night, games, player));
  const gameCounts = players
    .filter(({ isAllNight }) => isAllNight)
    .map(({ gameCount }) => gameCount);
  return {
    idlePercent: (100 * idleSeconds) / (night.courts * night.seconds),
    properPercent: getPercent(games, (game) => isProperGame(night, game)),
    repeatedFourPercent: getRepeatPercent(games.map(getPlayerIds)),
    repeatedPartnerPercent: getRepeatPercent(games.flatMap((game) => [game.teamA, game.teamB])),
    metCount: meanBy(players, (player) => player.metCount),
    teamGap: meanBy(games, (game) => getTeamGap(night, game)),
    lopsidedPercent: getPercent(games, (game) => getTeamGap(night, game) > 1),
    gameSpread: Math.max(...gameCounts) - Math.min(...gameCounts),
    longestWaitMinutes: Math.max(...players.map((player) => player.longestWait)) / MINUTE_SECONDS,
    /** NaN when too few wait for "Up next" to name anyone. */
    forecastPercent: (100 * correctCount) / forecastCount,
  };
}

export type Figures = ReturnType<typeof measureNight>;

export function averageFigures(nights: Figures[]): Figures {
  return mapValues(nights[0]!, (_, name) =>
    mean(nights.map((figures) => figures[name as keyof Figures]).filter(Number.isFinite)),
  );
}
