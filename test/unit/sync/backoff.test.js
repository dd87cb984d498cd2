import { createBackoff } from "@/utils/backoff";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureDelaySeconds(backoff) {
  const startTime = Date.now();
  backoff.schedule(() => {});
  jest.runOnlyPendingTimers();
  return (Date.now() - startTime) / 1000;
}

test("the delay doubles from 1 s and stops at 30 s", () => {
  const backoff = createBackoff();

  const delays = Array.from({ length: 7 }, () => measureDelaySeconds(backoff));

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test("reset restarts the sequence", () => {
  const backoff = createBackoff();
  measureDelaySeconds(backoff);

  backoff.reset();

  expect(measureDelaySeconds(backoff)).toBe(1);
});

test("reset cancels the pending retry", () => {
  const backoff = createBackoff();
  const retry = jest.fn();
  backoff.schedule(retry);

  backoff.reset();
  jest.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
});
