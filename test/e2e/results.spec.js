import {
  confirmDialog,
  finishMatch,
  getButton,
  getCard,
  getCourtPlayers,
  getSheet,
  openTab,
  submitScore,
} from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { getHistoryCards, getLeaderboardRow, seedDevice } from "./support/results";
import { startSession } from "./support/roster";

/** The list recycles its cells, so their order in the document is not their order on screen. */
function getLabelsFromTop(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.ariaLabel),
  );
}

/** Opens `screen` of a free session in which team A won 11–1, 11–2 and 11–3. */
async function openThreeResults(page, screen) {
  const sessionId = await seedDevice(page, "free", (device) => {
    const id = device.startSession({ players: 5 });
    for (const scoreB of [1, 2, 3]) device.finishMatch(id, { scoreA: 11, scoreB });
    return id;
  });
  await page.goto(`/sessions/${sessionId}/${screen}`);
}

test("the leaderboard and the history start empty", async ({ page }) => {
  await startSession(page);
  await openTab(page, "Leaderboard");
  await expect(page.getByText("No finished matches")).toBeVisible();
  await openTab(page, "History");
  await expect(page.getByText("Each result is listed here")).toBeVisible();
});

test("when team B wins 11–7, tabs that were already open give B the win", async ({ page }) => {
  await startSession(page);
  for (const tab of ["Leaderboard", "History", "Courts"]) await openTab(page, tab);
  const [a1, a2, b1, b2] = await getCourtPlayers(page);
  await finishMatch(page, 1, 7, 11);

  await openTab(page, "Leaderboard");
  await expect(getLeaderboardRow(page, b1)).toHaveAccessibleName(
    /1 win, 0 losses, streak W1, 100%/,
  );
  await expect(getLeaderboardRow(page, a1)).toHaveAccessibleName(/0 wins, 1 loss, streak L1, 0%/);
  await expect(getCard(page, `Leader 1: ${b2}`)).toBeVisible();
  await openTab(page, "History");
  await expect(getButton(page, `${b1} and ${b2} beat ${a1} and ${a2} 11–7`)).toHaveText(
    new RegExp(`${a2}7VS.*${b2}11$`),
  );
});

test("a player who is deleted while on court keeps their name in the results", async ({ page }) => {
  await startSession(page);
  await finishMatch(page);
  await openTab(page, "Roster");
  await getButton(page, "Edit Ana").click();
  await getButton(page, "Delete player").click();
  await confirmDialog(page, "Delete");
  await openTab(page, "Courts");
  await finishMatch(page);

  await openTab(page, "Leaderboard");
  await expect(getLeaderboardRow(page, "Ana")).toBeVisible();
  await openTab(page, "History");
  await expect(getHistoryCards(page).filter({ hasText: "Ana" })).toHaveCount(2);
});

test("a column heading sorts the leaderboard, and a second tap reverses it", async ({ page }) => {
  await openThreeResults(page, "leaderboard");
  const rows = page.getByRole("group", { name: /, rank \d/ });
  const getNames = async () => (await getLabelsFromTop(rows)).map((label) => label.split(",")[0]);

  await getButton(page, "Sort by player").click();
  await expect.poll(getNames).toEqual(["p01", "p02", "p03", "p04", "p05"]);
  await getButton(page, "Sort by player, ascending").click();
  await expect.poll(getNames).toEqual(["p05", "p04", "p03", "p02", "p01"]);
});

test.describe("match history", () => {
  test.beforeEach(({ page }) => openThreeResults(page, "history"));

  test("lists the latest match first", async ({ page }) => {
    await expect
      .poll(() => getLabelsFromTop(getHistoryCards(page)))
      .toEqual(["Match 3", "Match 2", "Match 1"]);
  });

  test("offers Undo on the latest match only", async ({ page }) => {
    await expect(getButton(getCard(page, "Match 3"), "Undo")).toBeVisible();
    await expect(getButton(page, "Undo")).toHaveCount(1);
  });

  test("a double tap on Undo takes back one match", async ({ page }) => {
    await getButton(page, "Undo").dblclick();
    await expect(getButton(getCard(page, "Match 2"), "Undo")).toBeEnabled();
    await expect(getHistoryCards(page)).toHaveCount(2);
  });

  test("Correct score changes an earlier match", async ({ page }) => {
    await getCard(page, "Match 1").click();
    await getButton(page, "Correct score").click();
    await submitScore(getSheet(page, "Correct score"), 9, 11);
    await expect(getCard(page, "Match 1")).toHaveText(/9VS.*11$/);
  });

  test("Correct score refuses 11–10", async ({ page }) => {
    await getCard(page, "Match 1").click();
    await getButton(page, "Correct score").click();
    await submitScore(getSheet(page, "Correct score"), 11, 10);
    await expect(getSheet(page, "Correct score")).toContainText("Win by 2");
  });

  test("Strike out keeps the match in view and stops counting it", async ({ page }) => {
    await getCard(page, "Match 2").click();
    await getButton(page, "Strike out").click();
    await confirmDialog(page, "Strike out");
    await expect(getCard(page, "Struck out")).toHaveText(/11VS.*2$/);

    await openTab(page, "Leaderboard");
    await getButton(page, "Summary").click();
    await expect(getCard(page, "Overview")).toContainText("2Matches");
  });
});

for (const colorScheme of ["light", "dark"]) {
  test(`the leaderboard and the history pass axe in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openThreeResults(page, "leaderboard");
    await expect(getLeaderboardRow(page, "p01")).toBeVisible();
    await expectAccessible(page);
    await openTab(page, "History");
    await expect(getHistoryCards(page)).toHaveCount(3);
    await expectAccessible(page);
    await getCard(page, "Match 3").click();
    await expect(getButton(page, "Strike out")).toBeInViewport();
    await expectAccessible(page);
  });
}
