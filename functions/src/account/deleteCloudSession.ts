import type { SessionId } from "@/types/records";
import { deleteDocuments, getSessionCollection } from "../collections";

/** Deletes a session's cloud copy. The parent is deleted last, so a retry still finds the rest. */
export async function deleteCloudSession(sessionId: SessionId): Promise<void> {
  const reference = getSessionCollection().doc(sessionId);
  await Promise.all((await reference.listCollections()).map(deleteDocuments));
  await reference.delete();
}
