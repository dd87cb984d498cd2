import map from "lodash/map";
import noop from "lodash/noop";

import { getPlayerRecords, getSessionStandings } from "@/engine/stats/playerRecords";
import { readArchivedStandings } from "@/services/playerRecords/readArchivedStandings";
import { runWithOpenSession } from "@/slices/archiveThunks";
import { selectOwnerKey, selectWorkspace } from "@/slices/workspaceSelectors";
import { createDriverWithResults } from "@/test/support/results";
import { createTestDevice } from "@/test/support/store";

describe("getPlayerRecords", () => {
  function createStandings(name, startedAt, results) {
    const { state } = createDriverWithResults(results);
    return getSessionStandings({ ...state, session: { id: name, name, startedAt } });
  }

  const SESSIONS = [
    createStandings("Monday", 1, ["Ana Ben 11-7 Cy Di", "Ana Cy 11-9 Ben Di"]),
    createStandings("Friday", 2, ["Ana Di 1-11 Cy Ed"]),
  ];
  const getRecords = (names) =>
    getPlayerRecords(
      names.map((name) => ({ id: name, name })),
      SESSIONS,
    );

  test("sums a player's results over the sessions", () => {
    expect(getRecords(["Ana"])).toMatchObject([
      { wins: 2, losses: 1, winPercent: 67, pointDifference: -4 },
    ]);
  });

  test("lists the sessions that the player played in, newest first", () => {
    const sessionNames = getRecords(["Ana", "Ben"]).map(({ results }) =>
      map(results, "session.name"),
    );
    expect(sessionNames).toEqual([["Friday", "Monday"], ["Monday"]]);
  });

  test("orders players as the leaderboard does", () => {
    expect(map(getRecords(["Abe", "Ana", "Cy", "Di"]), "name")).toEqual(["Cy", "Ana", "Di", "Abe"]);
  });
});

describe("readArchivedStandings", () => {
  async function createDeviceWithArchive(sessionCount) {
    const device = await createTestDevice({ plan: "pro" });
    for (let index = 0; index < sessionCount; index += 1) {
      const sessionId = device.startSession({ players: 4 });
      device.finishMatch(sessionId);
      device.runCommand(sessionId, "endSession");
      await device.flushStorage();
    }
    return device;
  }

  function readStandings(device, options) {
    const entries = Object.values(selectWorkspace(device.getState()).archived);
    const { signal } = new AbortController();
    return device.dispatch(
      readArchivedStandings(entries, { signal, onProgress: noop, ...options }),
    );
  }

  test("reads every session without loading one into the store", async () => {
    const device = await createDeviceWithArchive(3);
    expect((await readStandings(device)).sessions).toHaveLength(3);
    expect(selectWorkspace(device.getState()).sessions).toEqual({});
  });

  test("reads no file a second time", async () => {
    const device = await createDeviceWithArchive(2);
    await readStandings(device);
    device.disk.files.clear();
    expect(await readStandings(device)).toMatchObject({ sessions: { length: 2 }, failedCount: 0 });
  });

  test("reads a session again after it was edited", async () => {
    const device = await createDeviceWithArchive(1);
    const [{ session }] = (await readStandings(device)).sessions;
    await device.dispatch(
      runWithOpenSession(selectOwnerKey(device.getState()), session.id, () => {
        const [match] = device.getSession(session.id).pastMatches;
        device.runCommand(session.id, "strikeMatch", { matchId: match.id });
      }),
    );
    await device.flushStorage();
    expect((await readStandings(device)).sessions[0].standings.size).toBe(0);
  });

  test("counts an unreadable session and returns the others", async () => {
    const device = await createDeviceWithArchive(3);
    const [fileName] = device.disk.files.keys();
    device.disk.files.set(fileName, "{");
    expect(await readStandings(device)).toMatchObject({ sessions: { length: 2 }, failedCount: 1 });
  });

  test("stops reading when aborted", async () => {
    const device = await createDeviceWithArchive(3);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect((await readStandings(device, options)).sessions).toHaveLength(1);
  });
});
