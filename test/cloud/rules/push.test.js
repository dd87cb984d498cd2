import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, getCountFromServer, getDoc, setDoc } from "firebase/firestore";
import { HOUR_MS } from "@/utils/time";
import {
  connectSignedOut,
  connectSpectator,
  createOrganizer,
  getLinkFields,
  seedOrganizer,
  setUpRulesEnvironment,
  writeAsServer,
  writeDocuments,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

const CHILD_TYPES = ["head", "sessionPlayer", "court", "match", "partnerLock"];

/** The writes of a push that holds the session and one document of each child type. */
function buildPush({ documents, paths }, revision) {
  return Object.fromEntries(
    ["session", ...CHILD_TYPES].map((type) => [paths[type], { ...documents[type], revision }]),
  );
}

function buildCopies(path, data, count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [path + index, { ...data, id: data.id + index }]),
  );
}

describe("the first push", () => {
  test.each(["head", "session"])("reads a %s that does not exist yet", async (type) => {
    const { firestore, paths } = await createOrganizer("free");
    expect((await getDoc(doc(firestore, paths[type]))).exists()).toBe(false);
  });

  test("reads a player that does not exist yet", async () => {
    const { firestore, paths } = await createOrganizer("pro");
    expect((await getDoc(doc(firestore, paths.player))).exists()).toBe(false);
  });

  test("creates the parent and its children together on pro", async () => {
    const owner = await createOrganizer("pro");
    await assertSucceeds(writeDocuments(owner.firestore, buildPush(owner, 1)));
  });

  test.each(["free", "expired"])("is denied on %s before the session is shared", async (plan) => {
    const owner = await createOrganizer(plan);
    await assertFails(writeDocuments(owner.firestore, buildPush(owner, 1)));
  });

  test("completes the stub that sharing created on free", async () => {
    const owner = await createOrganizer("free");
    await writeAsServer({ [owner.paths.session]: { ownerId: owner.uid, ...getLinkFields() } });
    await assertSucceeds(writeDocuments(owner.firestore, buildPush(owner, 1)));
  });

  test("cannot take over another organizer's stub", async () => {
    const stranger = await createOrganizer("pro");
    await writeAsServer({ [stranger.paths.session]: { ownerId: "other", ...getLinkFields() } });
    await assertFails(writeDocuments(stranger.firestore, buildPush(stranger, 1)));
  });

  test("holds a whole night of 30 courts, 200 players and 600 matches", async () => {
    const owner = await createOrganizer("pro");
    const { documents, paths, firestore } = owner;
    await writeDocuments(firestore, {
      ...buildPush(owner, 1),
      ...buildCopies(paths.court, documents.court, 29),
      ...buildCopies(paths.sessionPlayer, documents.sessionPlayer, 199),
      ...buildCopies(paths.finishedMatch, documents.finishedMatch, 599),
    });
    const matchCount = await getCountFromServer(collection(firestore, `${paths.session}/matches`));
    expect(matchCount.data().count).toBe(600);
  });
});

describe("a missing head", () => {
  test.each([
    ["a signed-out client", connectSignedOut],
    ["a spectator", () => connectSpectator("missing")],
  ])("cannot be read by %s", async (_role, connect) => {
    await assertFails(getDoc(doc(connect(), "sessions/missing/sync/head")));
  });
});

describe("revisions", () => {
  test("a push with the next revision is allowed", async () => {
    const owner = await seedOrganizer("pro");
    await assertSucceeds(writeDocuments(owner.firestore, buildPush(owner, 2)));
  });

  test.each([1, 3])("a push with revision %i after revision 1 is denied", async (revision) => {
    const owner = await seedOrganizer("pro");
    await assertFails(writeDocuments(owner.firestore, buildPush(owner, revision)));
  });

  test("a push with revision 2 is denied when there is no head", async () => {
    const owner = await createOrganizer("pro");
    await assertFails(writeDocuments(owner.firestore, buildPush(owner, 2)));
  });

  test("a child must carry its session's revision", async () => {
    const { firestore, documents, paths } = await seedOrganizer("pro");
    await assertFails(
      writeDocuments(firestore, { [paths.court]: { ...documents.court, revision: 2 } }),
    );
  });

  test("a session that the server is deleting accepts no push", async () => {
    const owner = await seedOrganizer("pro", { isDeleting: true });
    await assertFails(
      writeDocuments(owner.firestore, { [owner.paths.court]: owner.documents.court }),
    );
  });
});

