import map from "lodash/map";

import { getFairness } from "@/engine/stats/fairness";
import { createDriverWithResults } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";

const findRow = (driver, playerId) =>
  getFairness(driver.state).find((row) => row.playerId === playerId);

/** One court in strict queue order: p01–p04 play first, then p05–p08, and so on. */
const createQueueDriver = (players, options) =>
  createSessionDriver({ players, mode: "fcfo", ...options });

function playGames(driver, durationsInMinutes) {
  for (const minutes of durationsInMinutes) {
    driver.advanceMinutes(minutes);
    driver.finishCourt();
  }
}

describe("games and partners", () => {
  const RESULTS = ["Ana Ben 11-7 Cy Di", "Cy Di 11-7 Ben Ana", "Ana Cy 11-7 Ben Di"];

  test("a repeated partner counts once", () => {
    expect(findRow(createDriverWithResults(RESULTS), "Ana")).toMatchObject({
      gameCount: 3,
      partnerCount: 2,
    });
  });

  test("a struck-out match adds no game and no partner", () => {
    const driver = createDriverWithResults(RESULTS);
    driver.runCommand("strikeMatch", { matchId: "match-3" });
    expect(findRow(driver, "Ana")).toMatchObject({ gameCount: 2, partnerCount: 1 });
  });

  test("a player who never arrived has no row", () => {
    const driver = createDriverWithResults(RESULTS);
    driver.addPlayers(["Abe"], "checkedOut");
    expect(map(getFairness(driver.state), "playerId")).toEqual(["Ana", "Ben", "Cy", "Di"]);
  });
});

describe("longest wait", () => {
  test("is the longest time between a finish and the player's next start", () => {
    const driver = createQueueDriver(8);
    playGames(driver, [10, 18, 10, 12]);
    expect(findRow(driver, "p01").longestWaitMinutes).toBe(18);
  });

  test("starts when play starts, not while names are typed", () => {
    const driver = createQueueDriver(8, { isPlayStarted: false });
    driver.advanceMinutes(30);
    driver.runCommand("startPlay");
    playGames(driver, [12]);
    expect(findRow(driver, "p05").longestWaitMinutes).toBe(12);
  });

  test("starts at check-in for a latecomer who was on the list", () => {
    const driver = createQueueDriver(4);
    driver.addPlayers(["Late"], "checkedOut");
    playGames(driver, [20, 20]);
    driver.setAttendance("Late", "checkedIn");
    playGames(driver, [7]);
    expect(findRow(driver, "Late").longestWaitMinutes).toBe(7);
  });

  test("excludes every break", () => {
    const driver = createQueueDriver(5);
    for (let breakCount = 0; breakCount < 2; breakCount += 1) {
      driver.setAttendance("p01", "onBreak");
      playGames(driver, [10, 30]);
      driver.setAttendance("p01", "checkedIn");
      playGames(driver, [5]);
    }
    expect(findRow(driver, "p01")).toMatchObject({ gameCount: 2, longestWaitMinutes: 5 });
  });

  test("measures a wait in progress up to the latest start", () => {
    const driver = createQueueDriver(12);
    playGames(driver, [15]);
    driver.advanceMinutes(600);
    expect(findRow(driver, "p12")).toMatchObject({ gameCount: 0, longestWaitMinutes: 15 });
  });

  test("stops growing at check-out", () => {
    const driver = createQueueDriver(8);
    playGames(driver, [10]);
    driver.setAttendance("p01", "checkedOut");
    playGames(driver, [20, 20]);
    expect(findRow(driver, "p01").longestWaitMinutes).toBe(0);
  });

  test("is never negative after the clock moves back", () => {
    const driver = createQueueDriver(8);
    playGames(driver, [-60, -60]);
    expect(map(getFairness(driver.state), "longestWaitMinutes")).toEqual(Array(8).fill(0));
  });
});
