import { configureStore } from "@reduxjs/toolkit";

import { subscribeToResume } from "@/lib/network";
import { startFeedbackSender } from "@/services/feedback/feedbackSender";
import { feedbackQueued } from "@/slices/feedbackSlice";
import { rootReducer } from "@/slices/rootReducer";
import { createFirebaseStub, createFunctionError } from "@/test/support/account";

jest.mock("@/lib/network", () => ({ subscribeToResume: jest.fn(() => () => {}) }));
jest.mock("@/lib/toast", () => ({ showToast: jest.fn() }));

const FEEDBACK = { id: "feedback-1", message: "More courts", email: null, appVersion: "1.0.0" };

/** Starts the sender against a server that fails with each of `errorCodes` and then accepts. */
async function startSender(...errorCodes) {
  const store = configureStore({ reducer: rootReducer });
  const callFunction = jest.fn(async () => ({ isPriority: false }));
  for (const code of errorCodes) callFunction.mockRejectedValueOnce(createFunctionError(code));

  store.dispatch(feedbackQueued(FEEDBACK));
  const stopSender = startFeedbackSender(store, createFirebaseStub(callFunction), FEEDBACK);
  await jest.advanceTimersByTimeAsync(0);
  return { callFunction, stopSender, getFeedbackState: () => store.getState().feedback };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test("an accepted message leaves the outbox", async () => {
  const { getFeedbackState } = await startSender();
  expect(getFeedbackState()).toEqual({ draft: "", outbox: [] });
});

test.each(["internal", "resource-exhausted"])(
  "a message is kept and retried with backoff after %s",
  async (code) => {
    const { getFeedbackState } = await startSender(code, code);

    await jest.advanceTimersByTimeAsync(2999);
    expect(getFeedbackState().outbox).toEqual([FEEDBACK]);
    await jest.advanceTimersByTimeAsync(1);
    expect(getFeedbackState().outbox).toEqual([]);
  },
);

test("a message is retried at once when the network returns", async () => {
  const { getFeedbackState } = await startSender("internal");
  const [handleResume] = subscribeToResume.mock.lastCall;

  handleResume();
  await jest.advanceTimersByTimeAsync(0);

  expect(getFeedbackState().outbox).toEqual([]);
});

test("a message that the server refuses returns to the form", async () => {
  const { getFeedbackState } = await startSender("invalid-argument");
  expect(getFeedbackState()).toEqual({ draft: FEEDBACK.message, outbox: [] });
});

test("a stopped sender does not retry", async () => {
  const { callFunction, stopSender } = await startSender("internal");

  stopSender();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(callFunction).toHaveBeenCalledTimes(1);
});
