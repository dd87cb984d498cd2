import maxBy from "lodash/maxBy";
import { parse } from "papaparse";

import { collapseWhitespace } from "@/utils/text";
import { splitChatLines } from "./chatLines";
import { isBlankValue } from "./fieldValues";
import type { SourceLine } from "./listItem";
import { RosterError } from "./listLimits";
import { MAX_ENTRY_LENGTH } from "./parseEntry";
import {
  type Columns,
  getValueKind,
  hasNameColumn,
  inferColumns,
  parseHeader,
} from "./tableColumns";

export interface TableRow extends SourceLine {
  cells: string[];
  hasOpenQuote: boolean;
}

interface TableLayout {
  delimiter: string;
  columns: Columns;
  /** The rows before this index are titles and the header. */
  firstDataIndex: number;
}

export interface Table extends TableLayout {
  /** The rows that are not blank. */
  rows: TableRow[];
}

const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;

/** Returns null for text that has no columns, such as a chat message or comma-separated names. */
export function detectTable(text: string): Table | null {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const samples = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter)).map(
    (delimiter) => ({
      delimiter,
      rows: parseRows(sampleText, delimiter).slice(0, SAMPLE_ROW_COUNT),
    }),
  );
  const findBestLayout = (findLayout: typeof findHeaderLayout) =>
    maxBy(
      samples.flatMap(({ rows, delimiter }) => findLayout(rows, delimiter) ?? []),
      ({ columns }) => Object.keys(columns).length,
    );
  const layout = findBestLayout(findHeaderLayout) ?? findBestLayout(inferLayout);
  if (!layout) return null;

  const rows = parseRows(text, layout.delimiter);
  const brokenRow = rows.find(({ hasOpenQuote }) => hasOpenQuote);
  if (brokenRow) {
    throw new RosterError(
      `Line ${brokenRow.lineNumber} has a quotation mark (") that is out of place. Remove it and try again.`,
    );
  }
  return { ...layout, rows };
}

function parseRows(text: string, delimiter: string): TableRow[] {
  // The parser recognizes a quoted field only where the quote directly follows the delimiter.
  const { data, errors } = parse<string[]>(text.replaceAll(`${delimiter} "`, `${delimiter}"`), {
    delimiter,
    newline: "\n",
  });
  const rows: TableRow[] = [];
  let lineNumber = 1;
  data.forEach((rawCells, index) => {
    const rowText = rawCells.join(" ");
    if (rowText.trim() !== "") {
      const cells = rawCells.map((cell) => collapseWhitespace(cell).slice(0, MAX_ENTRY_LENGTH));
      const hasOpenQuote = errors[0]?.row === index;
      rows.push({ lineNumber, text: cells.filter(Boolean).join(", "), cells, hasOpenQuote });
    }
    lineNumber += rowText.split("\n").length;
  });
  return rows;
}

function findHeaderLayout(rows: TableRow[], delimiter: string): TableLayout | null {
  const layouts = rows.flatMap(({ cells }, index) => {
    const dataRows = rows.slice(index + 1).map((row) => row.cells);
    const isAboveFreeText = dataRows.length > 0 && dataRows.every((row) => row.length < 2);
    if (cells.length < 2 || isAboveFreeText) return [];
    // A data row can hold a header's word, as in "Ana, Member, 3.5".
    if (cells.some((cell) => /^\d[.,]\d+$/.test(cell))) return [];
    const columns = parseHeader(cells);
    if (hasNameColumn(columns)) return { delimiter, columns, firstDataIndex: index + 1 };
    const { skill, level, gender, externalRating } = columns;
    if ((skill ?? level ?? gender ?? externalRating) === undefined) return [];

    const { name, firstName, lastName } = inferColumns(dataRows).columns;
    const nameColumns = name === undefined ? { firstName, lastName } : { name };
    if (!hasNameColumn(nameColumns)) return [];
    return { delimiter, columns: { ...columns, ...nameColumns }, firstDataIndex: index + 1 };
  });
  // A title such as "Players;;;" also looks like a header, but names fewer columns.
  return maxBy(layouts, ({ columns }) => Object.keys(columns).length) ?? null;
}

function inferLayout(rows: TableRow[], delimiter: string): TableLayout | null {
  const titleCount = countTitleRows(rows);
  const bodyRows = rows.slice(titleCount);
  const wideRows = bodyRows.filter(({ cells }) => cells.length > 1);
  const [firstRow, ...otherRows] = wideRows;
  if (!firstRow || wideRows.length * 2 <= bodyRows.length || wideRows.some(isChatRow)) return null;
  if (delimiter === "," && wideRows.some(hasDecimalComma)) return null;

  const hasHeader = isUnknownHeader(firstRow, otherRows);
  const dataRows = hasHeader ? otherRows : wideRows;
  const { columns, nameColumnCount, dataColumnCount } = inferColumns(
    dataRows.map(({ cells }) => cells),
  );
  const isFirstAndLastName = nameColumnCount === 2 && columns.lastName !== undefined;
  const hasOneNamePerRow = nameColumnCount === 1 || (isFirstAndLastName && delimiter !== ",");
  const isTable =
    dataRows.length > 1
      ? dataColumnCount > 0 || (isFirstAndLastName && delimiter !== ",")
      : dataColumnCount > 0 && hasOneNamePerRow;
  // Levels beside genders are a table even without names, or the genders would be read as names.
  const hasDetailColumns = columns.skill !== undefined && columns.gender !== undefined;
  if (!isTable || !(hasNameColumn(columns) || hasDetailColumns)) return null;
  const firstDataIndex = hasHeader ? rows.indexOf(firstRow) + 1 : titleCount;
  return { delimiter, columns, firstDataIndex };
}

/** Without a header, titles are the single cells that an empty row separates from the data. */
function countTitleRows(rows: TableRow[]): number {
  let titleCount = 0;
  for (const [index, row] of rows.entries()) {
    if (row.lineNumber > (rows[index - 1]?.lineNumber ?? Infinity) + 1) titleCount = index;
    if (row.cells.filter(Boolean).length > 1) return titleCount;
  }
  return 0;
}

/** A list marker, a message header, a label or a level beside the name means typed text. */
function isChatRow({ cells: [firstCell = ""], text }: TableRow): boolean {
  const [cellLine] = splitChatLines(firstCell);
  return (
    Boolean(cellLine?.marker && cellLine.content) ||
    Boolean(splitChatLines(text)[0]?.sender) ||
    /\p{L}.*(?::|\d\.\d)/u.test(firstCell)
  );
}

/** In "Ana 3,5" and "Ana, 3,5" the last comma is part of the level. */
function hasDecimalComma({ text }: TableRow): boolean {
  return /^[^,]*\p{L}[ (-]+\d, \d+(?:[ )]|$)|\p{L}, [1-5], [05](?:,|$)/u.test(text);
}

/** A header in any language has a word above every column of levels or genders. */
function isUnknownHeader(firstRow: TableRow, otherRows: TableRow[]): boolean {
  const { columns } = inferColumns(otherRows.map(({ cells }) => cells));
  const { skill, externalRating, gender } = columns;
  if ((skill ?? externalRating) === undefined) return false;
  return [skill, externalRating, gender]
    .filter((index) => index !== undefined)
    .map((index) => firstRow.cells[index] ?? "")
    .every((cell) => !isBlankValue(cell) && ["word", "words"].includes(getValueKind(cell)));
}
