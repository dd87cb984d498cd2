import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Polls `isDone`, which may be asynchronous, until it returns a truthy value. */
export async function waitUntil(isDone) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${isDone}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
