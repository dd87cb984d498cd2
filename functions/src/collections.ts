import { createHash } from "node:crypto";
import { getFirestore, type CollectionReference, type Query } from "firebase-admin/firestore";
import type {
  Callables,
  CourtDocument,
  EntitlementDocument,
  LinkFields,
  MatchDocument,
  PlayerDocument,
  SessionDocument,
  SessionPlayerDocument,
} from "@/types/cloud";
import type { PlayerId, SessionId, Timestamp } from "@/types/records";

/** A session that was shared before its first push. */
type SessionStub = LinkFields & { ownerId: string };

/** While `isDeleting` is set, the session cannot be shared or pushed to. */
export type StoredSession = (SessionDocument | SessionStub) & { isDeleting?: true };

/** An entitlement that an administrator wrote has no `purchaseKey`. */
type StoredEntitlement = EntitlementDocument & { purchaseKey?: string };

/** A live link. Its id is its share code, which is never given to another link. */
export interface Link {
  ownerId: string;
  sessionId: SessionId;
  isStopped: boolean;
  /** Null once the link has lapsed and its data has been cleared. */
  sharedUntil: Timestamp | null;
  /** Set together with a null `sharedUntil`, for the TTL policy. */
  deleteAt?: Date;
}

/** A device's request for on-deck pushes. Its id is the hash of its token. */
export interface Watch extends Omit<Callables["setWatch"]["request"], "playerId"> {
  playerId: PlayerId;
  /** The key of the last turn for which the device was alerted. */
  alertedTurn: string | null;
}

/** Binds a subscription to one account. Its id is the hash of the store's purchase id. */
interface PurchaseBinding {
  ownerId: string;
  proof: string;
}

interface Feedback extends Omit<Callables["sendFeedback"]["request"], "id"> {
  ownerId: string | null;
  isPriority: boolean;
  createdAt: Timestamp;
}

export interface RateLimitWindow {
  ownerId: string | null;
  count: number;
  endsAt: Timestamp;
  deleteAt: Date;
}

const getCollection = <T>(path: string) =>
  getFirestore().collection(path) as CollectionReference<T>;

export const getPlayerCollection = () => getCollection<PlayerDocument>("players");
export const getSessionCollection = () => getCollection<StoredSession>("sessions");
export const getSessionPlayerCollection = (id: SessionId) =>
  getCollection<SessionPlayerDocument>(`sessions/${id}/sessionPlayers`);
export const getCourtCollection = (id: SessionId) =>
  getCollection<CourtDocument>(`sessions/${id}/courts`);
export const getMatchCollection = (id: SessionId) =>
  getCollection<MatchDocument>(`sessions/${id}/matches`);
export const getEntitlementCollection = () => getCollection<StoredEntitlement>("entitlements");
export const getPurchaseCollection = () => getCollection<PurchaseBinding>("purchases");
export const getLinkCollection = () => getCollection<Link>("shareCodes");
export const getWatchCollection = (linkId: string) =>
  getCollection<Watch>(`shareCodes/${linkId}/watches`);
export const getFeedbackCollection = () => getCollection<Feedback>("feedback");
export const getRateLimitCollection = () => getCollection<RateLimitWindow>("rateLimits");

export function hasBeenPushed(session: StoredSession): session is SessionDocument {
  return "revision" in session;
}

/** Derives a valid document id from `value`, which may be long or contain slashes. */
export function hashDocumentId(value: string): string {
  return createHash("sha256").update(value).digest("hex");
}

export async function readDocument<T>(
  collection: CollectionReference<T>,
  id: string,
): Promise<T | undefined> {
  return (await collection.doc(id).get()).data();
}

export async function deleteDocuments<T>(query: Query<T>): Promise<void> {
  const { docs } = await query.select().get();
  const writer = getFirestore().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
