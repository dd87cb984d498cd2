import { renewExpiringLinks, shareLink, stopLink } from "@/services/liveLink/linkThunks";
import { signedIn } from "@/slices/accountSlice";
import { createFirebaseStub, createFunctionError } from "@/test/support/account";
import { START_TIME } from "@/test/support/session";
import { createTestDevice } from "@/test/support/store";
import { HOUR_MS } from "@/utils/time";

async function createOrganizer(plan = "free") {
  const clock = { now: START_TIME };
  const device = await createTestDevice({ now: () => clock.now });
  device.dispatch(signedIn({ uid: "organizer", email: "organizer@fairfour.test" }));
  device.setPlan(plan);
  const callFunction = jest.fn(async () => ({ sharedUntil: clock.now + 12 * HOUR_MS }));
  const firebase = createFirebaseStub(callFunction);
  const sessionId = device.startSession();
  return {
    device,
    callFunction,
    getSharedUntil: () => device.getSession(sessionId).cloud.sharedUntil,
    getShareCode: () => device.getSession(sessionId).session.shareCode,
    shareLink: (id = sessionId) => device.dispatch(shareLink(firebase, id)),
    stopLink: () => device.dispatch(stopLink(firebase, sessionId)),
    endSession: () => device.runCommand(sessionId, "endSession"),
    renewAfterHours(hourCount) {
      clock.now += hourCount * HOUR_MS;
      callFunction.mockClear();
      return device.dispatch(renewExpiringLinks(firebase));
    },
  };
}

async function createSharingOrganizer(plan) {
  const organizer = await createOrganizer(plan);
  await organizer.shareLink();
  return organizer;
}

describe("shareLink", () => {
  test("stores the server's expiry", async () => {
    const organizer = await createSharingOrganizer();
    expect(organizer.getSharedUntil()).toBe(START_TIME + 12 * HOUR_MS);
  });

  test("replaces a code that the server refuses", async () => {
    const organizer = await createOrganizer();
    const refusedCode = organizer.getShareCode();
    organizer.callFunction.mockRejectedValueOnce(createFunctionError("already-exists"));
    await organizer.shareLink();
    expect(organizer.getShareCode()).not.toBe(refusedCode);
    expect(organizer.callFunction.mock.lastCall[1].shareCode).toBe(organizer.getShareCode());
  });

  test("retries once after a server fault", async () => {
    const organizer = await createOrganizer();
    organizer.callFunction.mockRejectedValueOnce(createFunctionError("internal"));
    await organizer.shareLink();
    expect(organizer.getSharedUntil()).not.toBeNull();
  });

  test("leaves the session unshared after a network failure", async () => {
    const organizer = await createOrganizer();
    organizer.callFunction.mockRejectedValue(createFunctionError("internal"));
    await expect(organizer.shareLink()).rejects.toThrow("internal");
    expect(organizer.getSharedUntil()).toBeNull();
  });

  test.each([
    ["free", null],
    ["pro", START_TIME + 12 * HOUR_MS],
  ])("on %s, a second link leaves the first with the expiry %s", async (plan, expectedExpiry) => {
    const organizer = await createSharingOrganizer(plan);
    await organizer.shareLink(organizer.device.startSession({ players: 0 }));
    expect(organizer.getSharedUntil()).toBe(expectedExpiry);
  });
});

describe("stopLink", () => {
  test("clears the expiry", async () => {
    const organizer = await createSharingOrganizer();
    await organizer.stopLink();
    expect(organizer.getSharedUntil()).toBeNull();
  });

  test("keeps the link until the server has confirmed", async () => {
    const organizer = await createSharingOrganizer();
    organizer.callFunction.mockRejectedValue(createFunctionError("internal"));
    await expect(organizer.stopLink()).rejects.toThrow("internal");
    expect(organizer.getSharedUntil()).not.toBeNull();
  });
});

describe("renewExpiringLinks", () => {
  test("extends a link in the second half of its lifetime", async () => {
    const organizer = await createSharingOrganizer();
    await organizer.renewAfterHours(7);
    expect(organizer.getSharedUntil()).toBe(START_TIME + 19 * HOUR_MS);
  });

  test.each([
    ["recent", 1],
    ["lapsed", 13],
  ])("skips a %s link", async (_description, hourCount) => {
    const organizer = await createSharingOrganizer();
    await organizer.renewAfterHours(hourCount);
    expect(organizer.callFunction).not.toHaveBeenCalled();
  });

  test("skips an ended session", async () => {
    const organizer = await createSharingOrganizer();
    organizer.endSession();
    await organizer.renewAfterHours(7);
    expect(organizer.callFunction).not.toHaveBeenCalled();
  });

  test("does not reopen a link that another device stopped", async () => {
    const organizer = await createSharingOrganizer();
    organizer.callFunction.mockRejectedValueOnce(createFunctionError("already-exists"));
    await organizer.renewAfterHours(7);
    expect(organizer.getSharedUntil()).toBeNull();
  });
});
