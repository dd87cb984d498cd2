import range from "lodash/range";

import { isBlankValue, isComputedRating, parseGender, parseSkill } from "./fieldValues";
import { parseEntry } from "./parseEntry";
import { createExactPattern, findAbsence, foldText } from "./vocabulary";

/** `level` is a column such as "Rating", which may hold a skill or an external rating. */
const HEADER_PATTERNS = {
  firstName: createExactPattern(`(?:first|given|fore|f) ?names?, first, prenom, vorname, voornaam,
    名`),
  lastName: createExactPattern(`(?:last|family|sur|second|l) ?names?, last(?: initial)?, apellidos?,
    nom de famille, nachname, achternaam, cognome, sobrenome, фамилия, 姓`),
  name: createExactPattern(`(?:full|display)? ?names?, first (?:and )?last name, name (?:and )?surname,
    nombre(?: completo| y apellidos?)?, nom(?: complet)?, nome, naam, ten, họ (?:va )?ten, имя, фио,
    姓名, 名字, 名前, 氏名, 이름, 성명, الاسم, שם, नाम, ชื่อ`),
  person: createExactPattern(`players?, members?, participants?, attendees?, registrant, athlete,
    person, who, nickname, jugadora?, joueur, spieler`),
  externalId: createExactPattern("(?:dupr|external|rating) ?(?:id|number|code)"),
  externalRating: createExactPattern(`(?:doubles )?dupr(?: doubles)?(?: rating| score| level)?,
    doubles(?: rating)?, external ?rating, dupr rating doubles`),
  skill: createExactPattern(`skills?(?: ?level| rating)?, (?:play(?:ing)? )?level(?: of play)?, lvl,
    self (?:rating|rated|assessed)(?: level| skill)?, ability, nivel, niveau, livello, spielstarke,
    уровень, 水平, 等级, レベル, 레벨`),
  level: createExactPattern("(?:club )?rating"),
  gender: createExactPattern(`gender, sex[oe]?, m f, f m, male female, genero, genre, geschlecht,
    geslacht, sesso, giới tinh, пол, 性别, 性別, 성별`),
  status: createExactPattern(`(?:registration |rsvp |booking |sign ?up )?status, rsvp, response,
    (?:are you )?(?:attending|going|playing|coming)(?: tonight)?`),
  waitlist: createExactPattern("(?:on )?wait(?:ing)? ?list(?:ed)?"),
  guests: createExactPattern("(?:number of )?guests, guest count"),
};

export type ColumnRole = keyof typeof HEADER_PATTERNS;

/** The index of each recognized column. */
export type Columns = Partial<Record<ColumnRole, number>>;

const COLUMN_ROLES = Object.keys(HEADER_PATTERNS) as ColumnRole[];
/** Forms ask "What is your name?", and club software writes "Member First Name". */
const HEADER_PREFIX_PATTERN =
  /^(?:(?:what is|whats|please|enter|your|current|pickleball|players?|members?|participants?|attendee) )+/;
const MAX_HEADER_LENGTH = 80;
const MAX_COLUMN_COUNT = 200;

function getColumnRole(header: string): ColumnRole | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const spaced = header.replace(/([a-z])([A-Z])/g, "$1 $2");
  if (/singles/i.test(spaced)) return undefined;
  const words = foldText(spaced.replace(/[([].*/, "")).replace(HEADER_PREFIX_PATTERN, "");
  return COLUMN_ROLES.find((role) => HEADER_PATTERNS[role].test(words));
}

export function parseHeader(cells: string[]): Columns {
  const columns: Columns = {};
  cells.slice(0, MAX_COLUMN_COUNT).forEach((cell, index) => {
    const role = getColumnRole(cell);
    if (role) columns[role] ??= index;
  });
  return columns;
}

export function hasNameColumn({ name, person, firstName, lastName }: Columns): boolean {
  return (name ?? person ?? firstName ?? lastName) !== undefined;
}

type ValueKind = "gender" | "skill" | "externalRating" | "status" | "word" | "words" | "other";

export function getValueKind(value: string): ValueKind {
  if (value.length > MAX_HEADER_LENGTH) return "other";
  if (parseGender(value)) return "gender";
  if (/^\d(?:[.,]\d+)?(?:\+|e\+?0+)?$/i.test(value))
    return isComputedRating(value) ? "externalRating" : "skill";
  if (!/\d/.test(value) && parseSkill(value)) return "skill";
  const { name } = parseEntry(value);
  if (/^(?:confirmed|registered|going)$/i.test(value)) return "status";
  // A bare "no" may answer any question, such as whether the player has paid.
  if (/^no$/i.test(value)) return "other";
  if (findAbsence(name || value)) return "status";
  if (name === "") return "other";
  return value.includes(" ") ? "words" : "word";
}

function getColumnKind(values: string[]): ValueKind | null {
  if (values.length === 0) return null;
  if (values.every((value, index) => value === String(index + 1))) return "other";
  const kinds = values.map(getValueKind);
  const isMostly = (...expectedKinds: ValueKind[]) =>
    kinds.filter((kind) => expectedKinds.includes(kind)).length * 2 > kinds.length;

  // Half is enough, so that one bad cell in a table of two rows does not hide the column.
  const levelCount = kinds.filter((kind) => kind === "skill" || kind === "externalRating").length;
  if (levelCount * 2 >= kinds.length) {
    return kinds.includes("externalRating") ? "externalRating" : "skill";
  }
  if (isMostly("word", "words")) return isMostly("word") ? "word" : "words";
  return (["gender", "status"] as const).find((kind) => isMostly(kind)) ?? "other";
}

/**
 * Infers the columns of a table without a known header from their values. `nameColumnCount` and
 * `dataColumnCount` let the caller tell a table from lines of comma-separated names.
 */
export function inferColumns(rows: string[][]) {
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(0, ...rows.map((row) => row.length)));
  const kinds = range(columnCount).map((index) =>
    getColumnKind(rows.map((row) => row[index] ?? "").filter((value) => !isBlankValue(value))),
  );
  const isNameKind = (kind?: ValueKind | null) => kind === "word" || kind === "words";

  const columns: Columns = {};
  const nameIndex = kinds.findIndex(isNameKind);
  if (kinds[nameIndex] === "word" && isNameKind(kinds[nameIndex + 1])) {
    columns.firstName = nameIndex;
    columns.lastName = nameIndex + 1;
  } else if (nameIndex !== -1) {
    columns.name = nameIndex;
  }
  for (const role of ["skill", "externalRating", "gender", "status"] as const) {
    // A number before the name is more often a row number than a skill.
    const index = kinds.includes(role, nameIndex)
      ? kinds.indexOf(role, nameIndex)
      : kinds.indexOf(role);
    if (index !== -1) columns[role] = index;
  }
  const nameColumnCount = kinds.filter(isNameKind).length;
  return {
    columns,
    nameColumnCount,
    dataColumnCount: kinds.filter(Boolean).length - nameColumnCount,
  };
}
