import difference from "lodash/difference";
import min from "lodash/min";
import minBy from "lodash/minBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import type { PlayerId } from "@/types/records";

import { getIds, groupIntoUnits, PLAYERS_PER_TEAM, type Candidate, type Pair } from "../candidates";
import { removeByes } from "./byes";
import { createPairCost, matchPartners } from "./matchPartners";
import type { Roster } from "./roster";
import { getScheduledPairs } from "./schedule";

interface RoundRequest {
  courtCount: number;
  /** The players whom "Up first" names. They get no bye. */
  requiredIds: PlayerId[];
  /** Pairs the required players among themselves, so that they fit on one card. */
  shouldGroupRequired: boolean;
}

/** The matches of a round that are still to be scheduled, as teams. */
interface RoundPlan {
  round: number;
  pairs: Pair[];
}

/** A cycle of more games a court than this takes over four hours, so no session completes it. */
const MAX_SCHEDULED_GAMES_PER_COURT = 20;

/** Bounds the search. Players further back are paired when a later card is built. */
const MAX_SEARCHED_PLAYER_COUNT = 32;

function getLastRound(player: Candidate): number {
  return player.matches[player.matches.length - 1]?.selection.round ?? 0;
}

/** The latest round while four of its players are still to be scheduled, and otherwise the next. */
function findOpenRound(players: Candidate[], requiredIds: PlayerId[]) {
  const round = Math.max(1, ...players.map(getLastRound));
  const units = groupIntoUnits(players.filter((player) => getLastRound(player) < round));
  const remainingIds = getIds(units.flat());
  const isOpen =
    remainingIds.length >= PLAYERS_PER_MATCH &&
    requiredIds.every((id) => remainingIds.includes(id));
  return isOpen ? { round, units } : { round: round + 1, units: groupIntoUnits(players) };
}

/**
 * A fixed schedule is the only way to finish a cycle without a repeat, but it can make a player wait
 * for a partner far behind in the queue. A large group with a queue is therefore given none.
 */
function getSchedule({ players }: Roster, round: number, courtCount: number): Pair[] {
  const cycleGameCount = (players.length * (players.length - 1)) / PLAYERS_PER_MATCH;
  const hasQueue = Math.floor(players.length / PLAYERS_PER_MATCH) > courtCount;
  if (hasQueue && cycleGameCount > MAX_SCHEDULED_GAMES_PER_COURT * courtCount) return [];
  // Check-in order, unlike queue order, is the same in every round.
  const singles = sortBy(
    players.filter((player) => !player.partnerId),
    ({ priority }) => priority.joinStamp,
    ({ priority }) => priority.joinIndex,
  );
  return getScheduledPairs(singles, players.length % PLAYERS_PER_MATCH, round);
}

/** The required players among `singles`, with the next in the queue if their number is odd. */
function getRequiredGroup(singles: Candidate[], requiredIds: PlayerId[]): Candidate[] {
  const [required, others] = partition(singles, ({ id }) => requiredIds.includes(id));
  return [...required, ...others.slice(0, required.length % PLAYERS_PER_TEAM)];
}

/**
 * Plans the rest of the current round from the matches alone, so Undo and sync need no stored
 * schedule. The fixed schedule applies while it fits the roster; after that a search takes over.
 */
export function planRound(roster: Roster, request: RoundRequest): RoundPlan {
  const { courtCount, requiredIds, shouldGroupRequired } = request;
  const { round, units } = findOpenRound(roster.players, requiredIds);
  const schedule = getSchedule(roster, round, courtCount);
  const roundMatches = roster.recentMatches.filter((match) => match.selection.round === round);
  const roundStartStamp = min(roundMatches.map((match) => match.stamps.placement));
  const getPairCost = createPairCost(roster.players.filter((player) => !player.partnerId));

  function pairSingles(singles: Candidate[]): Pair[] {
    const scheduledPairs = schedule.filter(
      (pair) => pair.every((player) => singles.includes(player)) && getPairCost(...pair) === 0,
    );
    if (scheduledPairs.flat().length === singles.length) return scheduledPairs;
    return matchPartners(singles.slice(0, MAX_SEARCHED_PLAYER_COUNT), getPairCost);
  }

  function pairPlayers(isPreferredBye: (player: Candidate) => boolean) {
    const playingUnits = removeByes(units, { round, roundStartStamp, requiredIds, isPreferredBye });
    const singles = playingUnits.filter((unit) => unit.length === 1).flat();
    const grouped = shouldGroupRequired ? getRequiredGroup(singles, requiredIds) : [];
    const pairs = [...pairSingles(grouped), ...pairSingles(difference(singles, grouped))];
    return {
      pairs: [...playingUnits.filter((unit) => unit.length === 2), ...pairs],
      repeatedPairs: pairs.filter((pair) => getPairCost(...pair) > 0),
    };
  }

  const scheduledPlayers = new Set(schedule.flat());
  const pairing = pairPlayers((player) => !scheduledPlayers.has(player));
  // Where byes are tied, giving one to either player of a repeated pair may avoid the repeat.
  const alternatives = (pairing.repeatedPairs[0] ?? []).map((repeater) =>
    pairPlayers((player) => player === repeater),
  );
  const { pairs } = minBy([pairing, ...alternatives], (other) => other.repeatedPairs.length)!;
  return { round, pairs };
}
