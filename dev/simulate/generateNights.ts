import { randomInt, randomLcg, randomNormal } from "d3-random";
import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import times from "lodash/times";
import type { Mode, Team } from "@/types/records";
import type { Night } from "./night";

export interface ClubSize {
  playerCount: number;
  courtCount: number;
  /** Some players arrive in the first hour, and some leave before the end. */
  isDropIn?: boolean;
  lockCount?: number;
}

/** From one spare player to more waiting than playing, and from two courts to eight. */
export const CLUB_SIZES: ClubSize[] = [
  ...[9, 10, 12, 14, 16, 20].map((playerCount) => ({ playerCount, courtCount: 2 })),
  { playerCount: 18, courtCount: 2, isDropIn: true },
  { playerCount: 24, courtCount: 4 },
  { playerCount: 34, courtCount: 6, isDropIn: true },
  { playerCount: 48, courtCount: 8 },
];

export const MINUTE_SECONDS = 60;

const NIGHT_MINUTES = 180;
const SKILL = { mean: 3.4, deviation: 0.6, min: 1.5, max: 5 };
const GAME_MINUTES = { mean: 14, deviation: 2.35, min: 7, max: 21 };
const MALE_SHARE = 0.55;
const LATE_ARRIVAL = { share: 0.35, fromMinute: 1, toMinute: 61 };
const EARLY_DEPARTURE = { share: 0.25, fromMinute: 110, toMinute: 160 };

function generateNight(size: ClubSize, mode: Mode, random: () => number): Night {
  const sampleNormal = ({ mean, deviation, min, max }: typeof SKILL) =>
    clamp(randomNormal.source(random)(mean, deviation)(), min, max);
  const sampleDropInTime = ({ share, fromMinute, toMinute }: typeof LATE_ARRIVAL) =>
    size.isDropIn && random() < share
      ? randomInt.source(random)(fromMinute * MINUTE_SECONDS, toMinute * MINUTE_SECONDS)()
      : null;

  const players: Night["players"] = times(size.playerCount, (index) => ({
    id: `player-${index + 1}`,
    skill: Math.round(sampleNormal(SKILL) * 2) / 2,
    gender: random() < MALE_SHARE ? "M" : "F",
    arrives: sampleDropInTime(LATE_ARRIVAL) ?? 0,
    leaves: sampleDropInTime(EARLY_DEPARTURE),
  }));
  const lockedIds = players.slice(0, 2 * (size.lockCount ?? 0)).map((player) => player.id);
  const maxGameCount = size.courtCount * Math.ceil(NIGHT_MINUTES / GAME_MINUTES.min);
  return {
    mode,
    courts: size.courtCount,
    seconds: NIGHT_MINUTES * MINUTE_SECONDS,
    players,
    locks: chunk(lockedIds, 2) as Team[],
    gameSeconds: times(maxGameCount, () => Math.round(sampleNormal(GAME_MINUTES) * MINUTE_SECONDS)),
  };
}

/** Three-hour nights. One `seed` gives the same players and game lengths in every mode. */
export function generateNights(
  size: ClubSize,
  { mode, seed, nightCount }: { mode: Mode; seed: number; nightCount: number },
): Night[] {
  const random = randomLcg(seed * 1000 + size.playerCount);
  return times(nightCount, () => generateNight(size, mode, random));
}
