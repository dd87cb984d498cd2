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
const FIGURE_BOUNDS = {
  smart: {
    lower: { metCount: 13.3, forecastPercent: 75 },
    upper: {
      repeatedFourPercent: 1,
      repeatedPartnerPercent: 9.5,
      teamGap: 0.26,
      lopsidedPercent: 1,
      gameSpread: 1.6,
      longestWaitMinutes: 21.5,
    },
  },
  mixed: { lower: { properPercent: 80 }, upper: { gameSpread: 3.4, longestWaitMinutes: 26 } },
  skill: { lower: { properPercent: 67 }, upper: { gameSpread: 3.4, longestWaitMinutes: 26 } },
};

describe.each(Object.entries(FIGURE_BOUNDS))("in %s mode", (mode, { lower, upper }) => {
  let figures;

  beforeAll(() => {
    figures = measureMode(mode);
  });

  test("no court is idle", () => {
    expect(figures.idlePercent).toBe(0);
  });

  test.each(Object.entries(lower))("%s is above %d", (name, bound) => {
    expect(figures[name]).toBeGreaterThan(bound);
  });

  test.each(Object.entries(upper))("%s is below %d", (name, bound) => {
    expect(figures[name]).toBeLessThan(bound);
  });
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
