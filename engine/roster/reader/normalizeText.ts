const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTERS =
  /[\u0001-\u0008\u000e-\u001f\u007f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;
/** Joiners are part of the spelling only inside Arabic-script and Indic words. */
const STRAY_JOINERS = /(?<![\u0600-\u0dff])(?:\u200c|\u200d)/g;
const UNUSUAL_SPACES = /[\u00a0\u2000-\u200a\u202f\u205f\u2800\u3000\u3164]/g;
/** Full-width forms and "fancy text" letters. NFKC on the whole text would respell Thai names. */
const STYLED_CHARACTERS = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}]+/gu;
const CIRCLED_NUMBERS = /[\u2460-\u2473]/g;
const CODE_FENCES = /^```(?:csv|tsv|te?xt|plaintext|markdown)?$/gm;
const EMPTY_ROWS = /^[ \t,;"]+$/gm;
const KEYCAP_NUMBERS = /(?:\d\u20e3){1,4}/g;

export const EMOJI_PATTERN =
  /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u2190-\u21ff\u2500-\u27bf]+/gu;

/** Removes the differences that a reader cannot see, and keeps the line numbers. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, "\n")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(CODE_FENCES, "")
    .replace(STRAY_JOINERS, "")
    .replace(UNUSUAL_SPACES, " ")
    .replace(EMPTY_ROWS, "")
    .replace(STYLED_CHARACTERS, (characters) => characters.normalize("NFKC"))
    .replace(CIRCLED_NUMBERS, (number) => `${number.normalize("NFKC")}. `)
    .replace(KEYCAP_NUMBERS, (number) => `${number.replace(/\u20e3/g, "")}. `)
    .replace(/🔟/gu, "10. ")
    .trimEnd();
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}
