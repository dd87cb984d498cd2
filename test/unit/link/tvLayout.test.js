import range from "lodash/range";

import { fitFontSize, getCourtGrid, getTypicalNameLength } from "@/components/tv/tvLayout";

test.each([
  ["a TV", { width: 1422, height: 908 }, 1],
  ["a landscape phone", { width: 574, height: 302 }, 1 / 3],
  ["a portrait tablet", { width: 560, height: 1080 }, 0.6],
])("1 to 30 courts fit on %s", (_description, area, scale) => {
  const gap = 12 * scale;
  for (const courtCount of range(1, 31)) {
    const { columnCount, cell } = getCourtGrid({ area, gap, scale, courtCount, nameLength: 12 });
    const rowCount = Math.ceil(courtCount / columnCount);
    expect(columnCount * (cell.width + gap) - gap).toBeCloseTo(area.width);
    expect(rowCount * (cell.height + gap) - gap).toBeCloseTo(area.height);
  }
});

test.each([
  [2, 70],
  [8, 45],
  [30, 22],
])("%i courts on a TV give names of at least %i pixels", (courtCount, minFontSize) => {
  const area = { width: 1422, height: 908 };
  const { fontSize } = getCourtGrid({ area, gap: 12, scale: 1, courtCount, nameLength: 12 });
  expect(fontSize).toBeGreaterThanOrEqual(minFontSize);
});

test("one long name does not shrink everyone's", () => {
  const names = ["Ana Ruiz", "Ben Tran", "Cleo Berg", "Dev Patel", "Eli Novak"];
  expect(getTypicalNameLength([...names, "x".repeat(30)])).toBe(getTypicalNameLength(names));
});

test("only a name that overflows is shrunk", () => {
  expect(fitFontSize("Ana", 40, 300)).toBe(40);
  expect(fitFontSize("Alexandria Montgomery", 40, 300)).toBeLessThan(40);
});
