import * as v from "valibot";
import { createNameSchema } from "@/engine/nameSchema";
import type { Mode } from "@/types/records";

export const MODES: Mode[] = ["smart", "mixed", "skill", "fcfo", "roundRobinIndividual"];
export const TARGET_SCORES = [11, 15, 21];
export const WIN_BY = 2;
export const MAX_SESSION_NAME_LENGTH = 60;
export const MIN_MATCH_MINUTES = 5;
export const MAX_MATCH_MINUTES = 60;
/** The most courts a session can start with. More can be added while it runs. */
export const MAX_INITIAL_COURT_COUNT = 30;

const MINUTES_MESSAGE = `Choose ${MIN_MATCH_MINUTES} to ${MAX_MATCH_MINUTES} minutes`;
const COURT_COUNT_MESSAGE = `Choose 1 to ${MAX_INITIAL_COURT_COUNT} courts`;

function createRangeSchema(min: number, max: number, message: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const settingsSchema = v.object({
  name: createNameSchema(MAX_SESSION_NAME_LENGTH),
  mode: v.picklist(MODES),
  targetScore: v.picklist(TARGET_SCORES, "Play to 11, 15 or 21"),
  matchMinutes: v.nullable(
    createRangeSchema(MIN_MATCH_MINUTES, MAX_MATCH_MINUTES, MINUTES_MESSAGE),
  ),
});

export const courtCountSchema = createRangeSchema(1, MAX_INITIAL_COURT_COUNT, COURT_COUNT_MESSAGE);
