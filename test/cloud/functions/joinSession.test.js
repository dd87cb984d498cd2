import { randomUUID } from "node:crypto";
import { createShareCode } from "@/dev/storage/memoryDependencies";
import { HOUR_MS } from "@/utils/time";
import {
  auth,
  createClient,
  expectRefusal,
  expireLink,
  firestore,
  seedSession,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
} from "../support/callables";

const MAX_MISS_COUNT = 20;

const joinSession = (shareCode, client = createClient()) =>
  client.call("joinSession", { shareCode });

let organizer;
let shared;

beforeEach(async () => {
  organizer = await signInOrganizer("free");
  shared = await seedSharedSession(organizer);
});

test("the snapshot holds exactly the allow-listed fields of unfinished play", async () => {
  const { documents, paths, shareCode } = shared;
  const { session, sessionPlayer, match } = documents;
  await Promise.all(Object.values(paths).map((path) => firestore.doc(path).update({ skill: 5 })));

  expect((await joinSession(shareCode)).snapshot).toEqual({
    session: {
      id: session.id,
      name: "Friday night",
      mode: "smart",
      targetScore: 11,
      matchMinutes: null,
      isLastGames: false,
      status: "active",
      updatedAt: session.updatedAt,
      waitingIds: ["eli"],
      typicalGameMs: 720_000,
      upFirstId: null,
      upFirstTurns: {},
    },
    sessionPlayers: [{ id: "ana", name: "Ana", attendance: sessionPlayer.attendance }],
    courts: [{ id: "court", label: "Court 1", order: 1, status: "open" }],
    matches: [
      {
        id: "match",
        teamA: ["ana", "ben"],
        teamB: ["cal", "dee"],
        selection: match.selection,
        fixture: null,
        placement: match.placement,
        liveScore: { scoreA: 3, scoreB: 2 },
      },
    ],
  });
});

test("the token reads the live session and nothing else of its owner", async () => {
  const spectator = await signInSpectator(shared.shareCode);
  const paths = { ...shared.paths, otherSession: (await seedSession(organizer.uid)).paths.session };
  const readableTypes = [];
  for (const [type, path] of Object.entries(paths)) {
    if (await spectator.canRead(path)) readableTypes.push(type);
  }
  expect(readableTypes).toEqual(["session", "sessionPlayer", "court", "match"]);
});

test("the token expires in two hours", async () => {
  const claims = await auth.verifyIdToken((await signInSpectator(shared.shareCode)).idToken);
  expect(Math.round((claims.expiresAt - Date.now()) / HOUR_MS)).toBe(2);
});

test.each([
  ["pro", true],
  ["free", false],
  ["expired", false],
])("for an owner on %s, isOwnerPro is %s", async (plan, isOwnerPro) => {
  const { shareCode } = await seedSharedSession(await signInOrganizer(plan));
  expect(await joinSession(shareCode)).toMatchObject({ isOwnerPro });
});

test("a code is accepted in lower case", async () => {
  const { snapshot } = await joinSession(shared.shareCode.toLowerCase());
  expect(snapshot.session.id).toBe(shared.sessionId);
});

describe("each link state has its own answer", () => {
  test("unknown", async () => {
    await expectRefusal(joinSession(createShareCode()), "NOT_FOUND");
  });

  test("stopped", async () => {
    await organizer.call("stopSharing", { sessionId: shared.sessionId });
    await expectRefusal(joinSession(shared.shareCode), "FAILED_PRECONDITION", {
      reason: "stopped",
    });
  });

  test("lapsed", async () => {
    await expireLink(shared);
    await expectRefusal(joinSession(shared.shareCode), "FAILED_PRECONDITION", { reason: "lapsed" });
  });

  test("not pushed yet", async () => {
    const shareCode = createShareCode();
    await organizer.call("shareSession", { sessionId: randomUUID(), shareCode });
    await expectRefusal(joinSession(shareCode), "UNAVAILABLE", { reason: "notPushed" });
  });

  test("ended", async () => {
    await firestore.doc(shared.paths.session).update({ status: "ended" });
    expect((await joinSession(shared.shareCode)).snapshot.session.status).toBe("ended");
  });
});

test("successful joins from one address are not rate-limited", async () => {
  const client = createClient();
  for (let count = 0; count < MAX_MISS_COUNT; count++) await joinSession(shared.shareCode, client);
  expect(await joinSession(shared.shareCode, client)).toHaveProperty("token");
});

describe("after 20 unknown codes from one address", () => {
  const forwardedFor = randomUUID();
  const client = createClient({ forwardedFor });

  beforeAll(async () => {
    for (let count = 0; count < MAX_MISS_COUNT; count++) {
      await expectRefusal(joinSession(createShareCode(), client), "NOT_FOUND");
    }
  });

  test("wrong and correct codes get the same refusal", async () => {
    await expectRefusal(joinSession(createShareCode(), client), "RESOURCE_EXHAUSTED");
    await expectRefusal(joinSession(shared.shareCode, client), "RESOURCE_EXHAUSTED");
  });

  test("another address can still join", async () => {
    expect(await joinSession(shared.shareCode)).toHaveProperty("token");
  });

  test("a spectator at that address can still renew a token", async () => {
    const { idToken } = await signInSpectator(shared.shareCode);
    const spectator = createClient({ idToken, forwardedFor });
    expect(await joinSession(shared.shareCode, spectator)).toHaveProperty("token");
  });
});
