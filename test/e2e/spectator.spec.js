import { MINUTE_MS } from "@/utils/time";
import { getButton, getCard } from "./support/courts";
import { expect, expectAccessible, getSounds, getVibrations } from "./support/fixtures";
import { expectStatus, getWatchBar, openLiveLink, test } from "./support/liveLink";

const CHIME_URL = /chime.*\.wav/;

const getFlash = (page) => page.getByTestId("on-deck-flash");

async function expectAlertCount(page, count) {
  await expect.poll(() => getSounds(page)).toEqual(Array(count).fill("chime"));
  expect(await getVibrations(page)).toHaveLength(count);
}

/** Scores a point and waits for it, which proves that every earlier change has arrived. */
async function expectPointDelivered(page, organizer) {
  const { id: matchId, liveScore } = organizer.getCourtMatch(1);
  organizer.dispatchCommand({ type: "adjustScore", matchId, side: "A", delta: 1 });
  await expect(getCard(page, "Court 1").getByTestId("live-score").first()).toHaveText(
    `${liveScore.scoreA + 1}`,
  );
}

test("check 10: the watched player's phone flashes, chimes and vibrates once", async ({
  page,
  context,
  shareSession,
}) => {
  const organizer = await shareSession();
  await context.grantPermissions(["notifications"]);
  await openLiveLink(page, organizer.shareCode);
  await getButton(getCard(page, "Up next"), "Ivan").click();
  await expect(getWatchBar(page)).toContainText("You're up next");
  await expectAlertCount(page, 0);

  organizer.finishCourt(1);
  await expect(getFlash(page)).toBeVisible();
  await expect(getWatchBar(page)).toContainText("You're up first");
  await expectAlertCount(page, 1);
  await expect(getFlash(page)).toBeHidden();

  await context.setOffline(true);
  await expectStatus(page, "Offline");
  await context.setOffline(false);
  await expectStatus(page, "Live");
  await expectPointDelivered(page, organizer);
  await expectAlertCount(page, 1);
});

test("a turn that begins during an outage alerts on reconnection", async ({
  page,
  context,
  shareSession,
}) => {
  const organizer = await shareSession();
  const chimeDownload = page.waitForResponse(CHIME_URL);
  await openLiveLink(page, organizer.shareCode);
  await chimeDownload;
  await getButton(getCard(page, "Up next"), "Ivan").click();
  await context.setOffline(true);
  await expectStatus(page, "Offline");

  organizer.finishCourt(1);
  await organizer.waitUntilSynced();
  await expect(getWatchBar(page)).toContainText("You're up next");
  await context.setOffline(false);

  await expect(getWatchBar(page)).toContainText("You're up first");
  await expectAlertCount(page, 1);
});

test("the pill shows Reconnecting while the device is online and Firestore is unreachable", async ({
  page,
  shareSession,
}) => {
  const organizer = await shareSession();
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.goto(`/live/${organizer.shareCode}`);
  await expectStatus(page, "Reconnecting");
  await expect(getCard(page, "Court 1")).toContainText("Ana");

  await page.unrouteAll();
  await expectStatus(page, "Live");
});

test("a reload keeps the choice, repeats no alert and asks for a tap to enable sound", async ({
  page,
  shareSession,
}) => {
  const organizer = await shareSession();
  await openLiveLink(page, organizer.shareCode);
  await getButton(getCard(page, "Up first"), "Eli").click();
  await expectAlertCount(page, 1);
  await expect(getFlash(page)).toBeHidden();

  await openLiveLink(page, organizer.shareCode);
  await expect(getWatchBar(page)).toContainText("Eli");
  await getButton(page, "Turn on sound").click();
  await expect(getButton(page, "Turn on sound")).toBeHidden();
  await expectAlertCount(page, 0);
});

test("a chime that failed to download is fetched again on reconnection", async ({
  page,
  context,
  shareSession,
}) => {
  const { shareCode } = await shareSession();
  await page.route(CHIME_URL, (route) => route.abort());
  const failure = page.waitForEvent("requestfailed", (request) => CHIME_URL.test(request.url()));
  await openLiveLink(page, shareCode);
  await failure;
  await page.unrouteAll();
  await context.setOffline(true);
  await expectStatus(page, "Offline");

  const download = page.waitForResponse(CHIME_URL);
  await context.setOffline(false);
  expect((await download).ok()).toBe(true);
});

test("a double tap on a name chooses only that player", async ({ page, shareSession }) => {
  await openLiveLink(page, (await shareSession()).shareCode);
  await getButton(getCard(page, "Up next"), "Ivan").dblclick({ delay: 60 });
  await expect(getWatchBar(page)).toContainText("That's me:Ivan");
});

test("a player finds their name by search, and can stop the alerts", async ({
  page,
  shareSession,
}) => {
  await openLiveLink(page, (await shareSession()).shareCode);
  await getButton(page, "Find me").click();
  await page.getByRole("textbox", { name: "Search names" }).fill("mil");
  await expect(page.getByTestId("player-seat")).toHaveCount(1);
  await getButton(page, "Milo").click();
  await expect(getWatchBar(page)).toContainText(/You're number 9 in lineAbout \d+ min/);
  await expect(page.getByText("Alerts work only while this screen is open.")).toBeVisible();

  await getButton(page, "Change").click();
  await getButton(page, "Stop my alerts").click();
  await expect(getWatchBar(page)).toContainText("Tap your name");
});

test("breaks, swaps and substitutions reach the spectator", async ({ page, shareSession }) => {
  const { shareCode, dispatchCommand, getPlayerId, getCourtMatch } = await shareSession();
  const miloId = getPlayerId("Milo");
  await openLiveLink(page, shareCode);
  await getButton(page, "Milo").click();

  dispatchCommand({ type: "setAttendance", playerIds: [miloId], status: "onBreak" });
  await expect(getWatchBar(page)).toContainText("You're on a break");

  dispatchCommand({ type: "setAttendance", playerIds: [miloId], status: "checkedIn" });
  dispatchCommand({ type: "swapPlayers", playerIds: [miloId, getPlayerId("Eli")] });
  await expect(getCard(page, "Up first")).toContainText("Milo");

  dispatchCommand({
    type: "substitutePlayer",
    matchId: getCourtMatch(1).id,
    outgoingId: getPlayerId("Ana"),
    incomingId: miloId,
  });
  await expect(getWatchBar(page)).toContainText("You're on Court 1");
  await expect(getCard(page, "Court 1")).not.toContainText("Ana");
});

test("a timed match counts down, and a stale view says how old it is", async ({
  page,
  shareSession,
}) => {
  const organizer = await shareSession({ plan: "pro", settings: { matchMinutes: 10 } });
  await openLiveLink(page, organizer.shareCode);
  await expect(page.getByRole("timer")).toHaveText(/^9:\d\d$/);

  await page.clock.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await expect(page.getByRole("timer")).toHaveText("0:00");
  await expect(page.getByText(/Updated 3\d min ago/)).toBeVisible();
  await expect(page.getByText("The organizer may be offline")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
  test(`the spectator view is accessible in ${colorScheme} mode`, async ({
    page,
    shareSession,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openLiveLink(page, (await shareSession({ plan: "pro" })).shareCode);
    await expectAccessible(page);
    await getButton(page, "Find me").click();
    await expectAccessible(page);
    await getButton(page, "Ana").click();
    await expect(getWatchBar(page)).toContainText("You're on Court 1");
    await expectAccessible(page);
  });
}
