import {
  addPoint,
  finishMatch,
  formatLineup,
  getButton,
  getCard,
  getCardLineup,
  getCourtPlayers,
  getSheet,
  openFinishSheet,
  openTab,
  submitScore,
} from "./support/courts";
import { expect, getSpeech, test } from "./support/fixtures";
import { getHistoryCards, getLeaderboardRow } from "./support/results";
import { startSession } from "./support/roster";

async function getBoard(page) {
  return [
    await getCourtPlayers(page, 1),
    await getCourtPlayers(page, 2),
    await getCardLineup(page, "Up first"),
  ];
}

test("check 3: 11–10 in a game to 11 is rejected with Win by 2", async ({ page }) => {
  await startSession(page);
  const sheet = await openFinishSheet(page);

  await submitScore(sheet, 11, 10);

  await expect(sheet.getByRole("alert")).toContainText("Win by 2");
});

test("check 4: a finish starts and announces Up first, and the winners lead at 1–0", async ({
  page,
}) => {
  await startSession(page, { players: 12 });
  const winners = (await getCourtPlayers(page)).slice(0, 2);
  const upFirst = await getCardLineup(page, "Up first");

  await finishMatch(page, 1, 11, 7);

  expect(formatLineup(await getCourtPlayers(page))).toBe(upFirst);
  await expect.poll(() => getSpeech(page)).toContain(`Court 1: ${upFirst}`);
  await openTab(page, "Leaderboard");
  for (const name of winners) {
    await expect(getLeaderboardRow(page, name)).toHaveAccessibleName(/1 win, 0 losses.*100%/);
  }
});

test("check 5: Undo returns the match to its court and restores wins and losses", async ({
  page,
}) => {
  await startSession(page, { players: 12 });
  const earlierWinner = (await getCourtPlayers(page, 2))[0];
  const players = await getCourtPlayers(page, 1);
  await finishMatch(page, 2);
  await finishMatch(page, 1);

  await getButton(page, "Undo last").click();

  expect(await getCourtPlayers(page, 1)).toEqual(players);
  await openTab(page, "Leaderboard");
  await expect(getLeaderboardRow(page, earlierWinner)).toHaveAccessibleName(/1 win, 0 losses/);
  for (const name of players) {
    await expect(getLeaderboardRow(page, name)).toHaveAccessibleName(/0 wins, 0 losses/);
  }
});

test("an invalid score gets its reason inline and stays in the fields", async ({ page }) => {
  await startSession(page);
  const sheet = await openFinishSheet(page);

  for (const [scoreA, scoreB, expectedMessage] of [
    ["11", "11", "can't end in a tie"],
    ["100", "7", "can't be more than 99"],
    ["9", "5", "needs at least 11"],
    ["1x", "5", "whole numbers"],
    ["", "11", "whole numbers"],
  ]) {
    await submitScore(sheet, scoreA, scoreB);
    await expect(sheet.getByRole("alert")).toContainText(expectedMessage);
    await expect(sheet.getByRole("textbox").first()).toHaveValue(scoreA);
  }
});

test("17–7 in a game to 11 asks to check the score and can be saved", async ({ page }) => {
  await startSession(page);
  const sheet = await openFinishSheet(page);
  await getButton(sheet, "7").last().click();
  await sheet.getByRole("textbox").first().fill("17");
  await expect(sheet).toContainText("check the score");

  await getButton(sheet, "Save").click();

  await expect(page.getByText("won 17–7")).toBeVisible();
});

test("the sheet opens with the live score and its steppers change it", async ({ page }) => {
  await startSession(page);
  await addPoint(page, 1, "B");
  const sheet = await openFinishSheet(page);

  await sheet
    .getByRole("button", { name: /^Increase/ })
    .last()
    .click();

  await expect(sheet.getByRole("textbox").last()).toHaveValue("2");
});

test("a double tap on Save records one result and leaves the next match alone", async ({
  page,
}) => {
  await startSession(page, { players: 12 });
  const upFirst = await getCardLineup(page, "Up first");
  const sheet = await openFinishSheet(page);
  await getButton(sheet, "7").last().click();

  await getButton(sheet, "Save").dblclick();

  expect(formatLineup(await getCourtPlayers(page))).toBe(upFirst);
  await expect(getCard(page, "Court 1").getByTestId("live-score")).toHaveText(["0", "0"]);
  await openTab(page, "History");
  await expect(getHistoryCards(page)).toHaveCount(1);
});

test("a double tap on Undo last undoes one match", async ({ page }) => {
  await startSession(page, { players: 8 });
  await finishMatch(page, 1);
  await finishMatch(page, 2);

  await getButton(page, "Undo last").dblclick();

  await openTab(page, "History");
  await expect(getHistoryCards(page)).toHaveCount(1);
});

test("a result given to the wrong side, undone and entered again counts once, for team B", async ({
  page,
}) => {
  await startSession(page);
  const [playerA, , playerB] = await getCourtPlayers(page);
  await finishMatch(page, 1, 11, 7);
  await getButton(page, "Undo last").click();

  const sheet = await openFinishSheet(page);
  await getButton(sheet, "7").first().click();
  await getButton(sheet, "Save").click();

  await openTab(page, "Leaderboard");
  await expect(getLeaderboardRow(page, playerB)).toHaveAccessibleName(/1 win, 0 losses.*\+4/);
  await expect(getLeaderboardRow(page, playerA)).toHaveAccessibleName(/0 wins, 1 loss/);
});

test("with 9 players on 2 courts, Undo restores the courts and the queue", async ({ page }) => {
  await startSession(page, { players: 9 });
  const expectedBoard = await getBoard(page);
  await finishMatch(page);
  expect(await getCourtPlayers(page)).toContain("Ivan");

  await getButton(page, "Undo last").click();

  expect(await getBoard(page)).toEqual(expectedBoard);
});

test("an undone match whose court is busy can be scored from its card", async ({ page }) => {
  await startSession(page, { players: 6, courtCount: 1 });
  await finishMatch(page);
  await addPoint(page);
  await getButton(page, "Undo last").click();

  await getCard(page, "Delayed").getByRole("button").click();
  await getButton(getSheet(page, "Delayed"), "Enter score").click();
  await submitScore(getSheet(page, "Finish match"), 11, 9);

  await expect(page.getByText("won 11–9")).toBeVisible();
  await expect(getCard(page, "Delayed")).toBeHidden();
  await expect(getCard(page, "Court 1").getByTestId("live-score")).toHaveText(["1", "0"]);
});
