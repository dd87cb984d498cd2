import { randomUUID } from "node:crypto";
import { inMemoryPersistence } from "firebase/auth";
import { createEmulatorConnector } from "@/dev/connectEmulators";
import { EMULATOR_OPTIONS } from "@/dev/emulatorProject";
import { LOOPBACK_HOST } from "@/dev/scripts/environment";
import { createFirebaseClient } from "@/lib/firebase/client";
import type { FirebaseClient, FirebaseConnection } from "@/lib/firebase/types";

/** A client of the emulators on a new Firebase app, so that one process can model many devices. */
export function createEmulatorClient(): FirebaseClient {
  return createFirebaseClient({
    appName: randomUUID(),
    options: EMULATOR_OPTIONS,
    persistence: inMemoryPersistence,
    configure: createEmulatorConnector(LOOPBACK_HOST),
  });
}

export function createConnectionFromClient(client: FirebaseClient): FirebaseConnection {
  return { getOrganizerClient: async () => client, getSpectatorClient: async () => client };
}
