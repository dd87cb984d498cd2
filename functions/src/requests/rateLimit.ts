import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { getRateLimitCollection, hashDocumentId, type RateLimitWindow } from "../collections";

/** Allows `maxCount` events per subject in a fixed window that starts at the first event. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

type Subject = { ownerId: string } | { network: string };

function getWindowReference(limit: RateLimit, subject: Subject) {
  return getRateLimitCollection().doc(hashDocumentId(JSON.stringify([limit.name, subject])));
}

/** Returns the window in force now, or throws if it is full. */
function requireOpenWindow(limit: RateLimit, stored: RateLimitWindow | undefined) {
  const now = Date.now();
  if (!stored || stored.endsAt <= now) return { count: 0, endsAt: now + limit.windowMs };
  if (stored.count >= limit.maxCount) {
    throw new HttpsError("resource-exhausted", `Rate limit "${limit.name}" exceeded.`);
  }
  return stored;
}

/** Throws `resource-exhausted` if `subject` has reached `limit`. Counts nothing. */
export async function checkRateLimit(limit: RateLimit, subject: Subject): Promise<void> {
  requireOpenWindow(limit, (await getWindowReference(limit, subject).get()).data());
}

/** Counts one event, or throws `resource-exhausted` if `subject` has reached `limit`. */
export async function consumeRateLimit(limit: RateLimit, subject: Subject): Promise<void> {
  const reference = getWindowReference(limit, subject);
  await getFirestore().runTransaction(async (transaction) => {
    const { count, endsAt } = requireOpenWindow(limit, (await transaction.get(reference)).data());
    transaction.set(reference, {
      ownerId: "ownerId" in subject ? subject.ownerId : null,
      count: count + 1,
      endsAt,
      deleteAt: new Date(endsAt),
    });
  });
}
