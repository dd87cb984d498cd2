import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

const MAX_OUTPUT_LENGTH = 100_000;

/** Something that a script started and must stop before it exits. */
export interface Service {
  stop(): Promise<void>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves with the exit code, or with 1 if a signal terminated the process. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) await once(child, "exit");
  return child.exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!child.killed) child.kill("SIGINT");
  await waitForExit(child);
}

/** Spawns a process and buffers the end of its stdout and stderr, for error messages. */
export function spawnBuffered(command: string, args: string[], options: SpawnOptions) {
  const child = spawn(command, args, { ...options, stdio: ["ignore", "pipe", "pipe"] });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk: string) => {
      output = (output + chunk).slice(-MAX_OUTPUT_LENGTH);
    });
  }
  return { child, getOutput: () => output };
}

/** Replaces the default exit on Ctrl-C, `kill` and a closed terminal, so that cleanup can run. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(name, () => controller.abort());
  return controller.signal;
}

/** Runs a process on this terminal until it exits or `signal` aborts. Returns its exit code. */
export async function runInForeground(
  command: string,
  args: string[],
  { signal, env }: { signal: AbortSignal; env: NodeJS.ProcessEnv },
): Promise<number> {
  signal.throwIfAborted();
  const child = spawn(command, args, { env, stdio: "inherit" });
  signal.addEventListener("abort", () => child.kill("SIGINT"));
  return waitForExit(child);
}

/** Runs a script's entry function and sets the exit code from its result. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => (process.exitCode = exitCode ?? 0),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
