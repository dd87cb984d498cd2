import path from "node:path";
import mapValues from "lodash/mapValues";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorProject";
import config from "@/test/firebase.json";
import { LOOPBACK_HOST, ROOT_DIRECTORY } from "./environment";

/** Directs the Admin SDK and the rules test library to the emulators. */
export const EMULATOR_CLIENT_ENV = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  // Stops Google's auth library from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: "none",
};

/**
 * Adapts test/firebase.json for a CLI that runs in `workingDirectory` and listens on `host`.
 * The CLI has no host option, and rejects a relative rules path outside its own directory.
 */
export function createEmulatorConfig(workingDirectory: string, host: string) {
  const resolvePath = (relativePath: string) => path.resolve(ROOT_DIRECTORY, "test", relativePath);
  return {
    firestore: { rules: resolvePath(config.firestore.rules) },
    functions: {
      ...config.functions,
      source: path.relative(workingDirectory, resolvePath(config.functions.source)),
    },
    emulators: {
      ...mapValues(config.emulators, (emulator) => ({ ...emulator, host })),
      ui: { enabled: false },
      // The rules tests use a project of their own, so that their writes fire no triggers.
      singleProjectMode: false,
    },
  };
}
