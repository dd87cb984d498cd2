import { DEFAULT_SETTINGS, findCourtMatch } from "@/dev/sessionFixtures";
import { getFinishedMatches } from "@/engine/records/history";
import { getPlayerIds } from "@/engine/records/match";
import { createStamp } from "@/engine/records/stamp";
import { createRecord } from "@/engine/records/writeRecord";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { applyCommand } from "@/engine/session/applyCommand";
import { createSession } from "@/engine/session/createSession";
import { findViolations } from "@/engine/session/findViolations";
import { getMatchesOnCourt, getQueueCards } from "@/engine/session/queue";
import { MINUTE_MS } from "@/utils/time";

export const START_TIME = Date.UTC(2027, 0, 7, 19);

/** Returns p01, p02, … as player descriptions. */
export function listPlayers(count, firstNumber = 1) {
  return Array.from(
    { length: count },
    (_, index) => `p${`${firstNumber + index}`.padStart(2, "0")}`,
  );
}

/** Parses "Ana", "Ana 4.5" or "Ana 4.5 F". The name is also the player's id. */
export function parseProfile(description) {
  const [name, skill = DEFAULT_PROFILE.skill, gender = "U"] = description.split(" ");
  return { ...DEFAULT_PROFILE, name, skill: Number(skill), gender };
}

/**
 * Plays one session through `applyCommand`, and throws if any command leaves an illegal state.
 * `players` is a count or a list of descriptions. Other options are session settings.
 */
export function createSessionDriver({
  players = 0,
  courts = 1,
  plan = "pro",
  isPlayStarted = true,
  ...settings
} = {}) {
  let lastStamp = "";
  const driver = {
    now: START_TIME,
    plan,
    players: {},
    state: null,

    createContext() {
      lastStamp = createStamp(driver.now, lastStamp, "test");
      return { now: driver.now, stamp: lastStamp, plan: driver.plan, players: driver.players };
    },
    runCommand(type, input = {}) {
      driver.state = applyCommand(driver.state, { type, ...input }, driver.createContext());
      const violations = findViolations(driver.state);
      if (violations.length > 0) throw new Error(`Illegal state after ${type}: ${violations}`);
    },
    advanceMinutes(minutes) {
      driver.now += minutes * MINUTE_MS;
    },
    addPlayers(descriptions, status = "checkedIn") {
      const { now, stamp } = driver.createContext();
      const profiles = descriptions.map(parseProfile);
      for (const profile of profiles) {
        const fields = { ...profile, createdAt: now, deletedAt: null };
        driver.players = {
          ...driver.players,
          [profile.name]: createRecord(profile.name, fields, stamp),
        };
      }
      driver.runCommand("setAttendance", { playerIds: profiles.map(({ name }) => name), status });
    },
    setAttendance(playerId, status) {
      driver.runCommand("setAttendance", { playerIds: [playerId], status });
    },
    getCourtMatch: (courtNumber) => findCourtMatch(driver.state, courtNumber),
    /** `slot` is "upFirst", "upNext", "blocked" or "later". */
    getCard(slot) {
      return getQueueCards(driver.state).find((card) => card.slot === slot)?.match;
    },
    addPoint(courtNumber = 1, side = "A") {
      const matchId = driver.getCourtMatch(courtNumber).id;
      driver.runCommand("adjustScore", { matchId, side, delta: 1 });
    },
    /** Returns the id of the finished match. */
    finishCourt(courtNumber = 1, scoreA = 11, scoreB = 7) {
      const matchId = driver.getCourtMatch(courtNumber).id;
      driver.runCommand("finishMatch", { matchId, score: { scoreA, scoreB } });
      return matchId;
    },
  };

  driver.state = createSession(
    {
      id: "session-1",
      shareCode: "K7M2P01X",
      settings: { ...DEFAULT_SETTINGS, ...settings },
      courtCount: courts,
    },
    driver.createContext(),
  );
  driver.addPlayers(typeof players === "number" ? listPlayers(players) : players);
  if (isPlayStarted) driver.runCommand("startPlay");
  return driver;
}

export function getSortedPlayerIds(match) {
  return match ? getPlayerIds(match).sort() : [];
}

/** Courts and cards as the organizer sees them, without scores or stamps. */
export function describeBoard(state) {
  const describeTeams = ({ teamA, teamB }) => `${[...teamA].sort()} vs ${teamB}`;
  return {
    courts: getMatchesOnCourt(state)
      .map((match) => `${match.placement.courtId} ${describeTeams(match)}`)
      .sort(),
    cards: getQueueCards(state).map(({ slot, match }) => `${slot} ${describeTeams(match)}`),
  };
}

/** The counted results, oldest first, such as "11-7". */
export function getScores(state) {
  return getFinishedMatches(state.pastMatches).map(
    ({ result }) => `${result.scoreA}-${result.scoreB}`,
  );
}
