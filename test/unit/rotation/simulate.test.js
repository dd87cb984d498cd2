import * as v from "valibot";
import { nightSchema } from "@/dev/simulate/night";
import { playNight } from "@/dev/simulate/playNight";
import { getSortedPlayerIds } from "@/test/support/session";

/** Four players on one court for two 10-minute games, with `changes` merged in by player id. */
function playShortNight(changes) {
  const players = Object.entries({ a: {}, b: {}, c: {}, d: {}, ...changes }).map(
    ([id, fields]) => ({ id, skill: 3, ...fields }),
  );
  const night = { mode: "smart", courts: 1, seconds: 1200, players, gameSeconds: [600, 600, 600] };
  return playNight(v.parse(nightSchema, night));
}

test("no game starts at closing time", () => {
  expect(playShortNight({})).toMatchObject([
    { start: 0, end: 600 },
    { start: 600, end: 1200 },
  ]);
});

test("a check-out and a check-in come before a finish at the same time", () => {
  const games = playShortNight({ a: { leaves: 600 }, e: { arrives: 600 } });
  expect(getSortedPlayerIds(games[1])).toEqual(["b", "c", "d", "e"]);
});

test("a game records whom Up first named before it started", () => {
  const games = playShortNight({ e: {} });
  expect(games.map((game) => game.called)).toEqual([[], ["e"]]);
});
