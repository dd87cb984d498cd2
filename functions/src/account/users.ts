import { FirebaseAuthError, getAuth } from "firebase-admin/auth";

const SPECTATOR_UID_PREFIX = "spectator-";

/** All spectators of a link share one Auth user, which is deleted with the link. */
export function getSpectatorUid(linkId: string): string {
  return `${SPECTATOR_UID_PREFIX}${linkId}`;
}

export function isSpectatorUid(uid: string): boolean {
  return uid.startsWith(SPECTATOR_UID_PREFIX);
}

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
  throw error;
}

export async function doesUserExist(uid: string): Promise<boolean> {
  return (await getAuth().getUser(uid).catch(ignoreMissingUser)) !== null;
}

export async function deleteUserIfExists(uid: string): Promise<void> {
  await getAuth().deleteUser(uid).catch(ignoreMissingUser);
}
