import { EMULATOR_CLIENT_ENV } from "./emulatorConfig";
import { ensureEmulators } from "./emulators";
import { createShutdownSignal, runInForeground, runScript } from "./processes";

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error("Usage: withEmulators.ts <command> [arguments...]");

  const signal = createShutdownSignal();
  const emulators = await ensureEmulators();
  try {
    const env = { ...process.env, ...EMULATOR_CLIENT_ENV };
    return await runInForeground(command, args, { signal, env });
  } finally {
    await emulators.stop();
  }
});
