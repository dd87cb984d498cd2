import { claimOnDeckAlert } from "@/services/liveLink/onDeckAlert";
import { watchStarted, watchStopped } from "@/slices/watchSlice";
import { createBoard } from "@/test/support/liveBoard";
import { createSessionDriver } from "@/test/support/session";
import { createTestDevice } from "@/test/support/store";

const shareCode = "K7M2P01X";

/** p01–p04 are on court, p05–p08 on "Up first" and p09–p12 on "Up next". */
const createDriver = (players = 12) => createSessionDriver({ players, mode: "fcfo" });

async function createWatchingDevice(playerId) {
  const device = await createTestDevice();
  device.dispatch(watchStarted({ shareCode, playerId }));
  return device;
}

const claimAlert = (device, driver) =>
  device.dispatch(claimOnDeckAlert(shareCode, createBoard(driver).session));

test("does not alert on Up next", async () => {
  expect(claimAlert(await createWatchingDevice("p09"), createDriver())).toBe(false);
});

test("alerts once on entering Up first", async () => {
  const driver = createDriver();
  const device = await createWatchingDevice("p09");
  driver.finishCourt();
  expect([claimAlert(device, driver), claimAlert(device, driver)]).toEqual([true, false]);
});

test("alerts immediately if the player is already on Up first", async () => {
  expect(claimAlert(await createWatchingDevice("p05"), createDriver())).toBe(true);
});

test("does not repeat when the card is completed around the player", async () => {
  const driver = createDriver(6);
  const device = await createWatchingDevice("p05");
  const partialCardId = driver.getCard("upFirst").id;
  expect(claimAlert(device, driver)).toBe(true);
  driver.addPlayers(["p07", "p08"]);
  expect(driver.getCard("upFirst").id).not.toBe(partialCardId);
  expect(claimAlert(device, driver)).toBe(false);
});

test("does not repeat when Undo returns the player to Up first", async () => {
  const driver = createDriver();
  const device = await createWatchingDevice("p05");
  claimAlert(device, driver);
  driver.runCommand("undoMatch", { matchId: driver.finishCourt() });
  expect(claimAlert(device, driver)).toBe(false);
});

test("does not repeat after a restart", async () => {
  const driver = createDriver();
  const device = await createWatchingDevice("p05");
  claimAlert(device, driver);
  await device.flushStorage();
  expect(claimAlert(await createTestDevice({ disk: device.disk }), driver)).toBe(false);
});

test("keeps the watch across a restart", async () => {
  const device = await createWatchingDevice("p05");
  await device.flushStorage();
  expect(claimAlert(await createTestDevice({ disk: device.disk }), createDriver())).toBe(true);
});

test("does not repeat when the same name is chosen again", async () => {
  const driver = createDriver();
  const device = await createWatchingDevice("p05");
  claimAlert(device, driver);
  device.dispatch(watchStarted({ shareCode, playerId: "p05" }));
  expect(claimAlert(device, driver)).toBe(false);
});

test("alerts again on each later turn", async () => {
  const driver = createDriver();
  const device = await createWatchingDevice("p09");
  const alerts = Array.from({ length: 6 }, () => {
    driver.finishCourt();
    return claimAlert(device, driver);
  });
  expect(alerts).toEqual([true, false, false, true, false, false]);
});

test("does not alert after the watch is stopped", async () => {
  const device = await createWatchingDevice("p05");
  device.dispatch(watchStopped({ shareCode }));
  expect(claimAlert(device, createDriver())).toBe(false);
});
