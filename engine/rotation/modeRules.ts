import type { Mode, Selection } from "@/types/records";
import type { Traits } from "./candidates";
import { getTier, TIERS } from "./tiers";

/** What distinguishes one mode from another. The search in `choosePlayers` is the same for all. */
export interface ModeRules {
  /** Whether variety and balance may change who plays. */
  canReorder: boolean;
  /** How far one to four `players` are from a proper match; 0 if they can be part of one. */
  getViolationDegree: (players: Traits[]) => number;
  isProperTeam: (first: Traits, second: Traits) => boolean;
  /** The note on a card whose violation degree is above 0. */
  fallback: Selection["fallback"];
  /** A player whom this many cards have passed over plays next, even if that breaks the mode. */
  skipLimit: number;
  /** How many may come from behind the top four, if that is the only way to a proper match. */
  maxDeeperCount: number;
  /** Multiplies the cost of extra turns. A rule on who plays whom skews them, so it is higher. */
  turnWeight: number;
  /** Players of one category can replace each other without changing the violation degree. */
  getCategory: (player: Traits) => string;
  /** A proper match takes four of one category, so a small category depends on who is on court. */
  needsOneCategory: boolean;
  /** How many of each category, from the front of the queue, are considered for a card. */
  shortlistSize: number;
}

/** How many may come from behind the top four for variety, balance or a lock. */
export const USUAL_MAX_DEEPER_COUNT = 2;

const SEATS_PER_GENDER = 2;

function getGenderMisfit(players: Traits[]): number {
  const counts = { M: 0, F: 0, U: 0 };
  for (const { gender } of players) counts[gender] += 1;
  return Number(counts.U > 0 || counts.M > SEATS_PER_GENDER || counts.F > SEATS_PER_GENDER);
}

/** 1 when two adjacent tiers are merged, and 2 when all three are. */
function getTierSpan(players: Traits[]): number {
  const tierIndexes = players.map((player) => TIERS.indexOf(getTier(player.level)));
  return Math.max(...tierIndexes) - Math.min(...tierIndexes);
}

const SMART_RULES: ModeRules = {
  canReorder: true,
  getViolationDegree: () => 0,
  isProperTeam: () => true,
  fallback: null,
  skipLimit: 1,
  maxDeeperCount: USUAL_MAX_DEEPER_COUNT,
  turnWeight: 1,
  getCategory: () => "all",
  needsOneCategory: false,
  // The players of four courts. With 20, simulated nights were no better.
  shortlistSize: 16,
};

export const MODE_RULES: Record<Mode, ModeRules> = {
  smart: SMART_RULES,
  mixed: {
    ...SMART_RULES,
    getViolationDegree: getGenderMisfit,
    isProperTeam: (first, second) => first.gender !== second.gender,
    fallback: "notMixed",
    turnWeight: 2,
    getCategory: (player) => player.gender,
    shortlistSize: 6,
  },
  skill: {
    ...SMART_RULES,
    getViolationDegree: getTierSpan,
    fallback: "mergedTiers",
    skipLimit: 2,
    maxDeeperCount: 3,
    turnWeight: 2,
    getCategory: (player) => getTier(player.level),
    needsOneCategory: true,
    shortlistSize: 6,
  },
  fcfo: { ...SMART_RULES, canReorder: false },
  // The round fixes the partners beforehand, which leaves only the opponents to choose.
  roundRobinIndividual: SMART_RULES,
};
