import { addPoint, confirmDialog, finishMatch, getButton, getCard } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { startSession } from "./support/roster";

async function openBracketTools(page) {
  await getButton(page, "Session menu").click();
  await page.getByRole("button", { name: /^Bracket Tools/ }).click();
}

async function openBracketSetup(page, playerCount) {
  await startOnPaidPlan(page);
  await startSession(page, { players: playerCount, courtCount: 1 });
  await openBracketTools(page);
}

async function playMatches(page, matchCount) {
  await getButton(page, "Go to courts").click();
  for (let count = 0; count < matchCount; count += 1) await finishMatch(page);
  await openBracketTools(page);
}

test("a 6-team elimination is played to its champion", async ({ page }) => {
  await openBracketSetup(page, 12);
  await expect(page.getByText("Preview: 6 teams, 5 matches")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Start bracket").click();
  await playMatches(page, 5);
  await expect(page.getByRole("status", { name: "Champions: Ana and Lena" })).toBeVisible();
  await expectAccessible(page);
});

test("a round robin fills its table as matches finish", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await openBracketSetup(page, 8);
  await page.getByRole("radio", { name: "Round robin", exact: true }).click();
  await getButton(page, "Start bracket").click();
  await playMatches(page, 2);
  const table = page.getByRole("region", { name: "Round robin table" });
  await expect(table).toContainText("2 of 6 played");
  await expect(table.getByRole("group", { name: "Ana and Hana" })).toContainText("1-0+4");
  await expectAccessible(page);
});

test("the odd player is named in the preview", async ({ page }) => {
  await openBracketSetup(page, 5);
  await expect(page.getByText(/^Eli checked in last and has no partner/)).toBeVisible();
});

test("bracket matches that wait for a game in play lead the queue", async ({ page }) => {
  await startOnPaidPlan(page);
  await startSession(page, { players: 8, courtCount: 1 });
  await addPoint(page);
  await openBracketTools(page);
  await getButton(page, "Start bracket").click();
  await getButton(page, "Go to courts").click();
  await expect(getCard(page, "Delayed")).toHaveCount(2);
  await expect(getCard(page, "Up first")).toBeHidden();
});

test("a withdrawal is a walkover", async ({ page }) => {
  await openBracketSetup(page, 4);
  await getButton(page, "Start bracket").click();
  await getButton(page, "Withdraw Ana and Dev").click();
  await confirmDialog(page, "Withdraw");
  await expect(getCard(page, "Final")).toContainText("Walkover");
  await expect(page.getByRole("status", { name: "Champions: Ben and Cleo" })).toBeVisible();
});
