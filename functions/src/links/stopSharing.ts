import { getFirestore } from "firebase-admin/firestore";
import { getLinkCollection, getSessionCollection, readDocument } from "../collections";
import { requireOrganizer, type Caller } from "../requests/callers";
import type { RequestOf } from "../requests/defineCallable";
import { deleteSpectatorData, rejectForeignSession, UNSHARED_FIELDS } from "./sharedSession";

/** Revokes a link permanently. Its document stays, so that a visitor learns why it does not open. */
export async function stopLink(linkId: string): Promise<void> {
  const linkReference = getLinkCollection().doc(linkId);
  await getFirestore().runTransaction(async (transaction) => {
    const link = (await transaction.get(linkReference)).data();
    if (!link) return;
    const session = await transaction.get(getSessionCollection().doc(link.sessionId));
    if (session.data()?.linkId === linkId) transaction.update(session.ref, UNSHARED_FIELDS);
    transaction.update(linkReference, { isStopped: true });
  });
  await deleteSpectatorData(linkId);
}

export async function stopSharing(
  { sessionId }: RequestOf<"stopSharing">,
  caller: Caller,
): Promise<null> {
  const uid = await requireOrganizer(caller);
  const session = await readDocument(getSessionCollection(), sessionId);
  rejectForeignSession(session, uid);
  if (session?.linkId) await stopLink(session.linkId);
  return null;
}
