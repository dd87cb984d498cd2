import type { ChatLine } from "./chatLines";
import { isBlankValue } from "./fieldValues";
import type { SkipReason } from "./listItem";
import { EMOJI_PATTERN, hasLetter } from "./normalizeText";
import { type Entry, extractAsides, MAX_ENTRY_LENGTH, parseEntry } from "./parseEntry";
import { parseSectionHeading, PLAYING_SECTION, type Section } from "./sections";
import { splitEntries } from "./splitEntries";
import {
  createExactPattern,
  DATE_PATTERN,
  findAbsence,
  foldText,
  isLowerCase,
  TIME_PATTERN,
  WEEKDAYS,
} from "./vocabulary";

interface LineContext {
  hasOnePersonPerLine: boolean;
  /** The line directly above names a player. */
  isAfterPlayer: boolean;
  /** An earlier line names a player. */
  isAfterNames: boolean;
  /** False when most lines are bold, because emphasis then marks no heading. */
  isEmphasisRare: boolean;
}

interface LineReading {
  entries: Entry[];
  /** Why the line adds nobody. Set exactly when `entries` is empty. */
  skipReason?: SkipReason;
  /** The section that a heading opens, or that a label gives to the entries after it. */
  section?: Section;
  /** The entry is the sender of a message such as "I'm in". */
  isReply?: boolean;
}

export type ClassifiedLine = ChatLine & LineReading;

