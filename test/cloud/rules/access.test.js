import { randomUUID } from "node:crypto";
import { posix } from "node:path";
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from "firebase/firestore";
import { HOUR_MS } from "@/utils/time";
import {
  connectSignedOut,
  connectSpectator,
  createOrganizer,
  getLinkFields,
  isAllowed,
  seedOrganizer,
  setUpRulesEnvironment,
  writeAsServer,
  writeDocuments,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

const GET = ["get"];
const READ = ["get", "list"];
const READ_WRITE = ["get", "list", "create", "update"];

const getServerOnlyPaths = (uid) => ({
  entitlement: `entitlements/${uid}`,
  shareCode: `shareCodes/${uid}`,
  watch: `shareCodes/${uid}/watches/${uid}`,
  purchase: `purchases/${uid}`,
  rateLimit: `rateLimits/${uid}`,
  feedback: `feedback/${uid}`,
});

const CHILD_TYPES = ["sessionPlayer", "court", "match", "finishedMatch", "partnerLock"];
const TYPES = ["player", "session", "head", ...CHILD_TYPES, ...Object.keys(getServerOnlyPaths())];

const grantChildren = (operations) =>
  Object.fromEntries(CHILD_TYPES.map((type) => [type, operations]));

const NO_ACCESS = {};
const READ_ONLY_OWNER = { ...grantChildren(READ), session: GET, head: GET, entitlement: GET };
const SHARING_OWNER = {
  ...grantChildren(READ_WRITE),
  session: ["get", "update"],
  head: ["get", "update"],
  entitlement: GET,
};
const PRO_OWNER = { ...SHARING_OWNER, session: READ_WRITE, player: READ_WRITE };
const SPECTATOR = { session: GET, sessionPlayer: READ, court: READ, match: READ };

const SERVER_FIELDS = {
  none: {},
  open: getLinkFields(),
  lapsed: getLinkFields(-HOUR_MS),
  stopped: { linkId: null, sharedUntil: null },
  replaced: { ...getLinkFields(), linkId: "NEWC0DE1" },
};

const asOwner = (owner) => owner.firestore;
const asStranger = async () => (await createOrganizer("pro")).firestore;
const asSpectator = (claims) => (owner) => connectSpectator(owner.documents.session.id, claims);
const asSpectatorWithOwnerUid = (owner) => asSpectator({ uid: owner.uid })(owner);

// Role, the owner's plan, the link's state, how to connect, and everything that the role may do.
const ROLES = [
  ["a pro owner", "pro", "none", asOwner, PRO_OWNER],
  ["a pro owner whose link lapsed", "pro", "lapsed", asOwner, PRO_OWNER],
  ["a free owner who is sharing", "free", "open", asOwner, SHARING_OWNER],
  ["a free owner whose link lapsed", "free", "lapsed", asOwner, READ_ONLY_OWNER],
  ["a free owner who stopped sharing", "free", "stopped", asOwner, READ_ONLY_OWNER],
  ["an expired owner", "expired", "none", asOwner, READ_ONLY_OWNER],
  ["an expired owner who is sharing", "expired", "open", asOwner, SHARING_OWNER],
  ["a pro stranger", "pro", "open", asStranger, NO_ACCESS],
  ["a signed-out client", "pro", "open", connectSignedOut, NO_ACCESS],
  ["a spectator of a free session", "free", "open", asSpectator(), SPECTATOR],
  ["a spectator of a pro session", "pro", "open", asSpectator(), SPECTATOR],
  ["a spectator token with the owner's uid", "pro", "open", asSpectatorWithOwnerUid, SPECTATOR],
  ["a spectator of another session", "pro", "open", asSpectator({ sessionId: "other" }), NO_ACCESS],
  ["a spectator past expiry", "pro", "open", asSpectator({ expiresAt: Date.now() - 1 }), NO_ACCESS],
  ["a spectator of a stopped link", "pro", "stopped", asSpectator(), NO_ACCESS],
  ["a spectator of a lapsed link", "pro", "lapsed", asSpectator(), NO_ACCESS],
  ["a spectator of a replaced link", "pro", "replaced", asSpectator(), NO_ACCESS],
];

/** The narrowest filters that return documents of `type`. */
function getListFilters(type, owner) {
  if (type === "match") return [where("status", "in", ["queued", "onCourt"])];
  if (type === "finishedMatch") return [where("status", "==", "finished")];
  return CHILD_TYPES.includes(type) ? [] : [where("ownerId", "==", owner.uid)];
}

/** Attempts each operation with valid data, and returns the names of those that were allowed. */
async function getAllowedOperations(firestore, owner, type) {
  const path = owner.paths[type] ?? getServerOnlyPaths(owner.uid)[type];
  const data = owner.documents[type] ?? { ownerId: owner.uid };
  const collectionPath = posix.dirname(path);
  const id = randomUUID();
  const requests = {
    get: () => getDoc(doc(firestore, path)),
    list: () =>
      getDocs(query(collection(firestore, collectionPath), ...getListFilters(type, owner))),
    create: () => writeDocuments(firestore, { [`${collectionPath}/${id}`]: { ...data, id } }),
    update: () => writeDocuments(firestore, { [path]: data }),
    delete: () => deleteDoc(doc(firestore, path)),
  };
  const allowed = [];
  for (const [operation, sendRequest] of Object.entries(requests)) {
    if (await isAllowed(sendRequest())) allowed.push(operation);
  }
  return allowed;
}

describe.each(ROLES)("%s", (_role, plan, linkState, connect, expectedAccess) => {
  let owner;
  let firestore;

  beforeAll(async () => {
    owner = await seedOrganizer(plan, SERVER_FIELDS[linkState]);
    const { entitlement, ...otherPaths } = getServerOnlyPaths(owner.uid);
    await writeAsServer({
      ...Object.fromEntries(
        Object.values(otherPaths).map((path) => [path, { ownerId: owner.uid }]),
      ),
      // One revision behind the session, so that the valid head document is a valid update.
      [owner.paths.head]: { revision: 0 },
    });
    firestore = await connect(owner);
  });

  const cases = TYPES.map((type) => [type, expectedAccess[type] ?? []]);
  test.each(cases)("%s allows %j", async (type, expected) => {
    expect(await getAllowedOperations(firestore, owner, type)).toEqual(expected);
  });
});

describe("queries that could return a forbidden document", () => {
  let owner;
  beforeAll(async () => {
    owner = await seedOrganizer("pro", getLinkFields());
  });

  test.each(["players", "sessions"])(
    "%s cannot be listed without an owner filter",
    async (path) => {
      expect(await isAllowed(getDocs(collection(owner.firestore, path)))).toBe(false);
    },
  );

  test("a session cannot be found by its share code", async () => {
    const sessions = collection(await asStranger(), "sessions");
    const byCode = query(sessions, where("shareCode", "==", owner.documents.session.shareCode));
    expect(await isAllowed(getDocs(byCode))).toBe(false);
  });

  test("a spectator cannot list matches without the status filter", async () => {
    const matches = collection(asSpectator()(owner), `${owner.paths.session}/matches`);
    expect(await isAllowed(getDocs(matches))).toBe(false);
  });

  test("a spectator cannot query courts across sessions", async () => {
    expect(await isAllowed(getDocs(collectionGroup(asSpectator()(owner), "courts")))).toBe(false);
  });
});
