import * as v from "valibot";
import { profileSchema } from "@/engine/roster/profile";
import { MAX_SCORE } from "@/engine/scoring/score";
import { courtLabelSchema } from "@/engine/session/courts";
import { settingsSchema } from "@/engine/session/settings";
import type { Court, Match, PartnerLock, Player, Session, SessionPlayer } from "@/types/records";
import { STAMP_PATTERN } from "./stamp";

type SchemaOf<T> = v.GenericSchema<unknown, T>;

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const timestamp = v.pipe(v.number(), v.finite());
const stamp = v.pipe(v.string(), v.regex(STAMP_PATTERN));
const points = v.pipe(count, v.maxValue(MAX_SCORE));
const scoreEntries = { scoreA: points, scoreB: points };

const syncedEntries = {
  id,
  stamps: v.record(v.string(), stamp),
  syncState: v.picklist(["new", "dirty", "clean"]),
};

export const playerSchema = v.object({
  ...syncedEntries,
  ...profileSchema.entries,
  createdAt: timestamp,
  deletedAt: v.nullable(timestamp),
}) satisfies SchemaOf<Player>;

const bracketSchema = v.object({
  id,
  format: v.picklist(["singleElimination", "roundRobin"]),
  teams: v.pipe(
    v.array(v.object({ playerIds: v.strictTuple([id, id]), isWithdrawn: v.boolean() })),
    v.minLength(2),
  ),
});

export const sessionSchema = v.object({
  ...syncedEntries,
  ...settingsSchema.entries,
  winBy: count,
  shareCode: v.string(),
  startedAt: timestamp,
  playStartedAt: v.nullable(timestamp),
  isLastGames: v.boolean(),
  endedAt: v.nullable(timestamp),
  bracket: v.nullable(bracketSchema),
}) satisfies SchemaOf<Session>;

export const sessionPlayerSchema = v.object({
  ...syncedEntries,
  name: profileSchema.entries.name,
  attendance: v.object({
    status: v.picklist(["checkedIn", "onBreak", "checkedOut"]),
    joinedAt: timestamp,
    joinStamp: stamp,
    joinIndex: count,
    gamesCredit: v.number(),
    earlierJoinTimes: v.array(timestamp),
  }),
}) satisfies SchemaOf<SessionPlayer>;

export const courtSchema = v.object({
  ...syncedEntries,
  label: courtLabelSchema,
  order: count,
  status: v.picklist(["open", "held", "paused", "removed"]),
}) satisfies SchemaOf<Court>;

export const partnerLockSchema = v.object({
  ...syncedEntries,
  playerAId: id,
  playerBId: id,
  deletedAt: v.nullable(timestamp),
}) satisfies SchemaOf<PartnerLock>;

export const matchSchema = v.object({
  ...syncedEntries,
  teamA: v.pipe(v.array(id), v.minLength(1), v.maxLength(3)),
  teamB: v.pipe(v.array(id), v.maxLength(2)),
  selection: v.object({
    reason: v.picklist([
      "queueOrder",
      "variety",
      "balance",
      "mode",
      "partnerLock",
      "round",
      "manual",
    ]),
    fallback: v.nullable(v.picklist(["notMixed", "mergedTiers"])),
    skippedIds: v.array(id),
    round: v.nullable(count),
  }),
  fixture: v.nullable(
    v.object({
      bracketId: id,
      round: count,
      index: count,
      teamIndexes: v.strictTuple([count, count]),
    }),
  ),
  originalId: v.nullable(id),
  placement: v.object({
    state: v.picklist(["queued", "onCourt", "calledOff", "discarded"]),
    courtId: v.nullable(id),
    queuePos: v.nullable(v.number()),
    isReturned: v.boolean(),
    startedAt: v.nullable(timestamp),
    endsAt: v.nullable(timestamp),
    startedByMatchId: v.nullable(id),
  }),
  startCount: count,
  liveScore: v.object(scoreEntries),
  result: v.nullable(
    v.object({
      ...scoreEntries,
      finishedAt: timestamp,
      finishStamp: stamp,
      isStruck: v.boolean(),
      calledIds: v.array(id),
    }),
  ),
}) satisfies SchemaOf<Match>;
