import {
  choosePlayerAction,
  findCourt,
  getButton,
  getCard,
  getCardLineup,
  getCourtPlayers,
  getSheet,
} from "./support/courts";
import { expect, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import {
  addPlayers,
  createPlayerNames,
  createSession,
  startSession,
  submitPlayer,
} from "./support/roster";

test("14 players on 4 courts leave one court open and two people on Up first", async ({ page }) => {
  await startOnPaidPlan(page);
  await startSession(page, { players: 14, courtCount: 4 });

  await expect(page.getByText("3 in play")).toBeVisible();
  await expect(await findCourt(page, 4)).toContainText("Needs 2 more players");
  expect(await getCardLineup(page, "Up first")).toBe(
    "Milo and Nia, with 2 more from the next court to finish",
  );
});

test("an eighth player added from the live view starts the second court", async ({ page }) => {
  await startSession(page, { players: 7 });

  await getButton(page, "+ Player").click();
  await submitPlayer(getSheet(page, "Add player"), "Zoe");

  expect(await getCourtPlayers(page, 2)).toContain("Zoe");
});

test("a lone single among locked pairs is told why they get no match", async ({ page }) => {
  await startOnPaidPlan(page);
  await createSession(page);
  await addPlayers(page, createPlayerNames(5));
  await getButton(page, "Partner locks").click();
  const sheet = getSheet(page, "Partner locks");
  for (const pair of [
    ["Ana", "Ben"],
    ["Cleo", "Dev"],
  ]) {
    for (const name of pair) await sheet.getByRole("checkbox", { name }).click();
    await getButton(sheet, "Lock partners").click();
  }
  await getButton(sheet, "Close").click();

  await getButton(page, "Done").click();

  await expect(page.getByTestId("court-list")).toContainText("Eli has no partner");
});

test("a tap on a card says why it has these four", async ({ page }) => {
  await startSession(page, { players: 12 });

  await getCard(page, "Up first").getByRole("button").click();

  await expect(getSheet(page, "Up first")).toContainText("These four are first in line");
});

test("the waiting list gives each player a position and an estimated wait", async ({ page }) => {
  await startSession(page, { players: 9, courtCount: 1 });

  await getButton(page, "5 waiting").click();

  const rows = page.getByTestId("waiting-row");
  await expect(rows.filter({ hasText: "Eli" })).toHaveText(/^1.*About 15 min$/);
  await expect(rows.filter({ hasText: "Ivan" })).toHaveText(/^5.*About 30 min$/);
  await expect(rows.filter({ hasText: "Ivan" })).toBeInViewport();
});

test("a double tap on Back in returns one player from a break", async ({ page }) => {
  await startSession(page, { players: 6, courtCount: 1 });
  await choosePlayerAction(page, "Eli", "Take a break");
  await choosePlayerAction(page, "Fay", "Take a break");

  await getButton(page, "Back in: Eli").dblclick();

  expect(await getCardLineup(page, "Up first")).toMatch(/^Eli, with 3 more/);
  await expect(page.getByRole("dialog")).toBeHidden();
});