describe("ownership", () => {
  let owner;
  let stranger;
  beforeAll(async () => {
    owner = await seedOrganizer("pro", getLinkFields());
    stranger = await createOrganizer("pro");
    await writeAsServer({ [owner.paths.head]: { revision: 0 } });
  });

  test.each(CHILD_TYPES)("a stranger's own %s cannot go under another's session", async (type) => {
    const { paths, documents } = await createOrganizer("pro");
    await writeAsServer({ [paths.session]: { ...documents.session, ...getLinkFields() } });
    await assertFails(
      writeDocuments(stranger.firestore, { [paths[type]]: stranger.documents[type] }),
    );
  });

  test.each(CHILD_TYPES)("a %s cannot be created without a parent", async (type) => {
    const { firestore, paths, documents } = stranger;
    await assertFails(writeDocuments(firestore, { [paths[type]]: documents[type] }));
  });

  test.each(["player", "session", ...CHILD_TYPES])(
    "the owner cannot give a %s away",
    async (type) => {
      const data = { ...owner.documents[type], ownerId: stranger.uid };
      await assertFails(writeDocuments(owner.firestore, { [owner.paths[type]]: data }));
    },
  );

  test.each(["player", "session", ...CHILD_TYPES])("a stranger cannot take a %s", async (type) => {
    const data = { ...owner.documents[type], ownerId: stranger.uid };
    await assertFails(writeDocuments(stranger.firestore, { [owner.paths[type]]: data }));
  });
});

describe("what only the server writes", () => {
  const sharedUntil = Date.now() + 100 * HOUR_MS;

  test.each(["free", "expired"])("an organizer on %s cannot grant themselves pro", async (plan) => {
    const { firestore, uid } = await createOrganizer(plan);
    const entitlement = { ownerId: uid, plan: "pro", status: "active", paidUntil: sharedUntil };
    await assertFails(setDoc(doc(firestore, `entitlements/${uid}`), entitlement));
  });

  test.each(["free", "pro"])("a session cannot be created as shared on %s", async (plan) => {
    const { firestore, documents, paths } = await createOrganizer(plan);
    const session = { ...documents.session, ...getLinkFields() };
    await assertFails(writeDocuments(firestore, { [paths.session]: session }));
  });

  test.each([
    ["sharedUntil", sharedUntil],
    ["linkId", "NEWC0DE1"],
  ])("the owner cannot change %s", async (field, value) => {
    const { firestore, documents, paths } = await seedOrganizer("pro", getLinkFields());
    const session = { ...documents.session, [field]: value };
    await assertFails(writeDocuments(firestore, { [paths.session]: session }));
  });

  test("the owner cannot remove the link fields by replacing the document", async () => {
    const { firestore, documents, paths } = await seedOrganizer("pro", getLinkFields());
    await assertFails(setDoc(doc(firestore, paths.session), documents.session));
  });

  test("the grace period still allows a push", async () => {
    const owner = await createOrganizer("pro");
    await writeAsServer({
      [`entitlements/${owner.uid}`]: { status: "grace", renewsAt: Date.now() - HOUR_MS },
    });
    await assertSucceeds(writeDocuments(owner.firestore, buildPush(owner, 1)));
  });

  test("a revoked purchase allows no push, even before its paid period ends", async () => {
    const owner = await createOrganizer("pro");
    await writeAsServer({ [`entitlements/${owner.uid}`]: { plan: "free", status: "expired" } });
    await assertFails(writeDocuments(owner.firestore, buildPush(owner, 1)));
  });
});
