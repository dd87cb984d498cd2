import countBy from "lodash/countBy";
import range from "lodash/range";
import { generateNights } from "@/dev/simulate/generateNights";
import { playNight } from "@/dev/simulate/playNight";
import { getPlayerIds } from "@/engine/records/match";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { findFaults, finishMatches, listTeamKeys } from "@/test/support/rotation";
import { createSessionDriver, describeBoard, listPlayers } from "@/test/support/session";

const mode = "roundRobinIndividual";

/** Plays until round `lastRound` is over, and returns the matches up to it. */
function playRounds(driver, lastRound) {
  const isInRange = (match) => match.selection.round <= lastRound;
  while (getMatchesOnCourt(driver.state).some(isInRange)) finishMatches(driver, 1);
  return driver.state.pastMatches.filter(isInRange);
}

function countRepeatedTeams(matches) {
  const teamKeys = listTeamKeys(matches);
  return teamKeys.length - new Set(teamKeys).size;
}

/** The most games minus the fewest among `playerIds`. */
function getGameSpread(matches, playerIds) {
  const gameCounts = countBy(matches.flatMap(getPlayerIds));
  const counts = playerIds.map((id) => gameCounts[id] ?? 0);
  return Math.max(...counts) - Math.min(...counts);
}

test.each([
  [4, 1],
  [8, 2],
  [12, 3],
  [16, 4],
  [8, 1],
  [12, 2],
])("%d players on %d courts each partner everyone once in one cycle", (players, courts) => {
  const matches = playRounds(createSessionDriver({ mode, players, courts }), players - 1);
  expect(listTeamKeys(matches)).toHaveLength((players * (players - 1)) / 2);
  expect(countRepeatedTeams(matches)).toBe(0);
});

describe.each([5, 6, 7, 9, 10, 11, 13, 14, 15])("%d players", (players) => {
  let matches;
  beforeAll(() => {
    const driver = createSessionDriver({ mode, players, courts: Math.floor(players / 4) });
    matches = playRounds(driver, players);
  });

  test("repeat no partner in as many rounds as there are players", () => {
    expect(matches).toHaveLength(players * Math.floor(players / 4));
    expect(countRepeatedTeams(matches)).toBe(0);
  });

  test("are within one bye of each other after every round", () => {
    const spreads = range(1, players + 1).map((round) => {
      const earlierMatches = matches.filter((match) => match.selection.round <= round);
      return getGameSpread(earlierMatches, listPlayers(players));
    });
    expect(Math.max(...spreads)).toBe(1);
  });
});

test("a second cycle gives every partnership a second time", () => {
  const matches = playRounds(createSessionDriver({ mode, players: 8, courts: 2 }), 14);
  expect(Object.values(countBy(listTeamKeys(matches)))).toEqual(Array(28).fill(2));
});

test("a locked pair stays together while the other partners rotate", () => {
  const driver = createSessionDriver({ mode, players: 8, courts: 2, isPlayStarted: false });
  driver.runCommand("lockPartners", { playerIds: ["p02", "p07"] });
  driver.runCommand("startPlay");
  const { "p02+p07": lockedCount, ...otherCounts } = countBy(listTeamKeys(playRounds(driver, 5)));
  expect(lockedCount).toBe(5);
  expect(Object.values(otherCounts)).toEqual(Array(15).fill(1));
});

test("a latecomer plays from the next round, and partners stay new", () => {
  const driver = createSessionDriver({ mode, players: 12, courts: 3 });
  playRounds(driver, 2);
  driver.addPlayers(["Late"]);
  const matches = playRounds(driver, 8);
  const lateMatches = matches.filter((match) => getPlayerIds(match).includes("Late"));
  expect(lateMatches.map((match) => match.selection.round)).toEqual([4, 5, 6, 7, 8]);
  expect(countRepeatedTeams(matches)).toBe(0);
});

test("after a player leaves, byes are even and partners stay new", () => {
  const driver = createSessionDriver({ mode, players: 12, courts: 3 });
  playRounds(driver, 2);
  driver.setAttendance("p12", "checkedOut");
  const matches = playRounds(driver, 8);
  expect(getGameSpread(matches, listPlayers(11))).toBeLessThanOrEqual(1);
  expect(countRepeatedTeams(matches)).toBe(0);
});

test("partners from before a change to this mode are not repeated", () => {
  const driver = createSessionDriver({ players: 12, courts: 2 });
  finishMatches(driver, 4);
  driver.runCommand("updateSettings", { settings: { mode } });
  finishMatches(driver, 14);
  expect(countRepeatedTeams(driver.state.pastMatches)).toBe(0);
});

test("undo takes back the round that a finish began", () => {
  const driver = createSessionDriver({ mode, players: 8, courts: 2 });
  driver.finishCourt(1);
  const expectedBoard = describeBoard(driver.state);
  driver.runCommand("undoMatch", { matchId: driver.finishCourt(2) });
  expect(describeBoard(driver.state)).toEqual(expectedBoard);
});

test("drop-in nights have no faults and no repeated partners", () => {
  const size = { playerCount: 22, courtCount: 3, isDropIn: true };
  for (const night of generateNights(size, { mode, seed: 1, nightCount: 3 })) {
    const games = playNight(night);
    expect(findFaults(night, games)).toEqual([]);
    expect(countRepeatedTeams(games)).toBe(0);
  }
});
