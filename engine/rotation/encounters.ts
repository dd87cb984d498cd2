import type { PlayerId, Teams } from "@/types/records";

/** What one player has shared with another in this session. */
interface Encounter {
  /** Matches on the same court, as partners or opponents. */
  matchCount: number;
  partnerCount: number;
  /** They were partners in one of this player's own last three matches. */
  isRecentPartner: boolean;
  wasInLastMatch: boolean;
}

interface PlayerHistory {
  id: PlayerId;
  /** The player's own turns, oldest first. */
  matches: readonly Teams[];
}

const RECENT_MATCH_COUNT = 3;

const NO_ENCOUNTER: Encounter = {
  matchCount: 0,
  partnerCount: 0,
  isRecentPartner: false,
  wasInLastMatch: false,
};

const encountersByHistory = new WeakMap<readonly Teams[], Map<PlayerId, Encounter>>();

function buildEncounters({ id, matches }: PlayerHistory): Map<PlayerId, Encounter> {
  const encounters = new Map<PlayerId, Encounter>();
  matches.forEach((match, index) => {
    const laterMatchCount = matches.length - 1 - index;
    for (const team of [match.teamA, match.teamB]) {
      const isOwnTeam = team.includes(id);
      for (const otherId of team) {
        if (otherId === id) continue;
        const previous = encounters.get(otherId) ?? NO_ENCOUNTER;
        encounters.set(otherId, {
          matchCount: previous.matchCount + 1,
          partnerCount: previous.partnerCount + Number(isOwnTeam),
          isRecentPartner:
            previous.isRecentPartner || (isOwnTeam && laterMatchCount < RECENT_MATCH_COUNT),
          wasInLastMatch: laterMatchCount === 0,
        });
      }
    }
  });
  return encounters;
}

export function getEncounter(player: PlayerHistory, other: PlayerHistory): Encounter {
  let encounters = encountersByHistory.get(player.matches);
  if (!encounters) {
    encounters = buildEncounters(player);
    encountersByHistory.set(player.matches, encounters);
  }
  return encounters.get(other.id) ?? NO_ENCOUNTER;
}

/** The number of past matches that included every one of `players`. */
export function countSharedMatches(players: readonly PlayerHistory[]): number {
  const first = players[0];
  if (!first) return 0;
  if (players.some((other) => other !== first && getEncounter(first, other) === NO_ENCOUNTER)) {
    return 0;
  }
  return first.matches.filter(({ teamA, teamB }) =>
    players.every(({ id }) => teamA.includes(id) || teamB.includes(id)),
  ).length;
}
