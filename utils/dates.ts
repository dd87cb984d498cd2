import dayjs from "dayjs";

import type { Timestamp } from "@/types/records";

/** Returns "Thu, Jan 7, 2027" in local time. */
export function formatDate(timestamp: Timestamp): string {
  return dayjs(timestamp).format("ddd, MMM D, YYYY");
}

/** Returns "7:05 PM" in local time. */
export function formatTimeOfDay(timestamp: Timestamp): string {
  return dayjs(timestamp).format("h:mm A");
}
