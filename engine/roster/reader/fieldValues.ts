import type { Gender } from "@/types/records";

import { MAX_EXTERNAL_RATING, MIN_EXTERNAL_RATING, SKILL_LEVELS } from "../profile";
import type { PlayerDetails } from "./listItem";
import { createExactPattern, foldText } from "./vocabulary";

const MIN_SKILL = Math.min(...SKILL_LEVELS);
const MAX_SKILL = Math.max(...SKILL_LEVELS);

const MALE_PATTERN = createExactPattern(`m, males?, man, mens?, boys?, gents, gentlemen, hombres?,
  hommes?, masculin[oe]?, mannlich, herren, manner, maschio, м, муж, мужской, 男, 男性, 남, 남자`);
const FEMALE_PATTERN = createExactPattern(`f, w, females?, woman, womens?, girls?, lady, ladies,
  mujer(?:es)?, femmes?, femenino, feminin[oe]?, weiblich, damen, frauen, femmina, nữ, ж, жен,
  женский, 女, 女性, 여, 여자`);
const BLANK_PATTERN = createExactPattern(`nr, n a, na, nan, none, null, nil, unrated, not rated,
  unknown, tbd, div 0, ref, value`);
const LEVEL_LABEL_PATTERN = createExactPattern("level, lvl, skill, rating, rated, self, paid");
const UNIT_PATTERN = createExactPattern("h, hrs?, hours?, mins?, minutes?");

const SKILLS_BY_WORD = new Map([
  ["beginner", 2],
  ["novice", 2],
  ["advanced beginner", 2.5],
  ["intermediate", 3],
  ["advanced intermediate", 3.5],
  ["advanced", 4],
  ["expert", 5],
]);

/** True for an empty cell and for the ways in which people write "no value". */
export function isBlankValue(text: string): boolean {
  const folded = foldText(text);
  return folded === "" || BLANK_PATTERN.test(folded);
}

export function parseGender(text: string): Gender | null {
  const folded = foldText(text);
  if (MALE_PATTERN.test(folded)) return "M";
  return FEMALE_PATTERN.test(folded) ? "F" : null;
}

/** Reads the first number, so "3.5+" and "3.5-4.0" are both 3.5. No level reaches a thousand. */
function parseNumber(text: string): number {
  return Number(/(?:^-)?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?/i.exec(text)?.[0].replace(",", "."));
}

export function roundToSkill(level: number): number {
  return Math.min(MAX_SKILL, Math.round(level * 2) / 2);
}

export function parseSkill(text: string): number | null {
  const level = parseNumber(text);
  if (level >= MIN_SKILL && level <= MAX_SKILL) return roundToSkill(level);
  return SKILLS_BY_WORD.get(foldText(text)) ?? null;
}

export function parseRating(text: string): number | null {
  const rating = parseNumber(text);
  const isInRange = rating >= MIN_EXTERNAL_RATING && rating <= MAX_EXTERNAL_RATING;
  return isInRange ? Number(rating.toFixed(3)) : null;
}

/** People rate themselves in tenths or quarters; anything finer, like 3.612, is a computed rating. */
export function isComputedRating(text: string): boolean {
  const rating = parseRating(text);
  if (rating === null) return false;
  const thousandths = Math.round(rating * 1000);
  return thousandths % 100 !== 0 && thousandths % 250 !== 0;
}

/** Reads a number that is not labelled as either a skill or an external rating. */
export function parseLevel(text: string): PlayerDetails {
  const skill = parseSkill(text);
  return {
    ...(skill !== null && { skill }),
    ...(isComputedRating(text) && { externalRating: parseRating(text) }),
  };
}

/**
 * Reads the level, rating and gender at the start of a note, as in "3.5 F" or "DUPR 4.12". It stops
 * at the first other word, so "arrives 5.30" and "2 games only" give nothing.
 */
export function parseNoteDetails(note: string): PlayerDetails {
  const wordSkill = SKILLS_BY_WORD.get(foldText(note));
  if (wordSkill) return { skill: wordSkill };

  let details: PlayerDetails = {};
  const tokens = note.toLowerCase().match(/\d+(?:[.,]\d+)?|w\/|\p{L}+/gu) ?? [];
  for (const [index, token] of tokens.entries()) {
    const nextToken = tokens[index + 1] ?? "";
    const gender = token === "w/" ? null : parseGender(token);
    if (gender) {
      details = { gender, ...details };
    } else if (/^\d/.test(token)) {
      const isCount = /^\d+$/.test(token) && nextToken !== "" && !parseGender(nextToken);
      if (isCount || UNIT_PATTERN.test(nextToken)) break;
      const isRating =
        tokens[index - 1] === "dupr" || (nextToken === "dupr" && index + 2 === tokens.length);
      const externalRating = isRating ? parseRating(token) : null;
      details = { ...(externalRating ? { externalRating } : parseLevel(token)), ...details };
    } else if (token !== "dupr" && !LEVEL_LABEL_PATTERN.test(token)) {
      break;
    }
  }
  return details;
}
