import type { PlayerProfile } from "@/types/records";

/** Formats a player's details, as in "3.5 · F · DUPR 3.612". */
export function formatProfile({ skill, gender, externalRating }: PlayerProfile): string {
  return [
    skill.toFixed(1),
    gender !== "U" && gender,
    externalRating !== null && `DUPR ${externalRating.toFixed(3)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
