import intersection from "lodash/intersection";
import { CLUB_SIZES, generateNights } from "@/dev/simulate/generateNights";
import { averageFigures, measureNight } from "@/dev/simulate/measureNight";
import { playNight } from "@/dev/simulate/playNight";
import { getPlayerIds, hasOpenSeats } from "@/engine/records/match";
import { sortByPriority } from "@/engine/rotation/priority";
import { getAvailableIds, getUpFirstMatch } from "@/engine/session/queue";

function measureMode(mode) {
  const nights = CLUB_SIZES.flatMap((size) =>
    generateNights(size, { mode, seed: 1, nightCount: 2 }),
  );
  return averageFigures(nights.map(measureNight));
}

/** For each new "Up first" of a busy night, the players in the top four whom it left out. */
function listOmissions(mode) {
  const [night] = generateNights(
    { playerCount: 30, courtCount: 4 },
    { mode, seed: 1, nightCount: 1 },
  );
  const omissions = [];
  playNight(night, ({ after: state, command }) => {
    const card = getUpFirstMatch(state);
    if (command.type !== "finishMatch" || hasOpenSeats(card)) return;
    const topFour = sortByPriority(state, getAvailableIds(state)).slice(0, 4);
    omissions.push(topFour.map(({ id }) => id).filter((id) => !getPlayerIds(card).includes(id)));
  });
  return omissions;
}

// Twenty nights are a small sample, so these bounds are looser than the published figures.
test("smart mode keeps its fairness figures", () => {
  const figures = measureMode("smart");
  expect(figures.idlePercent).toBe(0);
  expect(figures.repeatedFourPercent).toBeLessThan(1);
  expect(figures.repeatedPartnerPercent).toBeLessThan(9.5);
  expect(figures.metCount).toBeGreaterThan(13.3);
  expect(figures.teamGap).toBeLessThan(0.26);
  expect(figures.lopsidedPercent).toBeLessThan(1);
  expect(figures.gameSpread).toBeLessThan(1.6);
  expect(figures.longestWaitMinutes).toBeLessThan(21.5);
  expect(figures.forecastPercent).toBeGreaterThan(75);
});

test.each([
  ["mixed", 80],
  ["skill", 67],
])("%s mode keeps over %d%% of games proper without starving anyone", (mode, minProperPercent) => {
  const figures = measureMode(mode);
  expect(figures.idlePercent).toBe(0);
  expect(figures.properPercent).toBeGreaterThan(minProperPercent);
  expect(figures.gameSpread).toBeLessThan(3.4);
  expect(figures.longestWaitMinutes).toBeLessThan(26);
});

test.each(["smart", "mixed"])("a %s card takes at most two from deeper", (mode) => {
  expect(Math.max(...listOmissions(mode).map((ids) => ids.length))).toBe(2);
});

test.each(["smart", "mixed"])("nobody is passed over by two %s cards running", (mode) => {
  const omissions = listOmissions(mode);
  expect(omissions.flatMap((ids, index) => intersection(ids, omissions[index + 1]))).toEqual([]);
});

test("the same night always gives the same games", () => {
  const [night] = generateNights(CLUB_SIZES[6], { mode: "smart", seed: 1, nightCount: 1 });
  expect(playNight(night)).toEqual(playNight(night));
});
