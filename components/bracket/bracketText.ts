import type { Tone } from "@/constants/palette";
import type { Fixture } from "@/engine/bracket/fixture";
import type { BracketProgress } from "@/engine/bracket/progress";
import { findMatchCourt } from "@/engine/session/courts";
import type { BracketFormat } from "@/types/records";
import type { SessionState } from "@/types/session";

export const FORMAT_LABELS: Record<BracketFormat, string> = {
  singleElimination: "Single elimination",
  roundRobin: "Round robin",
};

/** Indexed by the number of rounds that follow. */
const LAST_ROUND_NAMES = ["Final", "Semifinal", "Quarterfinal"];

function getLastRoundName({ bracket, rounds }: BracketProgress, round: number): string | undefined {
  return bracket.format === "roundRobin" ? undefined : LAST_ROUND_NAMES[rounds.length - round];
}

export function getRoundTitle(progress: BracketProgress, round: number): string {
  const name = getLastRoundName(progress, round);
  if (name === undefined) return `Round ${round}`;
  return round === progress.rounds.length ? name : `${name}s`;
}

export function getFixtureTitle(
  progress: BracketProgress,
  { round, index }: Pick<Fixture, "round" | "index">,
): string {
  const name = getLastRoundName(progress, round);
  if (name === undefined) return `Round ${round}, match ${index + 1}`;
  return round === progress.rounds.length ? name : `${name} ${index + 1}`;
}

/** What an empty line of a fixture waits for. `sideIndex` is 0 for team A and 1 for team B. */
export function getEntrantPlaceholder(
  progress: BracketProgress,
  fixture: Fixture,
  sideIndex: number,
): string {
  if (fixture.entrants[sideIndex] === "bye") return "Bye";
  const feeder = { round: fixture.round - 1, index: fixture.index * 2 + sideIndex };
  return `Winner of ${getFixtureTitle(progress, feeder).toLowerCase()}`;
}

export function getFixtureStatus(
  { status, match }: Fixture,
  courts: SessionState["courts"],
): { label: string; tone: Tone } {
  if (status === "finished") return { label: "Played", tone: "green" };
  if (status === "walkover") return { label: "Walkover", tone: "neutral" };
  if (!match) return { label: "", tone: "neutral" };
  if (match.placement.state === "queued") return { label: "In the queue", tone: "blue" };
  return { label: findMatchCourt(courts, match)?.label ?? "In play", tone: "amber" };
}
