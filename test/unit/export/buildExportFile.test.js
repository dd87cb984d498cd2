import { buildExportFile } from "@/engine/export/buildExportFile";
import { getFileBaseName } from "@/engine/export/fileName";
import { getTextSummary } from "@/engine/export/textSummary";
import { getLeaderboard } from "@/engine/stats/leaderboard";
import { deletePlayer, editPlayers } from "@/slices/playerThunks";
import { createEngineContext } from "@/slices/sessionThunks";
import { selectOwnerKey, selectSavedPlayers } from "@/slices/workspaceSelectors";
import { createDriverWithResults, editDriverPlayer } from "@/test/support/results";
import { createTestDevice } from "@/test/support/store";

const FORMATS = ["csv", "json", "dupr"];

const buildFile = (state, format, context) =>
  buildExportFile(state, { format, scoreType: "SIDEOUT" }, context);

test.each(FORMATS)("the free plan is refused the %s file", (format) => {
  const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"], { plan: "free" });
  expect(() => buildFile(driver.state, format, driver.createContext())).toThrow(
    expect.objectContaining({ paidFeature: "export" }),
  );
});

test.each([
  ["Thursday night", "fairfour-2027-01-09-thursday-night"],
  ["Café 3.5+ / Drop-in", "fairfour-2027-01-09-cafe-3-5-drop-in"],
  ["../../notes", "fairfour-2027-01-09-notes"],
  ["周四", "fairfour-2027-01-09"],
])("the session %s gets the file name %s", (name, expectedName) => {
  expect(getFileBaseName({ name, startedAt: new Date(2027, 0, 9).getTime() })).toBe(expectedName);
});

describe("when team B wins 11–7", () => {
  const driver = createDriverWithResults(["Ana Ben 7-11 Cy Di"]);
  for (const id of Object.keys(driver.players)) editDriverPlayer(driver, id, { externalId: id });
  const getText = (format) => buildFile(driver.state, format, driver.createContext()).text;

  test("the CSV file gives B the 11 and the win", () => {
    expect(getText("csv")).toContain("Ana,Ben,Cy,Di,7,11,B");
  });

  test("the JSON file gives B the 11", () => {
    expect(JSON.parse(getText("json")).matches).toMatchObject([
      { teamB: ["Cy", "Di"], scoreA: 7, scoreB: 11 },
    ]);
  });

  test("the DUPR file gives B the 11", () => {
    expect(getText("dupr")).toContain("Cy,Cy,,Di,Di,,7,11,");
  });

  test("the text summary lists B as the winners", () => {
    expect(getTextSummary(driver.state).split("\n")).toEqual([
      "Thursday night",
      expect.stringMatching(/, 2027 · 4 players · 1 match$/),
      "",
      "Leaderboard",
      "1. Cy 1-0 (100%, +4)",
      "1. Di 1-0 (100%, +4)",
      "3. Ana 0-1 (0%, −4)",
      "3. Ben 0-1 (0%, −4)",
      "",
      "Matches",
      "1. Cy and Di beat Ana and Ben 11–7",
      "",
      "Played with Fairfour",
    ]);
  });
});

describe("when a player with a result is deleted while on court", () => {
  let state;
  let context;

  beforeAll(async () => {
    const device = await createTestDevice({ plan: "pro" });
    const sessionId = device.startSession({ players: 4 });
    const players = selectSavedPlayers(device.getState());
    for (const player of players)
      device.dispatch(
        editPlayers([{ playerId: player.id, profile: { ...player, externalId: "ABC123" } }]),
      );
    device.finishMatch(sessionId);
    device.dispatch(deletePlayer(players[0].id));
    device.finishMatch(sessionId);
    state = device.getSession(sessionId);
    context = device.dispatch(createEngineContext(selectOwnerKey(device.getState())));
  });

  test("the leaderboard keeps the name with both results", () => {
    const { wins, losses } = getLeaderboard(state).find((row) => row.name === "p01");
    expect(wins + losses).toBe(2);
  });

  test.each(FORMATS)("the %s file keeps the name", (format) => {
    expect(buildFile(state, format, context).text).toMatch(/[,"]p01[,"]/);
  });
});
