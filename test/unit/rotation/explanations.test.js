import { explainCard } from "@/engine/rotation/explain";
import { createSessionDriver } from "@/test/support/session";

function explainMatch(driver, match) {
  return explainCard(match, driver.state.session.mode, (playerId) => playerId);
}

test("the top four are explained by the queue order", () => {
  const driver = createSessionDriver({ players: 8 });
  expect(explainMatch(driver, driver.getCard("upFirst"))).toBe(
    "These four are first in line: longest wait, then fewest games.",
  );
});

test.each([
  ["smart", "to make the teams more even", ["a 5", "b 2", "c 2", "Dev 2", "e 5"]],
  ["skill", "to keep to one level", ["a 2", "b 2", "c 2", "Dev 5", "e 2"]],
  [
    "mixed",
    "to put a man and a woman on each team",
    ["a 3 F", "b 3 M", "c 3 M", "Dev 3 M", "e 3 F"],
  ],
])("a %s card says who was passed over and why", (mode, purpose, players) => {
  const driver = createSessionDriver({ mode, players });
  expect(explainMatch(driver, driver.getCourtMatch())).toBe(
    `These four go ahead of Dev this time, ${purpose}.`,
  );
});

test("a card with open seats says where the others come from", () => {
  const driver = createSessionDriver({ players: 7 });
  expect(explainMatch(driver, driver.getCard("upFirst"))).toBe(
    "p05, p06 and p07 are next in line, and the rest come from the next court to finish.",
  );
});

test("a split four is explained by their having played together", () => {
  const driver = createSessionDriver({ players: 12, courts: 2 });
  driver.finishCourt();
  expect(explainMatch(driver, driver.getCard("upFirst"))).toContain("already played together");
});

test("a swap is credited to the organizer", () => {
  const driver = createSessionDriver({ players: 13 });
  driver.runCommand("swapPlayers", { playerIds: ["p05", "p13"] });
  expect(explainMatch(driver, driver.getCard("upFirst"))).toContain("The organizer chose");
});

test("a round robin card gives its round", () => {
  const driver = createSessionDriver({ mode: "roundRobinIndividual", players: 4 });
  driver.finishCourt();
  expect(explainMatch(driver, driver.getCourtMatch())).toContain("round 2");
});
