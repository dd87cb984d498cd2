import { expect } from "@playwright/test";

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const getSheet = (page, name) => page.getByRole("dialog", { name, exact: true });

/** A sheet mounts off screen. A press that begins before it slides in can end on another row. */
async function waitForSheet(page, name) {
  const sheet = getSheet(page, name);
  await expect(getButton(sheet, "Close")).toBeInViewport();
  return sheet;
}

export async function pressSheetButton(page, sheetName, buttonName) {
  await getButton(await waitForSheet(page, sheetName), buttonName).click();
}

export const getUpgradeSheet = (page) => getSheet(page, "Upgrade to Pro");

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** `title` is a court's label, "Up first" or "Up next". */
export const getCard = (page, title) => page.getByRole("group", { name: title, exact: true });

/** The court list is virtualized, so a row far from the viewport exists only after scrolling. */
export async function scrollToRow(page, locator) {
  const list = page.getByTestId("court-list");
  await expect(list).toBeVisible();
  await expect(async () => {
    if ((await locator.count()) > 0) return;
    await list.evaluate((element) => {
      const isAtEnd = element.scrollTop + element.clientHeight >= element.scrollHeight - 1;
      element.scrollTop = isAtEnd ? 0 : element.scrollTop + element.clientHeight;
    });
    await expect(locator).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return locator;
}

export const findCourt = (page, courtNumber = 1) =>
  scrollToRow(page, getCard(page, `Court ${courtNumber}`));

/** The four names on a court: team A, then team B. */
export async function getCourtPlayers(page, courtNumber = 1) {
  const seats = (await findCourt(page, courtNumber)).getByTestId("player-seat");
  await expect(seats).toHaveCount(4);
  return seats.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

/** Formats four names as cards and announcements do: "Ana and Ben versus Cleo and Dev". */
export const formatLineup = ([a, b, c, d]) => `${a} and ${b} versus ${c} and ${d}`;

/** The lineup of a card in the phone's dock, in the form of `formatLineup`. */
export async function getCardLineup(page, title) {
  const label = await getCard(page, title).getByRole("button").getAttribute("aria-label");
  return label.replace(`${title} details: `, "");
}

export async function addPoint(page, courtNumber = 1, side = "A") {
  const buttons = (await findCourt(page, courtNumber)).getByRole("button", { name: /^Increase/ });
  await buttons.nth(side === "A" ? 0 : 1).click();
}

export async function openFinishSheet(page, courtNumber = 1) {
  await getButton(await findCourt(page, courtNumber), "Finish match").click();
  return waitForSheet(page, "Finish match");
}

/** Types both scores into the "Finish match" or "Correct score" sheet and presses Save. */
export async function submitScore(sheet, scoreA, scoreB) {
  await sheet.getByRole("textbox").first().fill(`${scoreA}`);
  await sheet.getByRole("textbox").last().fill(`${scoreB}`);
  await getButton(sheet, "Save").click();
}

export async function finishMatch(page, courtNumber = 1, scoreA = 11, scoreB = 7) {
  const sheet = await openFinishSheet(page, courtNumber);
  await submitScore(sheet, scoreA, scoreB);
  await expect(sheet).toBeHidden();
}

export async function chooseCourtAction(page, courtNumber, action) {
  await getButton(await findCourt(page, courtNumber), `Court ${courtNumber} options`).click();
  await pressSheetButton(page, `Court ${courtNumber}`, action);
}

export async function choosePlayerAction(page, name, action) {
  await (await scrollToRow(page, getButton(page, name).first())).click();
  await pressSheetButton(page, name, action);
}

export async function confirmDialog(page, action) {
  await getButton(page.getByRole("alertdialog"), action).click();
}
