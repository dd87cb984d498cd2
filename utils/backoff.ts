const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

interface Backoff {
  /** Runs `retry` after 1, 2, 4… up to 30 s. Replaces a retry that is still pending. */
  schedule(retry: () => void): void;
  /** Cancels the pending retry and restarts the sequence at 1 s. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule(retry) {
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
