import { unparse } from "papaparse";

type CsvCell = string | number | null;

// Papa Parse's own pattern misses a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** RFC 4180 text. A string that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return `${unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
