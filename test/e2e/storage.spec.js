import { HOUR_MS } from "@/utils/time";
import {
  addPoint,
  confirmDialog,
  finishMatch,
  getButton,
  getCourtPlayers,
  openTab,
} from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { startSession } from "./support/roster";

async function expectMatchCount(page, matchCount) {
  await openTab(page, "History");
  await expect(page.getByRole("group", { name: /^Match \d+$/ })).toHaveCount(matchCount);
}

/** Runs in the page: makes a `localStorage` method throw while `window.isStorageBroken` is set. */
function breakStorageMethod(methodName) {
  const method = Storage.prototype[methodName];
  window.isStorageBroken = true;
  Storage.prototype[methodName] = function (key, ...rest) {
    if (window.isStorageBroken && key.startsWith("fairfour:")) throw new Error("Storage failure");
    return method.call(this, key, ...rest);
  };
}

test.beforeEach(({ page }) => startSession(page, { players: 8, courtCount: 1 }));

test("a failed read shows Retry and loses nothing", async ({ page }) => {
  await finishMatch(page);
  await page.addInitScript(breakStorageMethod, "getItem");
  await page.reload();
  await expect(page.getByText("Couldn't open your saved sessions")).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => (window.isStorageBroken = false));
  await getButton(page, "Retry").click();
  await expectMatchCount(page, 1);
});

test("a failed write is shown, and Retry saves the result", async ({ page }) => {
  await page.evaluate(breakStorageMethod, "setItem");
  await finishMatch(page);
  await expect(page.getByText("Latest changes aren't saved")).toBeVisible();

  await page.evaluate(() => (window.isStorageBroken = false));
  await getButton(page, "Retry").click();
  await expect(page.getByText("Latest changes aren't saved")).toBeHidden();
  await page.reload();
  await expectMatchCount(page, 1);
});

test("a reload after every step of a night loses nothing", async ({ page }) => {
  const endSession = async () => {
    await getButton(page, "Session menu").click();
    await page.getByRole("button", { name: /^Session Summary/ }).click();
    await getButton(page, "End session").click();
    await confirmDialog(page, "End session");
  };
  const undoLast = () => getButton(page, "Undo last").click();
  const summaryUrl = page.url().replace("courts", "summary");
  for (const runStep of [addPoint, finishMatch, finishMatch, undoLast, finishMatch, endSession]) {
    await runStep(page);
    await page.reload();
  }
  await page.goto("/");
  await expect(page.getByText(/2 matches/)).toBeVisible();
  await page.goto(summaryUrl);
  await expect(page.getByRole("group", { name: /^Ana,.*1 win, 0 losses/ })).toBeVisible();
});

test("results survive the clock moving back and forward", async ({ page }) => {
  for (const offsetHours of [-5, 30]) {
    await page.clock.setSystemTime(Date.now() + offsetHours * HOUR_MS);
    await finishMatch(page);
  }
  await expectMatchCount(page, 2);
});

test("a second tab follows the first and does not overwrite it", async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await finishMatch(page);
  await expect.poll(() => getCourtPlayers(secondTab)).toEqual(await getCourtPlayers(page));
  await finishMatch(secondTab);
  await page.reload();
  await expectMatchCount(page, 2);
});
