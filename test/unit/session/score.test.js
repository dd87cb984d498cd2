import { getScoreError, getWinnerScore, isUnusualScore } from "@/engine/scoring/score";

const RULES = { targetScore: 11, winBy: 2, isTimeUp: false };
const TIME_UP_RULES = { ...RULES, isTimeUp: true };

test.each([
  [11, 0],
  [11, 9],
  [10, 12],
  [17, 7],
  [99, 97],
])("%i–%i is a valid final score", (scoreA, scoreB) => {
  expect(getScoreError({ scoreA, scoreB }, RULES)).toBeNull();
});

test.each([
  [11, 10, "Win by 2"],
  [11, 11, "A game can't end in a tie"],
  [10, 4, "The winner needs at least 11"],
  [100, 4, "A score can't be more than 99"],
  [11, -1, "Enter both scores as whole numbers"],
  [11.5, 4, "Enter both scores as whole numbers"],
  [NaN, 4, "Enter both scores as whole numbers"],
])("%d–%d is refused with: %s", (scoreA, scoreB, message) => {
  expect(getScoreError({ scoreA, scoreB }, RULES)).toBe(message);
});

test("any lead wins after time is up", () => {
  expect(getScoreError({ scoreA: 5, scoreB: 6 }, TIME_UP_RULES)).toBeNull();
});

test("a tie after time is up asks for one more point", () => {
  expect(getScoreError({ scoreA: 6, scoreB: 6 }, TIME_UP_RULES)).toMatch("play one point");
});

test.each([
  [0, 11],
  [9, 11],
  [10, 12],
  [14, 16],
])("a loser on %i means a winner on %i", (loserScore, winnerScore) => {
  expect(getWinnerScore(loserScore, RULES)).toBe(winnerScore);
});

test.each([
  [17, 7, true],
  [11, 7, false],
  [15, 13, false],
])("%i–%i is unusual: %s", (scoreA, scoreB, expected) => {
  expect(isUnusualScore({ scoreA, scoreB }, RULES)).toBe(expected);
});
