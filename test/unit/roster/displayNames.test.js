import * as fc from "fast-check";

import { getDisplayNames } from "@/engine/roster/displayNames";

function createPlayers(names) {
  return Object.fromEntries(
    names.map((name, index) => [
      `p${index}`,
      { id: `p${index}`, name, attendance: { status: "checkedIn" } },
    ]),
  );
}

/** Writes each name with its discriminator in square brackets. */
function formatNames(...names) {
  const displayNames = getDisplayNames(createPlayers(names));
  return names.map((_, index) => {
    const { prefix, discriminator, suffix } = displayNames[`p${index}`];
    return discriminator ? `${prefix}[${discriminator}]${suffix}` : prefix;
  });
}

test.each([
  ["different first names have no discriminator", ["Ana Ruiz", "Anabel Ruiz"]],
  ["a shared first name keeps the surname", ["Mike [Brown]", "Mike [Black]"]],
  ["a long surname is kept up to the difference", ["Jo [Mo]ntgomery", "Jo [Ma]nsfield"]],
  ["a guest keeps the guest number", ["Dev Patel", "Dev Patel [+1]"]],
  ["a bare first name needs no discriminator", ["Mike", "Mike [F]eatherstone"]],
  ["first names match without case or accents", ["Chloé [Tran]", "chloe [Smith]"]],
  ["long single words keep their ending", ["Pickleballer[1]", "Pickleballer[2]"]],
  [
    "three names keep every differing word",
    ["Ana [Maria R]uiz", "Ana [Maria L]opez", "Ana [Ruiz]"],
  ],
  ["a right-to-left name is not split", ["[דוד כהן]", "[דוד לוי]"]],
  ["a name that is an object property", ["constructor [A]", "constructor [B]"]],
])("%s", (_, expected) => {
  expect(formatNames(...expected.map((name) => name.replace(/[[\]]/g, "")))).toEqual(expected);
});

test("equal names are numbered", () => {
  expect(formatNames("Mike", "mike")).toEqual(["Mike [(1)]", "mike [(2)]"]);
});

test("a player who replaces a deleted namesake gets no number", () => {
  const players = createPlayers(["Mike", "Mike"]);
  players.p0.attendance.status = "checkedOut";
  expect(getDisplayNames(players)).toMatchObject({
    p0: { text: "Mike (2)" },
    p1: { text: "Mike" },
  });
});

test("the spoken name includes the discriminator", () => {
  const displayNames = getDisplayNames(createPlayers(["Dev", "Dev +1", "Mike", "Mike"]));
  expect(Object.values(displayNames).map(({ spoken }) => spoken)).toEqual([
    "Dev",
    "Dev plus 1",
    "Mike 1",
    "Mike 2",
  ]);
});

test("a change of attendance returns the same object", () => {
  const players = createPlayers(["Ana", "Ben"]);
  const withAnaOnBreak = { ...players, p0: { ...players.p0, attendance: { status: "onBreak" } } };
  expect(getDisplayNames(withAnaOnBreak)).toBe(getDisplayNames(players));
});

test("players who share a first name always have different discriminators", () => {
  const word = fc.constantFrom("A", "B", "Ab", "Montgomery", "Montgomerie", "+1");
  const name = fc.array(word, { maxLength: 3 }).map((words) => ["Sam", ...words].join(" "));
  fc.assert(
    fc.property(fc.array(name, { minLength: 2, maxLength: 6 }), (names) => {
      const displayNames = Object.values(getDisplayNames(createPlayers(names)));
      const discriminators = displayNames.map(({ discriminator }) => discriminator.trim());
      expect(new Set(discriminators).size).toBe(names.length);
    }),
    { seed: 7 },
  );
});
