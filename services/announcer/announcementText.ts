import type { Teams } from "@/types/records";
import { formatTeamName, type PlayerNames } from "@/utils/playerNames";

const MAX_LISTED_COURT_COUNT = 3;

export function formatMatchCall(courtLabel: string, teams: Teams, names: PlayerNames): string {
  const [teamA, teamB] = [teams.teamA, teams.teamB].map((team) =>
    formatTeamName(names, team, "spoken"),
  );
  return `${courtLabel}: ${teamA} versus ${teamB}`;
}

export function formatTimeUp(courtLabels: string[]): string {
  if (courtLabels.length > MAX_LISTED_COURT_COUNT) return `Time on ${courtLabels.length} courts`;
  return `Time on ${courtLabels.map((label) => label.replace(/^Court /, "court ")).join(", ")}`;
}
