import { RuleError } from "@/engine/RuleError";
import type { PaidFeature, Plan } from "@/types/session";

export const FREE_PLAYER_LIMIT = 20;
export const FREE_COURT_LIMIT = 2;

const REFUSAL_MESSAGES: Record<PaidFeature, string> = {
  extraPlayers: `The free plan holds ${FREE_PLAYER_LIMIT} players at a time.`,
  extraCourts: `The free plan runs ${FREE_COURT_LIMIT} courts.`,
  timedMatches: "Timed matches are part of Pro.",
  fullScreen: "The full-screen view is part of Pro.",
  partnerLocks: "Partner locks are part of Pro.",
  brackets: "Bracket tools are part of Pro.",
  externalRatings: "External ratings are part of Pro.",
  export: "Exports are part of Pro.",
  shareHistory: "Sharing match history is part of Pro.",
  fullHistory: "Full session history is part of Pro.",
  cloudSync: "Cloud sync is part of Pro.",
  prioritySupport: "Priority support is part of Pro.",
};

const PLAN_FEATURES: Record<Plan, string[]> = { free: [], pro: Object.keys(REFUSAL_MESSAGES) };

export function isFeatureAllowed(plan: Plan, feature: PaidFeature): boolean {
  return PLAN_FEATURES[plan].includes(feature);
}

export function getRefusalMessage(feature: PaidFeature): string {
  return REFUSAL_MESSAGES[feature];
}

export function assertFeatureAllowed(plan: Plan, feature: PaidFeature): void {
  if (!isFeatureAllowed(plan, feature)) {
    throw new RuleError("paidFeature", getRefusalMessage(feature), feature);
  }
}

export function getPlayerLimit(plan: Plan): number {
  return isFeatureAllowed(plan, "extraPlayers") ? Infinity : FREE_PLAYER_LIMIT;
}

export function getCourtLimit(plan: Plan): number {
  return isFeatureAllowed(plan, "extraCourts") ? Infinity : FREE_COURT_LIMIT;
}
