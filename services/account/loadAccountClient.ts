import type { FirebaseConnection } from "@/lib/firebase/types";

/** Loads the Firebase SDK on first use, so an organizer without an account never runs it. */
export async function loadAccountClient(firebase: FirebaseConnection) {
  const [client, { createAccountClient }] = await Promise.all([
    firebase.getOrganizerClient(),
    import("./accountClient"),
  ]);
  return createAccountClient(client);
}
