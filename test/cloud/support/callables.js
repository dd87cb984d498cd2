import { randomUUID } from "node:crypto";
import { EMULATOR_OPTIONS, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from "@/dev/emulatorProject";
import { encodeDevProof } from "@/dev/functions/devPurchase";
import { createAccount } from "@/dev/scripts/accounts";
import { getEmulatorAdmin } from "@/dev/scripts/emulatorAdmin";
import { LOOPBACK_HOST } from "@/dev/scripts/environment";
import { createShareCode } from "@/dev/storage/memoryDependencies";
import { HOUR_MS } from "@/utils/time";
import { buildDocuments, getPaths } from "./documents";

const getOrigin = (emulator) => `http://${LOOPBACK_HOST}:${EMULATOR_PORTS[emulator]}`;

export const { auth, firestore } = getEmulatorAdmin();

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/**
 * A client of the callable protocol. A refusal rejects with `{ status, details }`. `forwardedFor`
 * stands in for the header that Google's front end sets; by default each client has its own.
 */
export function createClient({ idToken, forwardedFor = randomUUID() } = {}) {
  const authHeaders = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return {
    idToken,
    async call(name, data) {
      const url = `${getOrigin("functions")}/${EMULATOR_PROJECT_ID}/us-central1/${name}`;
      const headers = { ...authHeaders, "X-Forwarded-For": forwardedFor };
      const { result, error } = await postJson(url, { data }, headers);
      if (error) throw Object.assign(new Error(error.message), error);
      return result;
    },
    async canRead(path) {
      const database = `projects/${EMULATOR_PROJECT_ID}/databases/(default)`;
      const url = `${getOrigin("firestore")}/v1/${database}/documents/${path}`;
      return (await fetch(url, { headers: authHeaders })).status !== 403;
    },
  };
}

async function signIn(method, credentials) {
  const url = `${getOrigin("auth")}/identitytoolkit.googleapis.com/v1/accounts:${method}`;
  const { idToken } = await postJson(`${url}?key=${EMULATOR_OPTIONS.apiKey}`, credentials);
  return createClient({ idToken });
}

export async function signInOrganizer(plan) {
  const { uid, email, password } = await createAccount(plan);
  return { uid, ...(await signIn("signInWithPassword", { email, password })) };
}

export async function signInSpectator(shareCode) {
  const { token } = await createClient().call("joinSession", { shareCode });
  return signIn("signInWithCustomToken", { token });
}

export function createProof(overrides) {
  const renewsAt = Date.now() + HOUR_MS;
  const purchase = { purchaseId: randomUUID(), status: "active", renewsAt, paidUntil: renewsAt };
  return encodeDevProof({ ...purchase, ...overrides });
}

/** Stores a saved player and a session with one document of each type, as a push would. */
export async function seedSession(ownerId, sessionId = randomUUID()) {
  const documents = buildDocuments(ownerId, sessionId);
  const paths = getPaths(documents);
  const batch = firestore.batch();
  for (const [type, path] of Object.entries(paths)) {
    batch.set(firestore.doc(path), documents[type], { merge: true });
  }
  await batch.commit();
  return { sessionId, documents, paths };
}

export async function seedSharedSession(organizer) {
  const session = await seedSession(organizer.uid);
  const shareCode = createShareCode();
  await organizer.call("shareSession", { sessionId: session.sessionId, shareCode });
  return { ...session, shareCode };
}

/** Moves a link's end far into the past, so that it is the first lapsed link to be cleared. */
export function expireLink({ sessionId, shareCode }) {
  return firestore
    .batch()
    .update(firestore.doc(`sessions/${sessionId}`), { sharedUntil: 1 })
    .update(firestore.doc(`shareCodes/${shareCode}`), { sharedUntil: 1 })
    .commit();
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

export async function readWatches(shareCode) {
  const { docs } = await firestore.collection(`shareCodes/${shareCode}/watches`).get();
  return docs.map((document) => document.data());
}

/** Registers a new device as watching `playerId`, and returns its push token. */
export async function watchPlayer(spectator, playerId, platform = "android") {
  const pushToken = randomUUID();
  await spectator.call("setWatch", { playerId, pushToken, platform });
  return pushToken;
}

export function expectRefusal(request, status, details) {
  return expect(request).rejects.toMatchObject({ status, ...(details && { details }) });
}
