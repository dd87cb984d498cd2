import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { Timestamp } from "@/types/records";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { isProAccount } from "../billing/isProAccount";
import { getLinkCollection, getSessionCollection } from "../collections";
import { requireOrganizer, type Caller } from "../requests/callers";
import type { RequestOf, ResponseOf } from "../requests/defineCallable";
import { consumeRateLimit, type RateLimit } from "../requests/rateLimit";
import { clearLapsedLinks } from "./clearLapsedLinks";
import { rejectForeignSession } from "./sharedSession";
import { stopLink } from "./stopSharing";

type ShareRequest = RequestOf<"shareSession">;

const LINK_DURATION_MS = 12 * HOUR_MS;

// `already-exists` reveals that a code is in use, so unlimited calls would allow guessing codes.
const SHARE_LIMIT: RateLimit = { name: "share", maxCount: 20, windowMs: 10 * MINUTE_MS };

/** Reserves the code and marks the session as shared, creating a stub if it has not been pushed. */
function openLink(ownerId: string, { sessionId, shareCode }: ShareRequest): Promise<Timestamp> {
  const sessionReference = getSessionCollection().doc(sessionId);
  const linkReference = getLinkCollection().doc(shareCode);

  return getFirestore().runTransaction(async (transaction) => {
    const link = (await transaction.get(linkReference)).data();
    const session = (await transaction.get(sessionReference)).data();
    rejectForeignSession(session, ownerId);
    if (session?.isDeleting) {
      throw new HttpsError("unavailable", "The session's previous cloud copy is being deleted.");
    }
    if (link && (link.isStopped || link.ownerId !== ownerId || link.sessionId !== sessionId)) {
      throw new HttpsError("already-exists", `Share code ${shareCode} is not available.`);
    }

    const sharedUntil = Date.now() + LINK_DURATION_MS;
    transaction.set(linkReference, { ownerId, sessionId, sharedUntil, isStopped: false });
    transaction.set(sessionReference, { ownerId, sharedUntil, linkId: shareCode }, { merge: true });
    return sharedUntil;
  });
}

/** A session has one link, and so has a free account. */
async function stopReplacedLinks(ownerId: string, request: ShareRequest): Promise<void> {
  const [isPro, links] = await Promise.all([
    isProAccount(ownerId),
    getLinkCollection().where("ownerId", "==", ownerId).where("sharedUntil", ">", Date.now()).get(),
  ]);
  const replacedLinks = links.docs.filter((link) => {
    const { isStopped, sessionId } = link.data();
    if (isStopped || link.id === request.shareCode) return false;
    return !isPro || sessionId === request.sessionId;
  });
  await Promise.all(replacedLinks.map((link) => stopLink(link.id)));
}

/** Opens a session's live link, or renews it when called again with the same code. */
export async function shareSession(
  request: ShareRequest,
  caller: Caller,
): Promise<ResponseOf<"shareSession">> {
  const ownerId = await requireOrganizer(caller);
  await consumeRateLimit(SHARE_LIMIT, { ownerId });
  try {
    const sharedUntil = await openLink(ownerId, request);
    await stopReplacedLinks(ownerId, request);
    return { sharedUntil };
  } finally {
    // Also runs after a refusal, to resume the interrupted deletion that may have caused it.
    await clearLapsedLinks();
  }
}
