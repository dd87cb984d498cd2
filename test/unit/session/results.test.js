import { getLeaderboard } from "@/engine/stats/leaderboard";
import { createSessionDriver, describeBoard, getScores } from "@/test/support/session";

describe("finishing", () => {
  test("the court takes Up first", () => {
    const driver = createSessionDriver({ players: 12 });
    const { id } = driver.getCard("upFirst");
    driver.finishCourt();
    expect(driver.getCourtMatch().id).toBe(id);
  });

  test("a second save of the same match changes nothing", () => {
    const driver = createSessionDriver({ players: 4 });
    const matchId = driver.finishCourt();
    const expected = driver.state;
    driver.runCommand("finishMatch", { matchId, score: { scoreA: 11, scoreB: 7 } });
    expect(driver.state).toBe(expected);
  });

  test("an invalid score is refused", () => {
    expect(() => createSessionDriver({ players: 4 }).finishCourt(1, 11, 10)).toThrow("Win by 2");
  });

  test("the same teams can meet many times", () => {
    const driver = createSessionDriver({ players: 4 });
    for (let game = 0; game < 12; game += 1) driver.finishCourt();
    expect(getScores(driver.state)).toHaveLength(12);
  });

  test("a timed match cannot end below the target before time is up", () => {
    const driver = createSessionDriver({ players: 4, matchMinutes: 10 });
    driver.advanceMinutes(9);
    expect(() => driver.finishCourt(1, 6, 5)).toThrow("at least 11");
  });

  test("a timed match ends on any lead once time is up", () => {
    const driver = createSessionDriver({ players: 4, matchMinutes: 10 });
    driver.advanceMinutes(10);
    driver.finishCourt(1, 6, 5);
    expect(getScores(driver.state)).toEqual(["6-5"]);
  });

  test("finishes keep their order when the clock goes back", () => {
    const driver = createSessionDriver({ players: 8 });
    driver.finishCourt(1, 11, 1);
    driver.advanceMinutes(-120);
    driver.finishCourt(1, 11, 2);
    expect(getScores(driver.state)).toEqual(["11-1", "11-2"]);
  });

  test("a called-off game has no result", () => {
    const driver = createSessionDriver({ players: 8 });
    driver.runCommand("callOffMatch", { matchId: driver.getCourtMatch().id });
    expect(getScores(driver.state)).toEqual([]);
  });

  test("a score tap changes no other record", () => {
    const driver = createSessionDriver({ players: 12, courts: 2 });
    driver.finishCourt(2);
    const { pastMatches } = driver.state;
    const otherMatch = driver.getCourtMatch(2);
    driver.addPoint(1);
    expect(driver.state.pastMatches).toBe(pastMatches);
    expect(driver.getCourtMatch(2)).toBe(otherMatch);
  });
});

describe("undo", () => {
  test("restores the board when the finish sent three finishers back on", () => {
    const driver = createSessionDriver({ players: 9, courts: 2 });
    const expected = describeBoard(driver.state);
    driver.runCommand("undoMatch", { matchId: driver.finishCourt() });
    expect(describeBoard(driver.state)).toEqual(expected);
  });

  test("keeps the entered score and the start time", () => {
    const driver = createSessionDriver({ players: 8 });
    const startedAt = driver.now;
    driver.advanceMinutes(12);
    driver.runCommand("undoMatch", { matchId: driver.finishCourt(1, 7, 11) });
    expect(driver.getCourtMatch()).toMatchObject({
      liveScore: { scoreA: 7, scoreB: 11 },
      placement: { startedAt },
    });
  });

  test("a result entered again is as if it were the only entry", () => {
    const [corrected, expected] = [1, 2].map(() => createSessionDriver({ players: 11, courts: 2 }));
    corrected.runCommand("undoMatch", { matchId: corrected.finishCourt(1, 11, 7) });
    corrected.finishCourt(1, 7, 11);
    expected.finishCourt(1, 7, 11);
    expect(describeBoard(corrected.state)).toEqual(describeBoard(expected.state));
    expect(getLeaderboard(corrected.state)).toEqual(getLeaderboard(expected.state));
  });

  test("queues the match first when its court's new game has points", () => {
    const driver = createSessionDriver({ players: 12 });
    const matchId = driver.finishCourt();
    driver.addPoint();
    driver.runCommand("undoMatch", { matchId });
    expect(driver.getCard("upFirst").id).toBe(matchId);
  });

  test("a queued undone match starts once its players are free", () => {
    const driver = createSessionDriver({ players: 5, courts: 2 });
    const matchId = driver.finishCourt();
    driver.addPoint();
    driver.runCommand("undoMatch", { matchId });
    expect(driver.getCard("blocked").id).toBe(matchId);
    driver.finishCourt();
    expect(driver.getCourtMatch().id).toBe(matchId);
  });

  test("an undone time-up score can be entered again from the queue", () => {
    const driver = createSessionDriver({ players: 8, matchMinutes: 10 });
    driver.advanceMinutes(10);
    const matchId = driver.finishCourt(1, 6, 5);
    driver.addPoint();
    driver.runCommand("undoMatch", { matchId });
    driver.runCommand("finishMatch", { matchId, score: { scoreA: 5, scoreB: 6 } });
    expect(getScores(driver.state)).toEqual(["5-6"]);
  });

  test("a repeated undo takes back one match", () => {
    const driver = createSessionDriver({ players: 8 });
    driver.finishCourt();
    const matchId = driver.finishCourt();
    driver.runCommand("undoMatch", { matchId });
    driver.runCommand("undoMatch", { matchId });
    expect(getScores(driver.state)).toHaveLength(1);
  });

  test("an earlier match cannot be undone", () => {
    const driver = createSessionDriver({ players: 8 });
    const matchId = driver.finishCourt();
    driver.finishCourt();
    expect(() => driver.runCommand("undoMatch", { matchId })).toThrow("Only the latest");
  });
});

describe.each([
  ["correctScore", ["3-11", "11-7"]],
  ["strikeMatch", ["11-7"]],
])("%s on an earlier match", (type, expectedResults) => {
  function editFirstResult(prepare = () => {}) {
    const driver = createSessionDriver({ players: 14 });
    const matchId = driver.finishCourt();
    driver.finishCourt();
    prepare(driver);
    const boardBefore = describeBoard(driver.state);
    driver.runCommand(type, { matchId, score: { scoreA: 3, scoreB: 11 } });
    return { driver, boardBefore };
  }

  test("changes that result only", () => {
    expect(getScores(editFirstResult().driver.state)).toEqual(expectedResults);
  });

  test("leaves courts and cards as they are", () => {
    const { driver, boardBefore } = editFirstResult();
    expect(describeBoard(driver.state)).toEqual(boardBefore);
  });

  test("works after the session has ended", () => {
    const { driver } = editFirstResult((session) => session.runCommand("endSession"));
    expect(getScores(driver.state)).toEqual(expectedResults);
  });
});
