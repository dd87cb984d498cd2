import { getButton, getCard, getSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { expirePaidPlan, startOnPaidPlan } from "./support/plan";
import { getSessionCard } from "./support/results";
import { startSession } from "./support/roster";

const getRadio = (scope, name) => scope.getByRole("radio", { name, exact: true });

async function chooseMenuItem(page, name) {
  await getButton(page, "Session menu").click();
  await getButton(page, name).click();
}

async function playSession(page, options) {
  await startSession(page, options);
  await chooseMenuItem(page, "Session Summary");
  await getButton(page, "End session").click();
  await getButton(page.getByRole("alertdialog"), "End session").click();
  await getButton(page, "Back").click();
  await expect(getSessionCard(page, options.name)).toBeVisible();
}

test("an active session opens its live view and a past one its summary", async ({ page }) => {
  await playSession(page, { name: "Ladder" });
  await startSession(page, { name: "Social" });
  await getButton(page, "Back").click();

  await getSessionCard(page, "Social").click();
  await expect(getCard(page, "Court 1")).toContainText("Ana");
  await getButton(page, "Back").click();
  await getSessionCard(page, "Ladder").click();
  await expect(page).toHaveURL(/\/summary/);
});

test("past sessions are searchable on the paid plan, and only the last shows after expiry", async ({
  page,
}) => {
  await startOnPaidPlan(page);
  await playSession(page, { name: "Ladder" });
  await playSession(page, { name: "Social" });
  await page.getByRole("textbox", { name: "Search sessions" }).fill("lad");
  await expect(getSessionCard(page, "Social")).toBeHidden();
  await expect(getSessionCard(page, "Ladder")).toBeVisible();

  await expirePaidPlan(page);
  await expect(getButton(page, "Full session history")).toContainText("1 older session");
  await expect(getSessionCard(page, "Ladder")).toBeHidden();
});

test("“Same as last time” brings back the settings and the players", async ({ page }) => {
  await playSession(page, { name: "Ladder", mode: "fcfo", targetScore: 15, players: 5 });
  await getButton(page, "Same as last time").click();
  await expect(page.getByText("5/20")).toBeVisible();
  await getButton(page, "Done").click();
  await chooseMenuItem(page, "Session settings");
  await expect(getRadio(page, "First come first off")).toBeChecked();
  await expect(getRadio(page, "15")).toBeChecked();
});

test("the mode can be changed mid-session", async ({ page }) => {
  await startSession(page);
  await chooseMenuItem(page, "Session settings");
  await getRadio(page, "Skill-separated").click();
  await getButton(getSheet(page, "Session settings"), "Save").click();
  await chooseMenuItem(page, "Session settings");
  await expect(getRadio(page, "Skill-separated")).toBeChecked();
});

test("paid session options open Upgrade on the free plan", async ({ page }) => {
  await page.goto("/new");
  for (const control of [getRadio(page, "3 to 30 courts"), getButton(page, "Match length")]) {
    await expect(control).toContainText("Pro");
    await control.click();
    await getButton(getSheet(page, "Upgrade to Pro"), "Close").click();
  }
  await expect(getRadio(page, "2 courts")).toBeChecked();
});

test("a session needs a name", async ({ page }) => {
  await page.goto("/new");
  await page.getByRole("textbox", { name: "Session name" }).clear();
  await getButton(page, "Start").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a name");
});

test("double taps on “New session” and “Start” create one session and stop at the roster", async ({
  page,
}) => {
  await page.goto("/");
  await getButton(page, "New session").dblclick();
  await getButton(page, "Start").dblclick();
  await page.getByRole("textbox", { name: "Player name" }).click();
  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /in progress/ })).toHaveCount(1);
});

for (const colorScheme of ["light", "dark"]) {
  test(`Home and New Session are accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto("/new");
    await expect(getButton(page, "Start")).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Back").click();
    await expect(page.getByText("No sessions yet – start one")).toBeVisible();
    await expectAccessible(page);
    await playSession(page, { name: "Ladder" });
    await getButton(page, "Same as last time").click();
    await getButton(page, "Back").click();
    await expectAccessible(page);
  });
}
