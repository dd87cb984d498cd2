import { randomUUID } from "node:crypto";
import { MAX_FEEDBACK_LENGTH } from "@/engine/feedback/feedbackSchema";
import {
  createClient,
  expectRefusal,
  firestore,
  readDocument,
  signInOrganizer,
} from "../support/callables";

const MAX_MESSAGE_COUNT = 10;

function buildFeedback(overrides) {
  return {
    id: randomUUID(),
    message: "Add a ladder",
    email: null,
    appVersion: "1.0.0",
    ...overrides,
  };
}

async function exhaustRateLimit(client) {
  for (let count = 0; count < MAX_MESSAGE_COUNT; count++) {
    await client.call("sendFeedback", buildFeedback());
  }
}

test("an organizer with no account can send feedback", async () => {
  const { id, ...content } = buildFeedback({ email: "ana@example.com" });
  await createClient().call("sendFeedback", { id, ...content });
  expect(await readDocument(`feedback/${id}`)).toEqual({
    ...content,
    ownerId: null,
    isPriority: false,
    createdAt: expect.any(Number),
  });
});

test.each([
  ["pro", true],
  ["free", false],
  ["expired", false],
])("on %s, isPriority is %s whatever the request says", async (plan, isPriority) => {
  const organizer = await signInOrganizer(plan);
  const feedback = buildFeedback({ isPriority: !isPriority });
  expect(await organizer.call("sendFeedback", feedback)).toEqual({ isPriority });
  expect(await readDocument(`feedback/${feedback.id}`)).toMatchObject({ isPriority });
});

test.each([
  ["a blank message", { message: " \n" }],
  ["an oversized message", { message: "x".repeat(MAX_FEEDBACK_LENGTH + 1) }],
  ["a malformed address", { email: "ana at example" }],
])("%s is refused", async (_title, overrides) => {
  await expectRefusal(
    createClient().call("sendFeedback", buildFeedback(overrides)),
    "INVALID_ARGUMENT",
  );
});

test("a retry leaves the stored message unchanged", async () => {
  const feedback = buildFeedback();
  await createClient().call("sendFeedback", feedback);
  const stored = await readDocument(`feedback/${feedback.id}`);
  await createClient().call("sendFeedback", { ...feedback, message: "Changed" });
  expect(await readDocument(`feedback/${feedback.id}`)).toEqual(stored);
});

test("a message over the rate limit is refused", async () => {
  const client = createClient();
  await exhaustRateLimit(client);
  await expectRefusal(client.call("sendFeedback", buildFeedback()), "RESOURCE_EXHAUSTED");
});

test("the rate limit resets when its window ends", async () => {
  const organizer = await signInOrganizer("free");
  await exhaustRateLimit(organizer);
  const windows = await firestore
    .collection("rateLimits")
    .where("ownerId", "==", organizer.uid)
    .get();
  await windows.docs[0].ref.update({ endsAt: Date.now() });
  expect(await organizer.call("sendFeedback", buildFeedback())).toEqual({ isPriority: false });
});
