import { getSubstituteCandidates, getSwapCandidates } from "@/engine/session/replacementCandidates";
import { createSessionDriver, describeBoard, listPlayers } from "@/test/support/session";

function createBusySession() {
  const driver = createSessionDriver({ players: 16, courts: 1 });
  driver.runCommand("lockPartners", { playerIds: ["p09", "p10"] });
  driver.setAttendance("p01", "checkedOut");
  driver.setAttendance("p16", "onBreak");
  return driver;
}

test("every offered swap is accepted and changes a lineup", () => {
  const driver = createBusySession();
  const initialState = driver.state;
  const swaps = listPlayers(16).flatMap((id) =>
    getSwapCandidates(initialState, id).map((otherId) => [id, otherId]),
  );

  expect(swaps.length).toBeGreaterThan(100);
  for (const playerIds of swaps) {
    driver.state = initialState;
    driver.runCommand("swapPlayers", { playerIds });
    expect(describeBoard(driver.state)).not.toEqual(describeBoard(initialState));
  }
});

test.each([
  ["locked", "p09"],
  ["leaving", "p01"],
  ["resting", "p16"],
])("a %s player is offered no swap", (_status, playerId) => {
  expect(getSwapCandidates(createBusySession().state, playerId)).toEqual([]);
});

test("substitutes are the waiting players in queue order", () => {
  const driver = createSessionDriver({ players: ["a", "b", "c", "d", "z", "y"] });

  expect(getSubstituteCandidates(driver.state, driver.getCourtMatch())).toEqual(["z", "y"]);
});
