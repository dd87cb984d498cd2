import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import which from "which";
import { createAccount } from "./accounts";
import { resolveDevNetwork } from "./devNetwork";
import { findFirebaseCli, startEmulators } from "./emulators";
import { DEV_DIRECTORY } from "./environment";
import { EXPO_CLI_PATH, LOOPBACK_EXPO_ENV, OFFLINE_EXPO_ENV } from "./expo";
import { createShutdownSignal, runInForeground, runScript, type Service } from "./processes";

function findMissingTool(): string | null {
  if (!findFirebaseCli()) return "The Firebase CLI";
  return which.sync("java", { nothrow: true }) ? null : "Java";
}

/** Returns null if the emulators cannot run on this computer. */
async function startBackend(listenHost: string): Promise<Service | null> {
  const missingTool = findMissingTool();
  if (missingTool) {
    console.log(`${missingTool} is not on PATH, so Fairfour runs in local mode:`);
    console.log("no accounts, sync or live links.");
    return null;
  }
  console.log("Starting the Firebase emulators...");
  return startEmulators(listenHost);
}

async function seedLogins(): Promise<void> {
  // A device stores data per uid, so fixed uids keep it across restarts of the emulators.
  const accounts = [await createAccount("free", "free"), await createAccount("pro", "paid")];
  console.log("\nTest logins:");
  for (const { email, password } of accounts) console.log(`  ${email}  password: ${password}`);
}

// Every argument, such as --lan, --port or --ios, is also passed to `expo start`.
runScript(async () => {
  const args = process.argv.slice(2);
  const { values } = parseArgs({
    args,
    strict: false,
    options: { port: { type: "string", short: "p", default: "8081" } },
  });
  const isLan = values.lan === true;
  const { listenHost, appHost } = resolveDevNetwork({
    isLan,
    preferredHost: process.env.REACT_NATIVE_PACKAGER_HOSTNAME,
    interfaces: networkInterfaces(),
  });

  const signal = createShutdownSignal();
  const backend = await startBackend(listenHost);
  try {
    if (signal.aborted) return;
    if (backend) await seedLogins();
    console.log(`\nOpen http://${appHost}:${values.port} in a browser. Ctrl-C stops everything.\n`);

    const expoArgs = [
      EXPO_CLI_PATH,
      "start",
      DEV_DIRECTORY,
      ...args,
      ...(isLan ? [] : ["--localhost"]),
    ];
    const env = {
      ...process.env,
      ...(isLan ? OFFLINE_EXPO_ENV : LOOPBACK_EXPO_ENV),
      // Bundles `import()` targets at the start, so none needs Metro once the device is offline.
      EXPO_NO_METRO_LAZY: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: appHost,
      EXPO_PUBLIC_EMULATOR_HOST: backend ? appHost : "",
    };
    const exitCode = await runInForeground(process.execPath, expoArgs, { signal, env });
    return signal.aborted ? 0 : exitCode;
  } finally {
    await backend?.stop();
  }
});
