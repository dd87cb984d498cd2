import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setLogLevel, writeBatch } from "firebase/firestore";
import { HOUR_MS } from "@/utils/time";
import { buildDocuments, getPaths } from "./documents";

const LINK_ID = "K7M2P01X";

let environment;

/** Registers the hooks that load firestore.rules into a project that has no functions. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denied request, and most requests here are meant to be denied.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: "demo-fairfour-rules",
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
  });
  afterAll(() => environment.cleanup());
}

/** Writes `{ path: data }` in one batch, replacing only the given fields, as a push does. */
export function writeDocuments(firestore, dataByPath) {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(doc(firestore, path), data, { mergeFields: Object.keys(data) });
  }
  return batch.commit();
}

export function writeAsServer(dataByPath) {
  return environment.withSecurityRulesDisabled((context) =>
    writeDocuments(context.firestore(), dataByPath),
  );
}

function connectAs(uid, claims) {
  return environment.authenticatedContext(uid, claims).firestore();
}

export function connectSignedOut() {
  return environment.unauthenticatedContext().firestore();
}

export function connectSpectator(sessionId, { uid = `spectator-${LINK_ID}`, ...claims } = {}) {
  const expiresAt = Date.now() + HOUR_MS;
  return connectAs(uid, { sessionId, linkId: LINK_ID, expiresAt, isOwnerPro: true, ...claims });
}

export function getLinkFields(remainingMs = HOUR_MS) {
  return { linkId: LINK_ID, sharedUntil: Date.now() + remainingMs };
}

/** Creates an organizer with a set of documents that are not stored yet. */
export async function createOrganizer(plan) {
  const uid = randomUUID();
  if (plan !== "free") {
    // An expired entitlement still says "pro" until the server next checks it.
    const paidUntil = Date.now() + (plan === "pro" ? HOUR_MS : -HOUR_MS);
    await writeAsServer({ [`entitlements/${uid}`]: { ownerId: uid, plan: "pro", paidUntil } });
  }
  const documents = buildDocuments(uid);
  documents.session.syncedAt = serverTimestamp();
  documents.player.syncedAt = serverTimestamp();
  return { uid, documents, paths: getPaths(documents), firestore: connectAs(uid) };
}

/** Creates an organizer whose documents are stored, with `serverFields` added to the session. */
export async function seedOrganizer(plan, serverFields = {}) {
  const organizer = await createOrganizer(plan);
  const { documents, paths } = organizer;
  await writeAsServer({
    ...Object.fromEntries(Object.entries(paths).map(([type, path]) => [path, documents[type]])),
    [paths.session]: { ...documents.session, ...serverFields },
  });
  return organizer;
}

/** Resolves to false if the rules deny `request`. Any other failure is rethrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => {
      if (error.code === "permission-denied") return false;
      throw error;
    },
  );
}
