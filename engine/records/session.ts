import type { Session, Timestamp } from "@/types/records";
import type { SessionState } from "@/types/session";

export function getSessionStatus({ endedAt }: Session): "active" | "ended" {
  return endedAt === null ? "active" : "ended";
}

/** A state that holds `session` and no other record, and has never been pushed or pulled. */
export function createEmptySessionState({
  session,
  sharedUntil,
}: {
  session: Session;
  sharedUntil: Timestamp | null;
}): SessionState {
  return {
    session,
    sessionPlayers: {},
    courts: {},
    partnerLocks: {},
    liveMatches: {},
    pastMatches: [],
    discardedMatches: {},
    cloud: { cursor: 0, sharedUntil },
  };
}
