import { HttpsError } from "firebase-functions/https";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";
import {
  deleteDocuments,
  getEntitlementCollection,
  getFeedbackCollection,
  getLinkCollection,
  getPlayerCollection,
  getPurchaseCollection,
  getRateLimitCollection,
  getSessionCollection,
} from "../collections";
import { stopLink } from "../links/stopSharing";
import { getOrganizerId, type Caller } from "../requests/callers";
import { deleteCloudSession } from "./deleteCloudSession";
import { deleteUserIfExists } from "./users";

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Deletes every document and spectator user that belongs to `uid`. Idempotent. */
export async function deleteAccountData(uid: string): Promise<void> {
  const ownerFilter = ["ownerId", "==", uid] as const;

  // Write access is revoked first, because a second device's token is valid for up to an hour.
  await getEntitlementCollection().doc(uid).delete();
  const links = await getLinkCollection()
    .where(...ownerFilter)
    .get();
  for (const link of links.docs) {
    await stopLink(link.id);
    await link.ref.delete();
  }

  const sessions = await getSessionCollection()
    .where(...ownerFilter)
    .select()
    .get();
  for (const session of sessions.docs) await deleteCloudSession(session.id);

  await Promise.all([
    deleteDocuments(getPlayerCollection().where(...ownerFilter)),
    deleteDocuments(getFeedbackCollection().where(...ownerFilter)),
    deleteDocuments(getPurchaseCollection().where(...ownerFilter)),
    deleteDocuments(getRateLimitCollection().where(...ownerFilter)),
  ]);
}

/** Deletes the caller's data and then the Auth user. Succeeds again if both are already deleted. */
export async function deleteAccount(_request: null, caller: Caller): Promise<null> {
  const uid = getOrganizerId(caller);
  if (!caller.auth || uid === null) {
    throw new HttpsError("unauthenticated", "An organizer's token is required.");
  }
  if (Date.now() - caller.auth.token.auth_time * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new HttpsError("failed-precondition", "Account deletion requires a recent sign-in.");
  }

  await deleteAccountData(uid);
  await deleteUserIfExists(uid);
  return null;
}
