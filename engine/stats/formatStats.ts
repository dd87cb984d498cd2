import { formatCount } from "@/utils/formatCount";

import { getWinPercent, type WinLoss } from "./standings";

const NO_VALUE = "—";

export function formatWinLoss({ wins, losses }: WinLoss): string {
  return `${wins}-${losses}`;
}

/** Returns "3 wins, 1 loss", which a screen reader speaks better than "3-1". */
export function describeWinLoss({ wins, losses }: WinLoss): string {
  return `${formatCount(wins, "win")}, ${formatCount(losses, "loss", "losses")}`;
}

export function formatWinPercent(winPercent: number | null): string {
  return winPercent === null ? NO_VALUE : `${winPercent}%`;
}

export function formatStreak(streak: number): string {
  if (streak === 0) return NO_VALUE;
  return streak > 0 ? `W${streak}` : `L${-streak}`;
}

export function formatPointDifference(pointDifference: number): string {
  if (pointDifference === 0) return "0";
  return pointDifference > 0 ? `+${pointDifference}` : `−${-pointDifference}`;
}

/** The two figures that head a player's record wherever it is shown. */
export function listRecordStats(record: WinLoss) {
  return [
    { label: "W-L", value: formatWinLoss(record) },
    { label: "Win %", value: formatWinPercent(getWinPercent(record)) },
  ];
}
