import * as v from "valibot";

import { getPlayerIds, isRotationCard } from "@/engine/records/match";
import {
  courtSchema,
  matchSchema,
  partnerLockSchema,
  playerSchema,
  sessionPlayerSchema,
  sessionSchema,
} from "@/engine/records/recordSchemas";
import type { SessionChanges } from "@/types/cloud";
import type { Match, Player, Session, Timestamp } from "@/types/records";

import type { SessionRecords } from "./sessionRecords";

/** A session document as the account's session listener reports it. */
export interface SessionListing {
  session: Session;
  revision: number;
  sharedUntil: Timestamp | null;
}

/** Only a card, or a card's tombstone, may have open seats, and a result has a winner. */
function isConsistentMatch(match: Match): boolean {
  const { teamA, teamB, placement, result } = match;
  const playerIds = getPlayerIds(match);
  if (new Set(playerIds).size !== playerIds.length) return false;
  if (teamA.length === 2 && teamB.length === 2) return !result || result.scoreA !== result.scoreB;
  const isCard = isRotationCard(match) || placement.state === "discarded";
  return isCard && teamB.length === 0 && !result;
}

const consistentMatchSchema = v.pipe(matchSchema, v.check(isConsistentMatch));

const listingSchema = v.object({
  ...sessionSchema.entries,
  revision: v.number(),
  sharedUntil: v.nullish(v.number(), null),
});

/** Skips a malformed document, so that it neither replaces local data nor blocks the others. */
function decodeDocuments<T>(schema: v.GenericSchema<unknown, T>, documents: unknown[] = []): T[] {
  return documents.flatMap((document) => {
    const parsed = v.safeParse(schema, Object.assign({}, document, { syncState: "clean" }));
    return parsed.success ? [parsed.output] : [];
  });
}

export function decodePlayers(documents: unknown[]): Player[] {
  return decodeDocuments(playerSchema, documents);
}

export function decodeSessionListings(documents: unknown[]): SessionListing[] {
  return decodeDocuments(listingSchema, documents).map(({ revision, sharedUntil, ...session }) => ({
    session,
    revision,
    sharedUntil,
  }));
}

export function decodeSessionChanges(changes: SessionChanges): SessionRecords {
  return {
    session: decodeDocuments(sessionSchema, [changes.session])[0] ?? null,
    sessionPlayers: decodeDocuments(sessionPlayerSchema, changes.sessionPlayers),
    courts: decodeDocuments(courtSchema, changes.courts),
    partnerLocks: decodeDocuments(partnerLockSchema, changes.partnerLocks),
    matches: decodeDocuments(consistentMatchSchema, changes.matches),
  };
}
