import { applyScoreChip, parseScoreDraft } from "@/components/match/scoreDraft";

const RULES = { targetScore: 11, winBy: 2, isTimeUp: false };
const EMPTY_DRAFT = { A: "0", B: "0" };

test.each([
  [0, "11"],
  [9, "11"],
  [10, "12"],
  [11, "13"],
])("the chip %i under team A gives team B %s", (points, expected) => {
  expect(applyScoreChip(EMPTY_DRAFT, "A", points, RULES)).toEqual({ A: `${points}`, B: expected });
});

test("a chip under the other team reverses the result", () => {
  expect(applyScoreChip({ A: "11", B: "7" }, "A", 7, RULES)).toEqual({ A: "7", B: "11" });
});

test("tapping the winner's own score changes nothing", () => {
  expect(applyScoreChip({ A: "11", B: "7" }, "A", 11, RULES)).toEqual({ A: "11", B: "7" });
});

test("after time is up a chip sets only its own team's score", () => {
  const rules = { ...RULES, isTimeUp: true };
  expect(applyScoreChip({ A: "8", B: "0" }, "B", 5, rules)).toEqual({ A: "8", B: "5" });
});

test("spaces and leading zeros in a typed score are ignored", () => {
  expect(parseScoreDraft({ A: "11 ", B: "07" })).toEqual({ scoreA: 11, scoreB: 7 });
});

test.each(["", "-1", "1.5", "1e1", "x"])("%j is not a score", (text) => {
  expect(parseScoreDraft({ A: "11", B: text }).scoreB).toBeNaN();
});
