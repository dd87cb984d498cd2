export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padTwoDigits = (value: number) => String(value).padStart(2, "0");

/** Formats whole seconds as "8:05", or as "1:08:05" from one hour. Negative values give "0:00". */
export function formatClock(totalSeconds: number): string {
  const clampedSeconds = Math.max(0, totalSeconds);
  const hours = Math.floor(clampedSeconds / 3600);
  const minutes = Math.floor(clampedSeconds / 60) % 60;
  const seconds = padTwoDigits(clampedSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `durationMs` to the nearest minute: "12 min", "1 h" or "1 h 5 min". */
export function formatMinutes(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function getMsToNextSecond(now: number): number {
  return SECOND_MS - (now % SECOND_MS);
}
