import dayjs from "dayjs";
import partition from "lodash/partition";
import uniq from "lodash/uniq";

import { getFinishedMatches } from "@/engine/records/history";
import { getPlayerIds } from "@/engine/records/match";
import type { FinishedMatch, Match, Player, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { formatCsv } from "./formatCsv";

export type DuprScoreType = "SIDEOUT" | "RALLY";

type SavedPlayers = Record<PlayerId, Player>;

interface DuprGame {
  match: FinishedMatch;
  matchNumber: number;
  /** The match's players who have no DUPR id. */
  unidentifiedIds: PlayerId[];
}

export interface DuprCoverage {
  includedGames: DuprGame[];
  omittedGames: DuprGame[];
  unidentifiedIds: PlayerId[];
}

const DOUBLES_MATCH_TYPE = "D";
const PLAYER_COLUMNS = ["A1", "A2", "B1", "B2"].flatMap((seat) => [
  `player${seat}`,
  `player${seat}DuprId`,
  `player${seat}ExternalId`,
]);
// A match here is a single game, so these columns stay blank.
const LATER_GAME_COLUMNS = [2, 3, 4, 5].flatMap((game) => [`teamAGame${game}`, `teamBGame${game}`]);
const HEADER = [
  "matchType",
  "event",
  "date",
  ...PLAYER_COLUMNS,
  "teamAGame1",
  "teamBGame1",
  ...LATER_GAME_COLUMNS,
  "location",
  "scoreType",
];

/** Splits the counted matches by whether all four players have a DUPR id (`externalId`). */
export function getDuprCoverage(pastMatches: Match[], players: SavedPlayers): DuprCoverage {
  const games = getFinishedMatches(pastMatches).map((match, index) => ({
    match,
    matchNumber: index + 1,
    unidentifiedIds: getPlayerIds(match).filter((playerId) => !players[playerId]?.externalId),
  }));
  const [includedGames, omittedGames] = partition(
    games,
    (game) => game.unidentifiedIds.length === 0,
  );
  const unidentifiedIds = uniq(omittedGames.flatMap((game) => game.unidentifiedIds));
  return { includedGames, omittedGames, unidentifiedIds };
}

/** DUPR's match import file. It has no byte order mark, which would change the first header. */
export function exportDupr(
  { session, sessionPlayers, pastMatches }: SessionState,
  players: SavedPlayers,
  scoreType: DuprScoreType,
): string {
  const rows = getDuprCoverage(pastMatches, players).includedGames.map(({ match }) => [
    DOUBLES_MATCH_TYPE,
    session.name,
    dayjs(match.result.finishedAt).format("YYYY-MM-DD"),
    ...getPlayerIds(match).flatMap((playerId) => [
      sessionPlayers[playerId]?.name ?? null,
      players[playerId]?.externalId ?? null,
      null,
    ]),
    match.result.scoreA,
    match.result.scoreB,
    ...LATER_GAME_COLUMNS.map(() => null),
    null,
    scoreType,
  ]);
  return formatCsv(HEADER, rows);
}
