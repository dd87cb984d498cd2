import { collapseWhitespace } from "@/utils/text";
import { parseNoteDetails } from "./fieldValues";
import type { Absence, PlayerDetails } from "./listItem";
import { EMOJI_PATTERN, hasLetter } from "./normalizeText";
import {
  findAbsence,
  isLowerCase,
  isNonNameWord,
  isRemark,
  isSurnameParticle,
  TIME_PATTERN,
  UNSPACED_PROSE_PATTERN,
} from "./vocabulary";

/** What one person wrote on a list, such as "Dev Patel 3.5 (+1, paid)". */
export interface Entry {
  /** Empty when the text names nobody. */
  name: string;
  details: PlayerDetails;
  guestCount: number;
  absence: Absence | null;
  warning: string | null;
  /** The name is followed by something that is said of players, such as "paid" or "late". */
  hasRemark: boolean;
  /** The name may be only the first words of a title or a sentence. */
  isProse: boolean;
}

/** Longer text is a paragraph. The limit also bounds the cost of every pattern below. */
export const MAX_ENTRY_LENGTH = 200;
const MAX_NAME_WORD_COUNT = 6;

export const CONTACT_PATTERN =
  /[\w.+-]+@[\w-]+\.[\w.-]+|(?:https?:\/\/|www\.)\S+|(?<![.,\d])\+?\(?\d(?:[ ()-]{0,2}\d){6,}/g;
const TIMES_PATTERN = new RegExp(TIME_PATTERN, "gi");
const PRICE_PATTERN = /[$€£₱₹] ?\d+(?:[.,]\d+)?|\d+(?:[.,]\d+)?[$€£]/g;
export const GUEST_PATTERN =
  /(?:\+|\bplus\b) ?(\d(?![.,:]?\d)|one\b|two\b|three\b)(?: (?:guest|friend)s?)?|(?:[+&]|\b(?:plus|and|with)\b) ?(?:a |my |(\d) )?(?:guest|friend|partner|wife|husband|spouse|son|daughter)s?\b|(?<=[ (])[x×] ?([2-9])\b(?![.,]\d)/i;
const GUEST_NAME_PATTERN =
  /^\S.*['’]s? (?:guest|friend|partner|wife|husband)$|^(?:guest|friend) of /i;
const BRACKETS_PATTERN = /[([{【<]([^)\]}】>]*)(?:[)\]}】>]|$)/g;
const NOTE_SEPARATOR = /\n|\s-+|-+\s|[–—;|=→]|(?<!dupr):|\.{2,}|…|(?<!\d),|,(?!\d)/i;
/** A letter before the level is a gender after a full name, and an initial in "Mike F 3.5". */
const LEVEL_START_PATTERN = /(?:\b[MF]\/?|(?<=\S \S+ )[MF] )?\d+[.,]\d/;
const WITHDRAWN_MARK_PATTERN = /^[*_]*~+[^~]+~|[❌✖✗✘🚫⛔]|\u0336/u;
const NUMBER_WORDS = ["one", "two", "three"];

const EMPTY_ENTRY: Entry = {
  name: "",
  details: {},
  guestCount: 0,
  absence: null,
  warning: null,
  hasRemark: false,
  isProse: true,
};

export function parseEntry(text: string): Entry {
  if (text.length > MAX_ENTRY_LENGTH) return EMPTY_ENTRY;

  const withoutContacts = text.replace(CONTACT_PATTERN, "\n");
  const { phrases, asides } = splitPhrases(withoutContacts.replace(GUEST_PATTERN, "\n"));
  const nameIndex = phrases.findIndex(hasLetter);
  const { name, remainder } = splitLeadingName(phrases[nameIndex] ?? "");
  const notes = [remainder, ...phrases.filter((_, index) => index !== nameIndex), ...asides].filter(
    Boolean,
  );
  const details = notes.reduce<PlayerDetails>(
    (found, note) => ({ ...parseNoteDetails(note), ...found }),
    {},
  );
  const unusedLevel =
    !details.skill && !details.externalRating && notes.find((note) => /^\d+[.,]\d$/.test(note));
  return {
    name,
    details,
    guestCount: countGuests(withoutContacts),
    absence: WITHDRAWN_MARK_PATTERN.test(text)
      ? "withdrawn"
      : (notes.map(findAbsence).find(Boolean) ?? null),
    warning: unusedLevel ? `Skill “${unusedLevel}” was not understood` : null,
    hasRemark: notes.some(isRemark),
    isProse: isSentence(name) || (/^\p{L}{2}/u.test(remainder) && !isRemark(remainder)),
  };
}

