import { parse } from "papaparse";

import { exportCsv } from "@/engine/export/exportCsv";
import { createDriverWithResults, editDriverPlayer } from "@/test/support/results";
import { createSessionDriver } from "@/test/support/session";

const readRows = (driver) =>
  parse(exportCsv(driver.state), { header: true, skipEmptyLines: true }).data;

function readExportedName(name) {
  const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"]);
  editDriverPlayer(driver, "Ana", { name });
  return readRows(driver)[0]["Team A player 1"];
}

test("writes a header and one row a match, with local times", () => {
  const driver = createSessionDriver({
    players: ["Ana 5", "Ben 2", "Cy 4", "Di 3"],
    isPlayStarted: false,
  });
  driver.now = new Date(2027, 0, 9, 23, 55).getTime();
  driver.runCommand("startPlay");
  driver.advanceMinutes(12);
  driver.finishCourt(1, 11, 7);
  expect(exportCsv(driver.state).slice(1).split("\r\n")).toEqual([
    "Session,Match,Court,Started,Finished,Team A player 1,Team A player 2,Team B player 1,Team B player 2,Score A,Score B,Winner",
    "Thursday night,1,Court 1,2027-01-09 23:55,2027-01-10 00:07,Ana,Ben,Cy,Di,11,7,A",
    "",
  ]);
});

test("starts with the UTF-8 byte order mark that Excel needs for accents", () => {
  const bytes = Buffer.from(exportCsv(createDriverWithResults(["Zoë José 11-7 Cy Di"]).state));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("a session with no result gives only the header", () => {
  expect(exportCsv(createSessionDriver({ players: 4 }).state)).toMatch(
    /^\uFEFFSession,.*,Winner\r\n$/,
  );
});

test.each(["Zoë Ñuñez", "王芳", "Smith, Jo", 'Al "Ace" Lee', "Anne-Marie"])(
  "the name %s is unchanged",
  (name) => {
    expect(readExportedName(name)).toBe(name);
  },
);

test.each(["=1+1", "+1 Guest", "-Dash", "@ana", "=1\n+1"])("the name %j stays text", (name) => {
  expect(readExportedName(name)).toBe(`'${name}`);
});

test("session names and court labels stay text too", () => {
  const driver = createDriverWithResults(["Ana Ben 11-7 Cy Di"], { name: "=Night" });
  driver.runCommand("renameCourt", { courtId: "court-1", label: "@Gym" });
  expect(readRows(driver)[0]).toMatchObject({ Session: "'=Night", Court: "'@Gym" });
});
