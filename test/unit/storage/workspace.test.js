import { getMatchesOnCourt } from "@/engine/session/queue";
import { getLeaderboard } from "@/engine/stats/leaderboard";
import { signedIn, signedOut } from "@/slices/accountSlice";
import { deleteAllData, readSession, retrySave, runWithOpenSession } from "@/slices/archiveThunks";
import { deletePlayer, editPlayers } from "@/slices/playerThunks";
import { endSession } from "@/slices/sessionThunks";
import {
  selectActiveSessions,
  selectEndedSessions,
  selectPastSessions,
  selectSavedPlayers,
} from "@/slices/workspaceSelectors";
import { LOCAL_OWNER_KEY } from "@/slices/workspaceSlice";
import { ANA, BEN } from "@/test/support/account";
import { START_TIME } from "@/test/support/session";
import { createTestDevice } from "@/test/support/store";

const getIds = (device, selector) => selector(device.getState()).map(({ id }) => id);

function createDevice(plan) {
  let time = START_TIME;
  return createTestDevice({ plan, now: () => (time += 1000) });
}

async function playSession(device) {
  const sessionId = device.startSession();
  device.finishMatch(sessionId);
  await device.dispatch(endSession(sessionId));
  await device.flushStorage();
  return sessionId;
}

describe("the archive", () => {
  test("an ended session moves from the store to a file", async () => {
    const device = await createDevice("pro");
    const sessionId = await playSession(device);
    expect(device.getSession(sessionId)).toBeUndefined();
    expect((await device.dispatch(readSession(sessionId))).pastMatches).toHaveLength(1);
  });

  test("a session stays in the store until its file is written", async () => {
    const device = await createDevice("pro");
    jest
      .spyOn(device.dependencies.fileStore, "writeText")
      .mockRejectedValueOnce(new Error("disk full"));
    const sessionId = await playSession(device);
    expect(device.getSession(sessionId).pastMatches).toHaveLength(1);
    await device.dispatch(retrySave());
    await device.flushStorage();
    expect(device.getSession(sessionId)).toBeUndefined();
  });

  test("a correction to an archived session is written back", async () => {
    const device = await createDevice("pro");
    const sessionId = await playSession(device);
    const score = { scoreA: 2, scoreB: 11 };
    await device.dispatch(
      runWithOpenSession(LOCAL_OWNER_KEY, sessionId, () => {
        const matchId = device.getSession(sessionId).pastMatches[0].id;
        device.runCommand(sessionId, "correctScore", { matchId, score });
      }),
    );
    await device.flushStorage();
    const { state } = JSON.parse(device.disk.files.get(`${sessionId}.json`));
    expect(state.pastMatches[0].result).toMatchObject(score);
  });

  test("deleting all data leaves no player or session on the disk", async () => {
    const device = await createDevice("pro");
    await playSession(device);
    await device.dispatch(deleteAllData());
    await device.flushStorage();
    expect([...device.disk.rows.values(), ...device.disk.files.values()].join()).not.toMatch(
      /p01|Thursday/,
    );
  });
});

describe("history on the free plan", () => {
  test("ending a session deletes the older one", async () => {
    const device = await createDevice("free");
    await playSession(device);
    const sessionId = await playSession(device);
    expect(getIds(device, selectEndedSessions)).toEqual([sessionId]);
    expect([...device.disk.files.keys()]).toEqual([`${sessionId}.json`]);
  });

  test("a session once held on the paid plan is hidden and kept", async () => {
    const device = await createDevice("free");
    const olderId = await playSession(device);
    device.setPlan("pro");
    device.setPlan("free");
    const newerId = await playSession(device);
    expect(getIds(device, selectPastSessions)).toEqual([newerId]);
    expect(getIds(device, selectEndedSessions)).toEqual([newerId, olderId]);
  });

  test("the session that was ended last is shown, even if the clock went back", async () => {
    const device = await createDevice("pro");
    await playSession(device);
    const restarted = await createTestDevice({
      disk: device.disk,
      plan: "free",
      now: () => START_TIME,
    });
    const sessionId = await playSession(restarted);
    expect(getIds(restarted, selectPastSessions)).toEqual([sessionId]);
  });

  test("nothing is deleted while the plan is unknown", async () => {
    const device = await createDevice();
    await playSession(device);
    await playSession(device);
    expect(getIds(device, selectEndedSessions)).toHaveLength(2);
  });
});

test("renewing the plan fills the courts that expiry left empty", async () => {
  const device = await createDevice("pro");
  const sessionId = device.startSession({ players: 12, courts: 3 });
  const getCourtMatches = () => getMatchesOnCourt(device.getSession(sessionId));
  device.setPlan("free");
  const matchId = getCourtMatches().find(({ placement }) => placement.courtId === "court-3").id;
  device.runCommand(sessionId, "finishMatch", { matchId, score: { scoreA: 11, scoreB: 7 } });
  device.setPlan("pro");
  expect(getCourtMatches()).toHaveLength(3);
});

describe("accounts", () => {
  test("signing in adopts local sessions", async () => {
    const device = await createDevice();
    const sessionId = device.startSession();
    device.dispatch(signedIn(ANA));
    expect(getIds(device, selectActiveSessions)).toEqual([sessionId]);
  });

  test("an account's data is hidden from others and returns with it", async () => {
    const device = await createDevice();
    device.dispatch(signedIn(ANA));
    const sessionId = device.startSession();
    const visibleIds = [signedOut(), signedIn(BEN), signedIn(ANA)].map((action) => {
      device.dispatch(action);
      return getIds(device, selectActiveSessions);
    });
    expect(visibleIds).toEqual([[], [], [sessionId]]);
  });
});

describe("saved players", () => {
  async function createDeviceWithPlayer() {
    const device = await createDevice("free");
    const sessionId = device.startSession();
    return { device, sessionId, player: selectSavedPlayers(device.getState())[0] };
  }

  test("a new name reaches the running session", async () => {
    const { device, sessionId, player } = await createDeviceWithPlayer();
    device.dispatch(editPlayers([{ playerId: player.id, profile: { ...player, name: "Ana" } }]));
    expect(device.getSession(sessionId).sessionPlayers[player.id].name).toBe("Ana");
  });

  test("a rating cannot be entered on the free plan", async () => {
    const { device, player } = await createDeviceWithPlayer();
    expect(() =>
      device.dispatch(
        editPlayers([{ playerId: player.id, profile: { ...player, externalRating: 4 } }]),
      ),
    ).toThrow("part of Pro");
  });

  test("a player deleted on court finishes the game and keeps their name", async () => {
    const { device, sessionId, player } = await createDeviceWithPlayer();
    device.dispatch(deletePlayer(player.id));
    device.finishMatch(sessionId);
    expect(getLeaderboard(device.getSession(sessionId))).toContainEqual(
      expect.objectContaining({ name: player.name, wins: 1 }),
    );
  });
});
