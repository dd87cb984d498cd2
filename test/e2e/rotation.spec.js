import chunk from "lodash/chunk";
import {
  findCourt,
  finishMatch,
  getButton,
  getCard,
  getCourtPlayers,
  getSheet,
} from "./support/courts";
import { expect, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { addPlayers, createPlayerNames, createSession, startSession } from "./support/roster";

const createMan = (name, skill) => ({ name, skill, gender: "M" });
const createWoman = (name, skill) => ({ name, skill, gender: "F" });

async function getCourtTeams(page, courtNumber) {
  return chunk(await getCourtPlayers(page, courtNumber), 2).map((team) => team.join(" and "));
}

test("check 7: in mixed mode each team has one man and one woman", async ({ page }) => {
  // The most even split would be the men against the women.
  const players = [
    createMan("Ben", 5),
    createMan("Dev", 2),
    createWoman("Ana", 4),
    createWoman("Cleo", 3),
  ];
  await startSession(page, { mode: "mixed", players });
  expect(await getCourtTeams(page, 1)).toEqual(["Ana and Dev", "Ben and Cleo"]);
});

test("check 8: a locked pair stays together for 3 rounds of round robin", async ({ page }) => {
  await startOnPaidPlan(page);
  await createSession(page, { mode: "roundRobinIndividual", courtCount: 2 });
  await addPlayers(page, createPlayerNames(8));
  await getButton(page, "Partner locks").click();
  const sheet = getSheet(page, "Partner locks");
  for (const name of ["Ana", "Fay"])
    await sheet.getByRole("checkbox", { name, exact: true }).click();
  await getButton(sheet, "Lock partners").click();
  await getButton(sheet, "Close").click();
  await getButton(page, "Done").click();

  const distinctTeams = new Set();
  for (let round = 1; round <= 3; round += 1) {
    const teams = [...(await getCourtTeams(page, 1)), ...(await getCourtTeams(page, 2))];
    expect(teams).toContain("Ana and Fay");
    for (const team of teams) distinctTeams.add(team);
    await finishMatch(page, 1);
    await finishMatch(page, 2);
  }
  // The locked pair, and three new teams in each round.
  expect(distinctTeams.size).toBe(10);
});

test("a match that cannot be mixed shows a note", async ({ page }) => {
  const players = [createMan("Ben"), createMan("Dev"), createMan("Gus"), createWoman("Ana")];
  await startSession(page, { mode: "mixed", players });
  await expect(await findCourt(page, 1)).toContainText("Not mixed");
});

test("a tap on Up first says who was passed over and why", async ({ page }) => {
  const players = [...createPlayerNames(7), { name: "Zed", skill: 5.5 }, "Hana"];
  await startSession(page, { courtCount: 1, players });
  await getCard(page, "Up first").getByRole("button").click();
  await expect(getSheet(page, "Up first")).toContainText(
    "These four go ahead of Zed this time, to make the teams more even.",
  );
});
