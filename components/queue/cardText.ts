import type { Tone } from "@/constants/palette";
import { hasOpenSeats, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { getFallbackNote } from "@/engine/rotation/explain";
import type { QueueCard, QueueSlot } from "@/types/board";
import type { Teams } from "@/types/records";
import { formatTeamName, getPlayerName, type PlayerNames } from "@/utils/playerNames";

export const QUEUE_SLOTS: Record<QueueSlot, { title: string; tone: Tone }> = {
  blocked: { title: "Delayed", tone: "amber" },
  upFirst: { title: "Up first", tone: "blue" },
  upNext: { title: "Up next", tone: "neutral" },
  later: { title: "Later", tone: "neutral" },
};

export const EMPTY_CARD_MESSAGE = "No match lined up";

/** Says where a card came from, or how certain it is. */
export function getCardSubtitle({ match, slot }: QueueCard): string {
  if (match.placement.isReturned) {
    return `Back at ${match.liveScore.scoreA}–${match.liveScore.scoreB}`;
  }
  if (match.fixture) return `Bracket round ${match.fixture.round}`;
  return slot === "upFirst" ? "Next free court" : "May change";
}

export function formatOpenSeats({ teamA }: Teams): string {
  return `${PLAYERS_PER_MATCH - teamA.length} more from the next court to finish`;
}

/** Names the players whom the card waits for, or else says how it falls short of its mode. */
export function getCardNote(
  { match, unavailableIds }: QueueCard,
  names: PlayerNames,
): string | null {
  if (unavailableIds.length === 0) return getFallbackNote(match.selection);
  return `Waiting for ${unavailableIds.map((id) => getPlayerName(names, id).text).join(", ")}`;
}

export function describeLineup(teams: Teams, names: PlayerNames): string {
  const teamA = formatTeamName(names, teams.teamA);
  return hasOpenSeats(teams)
    ? `${teamA}, with ${formatOpenSeats(teams)}`
    : `${teamA} versus ${formatTeamName(names, teams.teamB)}`;
}
