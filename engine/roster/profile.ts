import * as v from "valibot";
import { createNameSchema } from "@/engine/nameSchema";
import type { PlayerProfile } from "@/types/records";

export const MAX_NAME_LENGTH = 30;
export const SKILL_LEVELS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5];
export const MIN_EXTERNAL_RATING = 2;
export const MAX_EXTERNAL_RATING = 8;
export const MAX_EXTERNAL_ID_LENGTH = 30;

export const DEFAULT_PROFILE: Omit<PlayerProfile, "name"> = {
  skill: 3,
  gender: "U",
  externalRating: null,
  externalId: null,
};

const RATING_MESSAGE = "Enter a rating from 2.000 to 8.000";

export const profileSchema = v.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  skill: v.picklist(SKILL_LEVELS, "Choose a skill from 1.0 to 5.5"),
  gender: v.picklist(["M", "F", "U"]),
  externalRating: v.nullable(
    v.pipe(
      v.number(RATING_MESSAGE),
      v.minValue(MIN_EXTERNAL_RATING, RATING_MESSAGE),
      v.maxValue(MAX_EXTERNAL_RATING, RATING_MESSAGE),
    ),
  ),
  externalId: v.nullable(
    v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAX_EXTERNAL_ID_LENGTH, `Use ${MAX_EXTERNAL_ID_LENGTH} characters or fewer`),
    ),
  ),
});
