import type { QueueCard, QueueSlot } from "@/types/board";

const FRONT_SLOTS = ["upFirst", "upNext"] as const;

/** A slot in the queue. "Up first" and "Up next" are listed even while they have no card. */
export interface QueueEntry {
  slot: QueueSlot;
  card: QueueCard | undefined;
}

/** The two entries that every view leads with. Blocked bracket matches fill the empty slots. */
export function getFrontEntries(cards: QueueCard[]): QueueEntry[] {
  const blockedCards = cards.filter(({ slot, match }) => slot === "blocked" && match.fixture);
  return FRONT_SLOTS.map((frontSlot) => {
    const card = cards.find(({ slot }) => slot === frontSlot) ?? blockedCards.shift();
    return { slot: card?.slot ?? frontSlot, card };
  });
}

export function getRemainingEntries(cards: QueueCard[], shownEntries: QueueEntry[]): QueueEntry[] {
  return cards
    .filter((card) => !shownEntries.some((entry) => entry.card === card))
    .map((card) => ({ slot: card.slot, card }));
}
