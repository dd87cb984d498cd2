import { useSyncExternalStore } from "react";

import type { Timestamp } from "@/types/records";
import { getMsToNextSecond } from "@/utils/time";

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// Each tick is aligned to the system clock, because an interval drifts and then skips a second.
function scheduleTick() {
  timer = setTimeout(() => {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }, getMsToNextSecond(Date.now()));
}

function subscribeToTicks(listener: () => void) {
  if (listeners.size === 0) scheduleTick();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/**
 * Evaluates `selectValue` every second and re-renders only when its result changes. All callers
 * share one timer, so every clock on screen updates in the same commit.
 */
export function useClockSelector<T extends string | number | boolean | null>(
  selectValue: (now: Timestamp) => T,
): T {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(Date.now()));
}
