import { getPlayerStatus } from "@/engine/link/playerStatus";
import { createBoard } from "@/test/support/liveBoard";
import { createSessionDriver } from "@/test/support/session";

const createDriver = () => createSessionDriver({ players: 13, mode: "fcfo" });

test.each([
  ["p01", "onCourt"],
  ["p05", "upFirst"],
  ["p09", "upNext"],
  ["p13", "waiting"],
  ["unknown-id", "checkedOut"],
])("%s has the status %s", (playerId, expectedType) => {
  expect(getPlayerStatus(createBoard(createDriver()), playerId).type).toBe(expectedType);
});

test.each(["onBreak", "checkedOut"])("a player off court reports the attendance %s", (status) => {
  const driver = createDriver();
  driver.setAttendance("p05", status);
  expect(getPlayerStatus(createBoard(driver), "p05").type).toBe(status);
});

test("a player who leaves after this game is still on court", () => {
  const driver = createDriver();
  driver.setAttendance("p01", "checkedOut");
  expect(getPlayerStatus(createBoard(driver), "p01")).toMatchObject({
    type: "onCourt",
    court: { label: "Court 1" },
  });
});
