import type { Mode, Selection } from "@/types/records";

import type { Candidate } from "./candidates";
import { getTier, TIERS } from "./tiers";

/** What distinguishes one mode from another. The search in `choosePlayers` is the same for all. */
export interface ModeRules {
  /** Whether variety and balance may change who plays. */
  canReorder: boolean;
  /** Players of one category can stand in for each other without breaking the mode's rule. */
  getCategory: (player: Candidate) => string;
  /** How many players of each category, from the front of the queue, are considered for a card. */
  shortlistSize: number;
  /** How far one to four `players` are from a proper match; 0 if they can be part of one. */
  getMisfit: (players: Candidate[]) => number;
  isProperTeam: (first: Candidate, second: Candidate) => boolean;
  /** The note on a card whose misfit is above 0. */
  fallback: Selection["fallback"];
}

const SEATS_PER_GENDER = 2;

function getGenderMisfit(players: Candidate[]): number {
  const counts = { M: 0, F: 0, U: 0 };
  for (const { gender } of players) counts[gender] += 1;
  return Number(counts.U > 0 || counts.M > SEATS_PER_GENDER || counts.F > SEATS_PER_GENDER);
}

/** 1 when two adjacent tiers are merged, and 2 when all three are. */
function getTierSpan(players: Candidate[]): number {
  const levels = players.map((player) => player.level);
  return TIERS.indexOf(getTier(Math.max(...levels))) - TIERS.indexOf(getTier(Math.min(...levels)));
}

const SMART_RULES: ModeRules = {
  canReorder: true,
  getCategory: () => "all",
  shortlistSize: 12,
  getMisfit: () => 0,
  isProperTeam: () => true,
  fallback: null,
};

export const MODE_RULES: Record<Mode, ModeRules> = {
  smart: SMART_RULES,
  mixed: {
    ...SMART_RULES,
    getCategory: (player) => player.gender,
    shortlistSize: 6,
    getMisfit: getGenderMisfit,
    isProperTeam: (first, second) => first.gender !== second.gender,
    fallback: "notMixed",
  },
  skill: {
    ...SMART_RULES,
    getCategory: (player) => getTier(player.level),
    shortlistSize: 6,
    getMisfit: getTierSpan,
    fallback: "mergedTiers",
  },
  fcfo: { ...SMART_RULES, canReorder: false },
  // The round fixes the partners beforehand, which leaves only the opponents to choose.
  roundRobinIndividual: SMART_RULES,
};
