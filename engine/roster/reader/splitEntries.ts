import { parseGender } from "./fieldValues";
import { assertEntryCount } from "./listLimits";
import { type Entry, MAX_ENTRY_LENGTH, parseEntry } from "./parseEntry";
import { createExactPattern, findAbsence, foldText, isLowerCase, isRemark } from "./vocabulary";

/** Brackets and links are matched too, so that the separators inside them are passed over. */
const SEPARATOR_PATTERN =
  /[([][^()[\]]{0,200}[)\]]|https?:\S+|\b[ws]\/o?|\bn\/a\b|((?<!\b\d),|(?<=[.,]\d),|,(?!\d)|[;、،|/&\t•·]|\+(?! ?\d)| (?:and|vs\.?) | \d{1,4}[.)] ?(?=\p{L}))/giu;
const GENERATION_PATTERN = /^(?:[JS]n?r\.?|II|III|IV)$/;
const COMPANION_PATTERN = createExactPattern(
  "(?:a |my |\\d )?(?:guest|friend|partner|wife|husband|spouse|son|daughter|one|two|three)s?",
);

interface Segment {
  /** The separator before `text`; empty for the first segment. */
  separator: string;
  text: string;
}

function splitSegments(line: string): Segment[] {
  const segments: Segment[] = [];
  let separator = "";
  let startIndex = 0;
  for (const match of line.matchAll(SEPARATOR_PATTERN)) {
    if (match[1] === undefined) continue;
    segments.push({ separator, text: line.slice(startIndex, match.index) });
    assertEntryCount(segments.length);
    separator = match[1];
    startIndex = match.index + separator.length;
  }
  return [...segments, { separator, text: line.slice(startIndex) }].filter(({ text }) =>
    text.trim(),
  );
}

export function countSegments(line: string): number {
  return splitSegments(line).length;
}

/** Tells the next person from a note on the previous one, such as "3.5", "F" or "running late". */
function isNewPerson(text: string, previousText: string): boolean {
  const { name, isProse } = parseEntry(text.trim());
  if (name === "" || isProse || parseGender(name) || findAbsence(name)) return false;
  if (COMPANION_PATTERN.test(foldText(name))) return false;
  // In "Ana - bringing balls and a net", the lower-case words continue the remark.
  const previous = previousText.trim();
  const continuesRemark = () => !isLowerCase(previous) && parseEntry(previous).hasRemark;
  return !isLowerCase(name) || !(isRemark(name) || continuesRemark());
}

function joinNames(first: Entry, second: Entry, warning: string | null): Entry {
  return { ...second, name: `${first.name}, ${second.name}`, warning };
}

function isSurnameFirst(first: Entry, second: Entry, firstText: string): boolean {
  const areFullNames = first.name.includes(" ") && / \S{3}/.test(second.name);
  return !areFullNames && firstText.replace(/^["“]/, "").trim() === first.name;
}

/**
 * Reads everyone on a line, as in "Ana, Ben & Chloé". With `hasOnePersonPerLine`, two parts around
 * a comma are one name, as in "Ruiz, Ana".
 */
export function splitEntries(line: string, hasOnePersonPerLine: boolean): Entry[] {
  const people: Segment[] = [];
  for (const segment of splitSegments(line)) {
    const previous = people[people.length - 1];
    if (
      !previous ||
      segment.text.length > MAX_ENTRY_LENGTH ||
      isNewPerson(segment.text, previous.text)
    ) {
      people.push({ ...segment });
    } else {
      const isConjunction = /[+&]|and/i.test(segment.separator);
      previous.text += (isConjunction ? segment.separator : ";") + segment.text;
    }
  }

  const entries: Entry[] = [];
  for (const { text } of people) {
    const entry = parseEntry(text.trim());
    const previous = GENERATION_PATTERN.test(entry.name) ? entries.pop() : undefined;
    entries.push(previous ? joinNames(previous, entry, null) : entry);
  }

  const [first, second] = entries;
  if (people.length !== 2 || people[1]?.separator !== "," || !first || !second) return entries;
  if (/^["“][^"”]*,/.test(line)) return [joinNames(first, second, null)];
  return hasOnePersonPerLine && isSurnameFirst(first, second, people[0]?.text ?? "")
    ? [joinNames(first, second, "Read as one player")]
    : entries;
}
