import keyBy from "lodash/keyBy";
import * as v from "valibot";

import {
  courtSchema,
  matchSchema,
  sessionPlayerSchema,
  sessionSchema,
} from "@/engine/records/recordSchemas";
import type { LiveBoard } from "@/types/liveLink";

// These are also the allow-lists of the server's snapshot, so a new field stays out until named here.

export const boardSessionSchema = v.object({
  ...v.pick(sessionSchema, ["id", "name", "mode", "targetScore", "matchMinutes", "isLastGames"])
    .entries,
  status: v.picklist(["active", "ended"]),
  updatedAt: v.pipe(v.number(), v.finite()),
  waitingIds: v.array(v.string()),
  typicalGameMs: v.pipe(v.number(), v.finite(), v.minValue(0)),
  upFirstId: v.nullable(v.string()),
  upFirstTurns: v.record(v.string(), v.string()),
});

export const boardPlayerSchema = v.pick(sessionPlayerSchema, ["id", "name", "attendance"]);

export const boardCourtSchema = v.pick(courtSchema, ["id", "label", "order", "status"]);

export const boardMatchSchema = v.pick(matchSchema, [
  "id",
  "teamA",
  "teamB",
  "selection",
  "fixture",
  "placement",
  "liveScore",
]);

const snapshotSchema = v.object({
  session: boardSessionSchema,
  sessionPlayers: v.array(boardPlayerSchema),
  courts: v.array(boardCourtSchema),
  matches: v.array(boardMatchSchema),
});

/** Throws a `ValiError` if `snapshot` is not a valid `LiveSnapshot`. */
export function parseSnapshot(snapshot: unknown): LiveBoard {
  const { session, sessionPlayers, courts, matches } = v.parse(snapshotSchema, snapshot);
  return {
    session,
    sessionPlayers: keyBy(sessionPlayers, "id"),
    courts: keyBy(courts, "id"),
    liveMatches: keyBy(matches, "id"),
  };
}
