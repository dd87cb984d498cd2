import { findCourtMatch } from "@/dev/sessionFixtures";
import { getFinishedMatches } from "@/engine/records/history";
import { hasSameLineups } from "@/engine/sync/compareSessions";
import { HISTORY_BATCH_SIZE } from "@/engine/sync/preparePush";
import { SCORE_PUSH_DELAY_MS } from "@/services/sync/changeTracker";
import { selectHasUnsentChanges } from "@/slices/syncSelectors";
import { selectSyncStatus } from "@/slices/syncSlice";
import { createSyncNetwork } from "@/test/support/syncNetwork";

let network, cloud, ana, ben, sessionId;

beforeEach(async () => {
  network = createSyncNetwork();
  cloud = network.cloud;
  ana = await network.addDevice();
  ben = await network.addDevice();
  sessionId = ana.startSession({ players: 12 });
  await network.deliverAll();
});
afterEach(() => jest.useRealTimers());

const getCourtMatch = (device) => findCourtMatch(device.getSession(sessionId));
const countResults = (device) =>
  getFinishedMatches(device.getSession(sessionId).pastMatches).length;

function addPoint(device) {
  const matchId = getCourtMatch(device).id;
  device.runCommand(sessionId, "adjustScore", { matchId, side: "A", delta: 1 });
}

function setForeground(device, isForeground) {
  device.sync.setNetworkState({ isConnected: true, isForeground });
}

