import { HttpsError } from "firebase-functions/https";
import {
  getSessionCollection,
  getSessionPlayerCollection,
  getWatchCollection,
  hasBeenPushed,
  hashDocumentId,
  readDocument,
} from "../collections";
import { getOpenLinkId } from "../links/sharedSession";
import { getSpectatorClaims, type Caller } from "../requests/callers";
import type { RequestOf } from "../requests/defineCallable";

const MAX_WATCHES_PER_LINK = 500;

/** Returns the session that the caller's spectator token can read, as the rules decide it. */
async function requireWatchedSession(caller: Caller) {
  const claims = getSpectatorClaims(caller);
  if (claims && claims.expiresAt > Date.now()) {
    const session = await readDocument(getSessionCollection(), claims.sessionId);
    if (session && hasBeenPushed(session) && getOpenLinkId(session) === claims.linkId) {
      return { session, linkId: claims.linkId };
    }
  }
  throw new HttpsError("permission-denied", "A current spectator token is required.");
}

async function checkWatchCapacity(linkId: string): Promise<void> {
  const { count } = (await getWatchCollection(linkId).count().get()).data();
  if (count >= MAX_WATCHES_PER_LINK) {
    throw new HttpsError("resource-exhausted", `Link ${linkId} already has ${count} watches.`);
  }
}

/** Stores, changes or removes the player for whom a device gets on-deck pushes. */
export async function setWatch(
  { playerId, pushToken, platform }: RequestOf<"setWatch">,
  caller: Caller,
): Promise<null> {
  const { session, linkId } = await requireWatchedSession(caller);
  const reference = getWatchCollection(linkId).doc(hashDocumentId(pushToken));
  if (playerId === null) {
    await reference.delete();
    return null;
  }

  if (!(await readDocument(getSessionPlayerCollection(session.id), playerId))) {
    throw new HttpsError("not-found", `Player ${playerId} is not in the session.`);
  }
  const previous = (await reference.get()).data();
  if (previous?.playerId === playerId) return null;
  if (!previous) await checkWatchCapacity(linkId);

  // The app is in the foreground now, so it gives the alert for a turn that has already begun.
  const alertedTurn = session.upFirstTurns[playerId] ?? null;
  await reference.set({ playerId, pushToken, platform, alertedTurn });
  return null;
}
