import { getButton, getUpgradeSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { createSession } from "./support/roster";

for (const colorScheme of ["light", "dark"]) {
  test(`Settings and what it opens pass axe in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.goto("/settings");
    await expect(page.getByText("Free plan")).toBeVisible();
    await expectAccessible(page);

    for (const [openLabel, closeLabel] of [
      ["Upgrade", "Close"],
      ["Delete all data on this device", "Cancel"],
      ["Help", "Back"],
      ["Sign in", "Back"],
    ]) {
      await getButton(page, openLabel).click();
      await getButton(page, closeLabel).click({ trial: true });
      await expectAccessible(page);
      await getButton(page, closeLabel).click();
    }
  });
}

test("preferences survive a reload", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Sound" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  await page.reload();

  await expect(page.getByRole("switch", { name: "Sound" })).not.toBeChecked();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("Back leads Home from a screen that was opened by its URL", async ({ page }) => {
  await page.goto("/help");
  await getButton(page, "Back").click();

  await expect(getButton(page, "New session")).toBeVisible();
});

test("deleting all data removes the sessions and keeps the subscription", async ({ page }) => {
  await startOnPaidPlan(page);
  await createSession(page, { name: "Friday social" });
  await page.goto("/settings");
  await getButton(page, "Delete all data on this device").click();
  await getButton(page, "Delete all data").click();
  await expect(page.getByText("All data deleted")).toBeVisible();

  await expect(page.getByText("Pro plan")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("No sessions yet")).toBeVisible();
});

test.describe("Upgrade", () => {
  test.beforeEach(({ page }) => page.goto("/settings"));

  test("sells the chosen offer without an account", async ({ page }) => {
    await getButton(page, "Upgrade").click();
    await page.getByRole("radio", { name: /^Monthly/ }).click();
    await expect(getUpgradeSheet(page)).toContainText("Renews at $4.99 a month");
    await getButton(page, "Subscribe").click();

    await expect(getUpgradeSheet(page)).toBeHidden();
    await expect(page.getByText("Pro plan")).toBeVisible();
  });

  for (const [outcome, message] of [
    ["Cancelled", "Purchase cancelled"],
    ["Failed", "The store couldn't finish that"],
  ]) {
    test(`reports a ${outcome.toLowerCase()} purchase and stays on the free plan`, async ({
      page,
    }) => {
      await page.getByRole("radio", { name: outcome }).click();
      await getButton(page, "Upgrade").click();
      await getButton(page, "Subscribe").click();

      await expect(page.getByText(message)).toBeVisible();
      await expect(page.getByText("Free plan")).toBeVisible();
    });
  }

  test("stays open after a double tap on the button that opens it", async ({ page }) => {
    await page.setViewportSize({ width: 800, height: 1200 });
    await getButton(page, "Upgrade").dblclick({ delay: 40 });

    await expect(getButton(page, "Subscribe")).toBeInViewport();
  });

  test("closes on Escape and returns the focus", async ({ page }) => {
    await getButton(page, "Upgrade").click();
    await expect(getUpgradeSheet(page)).toBeFocused();
    await page.keyboard.press("Escape");

    await expect(getButton(page, "Upgrade")).toBeFocused();
  });

  test("scrolls to its last button on a short screen", async ({ page }) => {
    await page.setViewportSize({ width: 740, height: 360 });
    await getButton(page, "Upgrade").click();
    await getButton(page, "Restore purchase").click();

    await expect(page.getByText("No active subscription found")).toBeVisible();
    await expect(getButton(page, "Close")).toBeInViewport();
  });
});
