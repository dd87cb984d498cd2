import type { Timestamp } from "@/types/records";
import type { SessionCloudState } from "@/types/session";

export function isShared(
  { sharedUntil }: Pick<SessionCloudState, "sharedUntil">,
  now: Timestamp,
): boolean {
  return sharedUntil !== null && sharedUntil > now;
}
