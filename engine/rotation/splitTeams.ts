import type { Candidate, Four, Pair } from "./candidates";
import { getEncounter } from "./encounters";
import type { ModeRules } from "./modeRules";

interface Split {
  teamA: Pair;
  teamB: Pair;
  /** The difference between the teams' summed levels. */
  gap: number;
  /** Earlier matches as partners, summed over both teams. A locked pair counts none. */
  partnerRepeatCount: number;
}

/** How much `gap` may rise to avoid a partner from a player's last three matches. */
const RECENT_PARTNER_GAP_ALLOWANCE = 0.5;

/** Ratings have three decimals. Rounding to them keeps floating-point error out of comparisons. */
function roundLevel(level: number): number {
  return Math.round(level * 1000) / 1000;
}

function isFixedTeam(first: Candidate, second: Candidate): boolean {
  return first.partnerId === second.id;
}

function countPartnerRepeats(first: Candidate, second: Candidate): number {
  return isFixedTeam(first, second) ? 0 : getEncounter(first, second).partnerCount;
}

function getGap(a: Candidate, b: Candidate, c: Candidate, d: Candidate): number {
  return roundLevel(Math.abs(a.level + b.level - c.level - d.level));
}

/** A cheap lower bound on the `gap` that `splitTeams` returns. */
export function getSmallestGap([a, b, c, d]: Four): number {
  return Math.min(getGap(a, b, c, d), getGap(a, c, b, d), getGap(a, d, b, c));
}

function createSplit(a: Candidate, b: Candidate, c: Candidate, d: Candidate): Split {
  return {
    teamA: [a, b],
    teamB: [c, d],
    gap: getGap(a, b, c, d),
    partnerRepeatCount: countPartnerRepeats(a, b) + countPartnerRepeats(c, d),
  };
}

function countTeams({ teamA, teamB }: Split, predicate: (...team: Pair) => boolean): number {
  return Number(predicate(teamA[0], teamA[1])) + Number(predicate(teamB[0], teamB[1]));
}

function isRecentTeam(first: Candidate, second: Candidate): boolean {
  return getEncounter(first, second).isRecentPartner || getEncounter(second, first).isRecentPartner;
}

function wasJustCalledOff({ teamA, teamB }: Split): boolean {
  const match = teamA[0].priority.lastTurn;
  if (!match || match.result) return false;
  return [teamA, teamB].every((team) =>
    [match.teamA, match.teamB].some((ids) => team.every(({ id }) => ids.includes(id))),
  );
}

/** Keeps the splits whose value is within `tolerance` of the lowest. */
function keepLowest(splits: Split[], getValue: (split: Split) => number, tolerance = 0): Split[] {
  if (splits.length === 1) return splits;
  const values = splits.map(getValue);
  const limit = roundLevel(Math.min(...values) + tolerance);
  return splits.filter((_, index) => values[index]! <= limit);
}

/** Picks one of the three ways to split `players`. Each step only breaks the ties of the last. */
export function splitTeams(players: Four, rules: ModeRules): Split {
  const [a, b, c, d] = players;
  let splits = [createSplit(a, b, c, d), createSplit(a, c, b, d), createSplit(a, d, b, c)];
  splits = keepLowest(splits, (split) => -countTeams(split, isFixedTeam));
  if (rules.getViolationDegree(players) === 0) {
    splits = keepLowest(splits, (split) => -countTeams(split, rules.isProperTeam));
  }
  splits = keepLowest(splits, (split) => Number(wasJustCalledOff(split)));
  splits = keepLowest(splits, (split) => split.gap, RECENT_PARTNER_GAP_ALLOWANCE);
  splits = keepLowest(splits, (split) => countTeams(split, isRecentTeam));
  splits = keepLowest(splits, (split) => split.gap);
  splits = keepLowest(splits, (split) => split.partnerRepeatCount);
  return splits[0]!;
}
