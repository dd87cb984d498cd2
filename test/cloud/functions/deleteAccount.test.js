import { randomUUID } from "node:crypto";
import { deleteAccount } from "@/functions/src/account/deleteAccount";
import {
  auth,
  createProof,
  firestore,
  readWatches,
  seedSession,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
  watchPlayer,
} from "../support/callables";
import { waitUntil } from "../support/waitUntil";

const OWNED_COLLECTIONS = [
  "entitlements",
  "purchases",
  "feedback",
  "rateLimits",
  "shareCodes",
  "players",
  "sessions",
  "sessionPlayers",
  "courts",
  "matches",
  "partnerLocks",
  "sync",
];
const ALL_DATA = [...OWNED_COLLECTIONS, "watches", "organizerUser", "spectatorUser"];

/** An account that has every kind of data. */
async function seedAccount() {
  const organizer = await signInOrganizer("free");
  await organizer.call("checkEntitlement", { proof: createProof() });
  await organizer.call("sendFeedback", {
    id: randomUUID(),
    message: "Hi",
    email: null,
    appVersion: "1",
  });
  await seedSession(organizer.uid);
  const { shareCode } = await seedSharedSession(organizer);
  const spectator = await signInSpectator(shareCode);
  await watchPlayer(spectator, "ana");
  const spectatorUid = (await auth.verifyIdToken(spectator.idToken)).uid;
  return { ...organizer, shareCode, spectatorUid };
}

/** The entries of `ALL_DATA` that exist for the account. */
async function listRemainingData({ uid, shareCode, spectatorUid }) {
  const counts = await Promise.all([
    ...OWNED_COLLECTIONS.map(
      async (name) =>
        (await firestore.collectionGroup(name).where("ownerId", "==", uid).get()).size,
    ),
    readWatches(shareCode).then((watches) => watches.length),
    ...[uid, spectatorUid].map(async (id) => (await auth.getUsers([{ uid: id }])).users.length),
  ]);
  return ALL_DATA.filter((_name, index) => counts[index] > 0);
}

let account;
beforeEach(async () => {
  account = await seedAccount();
});

test("deletion leaves no document or Auth user of the account", async () => {
  await account.call("deleteAccount", null);
  expect(await listRemainingData(account)).toEqual([]);
});

test("deletion is safe to repeat", async () => {
  await account.call("deleteAccount", null);
  expect(await account.call("deleteAccount", null)).toBeNull();
});

test("deletion leaves other accounts intact", async () => {
  const other = await seedAccount();
  await other.call("deleteAccount", null);
  expect(await listRemainingData(account)).toEqual(ALL_DATA);
});

test("a sign-in older than five minutes deletes nothing", async () => {
  const caller = { auth: { uid: account.uid, token: { auth_time: Date.now() / 1000 - 301 } } };
  await expect(deleteAccount(null, caller)).rejects.toMatchObject({ code: "failed-precondition" });
  expect(await listRemainingData(account)).toEqual(ALL_DATA);
});

test("deleting only the Auth user also deletes the data", async () => {
  await auth.deleteUser(account.uid);
  await waitUntil(async () => (await listRemainingData(account)).length === 0);
  expect(await listRemainingData(account)).toEqual([]);
});
