import sortBy from "lodash/sortBy";
import { createNameSchema } from "@/engine/nameSchema";
import { getCourtLimit } from "@/engine/plan/limits";
import { createRecord, putRecords, updateRecord } from "@/engine/records/writeRecord";
import type { BoardCourt, BoardMatch } from "@/types/board";
import type { Court, CourtId, CourtStatus, Stamp } from "@/types/records";
import type { Plan, SessionState } from "@/types/session";

export const MAX_COURT_LABEL_LENGTH = 20;
export const courtLabelSchema = createNameSchema(MAX_COURT_LABEL_LENGTH);

export function getDefaultCourtLabel(courtNumber: number): string {
  return `Court ${courtNumber}`;
}

/** The id follows from `order`, so two devices that add the same court create one record. */
export function createCourt(order: number, stamp: Stamp): Court {
  const label = getDefaultCourtLabel(order);
  return createRecord(`court-${order}`, { label, order, status: "open" }, stamp);
}

/** The court on which `match` is or was played. Undefined for a queued match. */
export function findMatchCourt<T extends BoardCourt>(
  courts: Record<CourtId, T>,
  { placement }: BoardMatch,
): T | undefined {
  return placement.courtId === null ? undefined : courts[placement.courtId];
}

export function getVisibleCourts<T extends BoardCourt>(courts: Record<CourtId, T>): T[] {
  return sortBy(
    Object.values(courts).filter((court) => court.status !== "removed"),
    (court) => court.order,
  );
}

/** The courts on which `plan` lets new matches start. After expiry these are the first two. */
export function getUsableCourts<T extends BoardCourt>(courts: Record<CourtId, T>, plan: Plan): T[] {
  return getVisibleCourts(courts).slice(0, getCourtLimit(plan));
}

export function setCourtStatus(
  state: SessionState,
  courts: Court[],
  status: CourtStatus,
  stamp: Stamp,
): SessionState {
  if (courts.length === 0) return state;
  const updatedCourts = courts.map((court) => updateRecord(court, { status }, stamp));
  return { ...state, courts: putRecords(state.courts, updatedCourts) };
}
