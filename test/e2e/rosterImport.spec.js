import { readFileSync } from "node:fs";
import { join } from "node:path";

import { getButton, getCard, getSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { addPlayers, createPlayerNames, createSession, submitPlayer } from "./support/roster";

const getFixturePath = (fileName) => join(__dirname, "../fixtures/rosters", fileName);
const CHAT_LIST = readFileSync(getFixturePath("chat.txt"), "utf8");

const getListField = (page) => page.getByRole("textbox", { name: "Sign-up list" });
const getRow = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function openImport(page, text = "") {
  await getButton(page, "Paste a list").click();
  await getListField(page).fill(text);
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a CSV file").click();
  await (await chooser).setFiles(file);
}

test("a chat list is previewed, and equal names must get an initial", async ({ page }) => {
  await createSession(page);
  await openImport(page, CHAT_LIST);
  await getButton(page, "Fix 2 names to continue").click();
  await page.getByRole("textbox", { name: "Name on line 9" }).click();
  await page.keyboard.type(" Brown");
  await expect(getRow(page, "Eli Novak")).toContainText("Line 14 · On the waitlist");
  await getRow(page, "Eli Novak").click();
  await getButton(page, "Add 8 players").click();

  await expect(page.getByText("8/20")).toBeVisible();
  await getButton(page, "Edit Eli Novak").scrollIntoViewIfNeeded();
  await expect(getButton(page, "Edit Mike Brown")).toBeVisible();
});

test("a CSV file is edited in the preview and added with its ratings", async ({ page }) => {
  await startOnPaidPlan(page);
  await createSession(page);
  await openImport(page);
  await chooseFile(page, getFixturePath("club-export.csv"));
  await getButton(page, "Edit Ben Okafor").click();
  await submitPlayer(getSheet(page, "Edit player"), { name: "Ben O", skill: 4.5 });
  await getButton(page, "Add 2 players").click();

  await expect(page).toHaveURL(/\/roster/);
  await expect(getButton(page, "Edit Ana Ruiz")).toContainText("3.5 · F · DUPR 3.612");
  await expect(getButton(page, "Edit Ben O")).toContainText("4.5 · M");
});

test("a file that cannot be read names the cause and keeps the typed list", async ({ page }) => {
  await createSession(page);
  await openImport(page, "Ana");
  for (const [buffer, message] of [
    [Buffer.from("Chloé Tran", "latin1"), "not UTF-8"],
    [Buffer.alloc(1_100_000, "a"), "over 1 MB"],
  ]) {
    await chooseFile(page, { name: "list.csv", mimeType: "text/csv", buffer });
    await expect(page.getByRole("alert")).toContainText(message);
  }
  await expect(getListField(page)).toHaveValue("Ana");
});

test("on the free plan, players past 20 stay saved and Upgrade opens", async ({ page }) => {
  await createSession(page);
  await openImport(page, createPlayerNames(22).join("\n"));
  await getButton(page, "Add 22 players").click();
  await getButton(getSheet(page, "Upgrade to Pro"), "Close").click();
  await expect(page.getByText("20/20")).toBeVisible();
  await getButton(page, "Saved players").click();
  await expect(getButton(getSheet(page, "Saved players"), "Add Vic")).toBeVisible();
});

test("a player added as not here yet is checked in from the live view", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, ["Ana", "Ben", "Cleo"]);
  await openImport(page, "Ana, Dev, Eli");
  await expect(getRow(page, "Ana")).toContainText("Already on the roster");
  await page.getByRole("switch", { name: "Add as not here yet" }).click();
  await getButton(page, "Add 2 players").click();
  await expect(page.getByText("3/20")).toBeVisible();

  await getButton(page, "Done").click();
  await getButton(page, "+ Player").click();
  await getButton(getSheet(page, "Add player"), "Add Eli").click();
  await expect(getCard(page, "Court 1")).toContainText("Eli");
});

test("leaving with a list that was not added asks first", async ({ page }) => {
  await createSession(page);
  await openImport(page, "Ana");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getListField(page)).toHaveValue("Ana");
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(page.getByText("0/20")).toBeVisible();
});

test("a copied list reaches the first serve in five taps", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/");
  await page.evaluate((text) => navigator.clipboard.writeText(text), "Ana, Ben, Cleo, Dev");
  for (const name of ["New session", "Start", "Paste a list", "Paste", "Add and start"]) {
    await getButton(page, name).click();
  }
  await expect(getCard(page, "Court 1")).toContainText("Ana");
});

for (const colorScheme of ["light", "dark"]) {
  test(`the preview is accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await createSession(page);
    await openImport(page, "Players:\nMike\nMike\nAna DUPR 3.612\nBen 9.5");
    await expect(getButton(page, "Fix 2 names to continue")).toBeVisible();
    await expectAccessible(page);
  });
}
