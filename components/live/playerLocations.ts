import { QUEUE_SLOTS } from "@/components/queue/cardText";
import { getPlayerIds } from "@/engine/records/match";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { findMatchCourt } from "@/engine/session/courts";
import { getMatchesOnCourt, getQueueCards } from "@/engine/session/queue";
import type { Match, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

export function getMatchLocation({ courts }: SessionState, match: Match): string {
  return findMatchCourt(courts, match)?.label ?? "In the queue";
}

/** Where each player who is playing or waiting is: "Court 2", "Up first" or "No. 9 in line". */
export function getPlayerLocations(state: SessionState): Map<PlayerId, string> {
  const { waitingIds } = getQueueDigest(state);
  const locations = new Map(waitingIds.map((id, index) => [id, `No. ${index + 1} in line`]));
  for (const { match, slot } of getQueueCards(state)) {
    if (slot !== "upFirst" && slot !== "upNext") continue;
    for (const playerId of getPlayerIds(match)) locations.set(playerId, QUEUE_SLOTS[slot].title);
  }
  for (const match of getMatchesOnCourt(state)) {
    for (const playerId of getPlayerIds(match))
      locations.set(playerId, getMatchLocation(state, match));
  }
  return locations;
}
