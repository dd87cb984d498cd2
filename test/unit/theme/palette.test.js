import { hex as getContrastRatio } from "wcag-contrast";

import {
  DARK_PALETTE,
  FIXED_COLORS,
  GRADIENTS,
  LIGHT_PALETTE,
  ROUND_COLORS,
  TV_COLORS,
} from "@/constants/palette";

const MIN_TEXT_RATIO = 4.5;
const MIN_OUTLINE_RATIO = 3;

function findLowContrastPairs(foregrounds, backgrounds, minRatio = MIN_TEXT_RATIO) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => !(getContrastRatio(...pair) >= minRatio));
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (_, { colors, tones, tabs }) => {
  const surfaces = [colors.page, colors.card, colors.bar, colors.inset];

  test("plain, muted and primary text is readable on every surface", () => {
    expect(findLowContrastPairs([colors.text, colors.muted, colors.primary], surfaces)).toEqual([]);
  });

  test("a control's outline is visible on every surface", () => {
    expect(findLowContrastPairs([colors.outline], surfaces, MIN_OUTLINE_RATIO)).toEqual([]);
  });

  test.each([
    ["onPrimary", "primary"],
    ["onConfirm", "confirm"],
    ["onDanger", "danger"],
  ])("%s is readable on %s", (label, fill) => {
    expect(findLowContrastPairs([colors[label]], [colors[fill]])).toEqual([]);
  });

  test.each(Object.entries(tones))(
    "%s text is readable on its fill and every surface",
    (_, tone) => {
      expect(findLowContrastPairs([tone.text], [tone.fill, ...surfaces])).toEqual([]);
    },
  );

  test("plain and muted text is readable on every tone's fill", () => {
    const fills = Object.values(tones).map((tone) => tone.fill);
    expect(findLowContrastPairs([colors.text, colors.muted], fills)).toEqual([]);
  });

  test.each(Object.entries(tabs))("the %s tab is readable on the bar and its pill", (_, tab) => {
    expect(findLowContrastPairs([tab.text], [colors.bar, tab.fill])).toEqual([]);
  });
});

test.each(["wordmark", "upgrade", "gold", "silver", "bronze"])(
  "a label is readable at every stop of the %s gradient",
  (name) => {
    expect(findLowContrastPairs([FIXED_COLORS.ink], GRADIENTS[name])).toEqual([]);
  },
);

test("a round's title is readable on every round colour", () => {
  expect(findLowContrastPairs([FIXED_COLORS.white], ROUND_COLORS)).toEqual([]);
});

test("TV text has the enhanced contrast of 7", () => {
  const { text, muted, accent, page, card } = TV_COLORS;
  expect(findLowContrastPairs([text, muted, accent], [page, card], 7)).toEqual([]);
});
