import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import which from "which";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorProject";
import { bundleFunctions } from "@/functions/scripts/bundleFunctions";
import { createEmulatorConfig } from "./emulatorConfig";
import { CACHE_DIRECTORY, DEV_DIRECTORY, LOOPBACK_HOST } from "./environment";
import { spawnBuffered, stopProcess, type Service } from "./processes";

const WORKING_DIRECTORY = path.join(CACHE_DIRECTORY, "emulators");
const READY_MESSAGE = "All emulators ready";
const FUNCTIONS_LOADED_MESSAGE = "Loaded functions definitions";

/** Keeps the Firebase CLI and the functions that it runs off the network. */
const OFFLINE_CLI_ENV = {
  METADATA_SERVER_DETECTION: "none",
  // Without it, function discovery listens on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  // A separate config store also hides the developer's Firebase login from the emulators.
  XDG_CONFIG_HOME: WORKING_DIRECTORY,
};

/** After the default 10 s, a busy computer would start the emulators with no functions. */
const DISCOVERY_ENV = { FUNCTIONS_DISCOVERY_TIMEOUT: "120" };

export function findFirebaseCli(): string | null {
  return which.sync("firebase", { nothrow: true });
}

/** Sends a CORS preflight to one of this project's functions, which has no side effect. */
async function areEmulatorsRunning(): Promise<boolean> {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
  const url = `${origin}/${EMULATOR_PROJECT_ID}/us-central1/checkEntitlement`;
  return fetch(url, { method: "OPTIONS" }).then(
    (response) => response.status !== 404,
    () => false,
  );
}

async function writeWorkingFile(relativePath: string, content: object): Promise<void> {
  const filePath = path.join(WORKING_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(content, null, 2));
}

/** Starts the Auth, Firestore and Functions emulators. Their logs are in .cache/emulators. */
export async function startEmulators(host: string): Promise<Service> {
  const cliPath = findFirebaseCli();
  if (!cliPath) throw new Error("The Firebase CLI (`firebase`) is not on PATH. See the README.");

  await bundleFunctions(path.join(DEV_DIRECTORY, "functions"), "index.ts");
  await writeWorkingFile("firebase.json", createEmulatorConfig(WORKING_DIRECTORY, host));
  // A recent fetch time stops the CLI from downloading its message of the day.
  await writeWorkingFile("configstore/firebase-tools.json", { motd: { fetched: Date.now() } });

  const { child, getOutput } = spawnBuffered(
    cliPath,
    ["emulators:start", "--project", EMULATOR_PROJECT_ID, "--only", "auth,firestore,functions"],
    // Detached from the terminal's Ctrl-C: after a second SIGINT the CLI leaves Firestore running.
    {
      cwd: WORKING_DIRECTORY,
      env: { ...process.env, ...OFFLINE_CLI_ENV, ...DISCOVERY_ENV },
      detached: true,
    },
  );
  const stop = () => stopProcess(child);
  process.once("exit", stop);

  await new Promise<void>((resolve, reject) => {
    child.stdout.on("data", function checkReady() {
      if (!getOutput().includes(READY_MESSAGE)) return;
      child.stdout.off("data", checkReady);
      resolve();
    });
    child.once("error", reject);
    child.once("close", () => reject(new Error(`The emulators did not start:\n${getOutput()}`)));
  });
  // The CLI reports that it is ready even if the functions failed to load.
  if (!getOutput().includes(FUNCTIONS_LOADED_MESSAGE)) {
    await stop();
    throw new Error(`The functions did not load:\n${getOutput()}`);
  }
  return { stop };
}

/** Starts the emulators on loopback, or reuses running ones, which `stop` then leaves running. */
export async function ensureEmulators(): Promise<Service> {
  return (await areEmulatorsRunning()) ? { stop: async () => {} } : startEmulators(LOOPBACK_HOST);
}
