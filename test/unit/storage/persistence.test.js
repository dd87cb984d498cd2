import pick from "lodash/pick";
import { createMemoryDependencies } from "@/dev/storage/memoryDependencies";
import { ROOT_KEY } from "@/services/storage/pagedStorage";
import { retrySave } from "@/slices/archiveThunks";
import { preferencesChanged } from "@/slices/preferencesSlice";
import { PERSISTED_KEYS } from "@/slices/rootReducer";
import { createTestDevice } from "@/test/support/store";

const getPersistedState = (device) => pick(device.getState(), PERSISTED_KEYS);

async function createDeviceMidSession(options) {
  const device = await createTestDevice({ plan: "pro" });
  const sessionId = device.startSession(options);
  device.finishMatch(sessionId);
  await device.flushStorage();
  return { device, sessionId };
}

test("a restart restores the same state", async () => {
  const { device } = await createDeviceMidSession();
  const restarted = await createTestDevice({ disk: device.disk });
  expect(getPersistedState(restarted)).toEqual(getPersistedState(device));
});

test("a restart writes nothing", async () => {
  const { device } = await createDeviceMidSession();
  const expectedRows = new Map(device.disk.rows);
  await (await createTestDevice({ disk: device.disk })).flushStorage();
  expect(device.disk.rows).toEqual(expectedRows);
});

test("a 30-court night stays far below Android's limits of 2 MB a row and 6 MB in all", async () => {
  const { device, sessionId } = await createDeviceMidSession({ players: 200, courts: 30 });
  for (let game = 0; game < 400; game += 1) {
    device.finishMatch(sessionId);
    if (game % 20 === 19) await device.flushStorage();
  }
  const rows = [...device.disk.rows.values()];
  expect(Math.max(...rows.map((row) => row.length))).toBeLessThan(100_000);
  expect(rows.join("").length).toBeLessThan(1_000_000);
});

describe("a failed load", () => {
  const failMigration = () => {
    throw new Error("migration failed");
  };
  const FAULTS = {
    "a read error": (disk) => {
      const { keyValueStore } = createMemoryDependencies(disk);
      jest.spyOn(keyValueStore, "getItem").mockRejectedValueOnce(new Error("I/O error"));
      return { keyValueStore };
    },
    "a truncated root row": (disk) => void disk.rows.set(ROOT_KEY, '{"workspaces":'),
    "a missing page": (disk) =>
      void disk.rows.delete([...disk.rows.keys()].find((key) => key !== ROOT_KEY)),
    "a migration that throws": () => ({ migrations: [{ migrateSession: failMigration }] }),
  };

  test.each(Object.keys(FAULTS))("from %s is reported and overwrites nothing", async (fault) => {
    const { disk } = (await createDeviceMidSession()).device;
    const options = FAULTS[fault](disk);
    const expectedRows = new Map(disk.rows);
    const restarted = await createTestDevice({ disk, ...options });
    restarted.dispatch(preferencesChanged({ appearance: "dark" }));
    await restarted.flushStorage();
    expect(restarted.getState().storage.loadStatus).toBe("failed");
    expect(disk.rows).toEqual(expectedRows);
  });

  test("names a newer format as its cause", async () => {
    const newerDevice = await createTestDevice({ migrations: [{}] });
    await newerDevice.flushStorage();
    const olderDevice = await createTestDevice({ disk: newerDevice.disk });
    expect(olderDevice.getState().storage.loadStatus).toBe("newerFormat");
  });
});

test("a migration runs once", async () => {
  const { device, sessionId } = await createDeviceMidSession();
  const migrateSession = (state) => ({ ...state, runCount: (state.runCount ?? 0) + 1 });
  const options = { disk: device.disk, migrations: [{ migrateSession }] };
  await (await createTestDevice(options)).flushStorage();
  expect((await createTestDevice(options)).getSession(sessionId).runCount).toBe(1);
});

describe.each(["multiSet", "setItem"])("when %s fails", (method) => {
  async function finishDuringFailure() {
    const { device, sessionId } = await createDeviceMidSession();
    jest
      .spyOn(device.dependencies.keyValueStore, method)
      .mockRejectedValueOnce(new Error("disk full"));
    device.finishMatch(sessionId);
    await device.flushStorage();
    return { device, sessionId };
  }

  test("the failure is reported", async () => {
    const { device } = await finishDuringFailure();
    expect(device.getState().storage.isSaveFailing).toBe(true);
  });

  test("the previous save still opens", async () => {
    const { device, sessionId } = await finishDuringFailure();
    const restarted = await createTestDevice({ disk: device.disk });
    expect(restarted.getSession(sessionId).pastMatches).toHaveLength(1);
  });

  test("a retry saves the result", async () => {
    const { device, sessionId } = await finishDuringFailure();
    await device.dispatch(retrySave());
    const restarted = await createTestDevice({ disk: device.disk });
    expect(restarted.getSession(sessionId).pastMatches).toHaveLength(2);
    expect(device.getState().storage.isSaveFailing).toBe(false);
  });
});

test("a second browser tab picks up the first tab's results before it saves", async () => {
  const { device, sessionId } = await createDeviceMidSession();
  const secondTab = await createTestDevice({ disk: device.disk });
  await secondTab.flushStorage();
  device.finishMatch(sessionId);
  await device.flushStorage();
  await secondTab.reloadState();
  secondTab.finishMatch(sessionId);
  await secondTab.flushStorage();
  const restarted = await createTestDevice({ disk: device.disk });
  expect(restarted.getSession(sessionId).pastMatches).toHaveLength(3);
});
