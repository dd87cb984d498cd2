import { createServer } from "node:http";
import { Agent } from "node:https";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import { createFcmSender } from "@/functions/src/push/fcmSender";
import { PUSH_MESSAGE, startPushServer } from "@/test/support/pushServer";

let server;
let app;

beforeEach(async () => {
  server = await startPushServer(createServer);
  app = initializeApp({
    projectId: "demo-push",
    credential: { getAccessToken: async () => ({ access_token: "access", expires_in: 3600 }) },
    httpAgent: Object.assign(new Agent(), { createConnection: server.createConnection }),
  });
});

afterEach(async () => {
  await deleteApp(app);
  await server.stop();
});

const sendPush = () => createFcmSender(() => getMessaging(app)).sendPush("token", PUSH_MESSAGE);

function respondWithError(status, errorCode) {
  const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
  server.response = { status, body: { error: { code: status, message: errorCode, details } } };
}

test("sends a high-priority, expiring message on the given channel", async () => {
  expect(await sendPush()).toBe("sent");
  expect(server.requests).toEqual([
    {
      method: "POST",
      url: "/v1/projects/demo-push/messages:send",
      headers: expect.objectContaining({ authorization: "Bearer access" }),
      body: {
        message: {
          token: "token",
          data: PUSH_MESSAGE.data,
          notification: { title: PUSH_MESSAGE.title, body: PUSH_MESSAGE.body },
          android: {
            priority: "high",
            ttl: expect.stringMatching(/^\d{3}(\.\d+)?s$/),
            notification: { channel_id: "on-deck", sound: "chime.wav", tag: "on-deck" },
          },
        },
      },
    },
  ]);
});

test.each([
  [404, "UNREGISTERED"],
  [400, "INVALID_ARGUMENT"],
])("%i %s reports an invalid token", async (status, errorCode) => {
  respondWithError(status, errorCode);
  expect(await sendPush()).toBe("invalidToken");
});

test.each([
  [403, "SENDER_ID_MISMATCH"],
  [429, "QUOTA_EXCEEDED"],
  [500, "INTERNAL"],
])("%i %s throws", async (status, errorCode) => {
  respondWithError(status, errorCode);
  await expect(sendPush()).rejects.toThrow(errorCode);
});
