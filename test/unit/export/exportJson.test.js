import map from "lodash/map";

import { exportJson } from "@/engine/export/exportJson";
import { createDriverWithResults, editDriverPlayer } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";

const readExport = (driver) => JSON.parse(exportJson(driver.state, driver.createContext()));

test("has a format version", () => {
  expect(readExport(createSessionDriver()).formatVersion).toBe(1);
});

test("writes the session without its share code", () => {
  expect(readExport(createDriverWithResults(["Ana Ben 11-7 Cy Di"])).session).toEqual({
    id: "session-1",
    name: "Thursday night",
    mode: "smart",
    targetScore: 11,
    winBy: 2,
    matchMinutes: null,
    status: "active",
    startedAt: "2027-01-07T19:00:00.000Z",
    endedAt: null,
  });
});

test("writes a match with its final score", () => {
  expect(readExport(createDriverWithResults(["Ana Ben 11-7 Cy Di"])).matches).toEqual([
    {
      id: "match-1",
      sessionId: "session-1",
      courtId: "court-1",
      teamA: ["Ana", "Ben"],
      teamB: ["Cy", "Di"],
      scoreA: 11,
      scoreB: 7,
      status: "finished",
      startedAt: "2027-01-07T19:00:00.000Z",
      endsAt: null,
      finishedAt: "2027-01-07T19:10:00.000Z",
      bracketRound: null,
    },
  ]);
});

test("writes a player with their profile and derived counters", () => {
  const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di", "Ed Ben 11-7 Cy Di"]);
  editDriverPlayer(driver, "Ana", {
    skill: 3.5,
    gender: "F",
    externalRating: 4.125,
    externalId: "A1B2C3",
  });
  expect(readExport(driver).players[0]).toEqual({
    id: "Ana",
    name: "Ana",
    skill: 3.5,
    gender: "F",
    externalRating: 4.125,
    externalId: "A1B2C3",
    deletedAt: null,
    checkedIn: true,
    gamesPlayed: 1,
    gamesWaited: 1,
    lastPlayedAt: "2027-01-07T19:10:00.000Z",
    queueJoinedAt: "2027-01-07T19:10:00.000Z",
    tier: "high",
    wins: 1,
    losses: 0,
    streak: 1,
    pointDifference: 4,
    winPercent: 100,
  });
});

test("keeps the name of a player whose saved record has not synced", () => {
  const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"]);
  driver.players = {};
  expect(readExport(driver).players[0]).toMatchObject({
    name: "Ana",
    skill: null,
    tier: null,
    wins: 1,
  });
});

test("omits cards and matches that are in play, called off or struck out", () => {
  const driver = createSessionDriver({ players: 12 });
  const countedId = driver.finishCourt();
  driver.runCommand("strikeMatch", { matchId: driver.finishCourt() });
  driver.runCommand("callOffMatch", { matchId: driver.getCourtMatch().id });
  expect(map(readExport(driver).matches, "id")).toEqual([countedId]);
});

test("keeps a removed court, so that every courtId resolves", () => {
  const driver = createSessionDriver({ players: 8, courts: 2 });
  driver.finishCourt(2);
  driver.runCommand("removeCourt", { courtId: "court-2" });
  expect(readExport(driver).courts).toEqual([
    { id: "court-1", label: "Court 1", order: 1, status: "playing" },
    { id: "court-2", label: "Court 2", order: 2, status: "removed" },
  ]);
});

test("gives a bracket match its round", () => {
  const driver = createSessionDriver({ players: 4, isPlayStarted: false });
  driver.runCommand("startBracket", {
    format: "singleElimination",
    teams: [
      ["p01", "p02"],
      ["p03", "p04"],
    ],
  });
  driver.runCommand("startPlay");
  driver.finishCourt();
  expect(readExport(driver).matches[0].bracketRound).toBe(1);
});
