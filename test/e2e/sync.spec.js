import { EMULATOR_PORTS } from "@/dev/emulatorProject";
import { signIn } from "./support/account";
import {
  addPoint,
  finishMatch,
  getButton,
  getCard,
  getCourtPlayers,
  openTab,
} from "./support/courts";
import { createAccount, expect, expectAccessible, test } from "./support/fixtures";
import { startSession } from "./support/roster";

const SESSION_NAME = "Thursday night";

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const getResults = (page) => page.getByRole("group", { name: /^Match \d+$/ });

/** The retry backoff reaches 30 s. */
const waitUntilSynced = (page) =>
  expect(getVisibleText(page, "Synced")).toBeVisible({ timeout: 45_000 });

async function startSyncedSession(page, settings) {
  const account = await createAccount("pro");
  await signIn(page, account);
  await waitUntilSynced(page);
  await startSession(page, { name: SESSION_NAME, players: 6, courtCount: 1, ...settings });
  await waitUntilSynced(page);
  return account;
}

async function openSessionOn(tablet, account) {
  await signIn(tablet, account);
  await getVisibleText(tablet, SESSION_NAME).click();
  await expect(getCard(tablet, "Court 1")).toBeVisible();
  return tablet;
}

/** Fails the page's requests to one emulator. The browser still reports that it is online. */
async function blockEmulator(page, name) {
  const isBlocked = (url) => url.port === `${EMULATOR_PORTS[name]}`;
  await page.route(isBlocked, (route) => route.abort());
  return () => page.unroute(isBlocked);
}

test("check 9: two matches finished offline reach a second device after reconnecting", async ({
  page,
  openDevice,
}) => {
  const account = await startSyncedSession(page);
  const tablet = await openSessionOn(await openDevice(), account);
  await openTab(tablet, "History");

  await page.context().setOffline(true);
  await finishMatch(page, 1, 11, 7);
  await finishMatch(page, 1, 9, 11);
  await expect(getVisibleText(page, "Saved here")).toBeVisible();
  await expect(getResults(tablet)).toHaveCount(0);
  await page.context().setOffline(false);

  await expect(getResults(tablet)).toHaveCount(2, { timeout: 10_000 });
  await waitUntilSynced(page);
});

test("a co-organizer's points and finishes appear on the first device", async ({
  page,
  openDevice,
}) => {
  const account = await startSyncedSession(page);
  const tablet = await openSessionOn(await openDevice({ colorScheme: "dark" }), account);

  await finishMatch(tablet);
  for (let point = 0; point < 3; point += 1) await addPoint(tablet);

  await expect(getCard(page, "Court 1").getByText("3", { exact: true })).toBeVisible();
  expect(await getCourtPlayers(page)).toEqual(await getCourtPlayers(tablet));
  await expectAccessible(page);
  await expectAccessible(tablet);
});

test("a clash between two devices is repaired, and the device that repaired it says so", async ({
  page,
  openDevice,
}) => {
  const account = await startSyncedSession(page, { players: 10, courtCount: 2 });
  const tablet = await openSessionOn(await openDevice(), account);

  // Each finish sends the same two waiting players to its own court.
  await tablet.context().setOffline(true);
  await finishMatch(page, 1);
  await finishMatch(tablet, 2);
  await waitUntilSynced(page);
  await tablet.context().setOffline(false);

  await expect(tablet.getByText("A match was changed")).toBeInViewport();
  await openTab(page, "History");
  await expect(getResults(page)).toHaveCount(2);
});

test("a session ended before sign-in appears on a second device", async ({ page, openDevice }) => {
  await startSession(page, { name: SESSION_NAME });
  await finishMatch(page);
  await getButton(page, "Session menu").click();
  await getButton(page, "Session Summary").click();
  await getButton(page, "End session").click();
  await getButton(page.getByRole("alertdialog"), "End session").click();
  const account = await createAccount("pro");
  await signIn(page, account);
  await waitUntilSynced(page);

  const tablet = await openDevice();
  await signIn(tablet, account);
  await getVisibleText(tablet, SESSION_NAME).click();

  await expect(tablet).toHaveURL(/summary$/);
  await expect(tablet.getByRole("group", { name: /1 win, 0 losses/ })).toHaveCount(2);
});

test("the next account on a device sees nothing of the previous one", async ({ page }) => {
  await startSyncedSession(page);
  const sessionUrl = page.url();
  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("alertdialog"), "Sign out").click();

  await signIn(page, await createAccount("pro"));
  await waitUntilSynced(page);

  await expect(page.getByText("No sessions yet")).toBeVisible();
  await page.goto(sessionUrl);
  await expect(page.getByText("Session not found")).toBeVisible();
});

test("play goes on and catches up when the reply to a push is cut off", async ({
  page,
  openDevice,
}) => {
  const account = await startSyncedSession(page);
  const unblockFirestore = await blockEmulator(page, "firestore");
  await page.route(/documents:batchGet/, (route) => route.continue(), { times: 1 });
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/documents:commit/, dropReply, { times: 1 });

  await finishMatch(page);
  await finishMatch(page);
  await expect(getVisibleText(page, "Saved here")).toBeVisible();
  await unblockFirestore();
  await waitUntilSynced(page);

  const tablet = await openSessionOn(await openDevice(), account);
  await openTab(tablet, "History");
  await expect(getResults(tablet)).toHaveCount(2);
});

test("unsent results survive a restart, and sync while the functions are down", async ({
  page,
  openDevice,
}) => {
  const account = await startSyncedSession(page);
  await blockEmulator(page, "functions");
  const unblockFirestore = await blockEmulator(page, "firestore");
  await finishMatch(page);

  await page.reload();
  await finishMatch(page);
  await unblockFirestore();
  await waitUntilSynced(page);

  const tablet = await openSessionOn(await openDevice(), account);
  await openTab(tablet, "History");
  await expect(getResults(tablet)).toHaveCount(2);
});
