import chunk from "lodash/chunk";

import { DEFAULT_SETTINGS } from "@/dev/sessionFixtures";
import { startSession } from "@/slices/sessionThunks";

import { confirmDialog, getButton, getCard, getSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { endSessionFromHome, getSessionCard, openSummary, seedDevice } from "./support/results";

/** Opens Home with two active sessions, in each of which p01–p04 have one result. */
async function openTwoSessions(page, plan) {
  await seedDevice(page, plan, (device) => {
    const mondayId = device.startSession({ name: "Monday", players: 4 });
    const playerIds = Object.keys(device.getSession(mondayId).sessionPlayers);
    const settings = { ...DEFAULT_SETTINGS, name: "Friday" };
    const fridayId = device.dispatch(startSession({ settings, courtCount: 1 }));
    device.runCommand(fridayId, "setAttendance", { playerIds, status: "checkedIn" });
    device.runCommand(fridayId, "startPlay");
    for (const sessionId of [mondayId, fridayId]) device.finishMatch(sessionId);
  });
  await page.goto("/");
}

async function openFridaySummary(page) {
  await getSessionCard(page, "Friday").click();
  await openSummary(page);
}

async function openEndDialog(page) {
  await openFridaySummary(page);
  await getButton(page, "End session").click();
  return page.getByRole("alertdialog", { name: "End this session?" });
}

test("the fairness panel shows each player's games, longest wait and partners", async ({
  page,
}) => {
  await openTwoSessions(page, "free");
  await openFridaySummary(page);
  await page.getByRole("radio", { name: "Fairness" }).click();
  const name = /^p0\d: Games 1, Longest wait 0 min, Different partners 1$/;
  await expect(page.getByRole("group", { name })).toHaveCount(4);
});

test("the summary of an ended session opens its bracket", async ({ page }) => {
  const sessionId = await seedDevice(page, "pro", (device) => {
    const id = device.startSession({ players: 4 });
    const teams = chunk(Object.keys(device.getSession(id).sessionPlayers), 2);
    device.runCommand(id, "startBracket", { format: "singleElimination", teams });
    device.finishMatch(id);
    return id;
  });
  await page.goto(`/sessions/${sessionId}/summary`);
  await getButton(page, "End session").click();
  await confirmDialog(page, "End session");
  await getButton(page, "Bracket").click();
  await expect(page.getByText(/Champions/i)).toBeVisible();
});

test.describe("End session", () => {
  test("warns of a match in play, and Cancel keeps the session going", async ({ page }) => {
    await openTwoSessions(page, "free");
    await expect(await openEndDialog(page)).toContainText("1 match is still in play");
    await confirmDialog(page, "Cancel");
    await getButton(page, "Back").click();
    await expect(getButton(getCard(page, "Court 1"), "Finish match")).toBeVisible();
  });

  test("keeps the results in view, without Undo", async ({ page }) => {
    await openTwoSessions(page, "free");
    await openEndDialog(page);
    await confirmDialog(page, "End session");
    await expect(getCard(page, "Overview")).toContainText("Ended");
    await page.getByRole("radio", { name: "History" }).click();
    await expect(getCard(page, "Match 1")).toBeVisible();
    await expect(getButton(page, "Undo")).toBeHidden();
  });

  test("on the free plan, names the older session and then deletes it", async ({ page }) => {
    await openTwoSessions(page, "free");
    await endSessionFromHome(page, "Monday");
    await expect(await openEndDialog(page)).toContainText("this deletes “Monday”");
    await confirmDialog(page, "End session");
    await getButton(page, "Back").click();
    await expect(getButton(page, "Full session history")).not.toContainText("older session");
    await expect(getSessionCard(page, "Monday")).toBeHidden();
  });

  test("on the paid plan, deletes nothing", async ({ page }) => {
    await openTwoSessions(page, "pro");
    await endSessionFromHome(page, "Monday");
    await expect(await openEndDialog(page)).not.toContainText("Monday");
    await confirmDialog(page, "End session");
    await getButton(page, "Back").click();
    await expect(getSessionCard(page, "Monday")).toBeVisible();
  });
});

test.describe("player records", () => {
  const getRecords = (page) => page.getByRole("button", { name: /^p0\d, 2 sessions/ });

  test.beforeEach(async ({ page }) => {
    await openTwoSessions(page, "pro");
    await endSessionFromHome(page, "Monday");
    await getButton(page, "Player records").click();
  });

  test("cover past and active sessions", async ({ page }) => {
    await expect(getRecords(page)).toHaveCount(4);
  });

  test("can be searched", async ({ page }) => {
    await page.getByRole("textbox", { name: "Search players" }).fill("P03");
    await expect(getRecords(page)).toHaveText([/p03/]);
  });

  test("follow a match that is struck out of a past session", async ({ page }) => {
    await page.getByRole("button", { name: /^p01,/ }).click();
    await getSessionCard(getSheet(page, "p01"), "Monday").click();
    await page.getByRole("radio", { name: "History" }).click();
    await getCard(page, "Match 1").click();
    await getButton(page, "Strike out").click();
    await confirmDialog(page, "Strike out");
    await getButton(page, "Back").click();
    await expect(getSheet(page, "p01")).toContainText("1 session");
  });

  test("report a past session that cannot be read", async ({ page }) => {
    await expect(getRecords(page)).toHaveCount(4);
    await page.addInitScript(() => {
      IDBObjectStore.prototype.get = () => {
        throw new Error("Simulated read failure");
      };
    });
    await page.reload();
    await expect(page.getByText("leave out 1 session")).toBeVisible();
    await expect(getButton(page, "Retry")).toBeVisible();
  });

  for (const colorScheme of ["light", "dark"]) {
    test(`pass axe in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await expect(getRecords(page)).toHaveCount(4);
      await expectAccessible(page);
    });
  }
});
