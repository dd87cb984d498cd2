import type { Selection } from "@/types/records";
import { isFour, type Candidate } from "./candidates";
import { COSTS } from "./costs";
import { countSharedMatches, getEncounter } from "./encounters";
import type { ModeRules } from "./modeRules";
import { getSmallestGap, splitTeams } from "./splitTeams";

interface Assessment {
  /** The cost of the teams and of a repeated four. `getEncounterCost` is counted apart. */
  cost: number;
  /** The first of the mode's constraints that the players miss. */
  unmetConstraint: Selection["reason"] | null;
}

/** Teams are even when their sums differ by less than half a skill step. */
const MAX_EVEN_GAP = 0.25;
const MAX_PLAYABLE_GAP = 1;

function getGapCost(gap: number): number {
  return COSTS.gap * gap + (gap > MAX_PLAYABLE_GAP ? COSTS.lopsided : 0);
}

/** The cost of putting `player` on a court with `others`. */
export function getEncounterCost(player: Candidate, others: Candidate[]): number {
  let cost = 0;
  for (const other of others) {
    const { matchCount, wasInLastMatch } = getEncounter(player, other);
    if (matchCount === 0 || other.id === player.partnerId) continue;
    cost += COSTS.met + COSTS.metAgain * (matchCount - 1);
    if (wasInLastMatch) cost += COSTS.metLastMatch;
  }
  return cost;
}

/** A lower bound on the cost from `assessMatch`, at a fraction of the work. */
export function getLowestMatchCost(players: Candidate[]): number {
  return isFour(players) ? getGapCost(getSmallestGap(players)) : 0;
}

function countFormerPartners(players: Candidate[]): number {
  let count = 0;
  players.forEach((player, index) => {
    for (const other of players.slice(0, index)) count += getEncounter(player, other).partnerCount;
  });
  return count;
}

function hasMissingPartner(players: Candidate[]): boolean {
  return players.some(({ partnerId }) => partnerId && !players.some(({ id }) => id === partnerId));
}

/** Assesses a four as it would be split into teams, or fewer players who would share a court. */
export function assessMatch(players: Candidate[], rules: ModeRules): Assessment {
  if (!isFour(players)) {
    return { cost: COSTS.formerPartners * countFormerPartners(players), unmetConstraint: null };
  }
  const { gap, partnerRepeatCount } = splitTeams(players, rules);
  const repeatCost =
    COSTS.repeatedPartner * partnerRepeatCount + COSTS.repeatedFour * countSharedMatches(players);

  let unmetConstraint: Assessment["unmetConstraint"] = null;
  if (hasMissingPartner(players)) unmetConstraint = "partnerLock";
  else if (rules.getViolationDegree(players) > 0) unmetConstraint = "mode";
  else if (rules.canReorder && repeatCost > 0) unmetConstraint = "variety";
  else if (rules.canReorder && gap > MAX_EVEN_GAP) unmetConstraint = "balance";
  return { cost: repeatCost + getGapCost(gap), unmetConstraint };
}
