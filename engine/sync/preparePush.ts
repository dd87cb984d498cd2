import difference from "lodash/difference";
import dropRight from "lodash/dropRight";
import partition from "lodash/partition";

import { settleSession } from "@/engine/session/settleSession";
import type { Match } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import { filterUnsent, getUnsentRecords, markRecordsDirty } from "./unsentRecords";

/** Keeps the upload of a long offline night within a request's timeout on a weak connection. */
export const HISTORY_BATCH_SIZE = 100;

/**
 * The cloud's state stays legal without a past match that it has never held. Bracket matches cannot
 * wait, because their results decide who is free for open play.
 */
function getDeferredMatches(pastMatches: Match[]): Match[] {
  const [newMatches, dirtyMatches] = partition(
    filterUnsent(pastMatches).filter((match) => match.fixture === null),
    (match) => match.syncState === "new",
  );
  return dropRight(newMatches, Math.max(0, HISTORY_BATCH_SIZE - dirtyMatches.length));
}

/**
 * Settles the session, so that the cloud only ever holds a legal state, and marks the records to
 * send as dirty. That happens first because the reply may be lost, and a sent card needs a tombstone.
 */
export function preparePush(state: SessionState, context: EngineContext): SessionState {
  const settledState = settleSession(state, context);
  const records = getUnsentRecords(settledState);
  const matches = difference(records.matches, getDeferredMatches(settledState.pastMatches));
  return markRecordsDirty(settledState, { ...records, matches });
}