function countGuests(text: string): number {
  const match = GUEST_PATTERN.exec(text);
  if (!match) return 0;
  const [, plusCount, guestCount, partySize] = match;
  if (partySize) return Number(partySize) - 1;
  const count = (plusCount ?? guestCount ?? "1").toLowerCase();
  return NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) + 1 : Number(count);
}

/** Removes bracketed text, except an initial as in "Mike (B)", and returns it as `asides`. */
export function extractAsides(text: string): { mainText: string; asides: string[] } {
  const asides: string[] = [];
  const mainText = text.replace(BRACKETS_PATTERN, (_, aside: string) => {
    if (/^(?![MFW]$)\p{Lu}\.?$/u.test(aside)) return ` ${aside} `;
    asides.push(aside);
    return " ";
  });
  return { mainText, asides };
}

/** An emoji ends the name in "Ana 💰 ask Sam", but not in "Dev 🏓 Patel". */
function replaceEmoji(emoji: string, index: number, text: string): string {
  return isLowerCase(text.slice(index + emoji.length)) ? "\n" : " ";
}

function splitPhrases(text: string): { phrases: string[]; asides: string[] } {
  const { mainText, asides } = extractAsides(
    text
      .replace(PRICE_PATTERN, "\n")
      .replace(TIMES_PATTERN, "\n")
      .replace(/^\d[.,]\d+\+? /, "$&\n")
      .replace(EMOJI_PATTERN, replaceEmoji)
      .replace(/[*~`]/g, " "),
  );
  const splitNotes = (part: string) => part.split(NOTE_SEPARATOR).map(collapseWhitespace);
  return { phrases: splitNotes(mainText), asides: asides.flatMap(splitNotes) };
}

/** A name ends at a level or at the first word that cannot be part of a name. */
function splitLeadingName(phrase: string): { name: string; remainder: string } {
  const levelIndex = phrase.search(LEVEL_START_PATTERN);
  const head = levelIndex === -1 ? phrase : phrase.slice(0, levelIndex).trimEnd();
  const words = head.split(" ");
  const isCapitalized = !isLowerCase(head);
  const noteIndex = GUEST_NAME_PATTERN.test(head)
    ? -1
    : words.findIndex((word) => isNonNameWord(word, isCapitalized));
  const name = noteIndex === -1 ? head : words.slice(0, noteIndex).join(" ");
  return { name: trimPunctuation(name), remainder: phrase.slice(name.length).trim() };
}

/** Keeps the full stop of an initial or of "Jr.", and the quotes around a nickname. */
function trimPunctuation(name: string): string {
  const trimmed = name
    .replace(/^[^\p{L}\d]+|[\s!?_@#+/\\&-]+$|['’]s$/gu, "")
    .replace(/^([^"“”]*)["”]([^"“”]*)$/, "$1$2")
    .replace(/(?<=[\p{L}\p{M}]{2})(?<!\b[JS]n?r)\.$/u, "");
  return hasLetter(trimmed) ? trimmed : "";
}

/** Recognizes sentences in any language by their length and their lower-case words. */
function isSentence(name: string): boolean {
  if (GUEST_NAME_PATTERN.test(name)) return false;
  const words = name.split(" ").filter((word) => !isSurnameParticle(word));
  const lowerCaseLimit = isLowerCase(name) ? 4 : 3;
  return (
    words.length > MAX_NAME_WORD_COUNT ||
    words.filter(isLowerCase).length >= lowerCaseLimit ||
    UNSPACED_PROSE_PATTERN.test(name)
  );
}
