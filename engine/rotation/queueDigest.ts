import sortBy from "lodash/sortBy";
import union from "lodash/union";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import { getPlayerIds } from "@/engine/records/match";
import { isCheckedIn } from "@/engine/session/attendance";
import { getPlayerIdsOnCourt, getQueueCards } from "@/engine/session/queue";
import type { QueueDigest } from "@/types/cloud";
import type { Match } from "@/types/records";
import type { SessionState } from "@/types/session";
import { MINUTE_MS } from "@/utils/time";

import { getIds } from "./candidates";
import { getQueueStanding, sortByPriority } from "./priority";

/** A game to 11 takes about 14 minutes. Used until the session has results of its own. */
const DEFAULT_MS_PER_POINT = (14 * MINUTE_MS) / 11;

/** A shorter game was entered after the fact; a longer one was left running by mistake. */
const MIN_GAME_MS = 2 * MINUTE_MS;
const MAX_GAME_MS = 75 * MINUTE_MS;

const SAMPLED_MATCH_COUNT = 25;

const getMedianGameMs = memoizeByIdentity((pastMatches: Match[]): number | undefined => {
  const durations = pastMatches
    .slice(-SAMPLED_MATCH_COUNT)
    .map(({ result, placement }) => (result?.finishedAt ?? 0) - (placement.startedAt ?? 0))
    .filter((durationMs) => durationMs >= MIN_GAME_MS && durationMs <= MAX_GAME_MS);
  return sortBy(durations)[Math.floor(durations.length / 2)];
});

function getTypicalGameMs({ session, pastMatches }: SessionState): number {
  const { matchMinutes, targetScore } = session;
  const defaultMs = matchMinutes ? matchMinutes * MINUTE_MS : targetScore * DEFAULT_MS_PER_POINT;
  return Math.round(getMedianGameMs(pastMatches) ?? defaultMs);
}

/** Everyone checked in, in queue order. A score tap changes none of the three cache keys. */
const getCheckedInOrder = memoizeByIdentity((pastMatches: Match[]) =>
  memoizeByIdentity((sessionPlayers: SessionState["sessionPlayers"]) =>
    memoizeByIdentity((partnerLocks: SessionState["partnerLocks"]) => {
      const source = { pastMatches, sessionPlayers, partnerLocks };
      const playerIds = Object.keys(sessionPlayers).filter((id) => isCheckedIn(source, id));
      return getIds(sortByPriority(source, playerIds));
    }),
  ),
);

/** The waiting list is the players on cards, in card order, followed by the rest of the queue. */
export function getQueueDigest(state: SessionState): QueueDigest {
  const cards = getQueueCards(state);
  const upFirst = cards.find((card) => card.slot === "upFirst")?.match;
  const namedIds = cards
    .filter((card) => card.slot !== "blocked")
    .flatMap((card) => getPlayerIds(card.match));
  const queueIds = getCheckedInOrder(state.pastMatches)(state.sessionPlayers)(state.partnerLocks);
  const playingIds = getPlayerIdsOnCourt(state);
  const upFirstIds = upFirst ? getPlayerIds(upFirst) : [];
  return {
    waitingIds: union(namedIds, queueIds).filter((id) => !playingIds.has(id)),
    typicalGameMs: getTypicalGameMs(state),
    upFirstId: upFirst?.id ?? null,
    upFirstTurns: Object.fromEntries(
      upFirstIds.map((id) => [id, getQueueStanding(state, id).turnKey]),
    ),
  };
}
