import type { Tone } from "@/constants/palette";
import type { ConnectionStatus } from "@/types/liveLink";
import { formatMinutes, MINUTE_MS } from "@/utils/time";

export const CONNECTION_STATUSES: Record<ConnectionStatus, { label: string; tone: Tone }> = {
  connecting: { label: "Connecting", tone: "neutral" },
  live: { label: "Live", tone: "green" },
  reconnecting: { label: "Reconnecting", tone: "amber" },
  offline: { label: "Offline", tone: "red" },
};

/** `ageMs` is the time since the organizer's latest change. It can be negative under clock skew. */
export function formatUpdateAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? "Updated just now" : `Updated ${formatMinutes(ageMs)} ago`;
}
