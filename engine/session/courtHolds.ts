import type { Court, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { setCourtStatus } from "./courts";
import { filterEmptyCourts } from "./queue";

function getHeldCourts(state: SessionState): Court[] {
  return Object.values(state.courts).filter((court) => court.status === "held");
}

/** True while a held court stands empty, waiting to mix with the next court to finish. */
export function isHoldWaiting(state: SessionState): boolean {
  return filterEmptyCourts(state, getHeldCourts(state)).length > 0;
}

export function releaseHolds(state: SessionState, stamp: Stamp): SessionState {
  return setCourtStatus(state, getHeldCourts(state), "open", stamp);
}
