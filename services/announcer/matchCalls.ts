import type { AppStore } from "@/store";
import { MINUTE_MS } from "@/utils/time";

import { announceMatch } from "./announce";
import { selectCourtMatches, type CourtMatch } from "./courtMatches";

// A match that started longer ago is under way: it came from a late sync, an undo or a substitution.
const MAX_CALL_DELAY_MS = 2 * MINUTE_MS;

function isSameAssignment(first: CourtMatch, second: CourtMatch): boolean {
  return (
    first.match.id === second.match.id &&
    first.court.id === second.court.id &&
    first.sessionState.session.id === second.sessionState.session.id
  );
}

function needsCall(courtMatch: CourtMatch, previousMatches: CourtMatch[]): boolean {
  // A merge can replace the start time of a match that two devices both started.
  if (previousMatches.some((previous) => isSameAssignment(previous, courtMatch))) return false;
  const { isReturned, startedAt } = courtMatch.match.placement;
  return isReturned || Date.now() - (startedAt ?? 0) <= MAX_CALL_DELAY_MS;
}

/** Announces each match that goes on court from now on, once. Returns the function that stops it. */
export function startMatchCalls(store: AppStore): () => void {
  let previousMatches = selectCourtMatches(store.getState());
  const seenKeys = new Set(previousMatches.map(({ key }) => key));

  return store.subscribe(() => {
    const courtMatches = selectCourtMatches(store.getState());
    for (const courtMatch of courtMatches.filter(({ key }) => !seenKeys.has(key))) {
      seenKeys.add(courtMatch.key);
      if (needsCall(courtMatch, previousMatches)) store.dispatch(announceMatch(courtMatch));
    }
    previousMatches = courtMatches;
  });
}
