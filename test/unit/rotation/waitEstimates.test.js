import { getQueueDigest } from "@/engine/rotation/queueDigest";
import { estimateWaits, formatWait } from "@/engine/rotation/waitEstimates";
import { createSessionDriver } from "@/test/support/session";
import { MINUTE_MS } from "@/utils/time";

function listWaitMinutes({ state, now }) {
  const source = {
    ...getQueueDigest(state),
    courts: Object.values(state.courts),
    matches: Object.values(state.liveMatches),
    isLastGames: state.session.isLastGames,
  };
  return estimateWaits(source, now).map(({ waitMs }) => waitMs && waitMs / MINUTE_MS);
}

function getTypicalMinutes(gameMinutes, settings = {}) {
  const driver = createSessionDriver({ players: 4, ...settings });
  for (const minutes of gameMinutes) {
    driver.advanceMinutes(minutes);
    driver.finishCourt();
  }
  return getQueueDigest(driver.state).typicalGameMs / MINUTE_MS;
}

describe("the typical game", () => {
  test("is the median of tonight's games", () => {
    expect(getTypicalMinutes([9, 30, 10])).toBe(10);
  });

  test("ignores games entered after the fact or left running", () => {
    expect(getTypicalMinutes([0, 0, 0, 12, 600, -60])).toBe(12);
  });

  test("is the match length until a timed session has a result", () => {
    expect(getTypicalMinutes([], { matchMinutes: 10 })).toBe(10);
  });
});

describe("wait estimates", () => {
  test("each four waits for the next court in turn", () => {
    const driver = createSessionDriver({ players: 17 });
    driver.advanceMinutes(4);
    driver.runCommand("addCourt");
    expect(listWaitMinutes(driver)).toEqual([10, 10, 10, 10, 14, 14, 14, 14, 24]);
  });

  test("players behind a card with open seats wait for the court after it", () => {
    const driver = createSessionDriver({ players: 12, courts: 2 });
    driver.advanceMinutes(12);
    driver.finishCourt();
    expect(listWaitMinutes(driver)).toEqual([0, 0, 12, 12]);
  });

  test("the four from a held court all wait for the next finish", () => {
    const driver = createSessionDriver({ players: 8, courts: 2 });
    driver.advanceMinutes(12);
    driver.runCommand("holdCourt", { courtId: "court-1" });
    driver.finishCourt();
    expect(listWaitMinutes(driver)).toEqual([0, 0, 0, 0]);
  });

  test("a clock set back adds no more than one game", () => {
    const driver = createSessionDriver({ players: 5 });
    driver.advanceMinutes(-120);
    expect(listWaitMinutes(driver)).toEqual([14]);
  });

  test.each([
    ["pauseCourt", { courtId: "court-1" }],
    ["setLastGames", { isLastGames: true }],
  ])("there is none after %s, when no court will refill", (type, input) => {
    const driver = createSessionDriver({ players: 5 });
    driver.runCommand(type, input);
    expect(listWaitMinutes(driver)).toEqual([null]);
  });

  test.each([
    [0.5, "Any moment"],
    [6.6, "About 7 min"],
    [23, "About 25 min"],
  ])("%d minutes reads as %s", (minutes, text) => {
    expect(formatWait(minutes * MINUTE_MS)).toBe(text);
  });
});
