import { spawnBuffered, waitForExit } from "./processes";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Keeps the Expo CLI from contacting Expo's servers. */
export const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Also disables Bonjour and DHCP broadcasts, and with them the CLI's QR code and key commands. */
export const LOOPBACK_EXPO_ENV = { ...OFFLINE_EXPO_ENV, EXPO_UNSTABLE_HEADLESS: "1" };

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  args: string[];
  env?: Record<string, string>;
}

/** Makes a release build with `expo export`. A failure's message holds the bundler's output. */
export async function exportApp(options: ExportOptions): Promise<void> {
  const { child, getOutput } = spawnBuffered(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--output-dir", options.outputDirectory, ...options.args],
    {
      cwd: options.projectDirectory,
      env: { ...process.env, ...LOOPBACK_EXPO_ENV, CI: "1", ...options.env },
    },
  );
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${getOutput()}`);
}
