import { isFour, type Candidate } from "./candidates";
import { countSharedMatches, getEncounter } from "./encounters";
import type { ModeRules } from "./modeRules";
import { splitTeams } from "./splitTeams";

export const COSTS = {
  repeatedFour: 300,
  repeatedPartner: 100,
  gap: 60,
  lopsided: 100,
  met: 8,
  metAgain: 3,
  lastMatch: 3,
  partialPartner: 10,
  wait: 30,
  turn: 25,
  rank: 0.5,
  skip: 5,
  skipWait: 20,
  overtake: 2,
  lookForced: 0.8,
  lookFree: 0.1,
  forecast: 5,
  evenGap: 0.5,
  strict: 1,
  timeSkip: 0,
  timeFloor: 1,
};

export function getMatchCost(players: Candidate[], rules: ModeRules): number {
  let cost = 0;
  players.forEach((player, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const encounter = getEncounter(player, players[otherIndex]!);
      if (encounter.matchCount > 0) cost += COSTS.met + COSTS.metAgain * (encounter.matchCount - 1);
      if (encounter.wasInLastMatch) cost += COSTS.lastMatch;
      cost += COSTS.partialPartner * encounter.partnerCount * Number(players.length < 4);
    }
  });
  if (!isFour(players)) return cost;
  const { gap, partnerRepeatCount } = splitTeams(players, rules);
  return (
    cost +
    COSTS.repeatedFour * countSharedMatches(players) +
    COSTS.repeatedPartner * partnerRepeatCount +
    COSTS.gap * gap +
    (gap > 1 ? COSTS.lopsided : 0)
  );
}
