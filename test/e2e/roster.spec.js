import { confirmDialog, getButton, getCard, getSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { expirePaidPlan, startOnPaidPlan } from "./support/plan";
import { addPlayers, createPlayerNames, createSession, submitPlayer } from "./support/roster";

const getNameField = (scope) => scope.getByRole("textbox", { name: "Player name" });
const getSwitch = (page, name) =>
  page.getByRole("switch", { name: `${name} checked in`, exact: true });

test("check 2: the 21st player on the free plan opens Upgrade and the roster stays at 20", async ({
  page,
}) => {
  await createSession(page);
  await addPlayers(page, createPlayerNames(20));
  await expect(page.getByText("20/20")).toBeVisible();

  await submitPlayer(page, "Aaron");
  await getButton(getSheet(page, "Upgrade to Pro"), "Close").click();

  await expect(page.getByText("20/20")).toBeVisible();
  await expect(page.getByRole("heading", { name: "20 players", exact: true })).toBeVisible();
  await expect(getNameField(page)).toHaveValue("Aaron");
});

test("Enter adds a player and keeps the focus", async ({ page }) => {
  await createSession(page);
  await getNameField(page).click();
  await page.keyboard.type("Ana\nBen\nCleo\nDev\n");
  await expect(page.getByText("4/20")).toBeVisible();
  await expect(getNameField(page)).toBeFocused();
});

test("a refused name gets an inline message and stays in the field", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, ["Mike"]);
  for (const [name, message] of [
    [" ", "Enter a name"],
    ["N".repeat(31), "Use 30 characters or fewer"],
    ["mike", "Another player is called “Mike”. Add an initial."],
  ]) {
    await submitPlayer(page, name);
    await expect(page.getByRole("alert")).toHaveText(message);
    await expect(getNameField(page)).toHaveValue(name);
  }
  await expect(page.getByText("1/20")).toBeVisible();
});

test("a checked-out player is not sent to a court", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, createPlayerNames(5));
  await getSwitch(page, "Ana").click();
  await expect(page.getByText("4/20")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(getCard(page, "Court 1")).toContainText("Eli");
  await expect(getCard(page, "Court 1")).not.toContainText("Ana");
});

test("Done adds a name that was typed but not yet added", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, createPlayerNames(3));
  await getNameField(page).fill("Dev");
  await getButton(page, "Done").click();
  await expect(getCard(page, "Court 1")).toContainText("Dev");
});

test.describe("closing a sheet with unsaved changes", () => {
  const getEditSheet = (page) => getSheet(page, "Edit player");

  test.beforeEach(async ({ page }) => {
    await createSession(page);
    await addPlayers(page, ["Ana"]);
    await getButton(page, "Edit Ana").click();
    await getNameField(getEditSheet(page)).fill("Ana Ruiz");
    await getButton(getEditSheet(page), "Close").click();
  });

  test("Keep editing returns to the typed text", async ({ page }) => {
    await confirmDialog(page, "Keep editing");
    await expect(getNameField(getEditSheet(page))).toHaveValue("Ana Ruiz");
  });

  test("Discard closes the sheet without saving", async ({ page }) => {
    await confirmDialog(page, "Discard");
    await expect(getEditSheet(page)).toBeHidden();
    await expect(getButton(page, "Edit Ana")).toBeVisible();
  });
});

test("a player can be edited and deleted", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, ["Ana", "Ben"]);
  const sheet = getSheet(page, "Edit player");
  await getButton(page, "Edit Ana").click();
  await submitPlayer(sheet, { name: "Ana Ruiz", skill: 4.5, gender: "F" });
  await expect(getButton(page, "Edit Ana Ruiz")).toContainText("4.5 · F");

  await getButton(page, "Edit Ben").click();
  await getButton(sheet, "Delete player").click();
  await getButton(page.getByRole("alertdialog"), "Delete").click();
  await expect(page.getByText("1/20")).toBeVisible();
  await expect(getSwitch(page, "Ben")).toBeHidden();
});

test("a rating accepts a decimal comma and refuses a value off the scale", async ({ page }) => {
  await startOnPaidPlan(page);
  await createSession(page);
  await submitPlayer(page, { name: "Ana", externalRating: "9" });
  await expect(page.getByRole("alert")).toHaveText("Enter a rating from 2.000 to 8.000");
  await addPlayers(page, [{ name: "Ana", externalRating: "3,612", externalId: "0X7K2P" }]);
  await expect(getButton(page, "Edit Ana")).toContainText("DUPR 3.612");
});

test("saved players are re-added from a search and from the name field", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, [{ name: "Chloé Tran", skill: 4 }, "Ben", "Dev"]);
  await getButton(page, "Back").click();
  await createSession(page);

  await getButton(page, "Saved players").click();
  const sheet = getSheet(page, "Saved players");
  await sheet.getByRole("textbox", { name: "Search saved players" }).fill("chloe");
  await expect(getButton(sheet, "Add Ben")).toBeHidden();
  await getButton(sheet, "Add Chloé Tran").click();
  await getButton(sheet, "Close").click();
  await getNameField(page).fill("b");
  await getButton(page, "Add Ben").click();

  await expect(getButton(page, "Edit Chloé Tran")).toContainText("4.0");
  await expect(page.getByText("2/20")).toBeVisible();
});

test.describe("partner locks", () => {
  async function lockPartners(sheet, names) {
    for (const name of names) await sheet.getByRole("checkbox", { name }).click();
    await getButton(sheet, "Lock partners").click();
  }

  test.beforeEach(async ({ page }) => {
    await startOnPaidPlan(page);
    await createSession(page);
    await addPlayers(page, createPlayerNames(3));
    await getButton(page, "Partner locks").click();
    await lockPartners(getSheet(page, "Partner locks"), ["Ana", "Ben"]);
  });

  test("a second partner is refused with the reason", async ({ page }) => {
    await lockPartners(getSheet(page, "Partner locks"), ["Ana", "Cleo"]);
    await expect(page.getByRole("alert")).toContainText("Ana is already locked with Ben");
    await expectAccessible(page);
  });

  test("a lock can be cleared after the plan expires", async ({ page }) => {
    await getButton(getSheet(page, "Partner locks"), "Close").click();
    await expirePaidPlan(page);
    await expect(getButton(page, "Edit Ana")).toContainText("With Ben");
    await getButton(page, "Partner locks").click();
    await page.getByRole("button", { name: /^Unlock/ }).click();
    await getButton(getSheet(page, "Partner locks"), "Close").click();
    await expect(getButton(page, "Edit Ana")).not.toContainText("With Ben");
  });
});

test("paid roster options open Upgrade on the free plan", async ({ page }) => {
  await createSession(page);
  for (const name of ["Add an external rating", "Partner locks"]) {
    await expect(getButton(page, name)).toContainText("Pro");
    await getButton(page, name).click();
    await getButton(getSheet(page, "Upgrade to Pro"), "Close").click();
  }
});

for (const colorScheme of ["light", "dark"]) {
  test(`the roster and its sheets are accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await createSession(page, { mode: "mixed" });
    await addPlayers(page, ["Ana", "Ben"]);
    await getSwitch(page, "Ana").click();
    await expectAccessible(page);
    await getButton(page, "Saved players").click();
    await expectAccessible(page);
    await getButton(getSheet(page, "Saved players"), "Edit Ana").click();
    await expectAccessible(page);
  });
}
