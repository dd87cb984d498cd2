import { getPlayerMatches } from "@/engine/records/history";
import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Gender, Lineup, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import { getLevel } from "./level";
import { sortByPriority, type Priority } from "./priority";

/** A player as the rotation sees them. */
export interface Candidate {
  id: PlayerId;
  priority: Priority;
  level: number;
  gender: Gender;
  /** The player's own turns, oldest first. */
  matches: readonly Lineup[];
  /** Whom the player must be teamed with: a locked partner, or their partner for the round. */
  partnerId: PlayerId | null;
  /** Cards that have passed the player over since they joined the queue. */
  skipCount: number;
}

export type Pair = [Candidate, Candidate];
export type Four = [Candidate, Candidate, Candidate, Candidate];

/** One player, or two partners who are chosen together. */
export type Unit = [Candidate] | Pair;

export function isFour(players: Candidate[]): players is Four {
  return players.length === PLAYERS_PER_MATCH;
}

export function getIds(players: readonly { id: PlayerId }[]): PlayerId[] {
  return players.map((player) => player.id);
}

function countSkips(state: SessionState, queue: Priority[]): Map<PlayerId, number> {
  const queueStamps = new Map(queue.map(({ id, queueStamp }) => [id, queueStamp]));
  const longestWait = queue[0]?.gamesWaited ?? 0;
  const recentMatches = state.pastMatches.slice(state.pastMatches.length - longestWait);
  const skipCounts = new Map<PlayerId, number>();
  for (const match of [...recentMatches, ...getMatchesOnCourt(state)]) {
    for (const id of match.selection.skippedIds) {
      const queueStamp = queueStamps.get(id);
      // A match that started before `queueStamp` passed the player over in an earlier wait.
      if (queueStamp && (match.stamps.placement ?? "") >= queueStamp) {
        skipCounts.set(id, (skipCounts.get(id) ?? 0) + 1);
      }
    }
  }
  return skipCounts;
}

/** Describes `playerIds` for the rotation, in queue order. */
export function buildCandidates(
  state: SessionState,
  playerIds: PlayerId[],
  context: EngineContext,
): Candidate[] {
  const queue = sortByPriority(state, playerIds);
  const partners = getActivePartners(state);
  const skipCounts = countSkips(state, queue);
  return queue.map((priority) => {
    const { id } = priority;
    const profile = context.players[id] ?? DEFAULT_PROFILE;
    return {
      id,
      priority,
      level: getLevel(profile, context.plan),
      gender: profile.gender,
      matches: getPlayerMatches(state.pastMatches, id),
      partnerId: partners.get(id) ?? null,
      skipCount: skipCounts.get(id) ?? 0,
    };
  });
}

/** Groups `players` in order. A player whose partner is not among them is left out. */
export function groupIntoUnits(players: Candidate[]): Unit[] {
  const unpaired = new Map<PlayerId, Candidate>();
  const units: Unit[] = [];
  for (const player of players) {
    const partner = player.partnerId && unpaired.get(player.partnerId);
    if (partner) units.push([partner, player]);
    else if (player.partnerId) unpaired.set(player.id, player);
    else units.push([player]);
  }
  return units;
}
