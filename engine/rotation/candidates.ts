import min from "lodash/min";
import takeRightWhile from "lodash/takeRightWhile";
import { getPlayerMatches } from "@/engine/records/history";
import { getEndStamp, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Gender, Lineup, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { getLevel } from "./level";
import { sortByPriority, type Priority } from "./priority";

/** What a mode's rule looks at. */
export interface Traits {
  level: number;
  gender: Gender;
}

/** A player as the rotation sees them. */
export interface Candidate extends Traits {
  id: PlayerId;
  priority: Priority;
  /** The player's own turns, oldest first. */
  matches: readonly Lineup[];
  /** Whom the player must be teamed with: a locked partner, or their partner for the round. */
  partnerId: PlayerId | null;
  /** Cards that have passed the player over since they joined the queue. */
  skipCount: number;
  /** Checked in, or came back from a break, after play began. */
  isLatecomer: boolean;
}

export type Pair = [Candidate, Candidate];
export type Four = [Candidate, Candidate, Candidate, Candidate];

/** One player, or two partners who are chosen together. */
export type Unit = [Candidate] | Pair;

export const PLAYERS_PER_TEAM = 2;

export function isFour(players: Candidate[]): players is Four {
  return players.length === PLAYERS_PER_MATCH;
}

export function getIds(players: readonly { id: PlayerId }[]): PlayerId[] {
  return players.map((player) => player.id);
}

export function getTraits(playerId: PlayerId, { players, plan }: EngineContext): Traits {
  const profile = players[playerId] ?? DEFAULT_PROFILE;
  return { level: getLevel(profile, plan), gender: profile.gender };
}

function countSkips(state: SessionState, queue: Priority[]): Map<PlayerId, number> {
  const queueStamps = new Map(queue.map(({ id, queueStamp }) => [id, queueStamp]));
  const oldestStamp = min([...queueStamps.values()]);
  const skipCounts = new Map<PlayerId, number>();
  if (oldestStamp === undefined) return skipCounts;
  const endedMatches = takeRightWhile(
    state.pastMatches,
    (match) => getEndStamp(match) > oldestStamp,
  );
  for (const match of [...endedMatches, ...getMatchesOnCourt(state)]) {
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
  const playStartStamp = state.session.stamps.playStartedAt ?? "";
  return queue.map((priority) => {
    const { id, joinStamp } = priority;
    const { level, gender } = getTraits(id, context);
    return {
      id,
      priority,
      level,
      gender,
      matches: getPlayerMatches(state.pastMatches, id),
      partnerId: partners.get(id) ?? null,
      skipCount: skipCounts.get(id) ?? 0,
      isLatecomer: joinStamp > playStartStamp,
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
