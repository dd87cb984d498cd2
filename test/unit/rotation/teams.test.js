import { describeTeams, finishMatches } from "@/test/support/rotation";
import { createSessionDriver } from "@/test/support/session";

function listSplits(players, count, options = {}) {
  const driver = createSessionDriver({ players, ...options });
  finishMatches(driver, count);
  return driver.state.pastMatches.map(describeTeams);
}

function getRatedSplit(plan, ratings) {
  const driver = createSessionDriver({
    plan,
    players: ["a 5", "b 4", "c 3", "d 2"],
    isPlayStarted: false,
  });
  for (const [id, externalRating] of Object.entries(ratings)) {
    driver.players[id] = { ...driver.players[id], externalRating };
  }
  driver.runCommand("startPlay");
  return describeTeams(driver.getCourtMatch());
}

test("skills 5, 4, 3 and 2 play as 5 and 2 against 4 and 3", () => {
  expect(listSplits(["a 5", "b 4", "c 3", "d 2"], 1)).toEqual(["a+d vs b+c"]);
});

test("two 4.5s stay opponents of each other, even when a partnership repeats", () => {
  expect(listSplits(["a 4.5", "b 4.5", "c 3.5", "d 2.5"], 6)).not.toContain("a+b vs c+d");
});

test("a recent partner is avoided when the gap rises by 0.5", () => {
  const driver = createSessionDriver({ players: ["a", "b", "c", "d"], isPlayStarted: false });
  for (const [id, externalRating] of Object.entries({ a: 4.1, b: 3.85, c: 3.35, d: 3.1 })) {
    driver.players[id] = { ...driver.players[id], externalRating };
  }
  driver.runCommand("startPlay");
  finishMatches(driver, 2);
  expect(driver.state.pastMatches.map(describeTeams)).toEqual(["a+d vs b+c", "a+c vs b+d"]);
});

test("a recent partner is repeated when the gap would rise by more than 0.5", () => {
  expect(listSplits(["a 4", "b 3.5", "c 3", "d 2.5"], 2)).toEqual(["a+d vs b+c", "a+d vs b+c"]);
});

test("four equal players go through all three splits", () => {
  expect(new Set(listSplits(4, 3)).size).toBe(3);
});

test("recent partners are remembered after the roster is edited", () => {
  const driver = createSessionDriver({ players: 4 });
  driver.runCommand("pauseCourt", { courtId: "court-1" });
  finishMatches(driver, 1);
  driver.setAttendance("p01", "checkedOut");
  driver.setAttendance("p01", "checkedIn");
  driver.runCommand("refreshPlayer", { playerId: "p02", shouldRebuildCards: true });
  driver.runCommand("resumeCourt", { courtId: "court-1" });
  expect(describeTeams(driver.getCourtMatch())).not.toBe(
    describeTeams(driver.state.pastMatches[0]),
  );
});

test("on the paid plan a rating replaces skill, and an unrated player keeps their skill", () => {
  expect(getRatedSplit("pro", { d: 6 })).toBe("a+b vs c+d");
});

test("on the free plan ratings are ignored", () => {
  expect(getRatedSplit("free", { d: 6 })).toBe("a+d vs b+c");
});

test("a player whose saved record is missing is matched at the default skill", () => {
  const driver = createSessionDriver({
    players: ["a 5", "b 4", "c 2", "d 5.5"],
    isPlayStarted: false,
  });
  delete driver.players.d;
  driver.runCommand("startPlay");
  expect(describeTeams(driver.getCourtMatch())).toBe("a+c vs b+d");
});
