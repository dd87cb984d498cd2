import max from "lodash/max";
import min from "lodash/min";

import type { Tone } from "@/constants/palette";
import type { FairnessMeasure, FairnessRow } from "@/engine/stats/fairness";

interface Measure {
  key: FairnessMeasure;
  label: string;
  /** Follows the value, as in "12 min". */
  suffix: string;
  tone: Tone;
}

/** A measure with its range over all players. A full bar stands for `highest`. */
export interface MeasureRange extends Measure {
  lowest: number;
  highest: number;
}

const MEASURES: Measure[] = [
  { key: "gameCount", label: "Games", suffix: "", tone: "blue" },
  { key: "longestWaitMinutes", label: "Longest wait", suffix: " min", tone: "amber" },
  { key: "partnerCount", label: "Different partners", suffix: "", tone: "green" },
];

export function getMeasureRanges(rows: FairnessRow[]): MeasureRange[] {
  return MEASURES.map((measure) => {
    const values = rows.map((row) => row[measure.key]);
    return { ...measure, lowest: min(values) ?? 0, highest: max(values) ?? 0 };
  });
}
