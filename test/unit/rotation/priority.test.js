import { getPlayerMatches } from "@/engine/records/history";
import { getQueueStanding } from "@/engine/rotation/priority";
import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { finishMatches } from "@/test/support/rotation";
import {
  createSessionDriver,
  describeBoard,
  getSortedPlayerIds,
  listPlayers,
} from "@/test/support/session";

const getWaitingIds = (driver) => getQueueDigest(driver.state).waitingIds;
const countTurns = (driver, id) => getPlayerMatches(driver.state.pastMatches, id).length;

test("players added together join in list order", () => {
  const driver = createSessionDriver({ players: ["Zoe", "Yuri", "Xena", "Wes", "Ana"] });
  expect(getWaitingIds(driver)).toEqual(["Ana"]);
});

test("a finish adds a wait to those waiting and resets those who played", () => {
  const driver = createSessionDriver({ players: 12 });
  finishMatches(driver, 1);
  expect(getQueueStanding(driver.state, "p12")).toMatchObject({
    gamesPlayed: 0,
    gamesWaited: 1,
    lastPlayedAt: null,
  });
  expect(getQueueStanding(driver.state, "p01")).toMatchObject({
    gamesPlayed: 1,
    gamesWaited: 0,
    lastPlayedAt: driver.now,
    queueJoinedAt: driver.now,
  });
});

test("among equal waits, fewer games go first, so five players sit out in turn", () => {
  const driver = createSessionDriver({ players: 5, mode: "fcfo" });
  finishMatches(driver, 5);
  expect(listPlayers(5).map((id) => countTurns(driver, id))).toEqual([4, 4, 4, 4, 4]);
});

test("a clock that jumps back does not change who plays", () => {
  const playBoard = (minutesPerGame) => {
    const driver = createSessionDriver({ players: 11 });
    for (let game = 0; game < 6; game += 1) {
      driver.advanceMinutes(minutesPerGame);
      driver.finishCourt();
    }
    return describeBoard(driver.state);
  };
  expect(playBoard(-60)).toEqual(playBoard(14));
});

test("a latecomer joins behind everyone who is waiting", () => {
  const driver = createSessionDriver({ players: 14 });
  finishMatches(driver, 6);
  driver.addPlayers(["Late"]);
  expect(getWaitingIds(driver).at(-1)).toBe("Late");
});

test("a player back from a break joins behind everyone who is waiting", () => {
  const driver = createSessionDriver({ players: 15 });
  driver.setAttendance("p05", "onBreak");
  finishMatches(driver, 6);
  driver.setAttendance("p05", "checkedIn");
  expect(getWaitingIds(driver).at(-1)).toBe("p05");
});

test("a latecomer gets no run of catch-up games", () => {
  const driver = createSessionDriver({ players: 5 });
  finishMatches(driver, 10);
  driver.addPlayers(["Late"]);
  finishMatches(driver, 13);
  // An even share of the 12 games that started after the check-in is 8, give or take one.
  expect(countTurns(driver, "Late")).toBeLessThanOrEqual(9);
});

test("a struck match is a turn but not a game played", () => {
  const driver = createSessionDriver({ players: 16 });
  const matchId = driver.finishCourt();
  const expectedIds = getWaitingIds(driver);
  driver.runCommand("strikeMatch", { matchId });
  expect(getWaitingIds(driver)).toEqual(expectedIds);
  expect(getQueueStanding(driver.state, "p01").gamesPlayed).toBe(0);
});

test("the turn key lasts from joining the queue to the end of the next match", () => {
  const driver = createSessionDriver({ players: 6 });
  const getTurnKey = () => getQueueStanding(driver.state, "p05").turnKey;
  const firstKey = getQueueDigest(driver.state).upFirstTurns.p05;
  finishMatches(driver, 1);
  expect(getTurnKey()).toBe(firstKey);
  finishMatches(driver, 1);
  expect(getTurnKey()).not.toBe(firstKey);
});

test("first come first off keeps strict order, whatever the skills and repeats", () => {
  const driver = createSessionDriver({
    mode: "fcfo",
    players: ["a 5.5", "b 1", "c 1", "d 1", "e 5.5", "f 1", "g 1", "h 1"],
  });
  finishMatches(driver, 6);
  const fours = driver.state.pastMatches.map((match) => getSortedPlayerIds(match).join(""));
  expect(fours).toEqual(["abcd", "efgh", "abcd", "efgh", "abcd", "efgh"]);
});
