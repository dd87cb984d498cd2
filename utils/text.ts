import deburr from "lodash/deburr";

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Converts `text` to lower case and removes the accents of Latin letters. */
export function foldCaseAndAccents(text: string): string {
  return deburr(text).toLowerCase();
}
