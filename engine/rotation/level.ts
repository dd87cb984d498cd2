import { isFeatureAllowed } from "@/engine/plan/limits";
import type { PlayerProfile } from "@/types/records";
import type { Plan } from "@/types/session";

/** The strength used in matching: the external rating where the plan allows it, else the skill. */
export function getLevel(
  profile: Pick<PlayerProfile, "skill" | "externalRating">,
  plan: Plan,
): number {
  if (!isFeatureAllowed(plan, "externalRatings")) return profile.skill;
  return profile.externalRating ?? profile.skill;
}
