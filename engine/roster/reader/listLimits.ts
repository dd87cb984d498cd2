/** A list that cannot be read at all. `message` is in the organizer's words. */
export class RosterError extends Error {
  override name = "RosterError";
}

const MAX_BYTE_COUNT = 1024 * 1024;
const MAX_PLAYER_COUNT = 2000;
/** Bounds the work on a list that is under the size limit but is made of very short entries. */
const MAX_ENTRY_COUNT = 10_000;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new RosterError("This list is over 1 MB. Keep only the players and try again.");
  }
}

export function assertPlayerCount(playerCount: number): void {
  if (playerCount > MAX_PLAYER_COUNT) {
    throw new RosterError("This list has over 2,000 players. Split it and add one part at a time.");
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new RosterError(
      "This list has over 10,000 entries, and the limit is 2,000 players. Split it and add one part at a time.",
    );
  }
}
