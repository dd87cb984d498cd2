import { setImmediate } from "node:timers/promises";
import { randomLcg } from "d3-random";
import range from "lodash/range";
import { createAccount, setAccountPlan } from "@/dev/scripts/accounts";
import { createEmulatorDevice } from "@/dev/sync/emulatorDevice";
import { RuleError } from "@/engine/RuleError";
import { MODES } from "@/engine/session/settings";
import { updateCloudState } from "@/engine/sync/mergeSession";
import { createFirestoreCloudStore } from "@/services/sync/firestoreCloudStore";
import { createPlayers, editPlayers } from "@/slices/playerThunks";
import { updateSession } from "@/slices/sessionThunks";
import { selectSyncStatus } from "@/slices/syncSlice";
import { selectPlayers } from "@/slices/workspaceSelectors";
import { parseProfile } from "@/test/support/session";
import { createRandomCommand } from "@/test/support/sessionCommands";
import { createTestDevice } from "@/test/support/store";
import { firestore, readDocument } from "./support/callables";
import { buildDocuments } from "./support/documents";

const devices = [];

async function connectDevice(account) {
  const device = await createTestDevice();
  devices.push({ ...device, ...(await createEmulatorDevice(account, device.store)) });
  return devices.at(-1);
}

afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));

function waitForResults(device, sessionId, resultCount) {
  return device.waitUntil(() => device.getSession(sessionId)?.pastMatches.length === resultCount);
}

test.each(MODES)(
  "the rules accept, and a new device reads back, a random night in %s mode",
  async (mode) => {
    const account = await createAccount("pro");
    const phone = await connectDevice(account);
    const random = randomLcg(MODES.indexOf(mode));
    const sessionId = phone.startSession({ players: 13, courts: 2, matchMinutes: 10, mode });

    for (const step of range(1, 61)) {
      const command = createRandomCommand(phone.getSession(sessionId), random);
      try {
        phone.runCommand(sessionId, command.type, command);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
      }
      if (step % 6 === 0) await phone.waitUntilSynced();
    }
    const tablet = await connectDevice(account);
    await tablet.waitUntilSynced();

    expect(tablet.getSession(sessionId)).toEqual(phone.getSession(sessionId));
  },
);

test("two devices that push at the same moment both keep their result", async () => {
  const account = await createAccount("pro");
  const pair = [await connectDevice(account), await connectDevice(account)];
  const sessionId = pair[0].startSession({ players: 16, courts: 2 });
  await waitForResults(pair[1], sessionId, 0);
  const matchIds = Object.values(pair[0].getSession(sessionId).liveMatches)
    .filter((match) => match.placement.state === "onCourt")
    .map((match) => match.id);

  pair.forEach((device, index) => {
    const score = { scoreA: 11, scoreB: index };
    device.runCommand(sessionId, "finishMatch", { matchId: matchIds[index], score });
  });
  await Promise.all(pair.map((device) => waitForResults(device, sessionId, 2)));

  expect(pair[1].getSession(sessionId).pastMatches.map((match) => match.result)).toEqual(
    pair[0].getSession(sessionId).pastMatches.map((match) => match.result),
  );
});

test("of two simultaneous pushes with the same revision, exactly one is committed", async () => {
  const account = await createAccount("pro");
  const clouds = [await connectDevice(account), await connectDevice(account)].map(({ client }) =>
    createFirestoreCloudStore(client, account.uid),
  );
  const { session } = buildDocuments(account.uid);
  const records = { sessionPlayers: [], courts: [], partnerLocks: [], matches: [] };

  const commitCounts = [];
  for (const revision of range(1, 11)) {
    const push = { ...records, session: { ...session, revision } };
    const outcomes = await Promise.all(clouds.map((cloud) => cloud.commitPush(push)));
    commitCounts.push(outcomes.filter(Boolean).length);
  }

  expect(commitCounts).toEqual(Array(10).fill(1));
});

