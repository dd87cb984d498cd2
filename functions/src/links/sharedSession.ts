import { HttpsError } from "firebase-functions/https";
import { deleteUserIfExists, getSpectatorUid } from "../account/users";
import { deleteDocuments, getWatchCollection, type StoredSession } from "../collections";

/** A session's link fields while it is not shared. */
export const UNSHARED_FIELDS = { linkId: null, sharedUntil: null };

/** The id of the session's link, unless that link has been stopped or has lapsed. */
export function getOpenLinkId({ linkId, sharedUntil }: StoredSession): string | null {
  return linkId && sharedUntil && sharedUntil > Date.now() ? linkId : null;
}

/** Throws if `session` exists and does not belong to `uid`. */
export function rejectForeignSession(session: StoredSession | undefined, uid: string): void {
  if (session && session.ownerId !== uid) {
    throw new HttpsError("permission-denied", "The session belongs to another account.");
  }
}

/** Deletes a link's push tokens and its spectators' Auth user. */
export async function deleteSpectatorData(linkId: string): Promise<void> {
  await Promise.all([
    deleteDocuments(getWatchCollection(linkId)),
    deleteUserIfExists(getSpectatorUid(linkId)),
  ]);
}
