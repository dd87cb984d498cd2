import config from "@/test/firebase.json";

/** The `demo-` prefix tells Firebase that no real project exists behind the emulators. */
export const EMULATOR_PROJECT_ID = "demo-fairfour";

/** Options for the client SDK. The emulators accept any API key. */
export const EMULATOR_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: "emulator" };

export const EMULATOR_PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};
