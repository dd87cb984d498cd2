import { getPresentCount } from "@/engine/session/attendance";
import { createSessionDriver } from "@/test/support/session";

function expectPaidFeature(action, paidFeature) {
  expect(action).toThrow(expect.objectContaining({ paidFeature }));
}

describe("the free plan", () => {
  const createFullSession = () => createSessionDriver({ players: 20, courts: 2, plan: "free" });

  test("refuses a 21st player", () => {
    expectPaidFeature(() => createFullSession().addPlayers(["Extra"]), "extraPlayers");
  });

  test("admits another player after a check-out", () => {
    const driver = createFullSession();
    driver.setAttendance("p20", "checkedOut");
    driver.addPlayers(["Extra"]);
    expect(getPresentCount(driver.state)).toBe(20);
  });

  test.each([
    ["addCourt", {}, "extraCourts"],
    ["updateSettings", { settings: { matchMinutes: 10 } }, "timedMatches"],
    ["lockPartners", { playerIds: ["p01", "p02"] }, "partnerLocks"],
    ["startBracket", { format: "roundRobin", teams: [] }, "brackets"],
  ])("refuses %s", (type, input, paidFeature) => {
    expectPaidFeature(() => createFullSession().runCommand(type, input), paidFeature);
  });

  test.each([
    [{ courts: 3 }, "extraCourts"],
    [{ matchMinutes: 10 }, "timedMatches"],
  ])("refuses a new session with %j", (options, paidFeature) => {
    expectPaidFeature(() => createSessionDriver({ ...options, plan: "free" }), paidFeature);
  });
});

describe("after expiry", () => {
  function createExpiredSession() {
    const driver = createSessionDriver({ players: 24, courts: 4, matchMinutes: 10 });
    driver.plan = "free";
    return driver;
  }

  test("a third court finishes its match and is not refilled", () => {
    const driver = createExpiredSession();
    driver.finishCourt(3);
    expect(driver.getCourtMatch(3)).toBeUndefined();
  });

  test("the first two courts refill with untimed matches", () => {
    const driver = createExpiredSession();
    driver.finishCourt(2);
    expect(driver.getCourtMatch(2).placement.endsAt).toBeNull();
  });

  test("an extra player can return from a break", () => {
    const driver = createExpiredSession();
    driver.setAttendance("p24", "onBreak");
    driver.setAttendance("p24", "checkedIn");
    expect(driver.state.sessionPlayers.p24.attendance.status).toBe("checkedIn");
  });
});
