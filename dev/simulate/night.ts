import * as v from "valibot";

import { courtCountSchema, settingsSchema } from "@/engine/session/settings";
import type { PlayerId, Teams } from "@/types/records";

const secondsSchema = v.pipe(v.number(), v.minValue(0));

const playerSchema = v.object({
  id: v.string(),
  skill: v.number(),
  gender: v.optional(v.picklist(["M", "F", "U"]), "U"),
  arrives: v.optional(secondsSchema, 0),
  leaves: v.nullish(secondsSchema, null),
});

/** All times are seconds from the start of the night. */
export const nightSchema = v.object({
  mode: settingsSchema.entries.mode,
  courts: courtCountSchema,
  /** No game starts at or after this time. */
  seconds: secondsSchema,
  players: v.array(playerSchema),
  locks: v.optional(v.array(v.tuple([v.string(), v.string()])), []),
  /** The length of each game, in starting order. */
  gameSeconds: v.array(v.pipe(v.number(), v.gtValue(0))),
});

export type Night = v.InferOutput<typeof nightSchema>;

export interface Game extends Teams {
  start: number;
  end: number;
  /** Whom "Up first" named just before the event that started this game, if it started first. */
  called: PlayerId[];
}
