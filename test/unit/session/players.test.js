import { getLockedPartners } from "@/engine/session/partnerLocks";
import { createSessionDriver, getSortedPlayerIds, listPlayers } from "@/test/support/session";

describe("attendance", () => {
  test("checking out a player on a card rebuilds the card", () => {
    const driver = createSessionDriver({ players: 9, mode: "fcfo" });
    driver.setAttendance("p05", "checkedOut");
    expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(listPlayers(4, 6));
  });

  test("a player who checks out on court finishes the game and plays no more", () => {
    const driver = createSessionDriver({ players: 5 });
    driver.setAttendance("p01", "checkedOut");
    expect(getSortedPlayerIds(driver.getCourtMatch())).toContain("p01");
    driver.finishCourt();
    expect(getSortedPlayerIds(driver.getCourtMatch())).toEqual(listPlayers(4, 2));
  });

  test("a check-in turns a fallback card into a mixed one", () => {
    const players = ["A 3 M", "B 3 M", "C 3 F", "D 3 F", "E 3 M", "F 3 M", "G 3 M", "H 3 F"];
    const driver = createSessionDriver({ players, mode: "mixed" });
    driver.addPlayers(["Late 3 F"]);
    expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(["E", "F", "H", "Late"]);
  });
});

describe("swapping and substituting", () => {
  test("a player swapped onto Up first plays next", () => {
    const driver = createSessionDriver({ players: 14, mode: "fcfo" });
    driver.runCommand("swapPlayers", { playerIds: ["p05", "p14"] });
    driver.finishCourt();
    expect(getSortedPlayerIds(driver.getCourtMatch())).toEqual(["p06", "p07", "p08", "p14"]);
  });

  test("a swap onto Up next holds as the card moves up", () => {
    const driver = createSessionDriver({ players: 14, mode: "fcfo" });
    driver.runCommand("swapPlayers", { playerIds: ["p09", "p14"] });
    driver.finishCourt();
    expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(["p10", "p11", "p12", "p14"]);
  });

  test("a locked player cannot be swapped", () => {
    const driver = createSessionDriver({ players: 9 });
    driver.runCommand("lockPartners", { playerIds: ["p05", "p06"] });
    expect(() => driver.runCommand("swapPlayers", { playerIds: ["p05", "p09"] })).toThrow("locked");
  });

  function substituteFirstPlayer() {
    const driver = createSessionDriver({ players: 6 });
    driver.addPoint();
    const match = driver.getCourtMatch();
    driver.advanceMinutes(4);
    driver.runCommand("substitutePlayer", {
      matchId: match.id,
      outgoingId: "p01",
      incomingId: "p06",
    });
    return { driver, match };
  }

  test("a substitute takes the seat, with the score and clock kept", () => {
    const { driver, match } = substituteFirstPlayer();
    const { teamB, liveScore, placement } = match;
    expect(driver.getCourtMatch()).toMatchObject({
      teamA: ["p06", match.teamA[1]],
      teamB,
      liveScore,
      placement,
    });
  });

  test("the outgoing player goes on a break", () => {
    const { driver } = substituteFirstPlayer();
    expect(driver.state.sessionPlayers.p01.attendance.status).toBe("onBreak");
  });
});

describe("partner locks", () => {
  test("a second partner is refused with the reason", () => {
    const driver = createSessionDriver({ players: ["Ana", "Ben", "Cy"] });
    driver.runCommand("lockPartners", { playerIds: ["Ana", "Ben"] });
    expect(() => driver.runCommand("lockPartners", { playerIds: ["Cy", "Ana"] })).toThrow(
      "Ana is already locked with Ben",
    );
  });

  test("a lock can be cleared after expiry", () => {
    const driver = createSessionDriver({ players: ["Ana", "Ben"] });
    driver.runCommand("lockPartners", { playerIds: ["Ana", "Ben"] });
    driver.plan = "free";
    driver.runCommand("unlockPartners", { playerId: "Ben" });
    expect(getLockedPartners(driver.state).size).toBe(0);
  });
});
