import { getWinningSide } from "@/engine/records/match";
import type { FinishedMatch } from "@/types/records";
import { formatTeamName, type PlayerNames } from "@/utils/playerNames";

/** Returns "Ana and Ben beat Cy and Di 11–7", with the winners first whichever side they were. */
export function describeResult(
  { teamA, teamB, result }: FinishedMatch,
  names: PlayerNames,
): string {
  const sideA = { name: formatTeamName(names, teamA), points: result.scoreA };
  const sideB = { name: formatTeamName(names, teamB), points: result.scoreB };
  const [winner, loser] = getWinningSide(result) === "A" ? [sideA, sideB] : [sideB, sideA];
  return `${winner.name} beat ${loser.name} ${winner.points}–${loser.points}`;
}
