import type { Query } from "firebase-admin/firestore";
import pick from "lodash/pick";
import * as v from "valibot";
import {
  boardCourtSchema,
  boardMatchSchema,
  boardPlayerSchema,
  boardSessionSchema,
} from "@/engine/link/boardSchemas";
import type { LiveSnapshot, SessionDocument } from "@/types/cloud";
import { getCourtCollection, getMatchCollection, getSessionPlayerCollection } from "../collections";

const SESSION_FIELDS = v.keyof(boardSessionSchema).options;
const PLAYER_FIELDS = v.keyof(boardPlayerSchema).options;
const COURT_FIELDS = v.keyof(boardCourtSchema).options;
const MATCH_FIELDS = v.keyof(boardMatchSchema).options;

async function readFields<T extends object, Field extends keyof T>(
  query: Query<T>,
  fields: readonly Field[],
): Promise<Pick<T, Field>[]> {
  return (await query.get()).docs.map((document) => pick(document.data(), fields));
}

export async function readLiveSnapshot(session: SessionDocument): Promise<LiveSnapshot> {
  const liveMatches = getMatchCollection(session.id).where("status", "in", ["queued", "onCourt"]);
  const [sessionPlayers, courts, matches] = await Promise.all([
    readFields(getSessionPlayerCollection(session.id), PLAYER_FIELDS),
    readFields(getCourtCollection(session.id), COURT_FIELDS),
    readFields(liveMatches, MATCH_FIELDS),
  ]);
  return { session: pick(session, SESSION_FIELDS), sessionPlayers, courts, matches };
}
