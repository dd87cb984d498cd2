import { generateNights } from "@/dev/simulate/generateNights";
import { playNight } from "@/dev/simulate/playNight";
import { getPlayerIds } from "@/engine/records/match";
import { findUnmatchablePlayers } from "@/engine/rotation/explain";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { MODES } from "@/engine/session/settings";
import { findFaults, finishMatches } from "@/test/support/rotation";
import { createSessionDriver, getSortedPlayerIds, listPlayers } from "@/test/support/session";

function startWithLocks(locks, options) {
  const driver = createSessionDriver({ ...options, isPlayStarted: false });
  for (const lock of locks) driver.runCommand("lockPartners", { playerIds: lock.split("+") });
  driver.runCommand("startPlay");
  return driver;
}

test("a pair stands where its later partner stands", () => {
  const driver = startWithLocks(["p01+p16"], { players: 16 });
  expect(getQueueDigest(driver.state).waitingIds.slice(-2)).toEqual(["p01", "p16"]);
});

test("singles with no games go before a pair with five", () => {
  const driver = startWithLocks(["p01+p02"], { players: 4 });
  finishMatches(driver, 4);
  driver.addPlayers(listPlayers(4, 5));
  driver.finishCourt();
  expect(getSortedPlayerIds(driver.getCourtMatch())).toEqual(listPlayers(4, 5));
});

test("a player whose partner is checked out plays as a single", () => {
  const driver = startWithLocks(["p05+p06"], { players: 6 });
  driver.setAttendance("p06", "checkedOut");
  driver.finishCourt();
  expect(getSortedPlayerIds(driver.getCourtMatch())).toContain("p05");
});

test("a player whose partner is on court is on no card", () => {
  const driver = createSessionDriver({ players: 9 });
  driver.runCommand("lockPartners", { playerIds: ["p01", "p05"] });
  expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(listPlayers(4, 6));
  expect(driver.getCard("upNext")).toBeUndefined();
});

test("Up first leaves no single seat for a court of two pairs to fill", () => {
  const driver = startWithLocks(["p01+p02", "p03+p04"], { players: 7 });
  expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(["p05", "p06"]);
});

test("three named players start even if only a deep player of another tier can join them", () => {
  const describePlayers = (ids, skill) => ids.split(" ").map((id) => `${id} ${skill}`);
  const driver = startWithLocks(["l1+h5", "l2+h6"], {
    mode: "skill",
    courts: 2,
    players: [
      ...describePlayers("h1 h2 h3 h4", 4.5),
      ...describePlayers("m1 m2 m3 m4 m5", 3.5),
      ...describePlayers("l1 l2", 2),
      ...describePlayers("h5 h6", 4.5),
      ...describePlayers("m6 m7", 3.5),
    ],
  });
  expect(getSortedPlayerIds(driver.getCard("upFirst"))).toEqual(["m5", "m6", "m7"]);
  driver.finishCourt(1);
  expect(getSortedPlayerIds(driver.getCourtMatch(1))).toEqual(["h1", "m5", "m6", "m7"]);
});

test("the only single among pairs is reported until another single arrives", () => {
  const driver = startWithLocks(["p01+p02", "p03+p04"], { players: 5 });
  expect(findUnmatchablePlayers(driver.state)).toEqual(["p05"]);
  driver.addPlayers(["p06"]);
  expect(findUnmatchablePlayers(driver.state)).toEqual([]);
});

describe.each(MODES)("simulated %s nights", (mode) => {
  test.each([
    { playerCount: 4, courtCount: 1, lockCount: 1 },
    { playerCount: 5, courtCount: 1, lockCount: 1 },
    { playerCount: 7, courtCount: 1, lockCount: 2 },
    { playerCount: 9, courtCount: 2, lockCount: 3 },
    { playerCount: 12, courtCount: 2, lockCount: 6 },
    { playerCount: 15, courtCount: 3, lockCount: 5, isDropIn: true },
    { playerCount: 42, courtCount: 4, lockCount: 20 },
    { playerCount: 200, courtCount: 6, lockCount: 60 },
  ])("$playerCount players with $lockCount locks: no faults, and everyone plays", (size) => {
    const [night] = generateNights(size, { mode, seed: 1, nightCount: 1 });
    const games = playNight(night);
    expect(findFaults(night, games)).toEqual([]);
    expect(new Set(games.flatMap(getPlayerIds)).size).toBe(size.playerCount);
  });
});
