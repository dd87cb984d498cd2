import compact from "lodash/compact";

import type { Tone } from "@/constants/palette";
import type { PlayerStatus } from "@/engine/link/playerStatus";
import { hasOpenSeats } from "@/engine/records/match";
import { formatWait, type WaitEstimate } from "@/engine/rotation/waitEstimates";
import type { PlayerId, Teams } from "@/types/records";
import { formatTeamName, type PlayerNames } from "@/utils/playerNames";

interface StatusSource {
  status: PlayerStatus;
  playerId: PlayerId;
  names: PlayerNames;
  estimate: WaitEstimate | undefined;
}

interface StatusText {
  headline: string;
  detail: string;
  tone: Tone;
}

const joinDetails = (...details: string[]) => compact(details).join(" · ");

function describePartner(teams: Teams, playerId: PlayerId, names: PlayerNames): string {
  if (hasOpenSeats(teams)) return "";
  const team = teams.teamA.includes(playerId) ? teams.teamA : teams.teamB;
  const partnerIds = team.filter((id) => id !== playerId);
  return `With ${formatTeamName(names, partnerIds)}`;
}

export function describePlayerStatus({
  status,
  playerId,
  names,
  estimate,
}: StatusSource): StatusText {
  const wait = formatWait(estimate?.waitMs ?? null);
  const partner = "match" in status ? describePartner(status.match, playerId, names) : "";

  switch (status.type) {
    case "onCourt":
      return { headline: `You're on ${status.court.label}`, detail: partner, tone: "amber" };
    case "upFirst":
      return { headline: "You're up first", detail: joinDetails(wait, partner), tone: "blue" };
    case "upNext":
      return {
        headline: "You're up next",
        detail: joinDetails(wait, "May change"),
        tone: "neutral",
      };
    case "waiting": {
      const headline = estimate ? `You're number ${estimate.position} in line` : "You're in line";
      return { headline, detail: wait, tone: "neutral" };
    }
    case "onBreak":
      return {
        headline: "You're on a break",
        detail: "Tell the organizer when you're back",
        tone: "neutral",
      };
    case "checkedOut":
      return {
        headline: "You're not checked in",
        detail: "See the organizer to play",
        tone: "neutral",
      };
  }
}
