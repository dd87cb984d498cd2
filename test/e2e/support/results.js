import { readFile } from "node:fs/promises";
import escapeRegExp from "lodash/escapeRegExp";
import { createTestDevice } from "@/test/support/store";
import { confirmDialog, getButton } from "./courts";
import { startOnPaidPlan } from "./plan";

export const getHistoryCards = (page) => page.getByRole("group", { name: /^Match \d+$/ });

export const getSessionCard = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^${escapeRegExp(name)},`) });

/** The row's accessible name reads "Ana, rank 1, 1 win, 0 losses, streak W1, 100%, …". */
export function getLeaderboardRow(page, playerName) {
  const name = new RegExp(`^${escapeRegExp(playerName)}, (rank \\d+|unranked),`);
  return page.getByRole("group", { name });
}

/**
 * Runs `prepareDevice` on the app's store and gives the browser what it stored. Call it before the
 * page loads the app. Resolves to the return value of `prepareDevice`.
 */
export async function seedDevice(page, plan, prepareDevice) {
  const device = await createTestDevice({ plan });
  const result = prepareDevice(device);
  await device.flushStorage();
  await page.addInitScript(
    (rows) => {
      if (location.protocol !== "http:" || sessionStorage.getItem("isSeeded")) return;
      sessionStorage.setItem("isSeeded", "true");
      for (const [key, value] of rows) localStorage.setItem(key, value);
    },
    [...device.disk.rows],
  );
  if (plan === "pro") await startOnPaidPlan(page);
  return result;
}

/** Presses the button and resolves to the name and bytes of the file that it downloads. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function downloadJson(page) {
  return JSON.parse((await downloadFile(page, "Export JSON")).bytes);
}

/** Goes from Home through an active session's summary, and back to Home. */
export async function endSessionFromHome(page, sessionName) {
  await getButton(page, `${sessionName}, in progress`).click();
  await openSummary(page);
  await getButton(page, "End session").click();
  await confirmDialog(page, "End session");
  await getButton(page, "Back").click();
}

/** Goes from the live view to the session's summary. */
export async function openSummary(page) {
  await getButton(page, "Session menu").click();
  await getButton(page, "Session Summary").click();
}
