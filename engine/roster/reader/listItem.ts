import range from "lodash/range";
import truncate from "lodash/truncate";

import type { PlayerProfile } from "@/types/records";

import { MAX_NAME_LENGTH } from "../profile";

/** Only the fields that the list states, so that an import never resets a saved player's others. */
export type PlayerDetails = Partial<Omit<PlayerProfile, "name">>;

export type Absence = "waitlist" | "withdrawn" | "undecided";

export type SkipReason =
  Absence | "heading" | "note" | "noName" | "nameTooLong" | "outsideList" | "earlierCopy";

export interface SourceLine {
  /** Counts from 1. */
  lineNumber: number;
  text: string;
}

/** One person on a list, or one line that names nobody (its `name` is then empty). */
export interface ListItem extends SourceLine {
  name: string;
  details: PlayerDetails;
  /** Tells the organizer about a value that was not used or a reading that may be wrong. */
  warning: string | null;
  skipReason: SkipReason | null;
}

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  waitlist: "On the waitlist",
  withdrawn: "Not coming",
  undecided: "Not confirmed",
  heading: "A title or heading",
  note: "A note, not a name",
  noName: "No name on this line",
  nameTooLong: `Longer than ${MAX_NAME_LENGTH} characters`,
  outsideList: "Not part of the list",
  earlierCopy: "From an earlier copy of the list",
};

const MAX_EXCERPT_LENGTH = 120;

export function createItem(line: SourceLine, fields: Partial<ListItem>): ListItem {
  const { name = "", details = {}, warning = null, skipReason = null } = fields;
  const text = line.text.trim().slice(0, MAX_EXCERPT_LENGTH);
  return { lineNumber: line.lineNumber, text, name, details, warning, skipReason };
}

/** Guests are named after their host, as in "Dev Patel +1", and inherit none of the details. */
export function createGuestItems(host: ListItem, guestCount: number): ListItem[] {
  return range(guestCount).map((index) => {
    const suffix = ` +${index + 1}`;
    const hostName = truncate(host.name, { length: MAX_NAME_LENGTH - suffix.length, omission: "" });
    return createItem(host, { name: hostName.trimEnd() + suffix, skipReason: host.skipReason });
  });
}
