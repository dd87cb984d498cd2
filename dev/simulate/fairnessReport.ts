import { parseArgs } from "node:util";
import * as v from "valibot";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import { MODES } from "@/engine/session/settings";
import { CLUB_SIZES, generateNights, type ClubSize } from "./generateNights";
import { averageFigures, measureNight, type Figures } from "./measureNight";

const COLUMNS: [name: keyof Figures, heading: string, decimalCount: number][] = [
  ["idlePercent", "Idle %", 1],
  ["properPercent", "Proper %", 1],
  ["repeatedFourPercent", "Same four %", 1],
  ["repeatedPartnerPercent", "Same partner %", 1],
  ["metCount", "People met", 1],
  ["teamGap", "Team gap", 2],
  ["lopsidedPercent", "Lopsided %", 1],
  ["gameSpread", "Spread", 1],
  ["longestWaitMinutes", "Longest wait", 1],
  ["forecastPercent", "Up next right %", 0],
];
const LABEL_WIDTH = 18;

const countSchema = v.pipe(v.string(), v.transform(Number), v.integer(), v.minValue(1));
const optionsSchema = v.object({
  mode: v.optional(v.picklist(MODES)),
  seed: v.optional(countSchema, "1"),
  nights: v.optional(countSchema, "20"),
});

function formatSize({ playerCount, courtCount, isDropIn }: ClubSize): string {
  return `${playerCount} on ${courtCount}${isDropIn ? ", drop-in" : ""}`;
}

function formatRow(label: string, figures: Figures): string {
  const cells = COLUMNS.map(([name, heading, decimalCount]) => {
    const value = figures[name];
    return (Number.isNaN(value) ? "-" : value.toFixed(decimalCount)).padStart(heading.length);
  });
  return [label.padEnd(LABEL_WIDTH), ...cells].join("  ");
}

const { values } = parseArgs({
  options: { mode: { type: "string" }, seed: { type: "string" }, nights: { type: "string" } },
});
const options = v.parse(optionsSchema, values);

for (const mode of options.mode ? [options.mode] : MODES) {
  console.log(`\n${MODE_LABELS[mode].label}: ${options.nights} nights of each size`);
  const headings = COLUMNS.map(([, heading]) => heading);
  console.log(["Players on courts".padEnd(LABEL_WIDTH), ...headings].join("  "));
  const allFigures = CLUB_SIZES.flatMap((size) => {
    const nights = generateNights(size, { mode, seed: options.seed, nightCount: options.nights });
    const figures = nights.map(measureNight);
    console.log(formatRow(formatSize(size), averageFigures(figures)));
    return figures;
  });
  console.log(formatRow("All", averageFigures(allFigures)));
}
