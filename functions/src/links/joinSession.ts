import { getAuth } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { getSpectatorUid } from "../account/users";
import { isProAccount } from "../billing/isProAccount";
import {
  getLinkCollection,
  getSessionCollection,
  hasBeenPushed,
  readDocument,
  type Link,
} from "../collections";
import {
  getCallerNetwork,
  getSpectatorClaims,
  type Caller,
  type SpectatorClaims,
} from "../requests/callers";
import type { RequestOf, ResponseOf } from "../requests/defineCallable";
import { checkRateLimit, consumeRateLimit, type RateLimit } from "../requests/rateLimit";
import { readLiveSnapshot } from "./liveSnapshot";
import { getOpenLinkId } from "./sharedSession";

const TOKEN_DURATION_MS = 2 * HOUR_MS;

// Only unknown codes count, because a whole club joins from one Wi-Fi address.
const MISS_LIMIT: RateLimit = { name: "unknownCode", maxCount: 20, windowMs: 10 * MINUTE_MS };

async function requireLink(linkId: string, caller: Caller): Promise<Link> {
  const subject = { network: getCallerNetwork(caller) };
  const link = await readDocument(getLinkCollection(), linkId);
  if (!link) {
    await consumeRateLimit(MISS_LIMIT, subject);
    throw new HttpsError("not-found", `Share code ${linkId} is unknown.`);
  }
  // At the limit a correct guess is refused too, but a spectator who renews a token is not guessing.
  if (getSpectatorClaims(caller)?.linkId !== linkId) await checkRateLimit(MISS_LIMIT, subject);
  return link;
}

/** Exchanges a share code for a read-only snapshot and a token that can read only that session. */
export async function joinSession(
  { shareCode: linkId }: RequestOf<"joinSession">,
  caller: Caller,
): Promise<ResponseOf<"joinSession">> {
  const { ownerId, sessionId, isStopped } = await requireLink(linkId, caller);
  const [session, isOwnerPro] = await Promise.all([
    readDocument(getSessionCollection(), sessionId),
    isProAccount(ownerId),
  ]);
  if (!session || getOpenLinkId(session) !== linkId) {
    const reason = isStopped ? "stopped" : "lapsed";
    throw new HttpsError("failed-precondition", `Link ${linkId} is ${reason}.`, { reason });
  }
  if (!hasBeenPushed(session)) {
    throw new HttpsError("unavailable", "The session has no data yet.", { reason: "notPushed" });
  }

  // A custom-token sign-in never expires, so the rules compare this claim with the request time.
  const expiresAt = Date.now() + TOKEN_DURATION_MS;
  const claims: SpectatorClaims = { sessionId, linkId, expiresAt, isOwnerPro };
  const [snapshot, token] = await Promise.all([
    readLiveSnapshot(session),
    getAuth().createCustomToken(getSpectatorUid(linkId), claims),
  ]);
  return { snapshot, token, expiresAt, isOwnerPro };
}
