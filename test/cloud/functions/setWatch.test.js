import { setWatch } from "@/functions/src/push/setWatch";
import {
  createClient,
  expectRefusal,
  firestore,
  readWatches,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
  watchPlayer,
} from "../support/callables";

const MAX_WATCH_COUNT = 500;

let organizer;
let shared;
let spectator;

beforeEach(async () => {
  organizer = await signInOrganizer("free");
  shared = await seedSharedSession(organizer);
  spectator = await signInSpectator(shared.shareCode);
});

test("choosing another player replaces the device's watch", async () => {
  await firestore.doc(`${shared.paths.session}/sessionPlayers/ben`).set({ name: "Ben" });
  const watch = {
    pushToken: await watchPlayer(spectator, "ana"),
    platform: "android",
    playerId: "ben",
  };
  await spectator.call("setWatch", watch);
  expect(await readWatches(shared.shareCode)).toEqual([{ ...watch, alertedTurn: null }]);
});

test("a null player removes the watch", async () => {
  const pushToken = await watchPlayer(spectator, "ana");
  await spectator.call("setWatch", { playerId: null, pushToken, platform: "android" });
  expect(await readWatches(shared.shareCode)).toEqual([]);
});

test("a turn that began before the watch counts as alerted", async () => {
  await firestore.doc(shared.paths.session).update({ upFirstTurns: { ana: "turn1" } });
  await watchPlayer(spectator, "ana");
  expect(await readWatches(shared.shareCode)).toMatchObject([{ alertedTurn: "turn1" }]);
});

test("a player outside the session is refused", async () => {
  await expectRefusal(watchPlayer(spectator, "nobody"), "NOT_FOUND");
});

test("a caller without a spectator token is refused", async () => {
  await expectRefusal(watchPlayer(createClient(), "ana"), "PERMISSION_DENIED");
  await expectRefusal(watchPlayer(organizer, "ana"), "PERMISSION_DENIED");
});

test("a spectator of a stopped link is refused", async () => {
  await organizer.call("stopSharing", { sessionId: shared.sessionId });
  await expectRefusal(watchPlayer(spectator, "ana"), "PERMISSION_DENIED");
});

test("a spectator past expiry is refused", async () => {
  const { sessionId, shareCode } = shared;
  const token = { sessionId, linkId: shareCode, expiresAt: Date.now(), isOwnerPro: false };
  const request = { playerId: "ana", pushToken: "token", platform: "ios" };
  await expect(setWatch(request, { auth: { token } })).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("a link accepts a limited number of devices", async () => {
  const batch = firestore.batch();
  for (let index = 1; index < MAX_WATCH_COUNT; index++) {
    batch.set(firestore.doc(`shareCodes/${shared.shareCode}/watches/${index}`), {});
  }
  await batch.commit();
  await watchPlayer(spectator, "ana");
  await expectRefusal(watchPlayer(spectator, "ana"), "RESOURCE_EXHAUSTED");
});
