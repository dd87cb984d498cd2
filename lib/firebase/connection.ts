import type { FirebaseOptions } from "firebase/app";

import type { ConfigureServices, FirebaseClient, FirebaseConnection } from "./types";

/** Caches a successful load only: on the web, fetching the SDK fails while offline. */
function cacheClient(load: () => Promise<FirebaseClient>): () => Promise<FirebaseClient> {
  let client: Promise<FirebaseClient> | undefined;
  return () =>
    (client ??= load().catch((error: unknown) => {
      client = undefined;
      throw error;
    }));
}

/** `loadConfigure` is asynchronous so that its own SDK imports can stay out of the main bundle. */
export function createFirebaseConnection(
  options: FirebaseOptions,
  loadConfigure?: () => Promise<ConfigureServices>,
): FirebaseConnection {
  const createGetter = (appName: "organizer" | "spectator") =>
    cacheClient(async () => {
      const [{ createFirebaseClient, inMemoryPersistence, storedPersistence }, configure] =
        await Promise.all([import("./sdk"), loadConfigure?.()]);
      const persistence = appName === "organizer" ? storedPersistence : inMemoryPersistence;
      return createFirebaseClient({ appName, options, persistence, configure });
    });

  return {
    getOrganizerClient: createGetter("organizer"),
    getSpectatorClient: createGetter("spectator"),
  };
}
