import intersection from "lodash/intersection";
import { getVisibleCourts } from "@/engine/session/courts";
import { createSessionDriver, describeBoard, getSortedPlayerIds } from "@/test/support/session";

const COURT_1 = { courtId: "court-1" };

const getLabels = (driver) => getVisibleCourts(driver.state.courts).map(({ label }) => label);

describe("filling courts", () => {
  test("no match is built before play starts", () => {
    const driver = createSessionDriver({ players: 8, isPlayStarted: false });
    expect(driver.state.liveMatches).toEqual({});
  });

  test("four players on two courts give one match on court 1 and no card", () => {
    const driver = createSessionDriver({ players: 4, courts: 2 });
    expect(describeBoard(driver.state)).toEqual({
      courts: [expect.stringMatching(/^court-1/)],
      cards: [],
    });
  });

  test("an eighth check-in starts the second court", () => {
    const driver = createSessionDriver({ players: 7, courts: 2 });
    driver.addPlayers(["Late"]);
    expect(getSortedPlayerIds(driver.getCourtMatch(2))).toContain("Late");
  });

  test("an added court takes Up first", () => {
    const driver = createSessionDriver({ players: 8 });
    const { id } = driver.getCard("upFirst");
    driver.runCommand("addCourt");
    expect(driver.getCourtMatch(2).id).toBe(id);
  });

  test("two devices that build the same match give it the same id", () => {
    const [first, second] = [1, 2].map(() => createSessionDriver({ players: 4 }));
    expect(first.getCourtMatch().id).toBe(second.getCourtMatch().id);
  });
});

describe("pausing", () => {
  test("a paused court finishes its match and stays empty", () => {
    const driver = createSessionDriver({ players: 8 });
    driver.runCommand("pauseCourt", COURT_1);
    driver.finishCourt();
    expect(driver.getCourtMatch()).toBeUndefined();
  });

  test("resuming an empty court starts the next game", () => {
    const driver = createSessionDriver({ players: 8 });
    const { id } = driver.getCard("upFirst");
    driver.runCommand("pauseCourt", COURT_1);
    driver.finishCourt();
    driver.runCommand("resumeCourt", COURT_1);
    expect(driver.getCourtMatch().id).toBe(id);
  });

  test("last games stop refills and clear the cards", () => {
    const driver = createSessionDriver({ players: 12 });
    driver.runCommand("setLastGames", { isLastGames: true });
    driver.finishCourt();
    expect(driver.state.liveMatches).toEqual({});
  });
});

describe("removing and renaming", () => {
  test("a removed court's match goes to the front of the queue with its score", () => {
    const driver = createSessionDriver({ players: 16, courts: 2 });
    driver.addPoint(1);
    const { id } = driver.getCourtMatch(1);
    driver.runCommand("removeCourt", COURT_1);
    expect(driver.getCard("upFirst")).toMatchObject({ id, liveScore: { scoreA: 1, scoreB: 0 } });
  });

  test("a returned match takes the next free court", () => {
    const driver = createSessionDriver({ players: 16, courts: 2 });
    const { id } = driver.getCourtMatch(1);
    driver.runCommand("removeCourt", COURT_1);
    driver.finishCourt(2);
    expect(driver.getCourtMatch(2).id).toBe(id);
  });

  test("a returned match with points waits for a player who has left", () => {
    const driver = createSessionDriver({ players: 8, courts: 2 });
    driver.addPoint(1);
    const { id, teamA } = driver.getCourtMatch(1);
    driver.runCommand("removeCourt", COURT_1);
    driver.setAttendance(teamA[0], "checkedOut");
    expect(driver.getCard("blocked").id).toBe(id);
  });

  test("adding a court reuses the lowest removed number", () => {
    const driver = createSessionDriver({ courts: 3 });
    driver.runCommand("removeCourt", { courtId: "court-2" });
    driver.runCommand("addCourt");
    expect(getVisibleCourts(driver.state.courts).map(({ order }) => order)).toEqual([1, 2, 3]);
  });

  test("an added court skips the numbers that renamed courts use", () => {
    const driver = createSessionDriver({ courts: 2 });
    driver.runCommand("renameCourt", { ...COURT_1, label: "Court 3" });
    driver.runCommand("renameCourt", { courtId: "court-2", label: "court 4" });
    driver.runCommand("addCourt");
    expect(getLabels(driver)).toEqual(["Court 3", "court 4", "Court 5"]);
  });

  test.each([
    ["keeps its name while it is unused", "South", "North"],
    ["is numbered if its name is now in use", "North", "Court 2"],
  ])("a court that is added back %s", (_description, firstLabel, expectedLabel) => {
    const driver = createSessionDriver({ courts: 2 });
    driver.runCommand("renameCourt", { courtId: "court-2", label: "North" });
    driver.runCommand("removeCourt", { courtId: "court-2" });
    driver.runCommand("renameCourt", { ...COURT_1, label: firstLabel });
    driver.runCommand("addCourt");
    expect(getLabels(driver)).toEqual([firstLabel, expectedLabel]);
  });

  test("a court cannot take another court's name", () => {
    const driver = createSessionDriver({ courts: 2 });
    expect(() => driver.runCommand("renameCourt", { ...COURT_1, label: " court 2" })).toThrow(
      "Another court has that name",
    );
  });
});

describe("holding a court", () => {
  function createHeldSession() {
    const driver = createSessionDriver({ players: 8, courts: 2 });
    driver.finishCourt(1);
    driver.runCommand("holdCourt", COURT_1);
    return driver;
  }

  test("takes back the game that a finish has just called", () => {
    expect(createHeldSession().getCourtMatch(1)).toBeUndefined();
  });

  test("lets a game that is under way finish", () => {
    const driver = createSessionDriver({ players: 8, courts: 2 });
    driver.finishCourt(1);
    const { id } = driver.getCourtMatch(1);
    driver.advanceMinutes(5);
    driver.runCommand("holdCourt", COURT_1);
    expect(driver.getCourtMatch(1).id).toBe(id);
  });

  test("mixes the two groups when the next court finishes", () => {
    const driver = createHeldSession();
    const secondGroup = getSortedPlayerIds(driver.getCourtMatch(2));
    driver.finishCourt(2);
    const overlap = intersection(secondGroup, getSortedPlayerIds(driver.getCourtMatch(1)));
    expect([1, 2, 3]).toContain(overlap.length);
  });

  test("is restored by undoing the finish that released it", () => {
    const driver = createHeldSession();
    const expected = describeBoard(driver.state);
    driver.runCommand("undoMatch", { matchId: driver.finishCourt(2) });
    expect(describeBoard(driver.state)).toEqual(expected);
  });

  test("is refused when no other court is in play", () => {
    const driver = createSessionDriver({ players: 4, courts: 2 });
    expect(() => driver.runCommand("holdCourt", COURT_1)).toThrow("No other court");
  });
});
