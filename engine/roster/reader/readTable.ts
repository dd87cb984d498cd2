import clamp from "lodash/clamp";
import isNull from "lodash/isNull";
import omitBy from "lodash/omitBy";
import sortBy from "lodash/sortBy";

import { collapseWhitespace } from "@/utils/text";
import { MAX_EXTERNAL_ID_LENGTH } from "../profile";
import { NUMBER_MARKER_PATTERN } from "./chatLines";
import type { Table, TableRow } from "./detectTable";
import { isBlankValue, parseGender, parseLevel, parseRating, parseSkill } from "./fieldValues";
import {
  type Absence,
  createGuestItems,
  createItem,
  type ListItem,
  type PlayerDetails,
} from "./listItem";
import { EMOJI_PATTERN, hasLetter } from "./normalizeText";
import { CONTACT_PATTERN, extractAsides, GUEST_PATTERN, parseEntry } from "./parseEntry";
import { enterSection, parseSectionHeading, PLAYING_SECTION, type Section } from "./sections";
import { type ColumnRole, type Columns, hasNameColumn, parseHeader } from "./tableColumns";
import { createExactPattern, findAbsence, foldText } from "./vocabulary";

type CellReader = (role: ColumnRole) => string;

const TOTAL_PATTERN =
  /^(?:(?:grand |sub|\d+ )?totals?|average|count|sum$)\b|^\d+ (?:players|rows|members)$/;
const MISSING_NAME_PATTERN = /^(?:#.*|n\/a|null|none|tb[acd])$/i;
const YES_PATTERN = createExactPattern("y, yes, true, x, 1");
const MAX_GUEST_COUNT = 9;

export function readTable(table: Table): ListItem[] {
  const { rows, firstDataIndex } = table;
  let { columns } = table;
  let section = PLAYING_SECTION;
  const headerCells = rows[firstDataIndex - 1]?.cells ?? [];
  const hasCommaHeader = table.delimiter === "," && headerCells.length > 1;
  const genders = new Set(rows.map(({ cells }) => cells[columns.gender ?? -1]?.toUpperCase()));
  // H is "hombre" or "homme". Beside it, M is "mujer" unless women are marked F.
  const genderAliases = new Map([["H", "M"]]);
  if (genders.has("H") && !genders.has("F")) genderAliases.set("M", "F");

  return rows.flatMap((row, index) => {
    if (index < firstDataIndex) return createItem(row, { skipReason: "heading" });

    // A header has no digits, which spares most rows the comparison with every known header.
    const header = /\d/.test(row.text) ? {} : parseHeader(row.cells);
    const isNewHeader = hasNameColumn(header) && Object.keys(header).length > 1;
    const heading = parseSectionHeading(row.text);
    if (isNewHeader || heading || row.text === rows[firstDataIndex - 1]?.text) {
      if (isNewHeader) columns = header;
      if (heading) section = enterSection(section, heading);
      return createItem(row, { skipReason: "heading" });
    }
    const cells = hasCommaHeader
      ? joinDecimalComma(row.cells, columns, headerCells.length)
      : row.cells;
    return readRow(row, section, (role) => {
      const cell = cells[columns[role] ?? -1] ?? "";
      return role === "gender" ? (genderAliases.get(cell.toUpperCase()) ?? cell) : cell;
    });
  });
}

/** An unquoted "3,5" splits in two and makes its row longer than the header. */
function joinDecimalComma(cells: string[], columns: Columns, headerCellCount: number): string[] {
  const joinedCells = [...cells];
  const levelIndexes = [columns.skill, columns.level, columns.externalRating];
  for (const index of sortBy(levelIndexes.filter((index) => index !== undefined))) {
    const value = joinedCells.slice(index, index + 2).join(",");
    if (joinedCells.length > headerCellCount && /^\d,\d{1,3}$/.test(value)) {
      joinedCells.splice(index, 2, value);
    }
  }
  return joinedCells;
}

function readRow(row: TableRow, section: Section, getCell: CellReader): ListItem[] {
  const nameText = joinNameCells(getCell);
  const name = cleanName(nameText);
  if (!hasLetter(name) || MISSING_NAME_PATTERN.test(name)) {
    return [createItem(row, { skipReason: "noName" })];
  }
  const entry = parseEntry(nameText);
  const isFootnote = row.text === nameText && (entry.name === "" || entry.isProse);
  if (isFootnote || TOTAL_PATTERN.test(foldText(name))) {
    return [createItem(row, { skipReason: "note" })];
  }

  const { details, warning } = readDetails(getCell);
  const item = createItem(row, {
    name,
    details: { ...(section.gender && { gender: section.gender }), ...entry.details, ...details },
    warning,
    skipReason: readAbsence(getCell) ?? entry.absence ?? section.absence,
  });
  const guestCount = Number.parseInt(getCell("guests"), 10) || entry.guestCount;
  return [item, ...createGuestItems(item, clamp(guestCount, 0, MAX_GUEST_COUNT))];
}

/** "Name" is the surname beside "Vorname", and the given name beside "Surname". */
function joinNameCells(getCell: CellReader): string {
  const name = getCell("name") || getCell("person");
  const firstName = getCell("firstName");
  const lastName = getCell("lastName");
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (` ${name} `.includes(` ${firstName || lastName} `)) return name;
  return `${firstName} ${name} ${lastName}`.trim();
}

/** A cell in a name column is a name whatever its words, so only what surrounds it is removed. */
function cleanName(cell: string): string {
  const { mainText } = extractAsides(cell.replace(NUMBER_MARKER_PATTERN, ""));
  return collapseWhitespace(
    mainText
      .replace(CONTACT_PATTERN, "")
      .replace(GUEST_PATTERN, "")
      .replace(EMOJI_PATTERN, " ")
      .replace(/^'(?=[=+@-])|[*~]/g, ""),
  );
}

function readAbsence(getCell: CellReader): Absence | null {
  if (YES_PATTERN.test(foldText(getCell("waitlist")))) return "waitlist";
  const status = getCell("status");
  if (status === "") return null;
  if (/^(?:n$|false$|no[,!.])/i.test(status)) return "withdrawn";
  return parseSectionHeading(status)?.absence ?? findAbsence(status);
}

function readDetails(getCell: CellReader): Pick<ListItem, "details" | "warning"> {
  const warnings: string[] = [];
  function readValue<T>(role: ColumnRole, label: string, parseValue: (cell: string) => T | null) {
    const cell = getCell(role);
    if (isBlankValue(cell)) return null;
    const value = parseValue(cell);
    if (value === null) warnings.push(`${label} “${cell}” was not understood`);
    return value;
  }

  const skill = readValue("skill", "Skill", parseSkill);
  const externalRating = readValue("externalRating", "Rating", parseRating);
  const externalId = readValue("externalId", "Rating ID", (cell) =>
    cell.length <= MAX_EXTERNAL_ID_LENGTH ? cell : null,
  );
  const level = readValue<PlayerDetails>("level", "Rating", (cell) => {
    // Beside a skill, or above the skill scale, a "Rating" can only be an external one.
    if (skill === null && parseSkill(cell) !== null) return parseLevel(cell);
    const rating = parseRating(cell);
    return rating === null ? null : { externalRating: rating };
  });
  const gender = parseGender(getCell("gender"));
  return {
    details: { ...level, ...omitBy({ skill, gender, externalRating, externalId }, isNull) },
    warning: warnings.join(". ") || null,
  };
}
