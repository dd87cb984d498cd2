import { subscribeToResume } from "@/lib/network";
import { createBackoff } from "@/utils/backoff";

interface RetryingTask {
  /** Runs the task again, after the run in progress if there is one. */
  requestRun(): void;
  stop(): void;
}

/**
 * Runs `task` now and whenever the network or the foreground returns, one run at a time. A run that
 * rejects is retried with backoff. `signal` is aborted once the task is stopped.
 */
export function startRetryingTask(task: (signal: AbortSignal) => Promise<void>): RetryingTask {
  const backoff = createBackoff();
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let isRunRequested = false;

  async function runPendingRequests() {
    isRunning = true;
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      try {
        await task(signal);
        backoff.reset();
      } catch {
        if (!signal.aborted) backoff.schedule(requestRun);
      }
    }
    isRunning = false;
  }

  function requestRun() {
    isRunRequested = true;
    if (!isRunning) void runPendingRequests();
  }

  const unsubscribeFromResume = subscribeToResume(requestRun);
  requestRun();

  return {
    requestRun,
    stop() {
      controller.abort();
      backoff.reset();
      unsubscribeFromResume();
    },
  };
}
