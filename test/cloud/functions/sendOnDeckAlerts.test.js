import { randomUUID } from "node:crypto";
import { RECORDED_PUSHES_COLLECTION } from "@/dev/functions/recordingPushSender";
import { createShareCode } from "@/dev/storage/memoryDependencies";
import { sendOnDeckAlerts } from "@/functions/src/push/sendOnDeckAlerts";
import { HOUR_MS } from "@/utils/time";
import {
  firestore,
  readWatches,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
  watchPlayer,
} from "../support/callables";
import { waitUntil } from "../support/waitUntil";

test("the trigger pushes to a watcher whose player enters Up first", async () => {
  const { shareCode, paths } = await seedSharedSession(await signInOrganizer("free"));
  const pushToken = await watchPlayer(await signInSpectator(shareCode), "ana");
  const pushes = firestore
    .collection(RECORDED_PUSHES_COLLECTION)
    .where("pushToken", "==", pushToken);

  await firestore.doc(paths.session).update({ upFirstTurns: { ana: "turn1" } });
  await waitUntil(async () => !(await pushes.get()).empty);

  expect((await pushes.get()).docs.map((push) => push.data())).toEqual([
    {
      pushToken,
      title: "You're on deck",
      body: "Ana, you play on the next free court.",
      data: { type: "onDeck", shareCode, turnKey: "turn1" },
      sound: "chime.wav",
      channelId: "on-deck",
      expiresAt: expect.any(Number),
    },
  ]);
});

describe("the trigger's handler", () => {
  let session;
  let senders;

  const addWatch = (pushToken, platform, playerId) =>
    firestore
      .doc(`shareCodes/${session.linkId}/watches/${pushToken}`)
      .set({ pushToken, platform, playerId, alertedTurn: null });

  /** Stores `upFirstTurns` and returns the event. Recreating the document fires no update trigger. */
  async function changeUpFirst(upFirstTurns, otherFields) {
    const before = session;
    session = { ...before, upFirstTurns, ...otherFields };
    await firestore.doc(`sessions/${session.id}`).delete();
    await firestore.doc(`sessions/${session.id}`).create(session);
    return { sessionId: session.id, before, after: session, changedAt: Date.now() };
  }

  const deliverEvent = (event) => sendOnDeckAlerts(event, senders);
  const getSentTokens = (platform) => senders[platform].sendPush.mock.calls.map(([token]) => token);

  beforeEach(async () => {
    const createSender = () => ({ sendPush: jest.fn().mockResolvedValue("sent") });
    senders = { ios: createSender(), android: createSender() };
    const link = { linkId: createShareCode(), sharedUntil: Date.now() + HOUR_MS };
    session = { id: randomUUID(), revision: 1, upFirstTurns: {}, ...link };
    for (const id of ["ana", "ben"]) {
      await firestore.doc(`sessions/${session.id}/sessionPlayers/${id}`).set({ name: id });
    }
    await addWatch("anaPhone", "android", "ana");
  });

  test("sends to each device of the called player through its own platform", async () => {
    await addWatch("anaTablet", "ios", "ana");
    await addWatch("benPhone", "ios", "ben");
    await deliverEvent(await changeUpFirst({ ana: "turn1" }));
    expect(getSentTokens("android")).toEqual(["anaPhone"]);
    expect(getSentTokens("ios")).toEqual(["anaTablet"]);
  });

  test("sends once when an event is delivered concurrently and again later", async () => {
    const event = await changeUpFirst({ ana: "turn1" });
    await Promise.all([deliverEvent(event), deliverEvent(event)]);
    await deliverEvent(event);
    expect(getSentTokens("android")).toEqual(["anaPhone"]);
  });

  test("does not send again when the card is completed around the player", async () => {
    await deliverEvent(await changeUpFirst({ ana: "turn1" }));
    await deliverEvent(await changeUpFirst({ ana: "turn1", ben: "turn1" }));
    expect(getSentTokens("android")).toEqual(["anaPhone"]);
  });

  test("does not send again when Undo restores the same turn", async () => {
    for (const turns of [{ ana: "turn1" }, {}, { ana: "turn1" }]) {
      await deliverEvent(await changeUpFirst(turns));
    }
    expect(getSentTokens("android")).toEqual(["anaPhone"]);
  });

  test("sends again for the player's next turn", async () => {
    await deliverEvent(await changeUpFirst({ ana: "turn1" }));
    await deliverEvent(await changeUpFirst({ ana: "turn2" }));
    expect(getSentTokens("android")).toEqual(["anaPhone", "anaPhone"]);
  });

  test("ignores a late event for a player who is no longer on Up first", async () => {
    const lateEvent = await changeUpFirst({ ana: "turn1" });
    await changeUpFirst({ ben: "turn1" });
    await deliverEvent(lateEvent);
    expect(getSentTokens("android")).toEqual([]);
  });

  test("ignores an event that has been retried for too long", async () => {
    const event = await changeUpFirst({ ana: "turn1" });
    await deliverEvent({ ...event, changedAt: Date.now() - HOUR_MS });
    expect(getSentTokens("android")).toEqual([]);
  });

  test("sends nothing once the link has lapsed", async () => {
    await deliverEvent(await changeUpFirst({ ana: "turn1" }, { sharedUntil: Date.now() }));
    expect(getSentTokens("android")).toEqual([]);
  });

  test("deletes the watch of an invalid token", async () => {
    senders.android.sendPush.mockResolvedValue("invalidToken");
    await deliverEvent(await changeUpFirst({ ana: "turn1" }));
    expect(await readWatches(session.linkId)).toEqual([]);
  });

  test("retries only the push that failed", async () => {
    await addWatch("anaTablet", "ios", "ana");
    senders.ios.sendPush.mockRejectedValueOnce(new Error("Service unavailable"));
    const event = await changeUpFirst({ ana: "turn1" });
    await expect(deliverEvent(event)).rejects.toThrow("1 of 2 on-deck pushes failed");
    await deliverEvent(event);
    expect(getSentTokens("android")).toEqual(["anaPhone"]);
    expect(getSentTokens("ios")).toEqual(["anaTablet", "anaTablet"]);
  });
});
