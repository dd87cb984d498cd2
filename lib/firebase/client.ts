import { type FirebaseOptions, initializeApp } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { disableNetwork, enableNetwork, getFirestore } from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";

import type { Callables } from "@/types/cloud";

import type { ConfigureServices, FirebaseClient } from "./types";

/** Allows for a cold start. The SDK's default is 70 s. */
const FUNCTION_TIMEOUT_MS = 15_000;

interface ClientSettings {
  appName: string;
  options: FirebaseOptions;
  persistence: Persistence;
  configure?: ConfigureServices;
}

export function createFirebaseClient(settings: ClientSettings): FirebaseClient {
  const app = initializeApp(settings.options, settings.appName);
  const auth = initializeAuth(app, { persistence: settings.persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  settings.configure?.({ auth, firestore, functions });

  return {
    auth,
    firestore,
    functions,

    async callFunction(name, request, { timeoutMs = FUNCTION_TIMEOUT_MS } = {}) {
      type Response = Callables[typeof name]["response"];
      const call = httpsCallable<unknown, Response>(functions, name, { timeout: timeoutMs });
      return (await call(request)).data;
    },

    // React Native has no `online` event, so the SDK would wait out a backoff of up to 90 s.
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
