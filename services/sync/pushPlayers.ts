import chunk from "lodash/chunk";
import keyBy from "lodash/keyBy";

import { decodePlayers } from "@/engine/sync/decodeDocuments";
import { encodeRecord } from "@/engine/sync/encodeDocuments";
import { mergeRecord } from "@/engine/sync/mergeRecord";
import { filterUnsent } from "@/engine/sync/unsentRecords";

import type { SyncContext } from "./syncContext.types";

/** A transaction sends one request per read, and fails whole if any of them does. */
const PLAYERS_PER_TRANSACTION = 25;

/** Saved players have no head, so each is read, merged and written inside the transaction. */
export async function pushPlayers({ local, cloud }: SyncContext): Promise<void> {
  const unsentPlayers = filterUnsent(local.getWorkspace().players);
  for (const players of chunk(unsentPlayers, PLAYERS_PER_TRANSACTION)) {
    const playerIds = players.map((player) => player.id);
    const writtenDocuments = await cloud.updatePlayers(playerIds, (storedDocuments) => {
      const storedPlayers = keyBy(decodePlayers(storedDocuments), "id");
      return players.map((player) =>
        encodeRecord(mergeRecord(player, storedPlayers[player.id] ?? player), local.ownerId),
      );
    });
    local.mergePlayers(decodePlayers(writtenDocuments));
  }
}
