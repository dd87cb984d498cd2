import { getCourtsToHold } from "@/engine/session/holdOffer";
import { createSessionDriver, getSortedPlayerIds } from "@/test/support/session";

const getOffer = (driver) => getCourtsToHold(driver.state, driver.plan, driver.now);

function acceptOffer(driver) {
  for (const courtId of getOffer(driver)) driver.runCommand("holdCourt", { courtId });
}

test.each([
  ["someone is waiting", { players: 9, courts: 2 }],
  ["only one court is in play", { players: 4, courts: 2 }],
  ["round robin mixes the groups", { players: 8, courts: 2, mode: "roundRobinIndividual" }],
])("no hold is offered when %s", (_reason, setup) => {
  expect(getOffer(createSessionDriver(setup))).toEqual([]);
});

test.each([
  [1, 2],
  [2, 1],
])("an accepted offer mixes the groups when court %i finishes before court %i", (first, second) => {
  const driver = createSessionDriver({ players: 8, courts: 2 });
  const originalGroups = [1, 2].map((court) => getSortedPlayerIds(driver.getCourtMatch(court)));

  acceptOffer(driver);
  driver.finishCourt(first);
  driver.finishCourt(second);

  const group = getSortedPlayerIds(driver.getCourtMatch(1));
  expect(group).toHaveLength(4);
  expect(originalGroups).not.toContainEqual(group);
});

test("after a finish sends the same four back on, the offer takes that match back", () => {
  const driver = createSessionDriver({ players: 8, courts: 2 });
  driver.finishCourt(2);

  acceptOffer(driver);

  expect(driver.getCourtMatch(2)).toBeUndefined();
});

test("no hold is offered while newly mixed groups are walking on", () => {
  const driver = createSessionDriver({ players: 8, courts: 2 });
  acceptOffer(driver);
  driver.finishCourt(1);
  driver.finishCourt(2);

  expect(getOffer(driver)).toEqual([]);
});
