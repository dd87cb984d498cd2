import { getCallerNetwork } from "@/functions/src/requests/callers";
import {
  auth,
  createClient,
  expectRefusal,
  seedSharedSession,
  signInOrganizer,
  signInSpectator,
} from "../support/callables";

const WRITING_REQUESTS = [
  ["checkEntitlement", { proof: null }],
  ["shareSession", { sessionId: "session", shareCode: "K7M2P01X" }],
  ["stopSharing", { sessionId: "session" }],
];
const ORGANIZER_REQUESTS = [...WRITING_REQUESTS, ["deleteAccount", null]];

let organizer;
let spectator;

beforeAll(async () => {
  organizer = await signInOrganizer("free");
  spectator = await signInSpectator((await seedSharedSession(organizer)).shareCode);
});

test.each(ORGANIZER_REQUESTS)("%s refuses a signed-out caller", async (name, request) => {
  await expectRefusal(createClient().call(name, request), "UNAUTHENTICATED");
});

test.each(ORGANIZER_REQUESTS)("%s refuses a spectator", async (name, request) => {
  await expectRefusal(spectator.call(name, request), "UNAUTHENTICATED");
});

test.each(WRITING_REQUESTS)("%s refuses a deleted account's token", async (name, request) => {
  const deleted = await signInOrganizer("free");
  await auth.deleteUser(deleted.uid);
  await expectRefusal(deleted.call(name, request), "UNAUTHENTICATED");
});

const watch = { playerId: "ana", pushToken: "token", platform: "ios" };

test.each([
  ["checkEntitlement", "no request", null],
  ["checkEntitlement", "an oversized proof", { proof: "x".repeat(20_001) }],
  ["shareSession", "a path as the id", { sessionId: "a/courts/b", shareCode: "K7M2P01X" }],
  ["shareSession", "a short code", { sessionId: "session", shareCode: "K7M2" }],
  ["stopSharing", "an id that Firestore reserves", { sessionId: "__name__" }],
  ["joinSession", "a number as the code", { shareCode: 12345678 }],
  ["setWatch", "an unknown platform", { ...watch, platform: "web" }],
  ["setWatch", "a path as the token", { ...watch, pushToken: "a/b" }],
])("%s refuses %s", async (name, _title, request) => {
  await expectRefusal(organizer.call(name, request), "INVALID_ARGUMENT");
});

test.each([
  ["192.0.2.1", "192.0.2.1"],
  ["198.51.100.9, 192.0.2.1", "192.0.2.1"],
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2"],
  ["2001:db8::7", "2001:db8"],
])("X-Forwarded-For %s is rate-limited as %s", (header, expected) => {
  expect(getCallerNetwork({ rawRequest: { get: () => header } })).toBe(expected);
});