test("the next push after the cloud copy is deleted sends the whole session again", async () => {
  const account = await createAccount("pro");
  const phone = await connectDevice(account);
  const sessionId = phone.startSession();
  await phone.waitUntilSynced();

  await firestore.recursiveDelete(firestore.doc(`sessions/${sessionId}`));
  phone.finishMatch(sessionId);
  await phone.waitUntilSynced();
  const tablet = await connectDevice(account);
  await tablet.waitUntilSynced();

  expect(tablet.getSession(sessionId)).toEqual(phone.getSession(sessionId));
});

test("simultaneous edits of one saved player merge per field", async () => {
  const account = await createAccount("pro");
  const [phone, tablet] = [await connectDevice(account), await connectDevice(account)];
  const profile = { ...parseProfile("🥒".repeat(30)), externalRating: 4.125, externalId: "AB12CD" };
  const [playerId] = phone.dispatch(createPlayers([profile]));
  await tablet.waitUntil((state) => playerId in selectPlayers(state));

  phone.dispatch(editPlayers([{ playerId, profile: { ...profile, skill: 5 } }]));
  tablet.dispatch(editPlayers([{ playerId, profile: { ...profile, gender: "F" } }]));
  await Promise.all([phone.waitUntilSynced(), tablet.waitUntilSynced()]);

  expect(await readDocument(`players/${playerId}`)).toMatchObject({
    ...profile,
    skill: 5,
    gender: "F",
  });
});

test("a first push of more than 100 records stays within the rules' lookup limit", async () => {
  const phone = await connectDevice(await createAccount("pro"));

  const sessionId = phone.startSession({ players: 100, courts: 20 });
  await phone.waitUntilSynced();

  const sessionPlayers = await firestore.collection(`sessions/${sessionId}/sessionPlayers`).get();
  expect(sessionPlayers.docs.map((player) => player.get("revision"))).toEqual(Array(100).fill(1));
});

test("a free account pushes a session once it is shared, and keeps the link", async () => {
  const account = await createAccount("free");
  const phone = await connectDevice(account);
  const sessionId = phone.startSession();
  const { shareCode } = phone.getSession(sessionId).session;

  const link = await phone.client.callFunction("shareSession", { sessionId, shareCode });
  phone.dispatch(updateSession(account.uid, sessionId, (state) => updateCloudState(state, link)));
  await phone.waitUntilSynced();

  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({ revision: 1, ...link });
});

test("a plan that expires on the server pauses sync until it is renewed", async () => {
  const account = await createAccount("pro");
  const phone = await connectDevice(account);
  const sessionId = phone.startSession();
  await phone.waitUntilSynced();

  await setAccountPlan(account.uid, "expired");
  const matchId = phone.finishMatch(sessionId);
  await phone.waitUntil((state) => selectSyncStatus(state) === "paused");
  await setAccountPlan(account.uid, "pro");
  await phone.waitUntilSynced();

  const match = await readDocument(`sessions/${sessionId}/matches/${matchId}`);
  expect(match.status).toBe("finished");
});

test("a malformed document is left out of a session that is otherwise read whole", async () => {
  const account = await createAccount("pro");
  const phone = await connectDevice(account);
  const sessionId = phone.startSession();
  await phone.waitUntilSynced();
  const expected = phone.getSession(sessionId);

  await firestore.doc(`sessions/${sessionId}/matches/malformed`).set({ revision: 1, teamA: 7 });
  const tablet = await connectDevice(account);
  await tablet.waitUntilSynced();

  expect(tablet.getSession(sessionId)).toEqual(expected);
});

test("reconnecting fails a read in flight", async () => {
  const account = await createAccount("free");
  const cloud = createFirestoreCloudStore((await connectDevice(account)).client, account.uid);

  const [read] = await Promise.allSettled([
    cloud.readRevision("missing"),
    setImmediate().then(cloud.reconnect),
  ]);

  expect(read.reason).toMatchObject({ code: "unavailable" });
});
