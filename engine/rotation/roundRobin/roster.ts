import { getPlayerIds } from "@/engine/records/match";
import { isCheckedIn } from "@/engine/session/attendance";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { Lineup, Match, PlayerId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import { buildCandidates, type Candidate } from "../candidates";

/** Everyone in the rounds, waiting or playing. A round does not wait for players in a bracket. */
export interface Roster {
  /** In queue order. The `matches` of a player on court end with that match. */
  players: Candidate[];
  /** Enough of the latest matches to include the current round. */
  recentMatches: Match[];
}

/** Appends to each player's `matches` the one of `lineups` that they are in. */
export function appendLineups(players: Candidate[], lineups: Lineup[]): Candidate[] {
  const lineupsByPlayer = new Map<PlayerId, Lineup>();
  for (const lineup of lineups) {
    for (const id of getPlayerIds(lineup)) lineupsByPlayer.set(id, lineup);
  }
  return players.map((player) => {
    const lineup = lineupsByPlayer.get(player.id);
    return lineup ? { ...player, matches: [...player.matches, lineup] } : player;
  });
}

export function buildRoster(
  state: SessionState,
  availableIds: PlayerId[],
  context: EngineContext,
): Roster {
  const matchesOnCourt = getMatchesOnCourt(state).filter((match) => !match.fixture);
  const playingIds = matchesOnCourt.flatMap(getPlayerIds).filter((id) => isCheckedIn(state, id));
  const players = buildCandidates(state, [...availableIds, ...playingIds], context);
  return {
    players: appendLineups(players, matchesOnCourt),
    recentMatches: [...state.pastMatches.slice(-players.length), ...matchesOnCourt],
  };
}
