import type { Query } from "firebase-admin/firestore";
import pick from "lodash/pick";
import type { LiveSnapshot, SessionDocument } from "@/types/cloud";
import { collections } from "../collections";

// Allow-lists: a field added to a record stays out of the snapshot until it is named here.
const SESSION_FIELDS = [
  "id",
  "name",
  "mode",
  "targetScore",
  "matchMinutes",
  "isLastGames",
  "status",
  "updatedAt",
  "waitingIds",
  "typicalGameMs",
  "upFirstId",
  "upFirstTurns",
] as const;
const PLAYER_FIELDS = ["id", "name", "attendance"] as const;
const COURT_FIELDS = ["id", "label", "order", "status"] as const;
const MATCH_FIELDS = [
  "id",
  "teamA",
  "teamB",
  "selection",
  "fixture",
  "placement",
  "liveScore",
] as const;

async function readFields<T extends object, Field extends keyof T>(
  query: Query<T>,
  fields: readonly Field[],
): Promise<Pick<T, Field>[]> {
  return (await query.get()).docs.map((document) => pick(document.data(), fields));
}

export async function readLiveSnapshot(session: SessionDocument): Promise<LiveSnapshot> {
  const liveMatches = collections.matches(session.id).where("status", "in", ["queued", "onCourt"]);
  const [sessionPlayers, courts, matches] = await Promise.all([
    readFields(collections.sessionPlayers(session.id), PLAYER_FIELDS),
    readFields(collections.courts(session.id), COURT_FIELDS),
    readFields(liveMatches, MATCH_FIELDS),
  ]);
  return { session: pick(session, SESSION_FIELDS), sessionPlayers, courts, matches };
}
