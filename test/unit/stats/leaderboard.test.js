import * as fc from "fast-check";
import map from "lodash/map";
import sumBy from "lodash/sumBy";

import {
  getLeaderboard,
  getLeaders,
  getNextSort,
  sortLeaderboard,
} from "@/engine/stats/leaderboard";
import { createDriverWithResults } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";

const getRows = (results) => getLeaderboard(createDriverWithResults(results).state);
const findRow = (rows, name) => rows.find((row) => row.name === name);

describe("getLeaderboard", () => {
  test("gives each winner a win and the margin", () => {
    expect(findRow(getRows(["Ana Ben 11-7 Cy Di"]), "Ben")).toMatchObject({
      wins: 1,
      losses: 0,
      streak: 1,
      winPercent: 100,
      pointDifference: 4,
    });
  });

  test("gives each loser a loss and the negative margin", () => {
    expect(findRow(getRows(["Ana Ben 11-7 Cy Di"]), "Di")).toMatchObject({
      wins: 0,
      losses: 1,
      streak: -1,
      winPercent: 0,
      pointDifference: -4,
    });
  });

  test.each([
    ["WWW", 3],
    ["LWW", 2],
    ["WWL", -1],
    ["WLL", -2],
  ])("the results %s give a streak of %i", (outcomes, expectedStreak) => {
    const results = [...outcomes].map(
      (outcome) => `Ana Ben ${outcome === "W" ? "11-5" : "5-11"} Cy Di`,
    );
    expect(findRow(getRows(results), "Ana").streak).toBe(expectedStreak);
  });

  test("a match that the player sat out does not end a streak", () => {
    const rows = getRows(["Ana Ben 11-5 Cy Di", "Ed Ben 5-11 Cy Di", "Ana Ben 11-5 Cy Di"]);
    expect(findRow(rows, "Ana").streak).toBe(2);
  });

  test("rounds win % to a whole number", () => {
    const rows = getRows(["Ana Ben 11-5 Cy Di", "Ana Ben 11-5 Cy Di", "Ana Ben 5-11 Cy Di"]);
    expect(map(rows, "winPercent")).toEqual([67, 67, 33, 33]);
  });

  test("ranks more wins above a higher win %", () => {
    const rows = getRows(["Yan Zoe 11-9 Cy Di", "Yan Zoe 11-9 Cy Di", "Ana Ben 11-0 Yan Zoe"]);
    expect(map(rows, "name")).toEqual(["Yan", "Zoe", "Ana", "Ben", "Cy", "Di"]);
  });

  test("ranks a higher win % above a better point difference", () => {
    const rows = getRows(["Ana Ben 11-0 Cy Di", "Yan Zoe 11-9 Ana Ben"]);
    expect(map(rows, "name")).toEqual(["Yan", "Zoe", "Ana", "Ben", "Cy", "Di"]);
  });

  test("breaks a remaining tie by point difference", () => {
    const rows = getRows(["Ana Ben 11-9 Cy Di", "Yan Zoe 11-2 Cy Di"]);
    expect(map(rows, "name")).toEqual(["Yan", "Zoe", "Ana", "Ben", "Cy", "Di"]);
  });

  test("tied players share a rank", () => {
    expect(map(getRows(["Ana Ben 11-7 Cy Di"]), "rank")).toEqual([1, 1, 3, 3]);
  });

  test("a checked-in player with no result is last, with no rank or win %", () => {
    const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"]);
    driver.addPlayers(["Abe"]);
    expect(getLeaderboard(driver.state).at(-1)).toMatchObject({
      name: "Abe",
      rank: null,
      winPercent: null,
    });
  });

  test("omits a player who never arrived", () => {
    const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"]);
    driver.addPlayers(["Abe"], "checkedOut");
    expect(findRow(getLeaderboard(driver.state), "Abe")).toBeUndefined();
  });

  test("keeps a player who checked out after playing", () => {
    const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"]);
    driver.setAttendance("Ana", "checkedOut");
    expect(findRow(getLeaderboard(driver.state), "Ana").wins).toBe(1);
  });

  test("a struck-out match counts as if it had not been played", () => {
    const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di", "Ana Ben 3-11 Cy Di"]);
    driver.runCommand("strikeMatch", { matchId: "match-2" });
    expect(getLeaderboard(driver.state)).toEqual(getRows(["Ana Ben 11-7 Cy Di"]));
  });

  test("a corrected match keeps its position in a streak", () => {
    const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di", "Ana Ben 11-3 Cy Di"]);
    driver.runCommand("correctScore", { matchId: "match-1", score: { scoreA: 7, scoreB: 11 } });
    expect(getLeaderboard(driver.state)).toEqual(
      getRows(["Ana Ben 7-11 Cy Di", "Ana Ben 11-3 Cy Di"]),
    );
  });

  test("a result that is undone and entered again counts only as entered the second time", () => {
    const [driver, referenceDriver] = [1, 2].map(() => createSessionDriver({ players: 6 }));
    driver.runCommand("undoMatch", { matchId: driver.finishCourt(1, 11, 7) });
    driver.finishCourt(1, 7, 11);
    referenceDriver.finishCourt(1, 7, 11);
    expect(getLeaderboard(driver.state)).toEqual(getLeaderboard(referenceDriver.state));
  });

  test("over any history, wins equal losses and point differences sum to zero", () => {
    const result = fc
      .tuple(
        fc.shuffledSubarray(["Ana", "Ben", "Cy", "Di", "Ed", "Flo"], {
          minLength: 4,
          maxLength: 4,
        }),
        fc.constantFrom("11-0", "11-9", "4-11", "13-15"),
      )
      .map(([[a1, a2, b1, b2], score]) => `${a1} ${a2} ${score} ${b1} ${b2}`);
    const property = fc.property(fc.array(result, { minLength: 1, maxLength: 20 }), (results) => {
      const rows = getRows(results);
      expect(sumBy(rows, "wins")).toBe(2 * results.length);
      expect(sumBy(rows, "losses")).toBe(2 * results.length);
      expect(sumBy(rows, "pointDifference")).toBe(0);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("getLeaders", () => {
  test("returns the top three", () => {
    const rows = getRows(["Ana Ben 11-2 Cy Di", "Ed Flo 11-9 Cy Di"]);
    expect(map(getLeaders(rows), "name")).toEqual(["Ana", "Ben", "Ed"]);
  });

  test("omits a player with no win", () => {
    expect(map(getLeaders(getRows(["Ana Ben 11-7 Cy Di"])), "name")).toEqual(["Ana", "Ben"]);
  });
});

describe("sortLeaderboard", () => {
  const driver = createDriverWithResults(["Zoe ben 11-2 Émile Fay", "Zoe Émile 11-9 ben Fay"]);
  driver.addPlayers(["Abe"]);
  const rows = getLeaderboard(driver.state);
  const getSortedNames = (column, direction) =>
    map(sortLeaderboard(rows, { column, direction }), "name");

  test("sorts names without regard to case or accents", () => {
    expect(getSortedNames("name", "asc")).toEqual(["Abe", "ben", "Émile", "Fay", "Zoe"]);
  });

  test("keeps ranking order among equal values", () => {
    expect(getSortedNames("losses", "desc")).toEqual(["Fay", "ben", "Émile", "Zoe", "Abe"]);
  });

  test.each(["asc", "desc"])("keeps a player with no result last in %s order", (direction) => {
    expect(getSortedNames("winPercent", direction).at(-1)).toBe("Abe");
  });
});

describe("getNextSort", () => {
  test.each([
    ["wins", "asc"],
    ["streak", "desc"],
    ["name", "asc"],
    ["rank", "asc"],
  ])("after wins descending, a tap on %s sorts %s", (column, direction) => {
    expect(getNextSort({ column: "wins", direction: "desc" }, column)).toEqual({
      column,
      direction,
    });
  });
});
