import type { PartnerLock, PlayerId, Teams } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isCheckedIn } from "./attendance";

export function getCurrentLocks(state: Pick<SessionState, "partnerLocks">): PartnerLock[] {
  return Object.values(state.partnerLocks).filter((lock) => lock.deletedAt === null);
}

function mapPartners(locks: PartnerLock[]): Map<PlayerId, PlayerId> {
  const partners = new Map<PlayerId, PlayerId>();
  for (const { playerAId, playerBId } of locks) {
    partners.set(playerAId, playerBId).set(playerBId, playerAId);
  }
  return partners;
}

/** Each locked player's partner, in both directions. */
export function getLockedPartners(
  state: Pick<SessionState, "partnerLocks">,
): Map<PlayerId, PlayerId> {
  return mapPartners(getCurrentLocks(state));
}

/** The locks that bind now. While one partner is away, the other plays as a single. */
export function getActivePartners(
  state: Pick<SessionState, "partnerLocks" | "sessionPlayers">,
): Map<PlayerId, PlayerId> {
  return mapPartners(
    getCurrentLocks(state).filter(
      (lock) => isCheckedIn(state, lock.playerAId) && isCheckedIn(state, lock.playerBId),
    ),
  );
}

export function hasSplitLock(teams: Teams, partners: Map<PlayerId, PlayerId>): boolean {
  return [teams.teamA, teams.teamB].some((team) =>
    team.some((playerId) => {
      const partnerId = partners.get(playerId);
      return partnerId !== undefined && !team.includes(partnerId);
    }),
  );
}
