import clamp from "lodash/clamp";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

interface Size {
  width: number;
  height: number;
}

interface CourtGrid {
  columnCount: number;
  cell: Size;
  /** The size of a player's name. Everything in a cell is a multiple of it. */
  fontSize: number;
}

/** The view is designed at this size and scaled whole, because a mirrored phone fills the TV too. */
const REFERENCE_SIZE: Size = { width: 1920, height: 1080 };

const MAX_FONT_SIZE = 96;
/** The mean advance of a bold system-font character, in em. */
const CHARACTER_WIDTH_EM = 0.58;
const MIN_NAME_SCALE = 0.65;

/** A header line and four names. */
const CELL_HEIGHT_EM = 6.1;
/** The padding and the two-digit score beside the names. */
export const CELL_RESERVED_WIDTH_EM = 3;

/** The factor from reference pixels to points, in either orientation. */
export function getTvScale({ width, height }: Size): number {
  return Math.min(
    Math.max(width, height) / REFERENCE_SIZE.width,
    Math.min(width, height) / REFERENCE_SIZE.height,
  );
}

/** The queue's width in reference pixels. Few courts leave more room for it. */
export function getQueueWidth(courtCount: number): number {
  return courtCount <= 4 ? 560 : 440;
}

/** The length that fits three names in four. It comes from the roster, so the grid stays still. */
export function getTypicalNameLength(names: string[]): number {
  const lengths = sortBy(names.map((name) => name.length));
  return clamp(lengths[Math.floor(lengths.length * 0.75)] ?? 0, 8, 15);
}

interface GridInput {
  area: Size;
  gap: number;
  scale: number;
  courtCount: number;
  nameLength: number;
}

/** Chooses the column count that gives the largest names with every court inside `area`. */
export function getCourtGrid({ area, gap, scale, courtCount, nameLength }: GridInput): CourtGrid {
  const cellCount = Math.max(1, courtCount);
  const cellWidthEm = CELL_RESERVED_WIDTH_EM + nameLength * CHARACTER_WIDTH_EM;
  const divideLength = (length: number, count: number) => (length - gap * (count - 1)) / count;

  const grids = range(1, cellCount + 1).map((columnCount) => {
    const width = divideLength(area.width, columnCount);
    const height = divideLength(area.height, Math.ceil(cellCount / columnCount));
    const fontSize = Math.min(width / cellWidthEm, height / CELL_HEIGHT_EM, MAX_FONT_SIZE * scale);
    return { columnCount, cell: { width, height }, fontSize };
  });
  return maxBy(grids, "fontSize")!;
}

/** Shrinks `fontSize` until `text` fits `width`. Below `MIN_NAME_SCALE` the text is truncated. */
export function fitFontSize(text: string, fontSize: number, width: number): number {
  return clamp(width / (text.length * CHARACTER_WIDTH_EM), fontSize * MIN_NAME_SCALE, fontSize);
}
