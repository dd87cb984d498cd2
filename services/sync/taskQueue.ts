import { createBackoff } from "@/utils/backoff";

/** Bounds the download of a long history. Urgent tasks do not wait for a free slot. */
const MAX_CONCURRENCY = 3;

export interface SyncTask {
  key: string;
  isUrgent: boolean;
  run(): Promise<void>;
}

export interface TaskQueue {
  /** One task per key runs at a time. Tasks added meanwhile are coalesced into one more run. */
  add(task: SyncTask): void;
  /** Runs the failed tasks now, instead of after the backoff. */
  retryFailed(): void;
  isBusy(): boolean;
  hasFailed(): boolean;
  stop(): void;
}

/** `onTaskSettled` is called after each run, with whether it succeeded. */
export function createTaskQueue(onTaskSettled: (isSuccess: boolean) => void): TaskQueue {
  const waitingTasks = new Map<string, SyncTask>();
  const failedTasks = new Map<string, SyncTask>();
  const runningKeys = new Set<string>();
  const backoff = createBackoff();
  let isRetryScheduled = false;
  let isStopped = false;

  function startWaitingTasks(): void {
    for (const task of waitingTasks.values()) {
      const hasSlot = task.isUrgent || runningKeys.size < MAX_CONCURRENCY;
      if (hasSlot && !runningKeys.has(task.key)) void runTask(task);
    }
  }

  function startFailedTasks(): void {
    isRetryScheduled = false;
    for (const task of failedTasks.values()) waitingTasks.set(task.key, task);
    startWaitingTasks();
  }

  function cancelRetry(): void {
    isRetryScheduled = false;
    backoff.reset();
  }

  async function runTask(task: SyncTask): Promise<void> {
    waitingTasks.delete(task.key);
    runningKeys.add(task.key);
    try {
      await task.run();
      failedTasks.delete(task.key);
    } catch {
      // Every failure is retried: a refusal ends when the sign-in or the plan is renewed.
      failedTasks.set(task.key, task);
    }
    runningKeys.delete(task.key);
    if (isStopped) return;

    if (failedTasks.size === 0) {
      cancelRetry();
    } else if (!isRetryScheduled) {
      isRetryScheduled = true;
      backoff.schedule(startFailedTasks);
    }
    startWaitingTasks();
    onTaskSettled(!failedTasks.has(task.key));
  }

  return {
    add(task) {
      if (isStopped) return;
      waitingTasks.set(task.key, task);
      startWaitingTasks();
    },
    retryFailed() {
      if (isStopped) return;
      cancelRetry();
      startFailedTasks();
    },
    isBusy: () => runningKeys.size > 0,
    hasFailed: () => failedTasks.size > 0,
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
