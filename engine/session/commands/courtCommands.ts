import { parseInput } from "@/engine/parseInput";
import { assertFeatureAllowed, FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { putRecords, updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import type { Court } from "@/types/records";
import type { SessionState } from "@/types/session";
import {
  courtLabelSchema,
  createCourt,
  getDefaultCourtLabel,
  getVisibleCourts,
  setCourtStatus,
} from "../courts";
import { getJustCalledRefills } from "../justCalledMatches";
import { discardMatches } from "../placement";
import { getMatchesOnCourt } from "../queue";
import type { CommandHandler } from "./handler.types";
import { requireCourt } from "./lookups";

function isLabelTaken(state: SessionState, court: Court, label: string): boolean {
  return getVisibleCourts(state.courts).some(
    (other) => other.id !== court.id && other.label.toLowerCase() === label.toLowerCase(),
  );
}

/** The label of `court`, or the next free number if another court was renamed to that label. */
function getUnusedLabel(state: SessionState, court: Court): string {
  let { label } = court;
  for (let courtNumber = court.order; isLabelTaken(state, court, label); courtNumber += 1) {
    label = getDefaultCourtLabel(courtNumber);
  }
  return label;
}

/** Reopens the lowest-numbered removed court, or else adds the next number. */
export const addCourt: CommandHandler<"addCourt"> = (state, _input, { plan, stamp }) => {
  const usedOrders = getVisibleCourts(state.courts).map((court) => court.order);
  if (usedOrders.length >= FREE_COURT_LIMIT) assertFeatureAllowed(plan, "extraCourts");
  let order = 1;
  while (usedOrders.includes(order)) order += 1;
  const newCourt = createCourt(order, stamp);
  const court = state.courts[newCourt.id] ?? newCourt;
  const label = getUnusedLabel(state, court);
  const openCourt = updateRecord(court, { label, status: "open" }, stamp);
  return { ...state, courts: putRecords(state.courts, [openCourt]) };
};

export const renameCourt: CommandHandler<"renameCourt"> = (state, input, { stamp }) => {
  const court = requireCourt(state, input.courtId);
  const label = parseInput(courtLabelSchema, input.label);
  if (isLabelTaken(state, court, label)) {
    throw new RuleError("invalidInput", "Another court has that name");
  }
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
  const refills = getJustCalledRefills(state, now).filter(
    ({ placement }) => placement.courtId === courtId,
  );
  return setCourtStatus(discardMatches(state, refills, stamp), [court], "held", stamp);
};
