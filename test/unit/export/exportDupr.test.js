import map from "lodash/map";
import { parse } from "papaparse";

import { exportDupr, getDuprCoverage } from "@/engine/export/exportDupr";
import { createDriverWithResults, editDriverPlayer } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";

const EXPECTED_HEADER =
  "matchType,event,date," +
  "playerA1,playerA1DuprId,playerA1ExternalId,playerA2,playerA2DuprId,playerA2ExternalId," +
  "playerB1,playerB1DuprId,playerB1ExternalId,playerB2,playerB2DuprId,playerB2ExternalId," +
  "teamAGame1,teamBGame1,teamAGame2,teamBGame2,teamAGame3,teamBGame3," +
  "teamAGame4,teamBGame4,teamAGame5,teamBGame5,location,scoreType";

function assignDuprIds(driver) {
  for (const id of Object.keys(driver.players))
    editDriverPlayer(driver, id, { externalId: `${id.toUpperCase()}1` });
  return driver;
}

function playOneGame(finishDate) {
  const driver = createSessionDriver({ players: ["Ana 5", "Ben 2", "Cy 4", "Di 3"] });
  driver.now = finishDate.getTime();
  driver.finishCourt(1, 11, 7);
  return assignDuprIds(driver);
}

const readRows = ({ state, players }, scoreType = "SIDEOUT") =>
  parse(exportDupr(state, players, scoreType), { header: true, skipEmptyLines: true }).data;

test("writes the 27 columns of the template, with unused games blank", () => {
  const { state, players } = playOneGame(new Date(2027, 0, 9, 20));
  expect(exportDupr(state, players, "SIDEOUT").split("\r\n")).toEqual([
    EXPECTED_HEADER,
    "D,Thursday night,2027-01-09,Ana,ANA1,,Ben,BEN1,,Cy,CY1,,Di,DI1,,11,7,,,,,,,,,,SIDEOUT",
    "",
  ]);
});

test("writes the chosen score type", () => {
  expect(readRows(playOneGame(new Date(2027, 0, 9)), "RALLY")[0].scoreType).toBe("RALLY");
});

test.each([0, 23])("a game finished at %i:30 has the local date", (hour) => {
  expect(readRows(playOneGame(new Date(2027, 0, 9, hour, 30)))[0].date).toBe("2027-01-09");
});

describe.each([null, ""])("when one player's DUPR id is %j", (externalId) => {
  const driver = assignDuprIds(
    createDriverWithResults([
      "Ana Ben 11-1 Cy Ed",
      "Ana Ben 11-2 Cy Di",
      "Ed Ben 11-3 Cy Di",
      "Ana Cy 11-4 Ben Di",
    ]),
  );
  editDriverPlayer(driver, "Ed", { externalId });
  const coverage = getDuprCoverage(driver.state.pastMatches, driver.players);

  test("the file holds the other games", () => {
    expect(map(readRows(driver), "teamBGame1")).toEqual(["2", "4"]);
  });

  test("the omitted games are listed by their numbers in the history", () => {
    expect(map(coverage.omittedGames, "matchNumber")).toEqual([1, 3]);
  });

  test("the player is listed once", () => {
    expect(coverage.unidentifiedIds).toEqual(["Ed"]);
  });
});