const EMPHASIS_PATTERN = /^(?:#+ ?\p{L}.*|([*_=-]).*\1)$/u;
const LABEL_PATTERN =
  /^(.{1,60}?)(?::(?!\d\d|\/\/)|(?<=list) [-–] |(?<=\bwe have|\bgot|\bso far) )[*_\s]*(?=\S)/i;
const EVENT_LABEL_PATTERN = createExactPattern(`where, when, location, venue, place, address, date,
  time, cost, price, fee, level, format, bring, notes?, contact, coach, hosts?, hosted by,
  organi[sz]ers?, organi[sz]ed by, subject, from, lugar, lieu, ort`);
const EVENT_ICON_PATTERN = /^[📍📅📆🗓⏰🕐-🕧💰💵💲]/u;
const WEEKDAY_PATTERN = new RegExp(`^(?:(?:this|next) )?${WEEKDAYS}(?: (?:night|round robin))*$`);
const TITLE_PATTERN =
  /\b(?:round robin|(?:ladies|mens|womens|game) night|high school|sports hall|see y(?:ou|a))\b/;
const QUANTITY_PATTERN = /^\P{L}{0,4}?(?<![.,\d])(?:\d+(?![.,]?\d)|(?:max|min)\.? (?:\d\d|[68]))/iu;
const PLACEHOLDER_PATTERN = createExactPattern("free, x+, name, reserved");
/** Event sites list these under an attendee's name, and tables above a column. */
const ROLE_PATTERN = createExactPattern(
  "(?:co |event )?(?:host|organi[sz]er), admin, name, player",
);
const MAX_DIVIDER_WORD_COUNT = 6;
const SIGN_UP_PATTERN =
  /^(?:(?:im|i am|count me|me too|me|add me|yes|yep|in)(?: in)?(?: please| too| tonight| thanks)?(?: plus)?(?: \d)*|1)$/;

export function isEmphasized(content: string): boolean {
  return EMPHASIS_PATTERN.test(content.replace(EMOJI_PATTERN, "").trim());
}

function skipLine(skipReason: SkipReason, section?: Section): LineReading {
  return { entries: [], skipReason, section };
}

export function classifyLine(line: ChatLine, context: LineContext): LineReading {
  const { content, marker, sender } = line;
  const reply = sender !== null && marker === null ? readReply(sender, content) : null;
  if (reply) return reply;
  if (!hasLetter(content)) return skipLine("noName");

  const section = parseSectionHeading(content);
  if (section && (marker !== "number" || section.absence === "waitlist")) {
    return skipLine("heading", section);
  }
  return (
    readLabelledLine(line) ??
    (marker === null ? readUnmarkedLine(content, context) : readMarkedLine(line, context))
  );
}

/** A copied message that says "I'm in", "+1" or "can't make it" is about its sender. */
function readReply(sender: string, message: string): LineReading | null {
  if (message.length > MAX_ENTRY_LENGTH) return null;
  const { name, details, guestCount } = parseEntry(message);
  const isWithdrawal = /^(?:out)?$/i.test(name) && findAbsence(message) === "withdrawn";
  if (!isWithdrawal && !SIGN_UP_PATTERN.test(foldText(message))) return null;
  const entry: Entry = {
    ...parseEntry(sender),
    details,
    guestCount: hasLetter(message) ? guestCount : 0,
    absence: isWithdrawal ? "withdrawn" : null,
  };
  return entry.name ? { entries: [entry], isReply: true } : skipLine("noName");
}

/** Reads "Waitlist: Eli, Fay" and "Venue: North Park". Returns null for "Ana: 3.5". */
function readLabelledLine({ content, marker }: ChatLine): LineReading | null {
  const [prefix, label] = LABEL_PATTERN.exec(content) ?? [];
  if (prefix === undefined || label === undefined || /\([^)]*$/.test(label)) return null;
  if (EVENT_LABEL_PATTERN.test(foldText(label))) return skipLine("note");

  const section = parseSectionHeading(label) ?? undefined;
  const entries = splitEntries(content.slice(prefix.length), false).filter(
    ({ name, isProse }) => !isBlankValue(name) && !isProse,
  );
  if (section) return entries.length > 0 ? { entries, section } : skipLine("heading", section);
  // Capitals tell "Tonight: Ana, Ben" from "Snacks: chips, fruit".
  const names = entries.filter(({ name }) => isLowerCase(label) || !isLowerCase(name));
  if (names.length > 1) return { entries: names };

  const { details, hasRemark, absence, guestCount } = parseEntry(content);
  const isAboutPlayer = hasRemark || absence || guestCount > 0 || Object.keys(details).length > 0;
  const hasText = hasLetter(content.slice(prefix.length));
  return marker === null && hasText && !isAboutPlayer ? skipLine("note") : null;
}

/** A number is strong evidence of a name. Bullets are also used for notes. */
function readMarkedLine({ content, marker }: ChatLine, context: LineContext): LineReading {
  const entries = splitEntries(content, context.hasOnePersonPerLine);
  const [first] = entries;
  if (!first?.name || (marker === "bullet" && first.isProse)) return skipLine("note");
  const foldedName = foldText(first.name);
  if (PLACEHOLDER_PATTERN.test(foldedName)) return skipLine("noName");
  if (WEEKDAY_PATTERN.test(foldedName.split(" ")[0] ?? "") && isSchedule(content, first)) {
    return skipLine("heading");
  }
  return { entries };
}

function isSchedule(content: string, entry: Entry): boolean {
  const { mainText } = extractAsides(content.slice(0, MAX_ENTRY_LENGTH));
  return !entry.hasRemark && (TIME_PATTERN.test(mainText) || DATE_PATTERN.test(mainText));
}

function readUnmarkedLine(content: string, context: LineContext): LineReading {
  const entries = splitEntries(content, context.hasOnePersonPerLine);
  const [first] = entries;
  const isHeading =
    (context.isEmphasisRare && isEmphasized(content) && !context.isAfterPlayer) ||
    /:[*_]*$/.test(content.replace(EMOJI_PATTERN, "").trim());
  const isName = first !== undefined && first.name !== "" && !first.isProse;

  if (isHeading || !isName) return readNonNameLine(content, isHeading, context);

  const foldedName = foldText(first.name);
  if (EVENT_ICON_PATTERN.test(content) || TITLE_PATTERN.test(foldedName)) {
    return skipLine("heading");
  }
  if (QUANTITY_PATTERN.test(content) || ROLE_PATTERN.test(foldedName)) return skipLine("note");
  // Among names, "Sunday" and "Ana 7:30" are players. Above them, they are the date and the time.
  const titleSignalCount =
    Number(WEEKDAY_PATTERN.test(foldedName)) + Number(isSchedule(content, first));
  return titleSignalCount > (context.isAfterPlayer ? 1 : 0) ? skipLine("heading") : { entries };
}

/** A short line that interrupts the names, like "FULL, waitlist below", starts a section. */
function readNonNameLine(content: string, isHeading: boolean, context: LineContext): LineReading {
  const text = content.slice(0, MAX_ENTRY_LENGTH);
  const isDivider =
    context.isAfterNames && foldText(text).split(" ").length <= MAX_DIVIDER_WORD_COUNT;
  if (!isHeading && !isDivider) return skipLine("note");
  if (findAbsence(text) === "waitlist" && context.isAfterNames) {
    return skipLine("heading", { absence: "waitlist", gender: null });
  }
  return isHeading || TIME_PATTERN.test(text)
    ? skipLine("heading", PLAYING_SECTION)
    : skipLine("note");
}