describe("pushing", () => {
  test("a finish reaches the other device without a delay", async () => {
    ana.finishMatch(sessionId);

    await network.deliverAll();

    expect(countResults(ben)).toBe(1);
  });

  test("score taps are coalesced into one push", async () => {
    const { writeCount } = cloud;

    for (let tapCount = 0; tapCount < 4; tapCount += 1) {
      addPoint(ana);
      await network.advanceTime(SCORE_PUSH_DELAY_MS / 4);
      await network.deliverAll();
    }

    expect(getCourtMatch(ben).liveScore.scoreA).toBe(4);
    expect(cloud.writeCount - writeCount).toBe(1);
  });

  test("a push of a score tap holds only that match", async () => {
    cloud.onCommit = jest.fn();

    addPoint(ana);
    await network.reconnect(ana);

    const matches = [{ id: getCourtMatch(ana).id }];
    expect(cloud.onCommit.mock.calls).toMatchObject([
      [{ sessionPlayers: [], courts: [], matches }],
    ]);
  });

  test("a session has one push in flight", async () => {
    ana.finishMatch(sessionId);
    await network.advanceTime(0);
    ana.finishMatch(sessionId);
    await network.advanceTime(0);

    expect(ana.connection.getDeliveries().map(({ kind }) => kind)).toEqual(["push"]);
  });

  test("a record edited while its push is in flight is pushed again", async () => {
    const matchId = ana.finishMatch(sessionId);
    await ana.deliver("push");
    ana.runCommand(sessionId, "correctScore", { matchId, score: { scoreA: 3, scoreB: 11 } });

    await network.deliverAll();

    expect(ben.getSession(sessionId).pastMatches[0].result).toMatchObject({ scoreA: 3 });
  });

  test("a push whose acknowledgement is lost is not written twice", async () => {
    ana.finishMatch(sessionId);
    await ana.deliver("push");
    const { writeCount } = cloud;

    ana.setOnline(false);
    await network.reconnect(ana);

    expect(cloud.writeCount).toBe(writeCount);
    expect(selectHasUnsentChanges(ana.getState())).toBe(false);
  });

  test("a failed push is retried with backoff when the system reports no change", async () => {
    const commitPush = jest.spyOn(ana.connection.cloudStore, "commitPush");
    ana.connection.setOnline(false);
    addPoint(ana);
    await network.advanceTime(SCORE_PUSH_DELAY_MS);

    const attemptCounts = [];
    for (let second = 1; second <= 7; second += 1) {
      await network.advanceTime(1000);
      attemptCounts.push(commitPush.mock.calls.length);
    }

    expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  test("a push leaves the lineups of the device that sent it unchanged", async () => {
    ana.finishMatch(sessionId);
    const unsentState = ana.getSession(sessionId);

    await network.deliverAll();

    expect(ana.getSession(sessionId)).not.toBe(unsentState);
    expect(hasSameLineups(unsentState, ana.getSession(sessionId))).toBe(true);
  });

  test("a corrected result from another device changes the lineups", async () => {
    const matchId = ana.finishMatch(sessionId);
    await network.deliverAll();
    const uncorrectedState = ben.getSession(sessionId);

    ana.runCommand(sessionId, "correctScore", { matchId, score: { scoreA: 11, scoreB: 1 } });
    await network.deliverAll();

    expect(hasSameLineups(uncorrectedState, ben.getSession(sessionId))).toBe(false);
  });

  test("a push that is refused while the head is current waits for the backoff", async () => {
    const commitPush = jest.spyOn(cloud, "commitPush").mockReturnValue(false);

    ana.finishMatch(sessionId);
    await network.deliverAll();

    expect(commitPush).toHaveBeenCalledTimes(1);
    expect(selectSyncStatus(ana.store.getState())).toBe("paused");
  });

  test("a long offline night is pushed in batches, however many attempts have failed", async () => {
    ana.setOnline(false);
    for (let count = 0; count < HISTORY_BATCH_SIZE + 20; count += 1) ana.finishMatch(sessionId);
    for (const delayMs of [0, 1000, 2000]) await network.advanceTime(delayMs);
    const batchSizes = [];
    cloud.onCommit = ({ matches }) =>
      batchSizes.push(matches.filter(({ result }) => result).length);

    await network.reconnect(ana);

    expect(batchSizes).toEqual([HISTORY_BATCH_SIZE, 20]);
    expect(countResults(ben)).toBe(HISTORY_BATCH_SIZE + 20);
  });

  test("a pull that never answers does not hold up the push behind it", async () => {
    setForeground(ana, false);
    ben.finishMatch(sessionId);
    await network.deliverAll();
    ana.runCommand(sessionId, "addCourt");
    for (const kind of ["push", "pushReply"]) await ana.deliver(kind);
    const [stalledRead] = ana.connection.getDeliveries();

    await network.advanceTime(15_000);
    expect(ana.connection.getDeliveries()).not.toContain(stalledRead);
    await network.advanceTime(1000);
    await network.deliverAll();

    expect(Object.keys(ben.getSession(sessionId).courts)).toHaveLength(2);
  });

  test("a wrong offline report does not block a push", async () => {
    ana.sync.setNetworkState({ isConnected: false, isForeground: true });

    ana.finishMatch(sessionId);
    await network.deliverAll();

    expect([countResults(ben), ana.getStatus()]).toEqual([1, "synced"]);
  });

  test("going to the background pushes delayed score taps", async () => {
    addPoint(ana);

    setForeground(ana, false);
    await network.deliverAll();

    expect(getCourtMatch(ben).liveScore.scoreA).toBe(1);
  });
});

describe("listeners", () => {
  test("detach in the background", () => {
    setForeground(ben, false);

    expect(ben.connection.getListenerCount()).toBe(0);
  });

  test("catch up in the foreground", async () => {
    setForeground(ben, false);
    ana.finishMatch(sessionId);
    await network.deliverAll();

    setForeground(ben, true);
    await network.deliverAll();

    expect(countResults(ben)).toBe(1);
  });

  test("attach again a second after an error", async () => {
    ben.connection.failListeners();
    ana.finishMatch(sessionId);
    await network.deliverAll();
    expect([countResults(ben), ben.getStatus()]).toEqual([0, "paused"]);

    await network.advanceTime(1000);
    await network.deliverAll();

    expect([countResults(ben), ben.getStatus()]).toEqual([1, "synced"]);
  });

  test("read nothing after a restart of a device that is up to date", async () => {
    ana.finishMatch(sessionId);
    await network.deliverAll();
    const { readCount } = cloud;

    ana.restartSync();
    await network.deliverAll();

    expect(cloud.readCount).toBe(readCount);
  });
});

describe("a malformed cloud record", () => {
  const FUTURE_STAMP = "zzzzzzzz0-other";
  const TIED_RESULT = {
    scoreA: 5,
    scoreB: 5,
    finishedAt: 1,
    finishStamp: FUTURE_STAMP,
    isStruck: false,
    calledIds: [],
  };

  async function commitMatchField(field, value) {
    const revision = cloud.getRevision(sessionId) + 1;
    const match = cloud.copies.get(sessionId).matches[getCourtMatch(ana).id];
    const stamps = { ...match.stamps, [field]: FUTURE_STAMP };
    cloud.commitPush({
      session: { ...cloud.sessions.get(sessionId), revision },
      matches: [{ ...match, stamps, [field]: value, revision }],
    });
    await network.deliverAll();
  }

  test.each([
    ["a score of the wrong type", "liveScore", { scoreA: "11", scoreB: 0 }],
    ["a score over the limit", "liveScore", { scoreA: 100, scoreB: 0 }],
    ["a missing placement", "placement", undefined],
    ["a tied result", "result", TIED_RESULT],
    ["a team of one on court", "teamB", ["someone"]],
    ["other teams under the same id", "teamB", ["someone", "else"]],
    ["unreadable stamps", "stamps", { placement: 7 }],
  ])("with %s leaves the local session as it was", async (_description, field, value) => {
    const expected = ben.getSession(sessionId);

    await commitMatchField(field, value);

    expect(ben.getSession(sessionId)).toEqual(expected);
  });

  test("does not block later results", async () => {
    await commitMatchField("placement", null);

    ana.finishMatch(sessionId);
    await network.deliverAll();

    expect(countResults(ben)).toBe(1);
  });
});

test("the status goes from synced through syncing and paused back to synced", async () => {
  const statuses = [ana.getStatus()];

  ana.finishMatch(sessionId);
  statuses.push(ana.getStatus());
  ana.setOnline(false);
  statuses.push(ana.getStatus());
  await network.reconnect(ana);
  statuses.push(ana.getStatus());

  expect(statuses).toEqual(["synced", "syncing", "paused", "synced"]);
});
