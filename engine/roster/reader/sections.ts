import type { Gender } from "@/types/records";

import { parseGender } from "./fieldValues";
import type { Absence } from "./listItem";
import { extractAsides, MAX_ENTRY_LENGTH } from "./parseEntry";
import { ABSENCE_PHRASES, ABSENCES, createExactPattern, foldText } from "./vocabulary";

/** What a heading says about the names under it. */
export interface Section {
  absence: Absence | null;
  gender: Gender | null;
  /** Set on the waitlist of one gender, which the next gender heading ends. */
  isUnderGender?: boolean;
}

export const PLAYING_SECTION: Section = { absence: null, gender: null };

const PLAYING_PATTERN = createExactPattern(`(?:confirmed |registered )?players, player, names?,
  (?:full|first|player) names?, confirmed, playing, going, attending, coming, registered, signed up,
  in, yes, roster, attendees, participants?, members?, guests, main list, beginners?, intermediates?,
  advanced, nombres?, jugadores, confirmados, nom, joueurs, teilnehmer, spieler, 姓名, 名前, 이름, имя`);
/** A letter after "Court" could be an initial, so only a number makes it a heading. */
const GROUP_PATTERN = /^(?:courts?(?: \d+)+|(?:team|group|pool|round|session) (?:\d+|[a-z]))$/;
const NUMBERED_NAME_PATTERN = /^(?:player|member|participant|name) \d/;
const ABSENCE_HEADINGS = ABSENCES.map((absence) => ({
  absence,
  pattern: new RegExp(
    `^(?:the |on (?:the )?)?${ABSENCE_PHRASES[absence]}(?: (?:${ABSENCE_PHRASES[absence]}|list|players|below|only|if full|tonight|today|this week))?$`,
  ),
}));

/** Returns null unless the whole text is a known heading, such as "*Waitlist* (2)" or "Ladies:". */
export function parseSectionHeading(text: string): Section | null {
  if (text.length > MAX_ENTRY_LENGTH) return null;
  const { mainText } = extractAsides(text);
  const folded = foldText(mainText) || foldText(text);
  if (GROUP_PATTERN.test(folded) && !/\d[.,]\d/.test(mainText)) return PLAYING_SECTION;
  if (NUMBERED_NAME_PATTERN.test(folded)) return null;

  const words = folded.replace(/^\d+ |(?: \d+)+$/g, "");
  if (PLAYING_PATTERN.test(words)) return PLAYING_SECTION;
  if (words === "no") return { absence: "withdrawn", gender: null };
  const absence = ABSENCE_HEADINGS.find(({ pattern }) => pattern.test(words))?.absence;
  if (absence) return { absence, gender: null };
  // "Man" and "Lady" are also given names.
  const gender = /^(?:.|man|lady|boy)$/.test(words) ? null : parseGender(words);
  return gender ? { absence: null, gender } : null;
}

/** Combines a heading with the one above it, as "Men" can be above or below "Waitlist". */
export function enterSection(current: Section, heading: Section): Section {
  if (heading.absence)
    return { absence: heading.absence, gender: null, isUnderGender: current.gender !== null };
  return heading.gender && !current.isUnderGender
    ? { ...heading, absence: current.absence }
    : heading;
}
