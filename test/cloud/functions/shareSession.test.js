import { randomUUID } from "node:crypto";
import { createShareCode } from "@/dev/storage/memoryDependencies";
import { doesUserExist, getSpectatorUid } from "@/functions/src/account/users";
import { HOUR_MS } from "@/utils/time";
import {
  expectRefusal,
  expireLink,
  firestore,
  readDocument,
  readWatches,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
  watchPlayer,
} from "../support/callables";

const readLinkId = async ({ paths }) => (await readDocument(paths.session)).linkId;

/** Other organizers share sessions until the server has cleared the lapsed link. */
async function shareUntilCleared({ shareCode }) {
  const other = await signInOrganizer("pro");
  while ((await readDocument(`shareCodes/${shareCode}`)).sharedUntil !== null) {
    await other.call("shareSession", { sessionId: randomUUID(), shareCode: createShareCode() });
  }
}

let organizer;
let shared;

beforeEach(async () => {
  organizer = await signInOrganizer("free");
  shared = await seedSharedSession(organizer);
});

const shareAgain = (overrides, client = organizer) =>
  client.call("shareSession", {
    sessionId: shared.sessionId,
    shareCode: shared.shareCode,
    ...overrides,
  });
const stopSharing = (client = organizer) =>
  client.call("stopSharing", { sessionId: shared.sessionId });

describe("shareSession", () => {
  test("creates a stub that is shared for 12 hours before the first push", async () => {
    const request = { sessionId: randomUUID(), shareCode: createShareCode() };
    const { sharedUntil } = await organizer.call("shareSession", request);
    expect(Math.round((sharedUntil - Date.now()) / HOUR_MS)).toBe(12);
    expect(await readDocument(`sessions/${request.sessionId}`)).toEqual({
      ownerId: organizer.uid,
      linkId: request.shareCode,
      sharedUntil,
    });
  });

  test("renews a link without revoking its spectators", async () => {
    const spectator = await signInSpectator(shared.shareCode);
    const previous = await readDocument(shared.paths.session);
    expect((await shareAgain()).sharedUntil).toBeGreaterThan(previous.sharedUntil);
    expect(await spectator.canRead(shared.paths.court)).toBe(true);
  });

  test("renews a lapsed link and keeps its cloud copy", async () => {
    await expireLink(shared);
    const { sharedUntil } = await shareAgain();
    expect(await readDocument(shared.paths.session)).toMatchObject({ revision: 1, sharedUntil });
  });

  test("refuses another organizer's session", async () => {
    const stranger = await signInOrganizer("pro");
    await expectRefusal(
      shareAgain({ shareCode: createShareCode() }, stranger),
      "PERMISSION_DENIED",
    );
  });

  test("refuses a code that another session holds", async () => {
    const stranger = await signInOrganizer("pro");
    await expectRefusal(shareAgain({ sessionId: randomUUID() }, stranger), "ALREADY_EXISTS");
  });

  test("refuses a code that was stopped", async () => {
    await stopSharing();
    await expectRefusal(shareAgain(), "ALREADY_EXISTS");
  });

  test("stops the account's other link on free", async () => {
    await seedSharedSession(organizer);
    expect(await readLinkId(shared)).toBeNull();
  });

  test("keeps the account's other links on pro", async () => {
    const proOrganizer = await signInOrganizer("pro");
    const first = await seedSharedSession(proOrganizer);
    await seedSharedSession(proOrganizer);
    expect(await readLinkId(first)).toBe(first.shareCode);
  });

  test("is refused after 20 calls in one window", async () => {
    for (let count = 1; count < 20; count++) await shareAgain();
    await expectRefusal(shareAgain(), "RESOURCE_EXHAUSTED");
  });
});

describe("stopSharing", () => {
  test("revokes current spectators, also once the session has a new link", async () => {
    const spectator = await signInSpectator(shared.shareCode);
    await stopSharing();
    expect(await spectator.canRead(shared.paths.court)).toBe(false);
    await shareAgain({ shareCode: createShareCode() });
    expect(await spectator.canRead(shared.paths.court)).toBe(false);
  });

  test("deletes the link's push tokens and spectator user", async () => {
    await watchPlayer(await signInSpectator(shared.shareCode), "ana");
    await stopSharing();
    expect(await readWatches(shared.shareCode)).toEqual([]);
    expect(await doesUserExist(getSpectatorUid(shared.shareCode))).toBe(false);
  });

  test("is safe to repeat", async () => {
    await stopSharing();
    expect(await stopSharing()).toBeNull();
  });

  test("refuses another organizer's session", async () => {
    await expectRefusal(stopSharing(await signInOrganizer("pro")), "PERMISSION_DENIED");
    expect(await readLinkId(shared)).toBe(shared.shareCode);
  });
});

describe("clearing a lapsed link", () => {
  test("deletes the cloud copy of an owner who has never been pro", async () => {
    await expireLink(shared);
    await shareUntilCleared(shared);
    expect(await readDocument(shared.paths.session)).toBeUndefined();
    expect(await firestore.doc(shared.paths.session).listCollections()).toEqual([]);
  });

  test("deletes its push tokens", async () => {
    await watchPlayer(await signInSpectator(shared.shareCode), "ana");
    await expireLink(shared);
    await shareUntilCleared(shared);
    expect(await readWatches(shared.shareCode)).toEqual([]);
  });

  test.each(["pro", "expired"])("keeps the cloud copy on %s", async (plan) => {
    const kept = await seedSharedSession(await signInOrganizer(plan));
    await expireLink(kept);
    await shareUntilCleared(kept);
    expect(await readDocument(kept.paths.session)).toMatchObject({ revision: 1, linkId: null });
    expect(await readDocument(kept.paths.finishedMatch)).toEqual(kept.documents.finishedMatch);
  });

  test("keeps a session that has a newer link", async () => {
    const shareCode = createShareCode();
    await shareAgain({ shareCode });
    await firestore.doc(`shareCodes/${shared.shareCode}`).update({ sharedUntil: 1 });
    await shareUntilCleared(shared);
    expect(await readLinkId(shared)).toBe(shareCode);
  });

  test("resumes an interrupted deletion, after which the session can be shared", async () => {
    await firestore.doc(shared.paths.session).update({ isDeleting: true });
    await expireLink(shared);
    await expectRefusal(shareAgain(), "UNAVAILABLE");
    await shareUntilCleared(shared);
    await shareAgain();
    expect(await readDocument(shared.paths.session)).not.toHaveProperty("revision");
  });
});
