import xor from "lodash/xor";

import { getPlayerIds } from "@/engine/records/match";
import type { CourtId, Match, Timestamp } from "@/types/records";
import type { Plan, SessionState } from "@/types/session";

import { getUsableCourts } from "./courts";
import { getJustCalledRefills } from "./justCalledMatches";
import { getAvailableIds, getMatchesOnCourt } from "./queue";

function repeatsPreviousFour({ pastMatches }: SessionState, match: Match): boolean {
  const previousMatch = pastMatches.findLast(({ id }) => id === match.placement.startedByMatchId);
  return (
    previousMatch !== undefined &&
    xor(getPlayerIds(previousMatch), getPlayerIds(match)).length === 0
  );
}

/**
 * With nobody waiting, groups mix only if a court waits for another. Returns the courts to hold for
 * that, or none when a hold would not help.
 */
export function getCourtsToHold(state: SessionState, plan: Plan, now: Timestamp): CourtId[] {
  const { isLastGames, mode } = state.session;
  // Round robin waits for each round by itself, and first come first off never regroups a four.
  if (isLastGames || mode === "roundRobinIndividual" || mode === "fcfo") return [];

  const courts = getUsableCourts(state.courts, plan);
  const getOpenCourtIds = (matches: Match[]) =>
    courts
      .filter(
        ({ id, status }) =>
          status === "open" && matches.some(({ placement }) => placement.courtId === id),
      )
      .map(({ id }) => id);
  const playingCourtIds = getOpenCourtIds(
    getMatchesOnCourt(state).filter(({ fixture }) => fixture === null),
  );
  if (playingCourtIds.length < 2 || courts.some(({ status }) => status === "held")) return [];
  if (getAvailableIds(state).length > 0) return [];

  const refills = getJustCalledRefills(state, now);
  // Any court may finish first, so all are held; the second finish releases them.
  if (refills.length === 0) return playingCourtIds;
  // A hold takes a refill back, which helps only where the same four went on again.
  return getOpenCourtIds(refills.filter((match) => repeatsPreviousFour(state, match))).slice(0, 1);
}
