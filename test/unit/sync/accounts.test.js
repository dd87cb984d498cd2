import times from "lodash/times";
import { updateCloudState } from "@/engine/sync/mergeSession";
import { HISTORY_BATCH_SIZE } from "@/engine/sync/preparePush";
import { signedIn, signedOut } from "@/slices/accountSlice";
import { deleteWorkspace, readSession, runWithOpenSession } from "@/slices/archiveThunks";
import { updateSession } from "@/slices/sessionThunks";
import { selectHasUnsentChanges, selectSessionSyncStatus } from "@/slices/syncSelectors";
import {
  selectActiveSessions,
  selectEndedSessions,
  selectSavedPlayers,
} from "@/slices/workspaceSelectors";
import { createSyncNetwork, OWNER } from "@/test/support/syncNetwork";
import { HOUR_MS } from "@/utils/time";

let network;

beforeEach(() => {
  network = createSyncNetwork();
});
afterEach(() => jest.useRealTimers());

function playPastSession(device, matchCount = 1) {
  const sessionId = device.startSession();
  times(matchCount, () => device.finishMatch(sessionId));
  device.runCommand(sessionId, "endSession");
  return sessionId;
}

const getMatchCounts = (device) =>
  selectEndedSessions(device.getState()).map((summary) => summary.matchCount);

describe("history on the paid plan", () => {
  test("sessions archived before sign-in reach a second device, with the saved players", async () => {
    const phone = await network.addDevice({ isSignedIn: false });
    const sessionIds = times(5, () => playPastSession(phone));
    await network.deliverAll();
    expect(sessionIds.filter(phone.getSession)).toEqual([]);

    phone.signIn();
    await network.deliverAll();
    const tablet = await network.addDevice();
    await network.deliverAll();

    expect(getMatchCounts(tablet)).toEqual([1, 1, 1, 1, 1]);
    expect(selectSavedPlayers(tablet.getState())).toHaveLength(30);
  });

  test("an archived session that needs several pushes is sent whole", async () => {
    const phone = await network.addDevice({ isSignedIn: false });
    const tablet = await network.addDevice();
    playPastSession(phone, HISTORY_BATCH_SIZE + 1);
    await network.deliverAll();

    phone.signIn();
    await network.deliverAll();

    expect(getMatchCounts(tablet)).toEqual([HISTORY_BATCH_SIZE + 1]);
  });

  test("a download that is cut short resumes after a restart", async () => {
    const phone = await network.addDevice();
    times(5, () => playPastSession(phone));
    await network.deliverAll();
    const tablet = await network.addDevice();
    await tablet.deliver("sessionsSnapshot");

    tablet.restartSync();
    await network.deliverAll();

    expect(getMatchCounts(tablet)).toHaveLength(5);
  });

  test("a finish does not wait for the download of old sessions", async () => {
    const phone = await network.addDevice();
    times(5, () => playPastSession(phone));
    await network.deliverAll();
    const tablet = await network.addDevice();
    await tablet.deliver("sessionsSnapshot");

    const sessionId = tablet.startSession();
    await tablet.deliver("push");

    expect(network.cloud.getRevision(sessionId)).toBe(1);
  });

  test("a correction in a past session reaches the other device's archive", async () => {
    const [phone, tablet] = [await network.addDevice(), await network.addDevice()];
    const sessionId = playPastSession(phone);
    await network.deliverAll();

    const correctScore = () => {
      const matchId = phone.getSession(sessionId).pastMatches[0].id;
      phone.runCommand(sessionId, "correctScore", { matchId, score: { scoreA: 2, scoreB: 11 } });
    };
    await phone.dispatch(runWithOpenSession(OWNER.uid, sessionId, correctScore));
    await network.deliverAll();

    const state = await tablet.dispatch(readSession(sessionId));
    expect(state.pastMatches[0].result).toMatchObject({ scoreA: 2, scoreB: 11 });
    expect(tablet.getSession(sessionId)).toBeUndefined();
  });

  test("loading an archived session for a retry does not trigger another attempt", async () => {
    const phone = await network.addDevice({ isSignedIn: false });
    playPastSession(phone);
    await network.deliverAll();
    phone.connection.setOnline(false);
    phone.signIn();
    await network.deliverAll();
    const commitPush = jest.spyOn(phone.connection.cloudStore, "commitPush");

    await network.advanceTime(1000);
    await network.deliverAll();

    expect(commitPush).toHaveBeenCalledTimes(1);
    expect(selectHasUnsentChanges(phone.getState())).toBe(true);
  });
});

