import sortBy from "lodash/sortBy";

import { getLockedPartners } from "@/engine/session/partnerLocks";
import type { Attendance, Player, PlayerId } from "@/types/records";
import type { SessionState } from "@/types/session";

import { getCachedNameKey } from "./nameKey";

export interface RosterRow extends Pick<Attendance, "status" | "joinStamp" | "joinIndex"> {
  id: PlayerId;
  name: string;
  /** Undefined until a player who was added on another device has synced. */
  player: Player | undefined;
  partnerName: string | undefined;
}

/** Sorted by name, so that checking a player in or out never moves a row under the thumb. */
export function getRosterRows(
  { sessionPlayers, partnerLocks }: Pick<SessionState, "sessionPlayers" | "partnerLocks">,
  players: Record<PlayerId, Player>,
): RosterRow[] {
  const partners = getLockedPartners({ partnerLocks });
  return sortBy(Object.values(sessionPlayers), getCachedNameKey)
    .map(({ id, name, attendance: { status, joinStamp, joinIndex } }) => {
      const partnerId = partners.get(id);
      const partnerName = partnerId && sessionPlayers[partnerId]?.name;
      return { id, name, status, joinStamp, joinIndex, player: players[id], partnerName };
    })
    .filter(({ player, status }) => !player?.deletedAt || status !== "checkedOut");
}
