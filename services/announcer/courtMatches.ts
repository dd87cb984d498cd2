import { createSelector } from "@reduxjs/toolkit";
import sortBy from "lodash/sortBy";

import { findMatchCourt } from "@/engine/session/courts";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { selectWorkspace } from "@/slices/workspaceSelectors";
import type { RootState } from "@/store";
import type { Court, Match } from "@/types/records";
import type { SessionState } from "@/types/session";

export interface CourtMatch {
  /** Identifies one start of one match on one court. */
  key: string;
  sessionState: SessionState;
  court: Court;
  match: Match;
}

function getCourtMatches(sessionState: SessionState): CourtMatch[] {
  const courtMatches = getMatchesOnCourt(sessionState).flatMap((match) => {
    const { courtId, startedAt } = match.placement;
    const court = findMatchCourt(sessionState.courts, match);
    const key = [sessionState.session.id, match.id, courtId, startedAt].join("/");
    return court ? [{ key, sessionState, court, match }] : [];
  });
  return sortBy(courtMatches, ({ court }) => court.order);
}

/** The matches in play in every active session, in court order. */
export const selectCourtMatches = createSelector(
  [(state: RootState) => selectWorkspace(state).sessions],
  (sessions) =>
    Object.values(sessions)
      .filter(({ session }) => session.endedAt === null)
      .flatMap(getCourtMatches),
);
