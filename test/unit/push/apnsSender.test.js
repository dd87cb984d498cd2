import { generateKeyPairSync, verify } from "node:crypto";
import { createServer } from "node:http2";
import { Provider } from "@parse/node-apn";
import { LOOPBACK_HOST } from "@/dev/scripts/environment";
import { createApnsSender } from "@/functions/src/push/apnsSender";
import { PUSH_MESSAGE, startPushServer } from "@/test/support/pushServer";

const DEVICE_TOKEN = "ab".repeat(32);
const { privateKey, publicKey } = generateKeyPairSync("ec", {
  namedCurve: "P-256",
  privateKeyEncoding: { type: "pkcs8", format: "pem" },
});

let server;
let provider;

beforeEach(async () => {
  server = await startPushServer(createServer);
  provider = new Provider({
    address: LOOPBACK_HOST,
    createConnection: server.createConnection,
    token: { key: privateKey, keyId: "KEY", teamId: "TEAM" },
  });
});

afterEach(async () => {
  await provider.shutdown();
  await server.stop();
});

function sendPush() {
  const sender = createApnsSender(() => ({ provider, bundleId: "app.fairfour" }));
  return sender.sendPush(DEVICE_TOKEN, PUSH_MESSAGE);
}

const decodeSegment = (segment) => Buffer.from(segment, "base64url");

test("sends an expiring alert to the device's path", async () => {
  expect(await sendPush()).toBe("sent");
  expect(server.requests).toEqual([
    {
      method: "POST",
      url: `/3/device/${DEVICE_TOKEN}`,
      headers: expect.objectContaining({
        "apns-topic": "app.fairfour",
        "apns-push-type": "alert",
        "apns-collapse-id": "on-deck",
        "apns-expiration": String(Math.floor(PUSH_MESSAGE.expiresAt / 1000)),
      }),
      body: {
        aps: { alert: { title: PUSH_MESSAGE.title, body: PUSH_MESSAGE.body }, sound: "chime.wav" },
        body: PUSH_MESSAGE.data,
      },
    },
  ]);
});

test("authenticates with an ES256 token signed by the team's key", async () => {
  await sendPush();
  const [header, claims, signature] = server.requests[0].headers.authorization
    .replace("bearer ", "")
    .split(".");
  const key = { key: publicKey, dsaEncoding: "ieee-p1363" };

  expect(JSON.parse(decodeSegment(header))).toMatchObject({ alg: "ES256", kid: "KEY" });
  expect(JSON.parse(decodeSegment(claims))).toEqual({ iss: "TEAM", iat: expect.any(Number) });
  expect(verify("sha256", Buffer.from(`${header}.${claims}`), key, decodeSegment(signature))).toBe(
    true,
  );
});

test("reuses the provider token, which APNs forbids renewing often", async () => {
  await sendPush();
  await sendPush();
  expect(server.requests[1].headers.authorization).toBe(server.requests[0].headers.authorization);
});

test.each([
  [410, "Unregistered"],
  [410, "ExpiredToken"],
  [400, "BadDeviceToken"],
])("%i %s reports an invalid token", async (status, reason) => {
  server.response = { status, body: { reason } };
  expect(await sendPush()).toBe("invalidToken");
});

test.each([
  [403, "InvalidProviderToken"],
  [500, "InternalServerError"],
  [503, "ServiceUnavailable"],
])("%i %s throws", async (status, reason) => {
  server.response = { status, body: { reason } };
  await expect(sendPush()).rejects.toThrow("APNs");
});
