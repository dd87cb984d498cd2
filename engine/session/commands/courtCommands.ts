import { parseInput } from "@/engine/parseInput";
import { assertFeatureAllowed, FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { putRecords, updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import { courtLabelSchema, createCourt, getVisibleCourts, setCourtStatus } from "../courts";
import { getJustCalledMatches } from "../justCalledMatches";
import { discardMatches } from "../placement";
import { getMatchesOnCourt } from "../queue";
import type { CommandHandler } from "./handler.types";
import { requireCourt } from "./lookups";

/** Reopens the lowest-numbered removed court, or else adds the next number. */
export const addCourt: CommandHandler<"addCourt"> = (state, _input, { plan, stamp }) => {
  const usedOrders = getVisibleCourts(state.courts).map((court) => court.order);
  if (usedOrders.length >= FREE_COURT_LIMIT) assertFeatureAllowed(plan, "extraCourts");
  let order = 1;
  while (usedOrders.includes(order)) order += 1;
  const court = createCourt(order, stamp);
  const removedCourt = state.courts[court.id];
  return removedCourt
    ? setCourtStatus(state, [removedCourt], "open", stamp)
    : { ...state, courts: putRecords(state.courts, [court]) };
};

export const renameCourt: CommandHandler<"renameCourt"> = (state, input, { stamp }) => {
  const court = requireCourt(state, input.courtId);
  const label = parseInput(courtLabelSchema, input.label);
  const isTaken = getVisibleCourts(state.courts).some(
    (other) => other.id !== court.id && other.label.toLowerCase() === label.toLowerCase(),
  );
  if (isTaken) throw new RuleError("invalidInput", "Another court has that name");
  return { ...state, courts: putRecords(state.courts, [updateRecord(court, { label }, stamp)]) };
};

export const pauseCourt: CommandHandler<"pauseCourt"> = (state, { courtId }, { stamp }) =>
  setCourtStatus(state, [requireCourt(state, courtId)], "paused", stamp);

export const resumeCourt: CommandHandler<"resumeCourt"> = (state, { courtId }, { stamp }) =>
  setCourtStatus(state, [requireCourt(state, courtId)], "open", stamp);

/** Settling returns the court's match to the front of the queue. */
export const removeCourt: CommandHandler<"removeCourt"> = (state, { courtId }, { stamp }) =>
  setCourtStatus(state, [requireCourt(state, courtId)], "removed", stamp);

/** A match that a finish has only just called is taken back; any other plays to its end first. */
export const holdCourt: CommandHandler<"holdCourt"> = (state, { courtId }, { now, stamp }) => {
  const court = requireCourt(state, courtId);
  if (getMatchesOnCourt(state).every((match) => match.placement.courtId === courtId)) {
    throw new RuleError("notAllowed", "No other court is in play to mix with.");
  }
  const refills = getJustCalledMatches(state, now).filter(
    ({ placement }) => placement.courtId === courtId && placement.startedByMatchId !== null,
  );
  return setCourtStatus(discardMatches(state, refills, stamp), [court], "held", stamp);
};
