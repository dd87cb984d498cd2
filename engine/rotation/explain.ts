import { getPlayerIds, hasOpenSeats, PLAYERS_PER_MATCH } from "@/engine/records/match";
import { isCheckedIn } from "@/engine/session/attendance";
import { getActivePartners } from "@/engine/session/partnerLocks";
import type { BoardMatch } from "@/types/board";
import type { Mode, PlayerId, Selection } from "@/types/records";
import type { SessionState } from "@/types/session";

type GetName = (playerId: PlayerId) => string;

const MAX_LISTED_NAME_COUNT = 3;

const FALLBACK_NOTES: Record<NonNullable<Selection["fallback"]>, string> = {
  notMixed: "Not mixed: it takes two men and two women.",
  mergedTiers: "Levels merged: too few of one level are next in line.",
};

export function getFallbackNote({ fallback }: Selection): string | null {
  return fallback && FALLBACK_NOTES[fallback];
}

function listNames(playerIds: PlayerId[], getName: GetName): string {
  const names = playerIds.map(getName);
  if (names.length > MAX_LISTED_NAME_COUNT) {
    const others = names.splice(MAX_LISTED_NAME_COUNT - 1);
    names.push(`${others.length} others`);
  }
  const lastName = names.pop() ?? "";
  return names.length > 0 ? `${names.join(", ")} and ${lastName}` : lastName;
}

function describePurpose({ reason, fallback }: Selection, mode: Mode): string {
  if (reason === "partnerLock") return "to keep locked partners together";
  if (reason === "balance") return "to make the teams more even";
  if (reason !== "mode") return "so that people get new partners and opponents";
  if (fallback) return "to make the closest game possible";
  return mode === "mixed" ? "to put a man and a woman on each team" : "to keep to one level";
}

function explainOpenSeats(match: BoardMatch, getName: GetName): string {
  const playerIds = getPlayerIds(match);
  const subject = `${listNames(playerIds, getName)} ${playerIds.length === 1 ? "is" : "are"}`;
  const { reason, round } = match.selection;
  if (round) return `${subject} next in round ${round}, with players who are still on court.`;
  if (reason === "variety") {
    return `${subject} next, with two from the next court to finish, because the four waiting have already played together.`;
  }
  const purpose = reason === "mode" ? ", to keep to one level" : "";
  return `${subject} next in line, and the rest come from the next court to finish${purpose}.`;
}

/** One sentence on why a card or match has these players. */
export function explainCard(match: BoardMatch, mode: Mode, getName: GetName): string {
  const { selection, placement, fixture } = match;
  if (placement.isReturned) return "This match came back off a court, so it goes on again first.";
  if (fixture) return `These teams meet in round ${fixture.round} of the bracket.`;
  if (selection.reason === "manual") return "The organizer chose these players.";
  if (hasOpenSeats(match)) return explainOpenSeats(match, getName);
  if (selection.round) return `These two teams are next in round ${selection.round}.`;
  if (selection.reason === "queueOrder") {
    return "These four are first in line: longest wait, then fewest games.";
  }
  const skippedNames = listNames(selection.skippedIds, getName);
  return `These four go ahead of ${skippedNames} this time, ${describePurpose(selection, mode)}.`;
}

/** A lone single among locked pairs has no possible partner. */
export function findUnmatchablePlayers(
  state: Pick<SessionState, "sessionPlayers" | "partnerLocks">,
): PlayerId[] {
  const partners = getActivePartners(state);
  if (partners.size < PLAYERS_PER_MATCH) return [];
  const singleIds = Object.keys(state.sessionPlayers).filter(
    (id) => isCheckedIn(state, id) && !partners.has(id),
  );
  return singleIds.length === 1 ? singleIds : [];
}

export function explainUnmatchable(name: string): string {
  return `${name} has no partner because everyone else is locked. Unlock a pair or add a player.`;
}
