import { formatClock, formatMinutes, MINUTE_MS } from "@/utils/time";

test.each([
  [0, "0:00"],
  [485, "8:05"],
  [3599, "59:59"],
  [4085, "1:08:05"],
  [-30, "0:00"],
])("formatClock(%i) is %s", (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test.each([
  [11.6, "12 min"],
  [60, "1 h"],
  [65, "1 h 5 min"],
  [-5, "0 min"],
])("formatMinutes of %d minutes is %s", (minutes, expected) => {
  expect(formatMinutes(minutes * MINUTE_MS)).toBe(expected);
});
