import { getMatchHistory } from "@/engine/stats/matchHistory";
import { getSessionOverview } from "@/engine/stats/overview";
import { createDriverWithResults } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";
import { MINUTE_MS } from "@/utils/time";

const RESULTS = ["Ana Ben 11-7 Cy Di", "Ana Cy 11-7 Ben Di", "Ana Di 11-7 Ben Ed"];

const listEntries = ({ state }) =>
  getMatchHistory(state.pastMatches).map(({ match, matchNumber }) => [match.id, matchNumber]);

describe("getMatchHistory", () => {
  test("lists the latest match first", () => {
    expect(listEntries(createDriverWithResults(RESULTS))).toEqual([
      ["match-3", 3],
      ["match-2", 2],
      ["match-1", 1],
    ]);
  });

  test("keeps a struck-out match, without a number", () => {
    const driver = createDriverWithResults(RESULTS);
    driver.runCommand("strikeMatch", { matchId: "match-2" });
    expect(listEntries(driver)).toEqual([
      ["match-3", 2],
      ["match-2", null],
      ["match-1", 1],
    ]);
  });

  test("omits a match that was called off", () => {
    const driver = createSessionDriver({ players: 8 });
    driver.runCommand("callOffMatch", { matchId: driver.getCourtMatch().id });
    expect(listEntries(driver)).toEqual([]);
  });
});

describe("getSessionOverview", () => {
  test("counts only the players who have a result", () => {
    const driver = createDriverWithResults(RESULTS);
    driver.addPlayers(["Abe"], "checkedOut");
    expect(getSessionOverview(driver.state)).toMatchObject({ playerCount: 5, matchCount: 3 });
  });

  test("play time ends at the latest result, however late the session is ended", () => {
    const driver = createDriverWithResults(RESULTS);
    driver.advanceMinutes(600);
    driver.runCommand("endSession");
    expect(getSessionOverview(driver.state).playTimeMs).toBe(30 * MINUTE_MS);
  });
});
