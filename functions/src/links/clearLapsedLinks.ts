import { getFirestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { DAY_MS } from "@/utils/time";
import { deleteCloudSession } from "../account/deleteCloudSession";
import {
  getEntitlementCollection,
  getLinkCollection,
  getSessionCollection,
  type Link,
} from "../collections";
import { deleteSpectatorData, getOpenLinkId, UNSHARED_FIELDS } from "./sharedSession";

/** Each share adds at most one link, so clearing two per share drains any backlog. */
const BATCH_SIZE = 2;

/** How long a cleared link's code stays reserved and is reported as stopped or lapsed. */
const RETENTION_MS = 30 * DAY_MS;

/** Unshares the link's session, and returns whether its cloud copy is now locked for deletion. */
function releaseSession({ ownerId, sessionId }: Link): Promise<boolean> {
  const sessionReference = getSessionCollection().doc(sessionId);
  return getFirestore().runTransaction(async (transaction) => {
    const session = (await transaction.get(sessionReference)).data();
    if (session?.ownerId !== ownerId || getOpenLinkId(session) !== null) return false;

    // Only a purchase or an administrator creates an entitlement, and it outlives its expiry.
    const hasEverBeenPro = (await transaction.get(getEntitlementCollection().doc(ownerId))).exists;
    const update = hasEverBeenPro ? UNSHARED_FIELDS : { ...UNSHARED_FIELDS, isDeleting: true };
    transaction.update(sessionReference, update);
    return !hasEverBeenPro;
  });
}

async function clearLink(link: QueryDocumentSnapshot<Link>): Promise<void> {
  await deleteSpectatorData(link.id);
  if (await releaseSession(link.data())) await deleteCloudSession(link.data().sessionId);
  // Written last, so an interrupted run is resumed. The precondition protects a renewed link.
  await link.ref.update(
    { sharedUntil: null, deleteAt: new Date(Date.now() + RETENTION_MS) },
    { lastUpdateTime: link.updateTime },
  );
}

/** Clears the oldest lapsed links of any owner. A failure is logged and left for the next call. */
export async function clearLapsedLinks(): Promise<void> {
  try {
    const lapsedLinks = getLinkCollection().where("sharedUntil", "<=", Date.now());
    const { docs } = await lapsedLinks.limit(BATCH_SIZE).get();
    await Promise.all(docs.map(clearLink));
  } catch (error) {
    logger.warn("Clearing lapsed links failed", error);
  }
}
