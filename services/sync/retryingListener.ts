import { createBackoff } from "@/utils/backoff";

import type { Unsubscribe } from "./cloudStore.types";

interface ListenerCallbacks<Snapshot> {
  onSnapshot(snapshot: Snapshot): void;
  onError(): void;
}

export interface RetryingListener {
  hasFailed(): boolean;
  stop(): void;
}

/** An error ends a Firestore listener permanently, so this attaches a new one after the backoff. */
export function startRetryingListener<Snapshot>(
  attach: (callbacks: ListenerCallbacks<Snapshot>) => Unsubscribe,
  { onSnapshot, onError }: ListenerCallbacks<Snapshot>,
): RetryingListener {
  const backoff = createBackoff();
  let unsubscribe: Unsubscribe;
  let hasFailed = false;

  function attachListener(): void {
    unsubscribe = attach({
      onSnapshot(snapshot) {
        hasFailed = false;
        backoff.reset();
        onSnapshot(snapshot);
      },
      onError() {
        hasFailed = true;
        unsubscribe();
        backoff.schedule(attachListener);
        onError();
      },
    });
  }

  attachListener();
  return {
    hasFailed: () => hasFailed,
    stop() {
      backoff.reset();
      unsubscribe();
    },
  };
}