describe("the free plan", () => {
  let phone, sessionId;

  beforeEach(async () => {
    phone = await network.addDevice({ plan: "free" });
    sessionId = phone.startSession();
  });

  async function setSharedUntil(sharedUntil) {
    phone.dispatch(
      updateSession(OWNER.uid, sessionId, (state) => updateCloudState(state, { sharedUntil })),
    );
    await network.deliverAll();
  }

  const countCloudPlayers = () => network.cloud.readChanges(sessionId, 0).sessionPlayers.length;

  test("sends nothing without a live link", async () => {
    await network.deliverAll();

    expect([network.cloud.writeCount, phone.getStatus()]).toEqual([0, "off"]);
    expect(selectHasUnsentChanges(phone.getState())).toBe(false);
  });

  test("pushes only the shared session, and no saved players", async () => {
    const otherId = phone.startSession();

    await setSharedUntil(Date.now() + HOUR_MS);

    expect([...network.cloud.sessions.keys(), ...network.cloud.players.keys()]).toEqual([
      sessionId,
    ]);
    expect(selectSessionSyncStatus(phone.getState(), sessionId)).toBe("synced");
    expect(selectSessionSyncStatus(phone.getState(), otherId)).toBe("off");
  });

  test("stops pushing when the link lapses", async () => {
    await setSharedUntil(Date.now() + HOUR_MS);
    await network.advanceTime(HOUR_MS);

    phone.finishMatch(sessionId);
    await network.deliverAll();

    expect([network.cloud.writeCount, phone.getStatus()]).toEqual([1, "off"]);
  });

  test("pushes the end of a shared session that was archived while offline", async () => {
    await setSharedUntil(Date.now() + HOUR_MS);
    phone.setOnline(false);
    phone.runCommand(sessionId, "endSession");
    await network.deliverAll();

    phone.restartSync();
    await network.reconnect(phone);

    expect(network.cloud.sessions.get(sessionId).status).toBe("ended");
  });

  describe("after the server has deleted the cloud copy", () => {
    beforeEach(async () => {
      await setSharedUntil(Date.now() + HOUR_MS);
      await setSharedUntil(null);
      network.cloud.deleteSession(sessionId);
    });

    test("a new link sends the whole session again", async () => {
      await setSharedUntil(Date.now() + HOUR_MS);

      expect(countCloudPlayers()).toBe(6);
    });

    test("an upgrade sends the whole session again", async () => {
      phone.setPlan("pro");
      phone.restartSync();
      await network.deliverAll();

      expect(countCloudPlayers()).toBe(6);
    });
  });
});

describe("a reply for the previous account", () => {
  let tablet;

  beforeEach(async () => {
    (await network.addDevice()).startSession();
    await network.deliverAll();
    tablet = await network.addDevice();
    for (const kind of ["sessionsSnapshot", "head", "headReply", "pull"])
      await tablet.deliver(kind);
  });

  test("does not reach the next account", async () => {
    tablet.dispatch(signedIn({ uid: "other", email: "other@fairfour.test" }));

    await network.deliverAll();

    expect(selectActiveSessions(tablet.getState())).toEqual([]);
    expect(selectSavedPlayers(tablet.getState())).toEqual([]);
  });

  test("does not restore a deleted workspace", async () => {
    tablet.dispatch(signedOut());
    await tablet.dispatch(deleteWorkspace(OWNER.uid));

    await network.deliverAll();

    expect(tablet.getState().workspaces).toEqual({});
  });
});
