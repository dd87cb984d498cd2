export const TIERS = ["low", "mid", "high"] as const;

type Tier = (typeof TIERS)[number];

const MID_TIER_MIN_LEVEL = 3;
const HIGH_TIER_MIN_LEVEL = 4;

/** `level` is a skill or an external rating. */
export function getTier(level: number): Tier {
  if (level >= HIGH_TIER_MIN_LEVEL) return "high";
  return level >= MID_TIER_MIN_LEVEL ? "mid" : "low";
}
