import { assertFeatureAllowed } from "@/engine/plan/limits";
import { createRecord, putRecords, updateRecord } from "@/engine/records/writeRecord";
import { RuleError } from "@/engine/RuleError";
import { getCurrentLocks, getLockedPartners } from "../partnerLocks";
import type { CommandHandler } from "./handler.types";
import { requireSessionPlayer } from "./lookups";

export const lockPartners: CommandHandler<"lockPartners"> = (state, { playerIds }, context) => {
  assertFeatureAllowed(context.plan, "partnerLocks");
  const [firstId, secondId] = playerIds;
  if (firstId === secondId) throw new RuleError("invalidInput", "Pick two different players.");
  const partners = getLockedPartners(state);
  if (partners.get(firstId) === secondId) return state;

  for (const playerId of playerIds) {
    const { name } = requireSessionPlayer(state, playerId);
    const partnerId = partners.get(playerId);
    if (partnerId !== undefined) {
      const partnerName = requireSessionPlayer(state, partnerId).name;
      throw new RuleError(
        "notAllowed",
        `${name} is already locked with ${partnerName}. Unlock them first.`,
      );
    }
  }

  // The id follows from the pair, so two devices that lock it create one record.
  const [playerAId, playerBId] = firstId < secondId ? [firstId, secondId] : [secondId, firstId];
  const id = `${playerAId}_${playerBId}`;
  const tombstone = state.partnerLocks[id];
  const lock = tombstone
    ? updateRecord(tombstone, { deletedAt: null }, context.stamp)
    : createRecord(id, { playerAId, playerBId, deletedAt: null }, context.stamp);
  return { ...state, partnerLocks: putRecords(state.partnerLocks, [lock]) };
};

export const unlockPartners: CommandHandler<"unlockPartners"> = (state, { playerId }, context) => {
  const tombstones = getCurrentLocks(state)
    .filter((lock) => lock.playerAId === playerId || lock.playerBId === playerId)
    .map((lock) => updateRecord(lock, { deletedAt: context.now }, context.stamp));
  return { ...state, partnerLocks: putRecords(state.partnerLocks, tombstones) };
};
