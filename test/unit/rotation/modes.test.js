import { getFallbackNote } from "@/engine/rotation/explain";
import { getTier } from "@/engine/rotation/tiers";
import { describeTeams, finishMatches } from "@/test/support/rotation";
import { createSessionDriver, getSortedPlayerIds } from "@/test/support/session";

const PROFILES = { m: "3 M", f: "3 F", u: "3 U", low: "2", mid: "3.5", high: "4.5" };

/** `ids` is a list such as "m1 f1" or "low1 mid1", in which each prefix sets the profile. */
function startSession(mode, ids, courts = 1) {
  const players = ids.split(" ").map((id) => `${id} ${PROFILES[id.slice(0, -1)]}`);
  return createSessionDriver({ mode, players, courts });
}

const listIds = (match) => getSortedPlayerIds(match).join(" ");

describe("mixed doubles", () => {
  test("each team has one man and one woman, even when another split is more even", () => {
    const driver = createSessionDriver({
      mode: "mixed",
      players: ["m1 5 M", "m2 2 M", "f1 4 F", "f2 3 F"],
    });
    expect(describeTeams(driver.getCourtMatch())).toBe("f1+m2 vs f2+m1");
    expect(getFallbackNote(driver.getCourtMatch().selection)).toBeNull();
  });

  test("two women come from deep in the queue", () => {
    const driver = startSession("mixed", "m1 m2 m3 m4 m5 m6 m7 m8 m9 f1 f2");
    expect(listIds(driver.getCourtMatch())).toBe("f1 f2 m1 m2");
  });

  test.each(["m1 m2 m3 f1", "m1 m2 f1 u1"])("%s play with a note", (ids) => {
    const { selection } = startSession("mixed", ids).getCourtMatch();
    expect(getFallbackNote(selection)).toMatch(/^Not mixed/);
  });

  test("a check-in turns a fallback card into a proper one", () => {
    const driver = startSession("mixed", "m1 m2 f1 f2 m3 m4 m5 f3");
    expect(driver.getCard("upFirst").selection.fallback).toBe("notMixed");
    driver.addPlayers(["f4 3 F"]);
    expect(listIds(driver.getCard("upFirst"))).toBe("f3 f4 m3 m4");
  });

  test("a card with open seats never names three men", () => {
    const driver = startSession("mixed", "m1 m2 f1 f2 m3 m4 m5");
    expect(listIds(driver.getCard("upFirst"))).toBe("m3 m4");
  });

  test("a player with no gender is passed over only once", () => {
    const driver = startSession("mixed", "m1 m2 f1 f2 u1");
    finishMatches(driver, 2);
    expect(listIds(driver.getCourtMatch())).toContain("u1");
  });
});

describe("skill-separated", () => {
  test.each([
    [2.999, "low"],
    [3, "mid"],
    [3.999, "mid"],
    [4, "high"],
  ])("level %d is in the %s tier", (level, tier) => {
    expect(getTier(level)).toBe(tier);
  });

  test("all four come from one tier", () => {
    const driver = startSession("skill", "low1 high1 low2 high2 low3 high3 low4 high4", 2);
    expect(listIds(driver.getCourtMatch(1))).toBe("low1 low2 low3 low4");
    expect(listIds(driver.getCourtMatch(2))).toBe("high1 high2 high3 high4");
  });

  test("three come from deeper when that is the only way to avoid a merge", () => {
    const match = startSession("skill", "low1 high1 high2 mid1 mid2 mid3 mid4").getCourtMatch();
    expect(listIds(match)).toBe("mid1 mid2 mid3 mid4");
  });

  test("a tier that needs two from deeper goes before one that needs three", () => {
    const driver = startSession("skill", "mid1 low1 high1 high2 mid2 mid3 mid4 high3 high4");
    expect(listIds(driver.getCourtMatch())).toBe("high1 high2 high3 high4");
  });

  test("two adjacent tiers merge when none has four", () => {
    const match = startSession("skill", "high1 low1 low2 mid1 mid2").getCourtMatch();
    expect(listIds(match)).toBe("low1 low2 mid1 mid2");
  });

  test("two low and two high take an empty court, with a note", () => {
    const { selection } = startSession("skill", "low1 low2 high1 high2").getCourtMatch();
    expect(getFallbackNote(selection)).toMatch(/^Levels merged/);
  });

  test("a lone player gets a merged game after two cards pass them over", () => {
    const driver = startSession("skill", "low1 high1 high2 high3 high4");
    finishMatches(driver, 3);
    const hasPlayed = driver.state.pastMatches.map((match) => listIds(match).includes("low1"));
    expect(hasPlayed).toEqual([false, false, true]);
  });

  test("a card leaves a seat open rather than merge, if a player on court can fill it", () => {
    const driver = startSession("skill", "mid1 mid2 mid3 mid4 mid5 mid6 mid7 low1");
    expect(listIds(driver.getCard("upFirst"))).toBe("mid5 mid6 mid7");
  });
});

test("a change of mode rebuilds the cards and leaves the courts alone", () => {
  const driver = startSession("fcfo", "m1 m2 m3 m4 m5 m6 m7 m8 f1 f2");
  driver.runCommand("updateSettings", { settings: { mode: "mixed" } });
  expect(listIds(driver.getCourtMatch())).toBe("m1 m2 m3 m4");
  expect(listIds(driver.getCard("upFirst"))).toBe("f1 f2 m5 m6");
});
