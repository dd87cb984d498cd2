import type { SourceLine } from "./listItem";
import { DATE_PATTERN, TIME_PATTERN } from "./vocabulary";

export type Marker = "number" | "bullet";

export interface ChatLine extends SourceLine {
  /** The text without the message header and the list marker. */
  content: string;
  marker: Marker | null;
  /** Set on the first line of a message that was copied with its time and sender. */
  sender: string | null;
  isAfterBlankLine: boolean;
}

/** "[1/8/27, 7:02 PM] Ana: " and "08/01/2027, 19:02 - Ana: ", as WhatsApp and Telegram copy them. */
const MESSAGE_HEADER_PATTERN =
  /^(?:\[(?=[^\]]{0,24}\d:\d\d)[^\]]{4,32}\]|[\d/.-]{6,10},? \d\d?:\d\d(?: ?[ap]\.?m\.?)? -) ([^:]{1,60}):\s*/i;
/** The lookahead keeps a leading level, as in "3.5 Ana", from being read as item 3. */
export const NUMBER_MARKER_PATTERN =
  /^[*_~]?(?:(?:#|No\.? ?)\p{Nd}{1,4}[.):]?|[([]?\p{Nd}{1,4} ?(?:[.)\]:、,/–—-]{1,2}(?!\d)|$)|\(?[a-zA-Z]\)|[a-z]\.(?= \p{Lu}))(?:[*_](?= ))?\s*/u;
const BARE_NUMBER_PATTERN = /^(\d{1,4})(?:\s+|(?=\p{Lu}\p{Ll}|\p{Lo}))/u;
const BULLET_PATTERN = /^(?:(?:[-–—](?![-–—])|[*+](?= )|[•·◦‣⁃▪▫●○■□☐・>]|\[[ xX]?\])\s*){1,3}/;
const SCHEDULE_START_PATTERN = new RegExp(`^(?:${TIME_PATTERN.source})`, "i");
const STREET_PATTERN = / (?:st|street|rd|road|ave|avenue|dr|drive|blvd)\.?$/i;

/** Returns the lines that are not blank. */
export function splitChatLines(text: string): ChatLine[] {
  const rawLines = text.split("\n").map((line) => line.trim());
  const lines = rawLines.flatMap((line, index) => {
    if (line === "") return [];
    const header = MESSAGE_HEADER_PATTERN.exec(line);
    return {
      lineNumber: index + 1,
      text: line,
      content: line.slice(header?.[0].length ?? 0),
      sender: header?.[1] ?? null,
      isAfterBlankLine: rawLines[index - 1] === "",
    };
  });
  const numbers = lines.map(({ content }) => Number.parseInt(content.slice(0, 5), 10));
  return lines.map((line, index) => {
    const number = numbers[index] ?? Number.NaN;
    const isInSequence = numbers[index - 1] === number - 1 || numbers[index + 1] === number + 1;
    return { ...line, ...removeMarker(line.content, isInSequence) };
  });
}

function removeMarker(text: string, isInSequence: boolean): Pick<ChatLine, "content" | "marker"> {
  const bullet = BULLET_PATTERN.exec(text)?.[0] ?? "";
  const content = text.slice(bullet.length);
  const number = findNumberMarker(content, isInSequence);
  if (number === null) return { content, marker: bullet ? "bullet" : null };
  // A strikethrough that opens before the number still applies to the name.
  const strikethrough = number.startsWith("~") ? "~" : "";
  return { content: strikethrough + content.slice(number.length), marker: "number" };
}

/** A number without punctuation is a marker in "2 Ben", but not in "2 courts" or "8 May". */
function findNumberMarker(text: string, isInSequence: boolean): string | null {
  if (SCHEDULE_START_PATTERN.test(text)) return null;
  const punctuated = NUMBER_MARKER_PATTERN.exec(text);
  if (punctuated) return punctuated[0];
  const bare = BARE_NUMBER_PATTERN.exec(text)?.[0] ?? null;
  if (bare === null || isInSequence) return bare;
  const isBeforeName = /^\d{1,2} ?\p{Lu}\p{Ll}+(?: \S+)?$/u.test(text);
  return isBeforeName && !DATE_PATTERN.test(text) && !STREET_PATTERN.test(text) ? bare : null;
}
