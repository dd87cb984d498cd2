import { getPlayerIds } from "@/engine/records/match";
import { findMatchCourt } from "@/engine/session/courts";
import { getMatchesOnCourt, getUpFirstMatch } from "@/engine/session/queue";
import sortBy from "lodash/sortBy";
import type { SessionCommand } from "@/types/commands";
import type { AttendanceStatus, MatchId } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

import type { Game, Night } from "./night";
import { SessionDriver } from "./sessionDriver";

/** One command of a night, for callers that inspect more than the games. */
export interface NightStep {
  before: SessionState;
  after: SessionState;
  command: SessionCommand;
  context: EngineContext;
  /** Seconds from the start of the night. */
  time: number;
  startedGames: Game[];
}

const FINAL_SCORE = { scoreA: 11, scoreB: 7 };

/** Plays `night` through the commands that the screens use, and returns its games in order. */
export function playNight(night: Night, onStep?: (step: NightStep) => void): Game[] {
  const driver = new SessionDriver(night);
  const games: Game[] = [];
  const endTimes = new Map<MatchId, number>();
  let time = 0;

  function runCommand(command: SessionCommand): void {
    const before = driver.state;
    const upFirst = getUpFirstMatch(before);
    const calledIds = upFirst ? getPlayerIds(upFirst) : [];
    driver.runCommand(command, time);

    // "Up first" goes to the open court with the lowest order.
    const startedMatches = sortBy(
      getMatchesOnCourt(driver.state).filter((match) => !endTimes.has(match.id)),
      (match) => findMatchCourt(driver.state.courts, match)?.order,
    );
    const startedGames = startedMatches.map(({ id, teamA, teamB }, index) => {
      const duration = night.gameSeconds[games.length + index];
      if (duration === undefined) throw new RangeError("gameSeconds has too few entries");
      const end = time + duration;
      endTimes.set(id, end);
      return { start: time, end, teamA, teamB, called: index === 0 ? calledIds : [] };
    });
    games.push(...startedGames);
    onStep?.({ before, after: driver.state, command, context: driver.context, time, startedGames });
  }

  function setAttendance(players: Night["players"], status: AttendanceStatus): void {
    if (players.length === 0) return;
    runCommand({ type: "setAttendance", playerIds: players.map(({ id }) => id), status });
  }

  // Everyone is on the roster from the start, so that a lock can include a latecomer.
  setAttendance(night.players, "checkedOut");
  for (const playerIds of night.locks) runCommand({ type: "lockPartners", playerIds });

  const attendees = night.players.filter(({ arrives, leaves }) => arrives < (leaves ?? Infinity));
  const rosterTimes = attendees.flatMap(({ arrives, leaves }) => [arrives, leaves ?? Infinity]);
  while (time < night.seconds) {
    const leavers = attendees.filter((player) => player.leaves === time);
    const arrivals = attendees.filter((player) => player.arrives === time);
    setAttendance(leavers, "checkedOut");
    setAttendance(arrivals, "checkedIn");
    if (time === 0) runCommand({ type: "startPlay" });
    for (const [matchId, end] of [...endTimes]) {
      if (end !== time) continue;
      runCommand({ type: "finishMatch", matchId, score: FINAL_SCORE });
      endTimes.delete(matchId);
    }
    time = Math.min(...[...rosterTimes, ...endTimes.values()].filter((other) => other > time));
  }
  return games;
}
