import difference from "lodash/difference";
import intersection from "lodash/intersection";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { MODES } from "@/engine/session/settings";
import { describeTeams, finishMatches } from "@/test/support/rotation";
import { createSessionDriver, getSortedPlayerIds, listPlayers } from "@/test/support/session";

const getCardIds = (driver, slot = "upFirst") => getSortedPlayerIds(driver.getCard(slot));
const getCourtIds = (driver, courtNumber) => getSortedPlayerIds(driver.getCourtMatch(courtNumber));

describe("filling courts", () => {
  test("14 players on 4 courts start three games, and two wait on Up first", () => {
    const driver = createSessionDriver({ players: 14, courts: 4 });
    expect(getMatchesOnCourt(driver.state)).toHaveLength(3);
    expect(getCardIds(driver)).toEqual(["p13", "p14"]);
  });

  test.each(MODES)("%s: an eighth player's check-in starts the second game", (mode) => {
    const driver = createSessionDriver({ mode, players: 7, courts: 2 });
    driver.addPlayers(["p08"]);
    expect(getCourtIds(driver, 2)).toEqual(listPlayers(4, 5));
  });

  test("an added court takes Up first", () => {
    const driver = createSessionDriver({ players: 9 });
    const expectedIds = getCardIds(driver);
    driver.runCommand("addCourt");
    expect(getCourtIds(driver, 2)).toEqual(expectedIds);
  });

  test.each(MODES)("%s: the fiftieth game of 6 players starts at once", (mode) => {
    const driver = createSessionDriver({ mode, players: 6 });
    finishMatches(driver, 49);
    expect(driver.getCourtMatch().placement.startedAt).toBe(driver.now);
  });

  test.each(MODES)("%s: with 7 players, all three who sat out play the next game", (mode) => {
    const driver = createSessionDriver({ mode, players: 7 });
    for (let game = 0; game < 15; game += 1) {
      const waitingIds = difference(listPlayers(7), getCourtIds(driver));
      expect(getCardIds(driver)).toEqual(waitingIds);
      driver.finishCourt();
      expect(getCourtIds(driver)).toEqual(expect.arrayContaining(waitingIds));
    }
  });

  test("a held court mixes two from each game", () => {
    const driver = createSessionDriver({ players: 8, courts: 2 });
    driver.advanceMinutes(10);
    driver.runCommand("holdCourt", { courtId: "court-1" });
    driver.finishCourt(1);
    driver.finishCourt(2);
    expect(intersection(getCourtIds(driver, 1), listPlayers(4))).toHaveLength(2);
  });
});

describe("choosing four", () => {
  test("the top four play when their teams are even and new", () => {
    const driver = createSessionDriver({ players: ["a 5", "b 2", "c 4", "d 3", "e", "f", "g"] });
    expect(getCourtIds(driver)).toEqual(["a", "b", "c", "d"]);
  });

  test("a deeper player evens the teams, and the one passed over is on the next card", () => {
    const driver = createSessionDriver({
      players: ["a 5", "b 2", "c 2", "d 2", "e 5", "f 3", "g 3", "h 3", "i 3"],
    });
    expect(getCourtIds(driver)).toEqual(["a", "b", "c", "e"]);
    expect(getCardIds(driver)).toContain("d");
  });

  test("a check-in does not change Up first, even for a more even game", () => {
    const driver = createSessionDriver({
      players: [...listPlayers(4), "a 5", "b 2", "c 2", "d 2"],
    });
    driver.addPlayers(["e 5"]);
    expect(getCardIds(driver)).toEqual(["a", "b", "c", "d"]);
  });

  test("an Up next that the organizer changed moves up as it is", () => {
    const driver = createSessionDriver({ players: [...listPlayers(12), "Strong 5.5"] });
    driver.runCommand("swapPlayers", { playerIds: ["p09", "Strong"] });
    const expectedTeams = describeTeams(driver.getCard("upNext"));
    driver.finishCourt();
    expect(describeTeams(driver.getCard("upFirst"))).toBe(expectedTeams);
  });
});

describe("open seats", () => {
  test("Up first is empty when nobody waits", () => {
    expect(createSessionDriver({ players: 4, courts: 2 }).getCard("upFirst")).toBeUndefined();
  });

  test("the only four waiting are split across the cards once they have played together", () => {
    const driver = createSessionDriver({ players: 12, courts: 2 });
    driver.finishCourt(1);
    expect(getCardIds(driver)).toHaveLength(2);
    expect([...getCardIds(driver), ...getCardIds(driver, "upNext")].sort()).toEqual(listPlayers(4));
  });

  test("the two open seats go to players from the next court to finish", () => {
    const driver = createSessionDriver({ players: 12, courts: 2 });
    driver.finishCourt(1);
    const namedIds = getCardIds(driver);
    driver.finishCourt(2);
    expect(difference(getCourtIds(driver, 2), listPlayers(4, 5))).toEqual(namedIds);
  });

  test("on a single court, the four are split only after playing together twice", () => {
    const driver = createSessionDriver({ players: 8 });
    finishMatches(driver, 2);
    expect(getCardIds(driver)).toHaveLength(4);
    finishMatches(driver, 1);
    expect(getCardIds(driver)).toHaveLength(2);
  });

  test("first come first off never splits the four", () => {
    const driver = createSessionDriver({ mode: "fcfo", players: 12, courts: 2 });
    driver.finishCourt(1);
    expect(getCardIds(driver)).toEqual(listPlayers(4));
  });
});

describe("a called-off match", () => {
  test("gives its court to Up first", () => {
    const driver = createSessionDriver({ players: 12 });
    driver.runCommand("callOffMatch", { matchId: driver.getCourtMatch().id });
    expect(getCourtIds(driver)).toEqual(listPlayers(4, 5));
    expect(getCardIds(driver)).toEqual(listPlayers(4, 9));
  });

  test.each(MODES)("%s: is not scheduled again at once, even with only four players", (mode) => {
    const driver = createSessionDriver({ mode, players: ["a 5 M", "b 4 M", "c 3 F", "d 2 F"] });
    const match = driver.getCourtMatch();
    driver.runCommand("callOffMatch", { matchId: match.id });
    expect(describeTeams(driver.getCourtMatch())).not.toBe(describeTeams(match));
  });
});
