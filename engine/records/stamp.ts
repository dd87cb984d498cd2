import type { Stamp, Timestamp } from "@/types/records";

const TIME_RADIX = 36;
const TIME_LENGTH = 9;

/**
 * Returns a stamp such as `0mxo4k2a1-3f9c01be`, greater than `lastStamp` even if the clock has gone
 * back. `lastStamp` is the highest stamp this device has written or received, or "" before the first.
 */
export function createStamp(now: Timestamp, lastStamp: Stamp, deviceId: string): Stamp {
  const lastTime = lastStamp === "" ? 0 : parseInt(lastStamp.slice(0, TIME_LENGTH), TIME_RADIX);
  const time = Math.max(Math.floor(now), lastTime + 1);
  return `${time.toString(TIME_RADIX).padStart(TIME_LENGTH, "0")}-${deviceId}`;
}

export const STAMP_PATTERN = new RegExp(`^[0-9a-z]{${TIME_LENGTH}}-[\\w-]{1,40}$`);
