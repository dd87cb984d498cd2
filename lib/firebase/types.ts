import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";

import type { Callables } from "@/types/cloud";

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Runs synchronously after the services are created, before they send any request. */
export type ConfigureServices = (services: FirebaseServices) => void;

export interface FirebaseClient extends FirebaseServices {
  callFunction<Name extends keyof Callables>(
    name: Name,
    request: Callables[Name]["request"],
    options?: { timeoutMs?: number },
  ): Promise<Callables[Name]["response"]>;
  /** Restarts Firestore's connection. Call it when the network or the foreground returns. */
  reconnect(): Promise<void>;
}

/** Each getter loads the SDK on its first call, and then returns the same client. */
export interface FirebaseConnection {
  /** Stores its sign-in on the device. */
  getOrganizerClient(): Promise<FirebaseClient>;
  /** A second app with an in-memory sign-in, so watching never signs the organizer out. */
  getSpectatorClient(): Promise<FirebaseClient>;
}
