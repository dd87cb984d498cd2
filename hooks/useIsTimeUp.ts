import { isTimeUp } from "@/engine/scoring/score";
import type { Placement } from "@/types/records";

import { useClockSelector } from "./useClockSelector";

/** Re-renders once, when a timed match reaches `endsAt`. */
export function useIsTimeUp(placement: Placement | undefined): boolean {
  return useClockSelector((now) => placement !== undefined && isTimeUp(placement, now));
}
