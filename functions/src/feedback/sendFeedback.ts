import { MINUTE_MS } from "@/utils/time";
import { isProAccount } from "../billing/isProAccount";
import { getFeedbackCollection, readDocument } from "../collections";
import { findExistingOrganizer, getCallerNetwork, type Caller } from "../requests/callers";
import type { RequestOf, ResponseOf } from "../requests/defineCallable";
import { consumeRateLimit, type RateLimit } from "../requests/rateLimit";

const FEEDBACK_LIMIT: RateLimit = { name: "feedback", maxCount: 10, windowMs: 10 * MINUTE_MS };

/** Stores a message from Help, with or without an account. A repeated `id` is stored once. */
export async function sendFeedback(
  { id, ...content }: RequestOf<"sendFeedback">,
  caller: Caller,
): Promise<ResponseOf<"sendFeedback">> {
  const stored = await readDocument(getFeedbackCollection(), id);
  if (stored) return { isPriority: stored.isPriority };

  const ownerId = await findExistingOrganizer(caller);
  const subject = ownerId === null ? { network: getCallerNetwork(caller) } : { ownerId };
  await consumeRateLimit(FEEDBACK_LIMIT, subject);

  const isPriority = ownerId !== null && (await isProAccount(ownerId));
  await getFeedbackCollection()
    .doc(id)
    .set({ ...content, ownerId, isPriority, createdAt: Date.now() });
  return { isPriority };
}
