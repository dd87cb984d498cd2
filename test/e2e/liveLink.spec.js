import { signIn, submitSignIn } from "./support/account";
import { addPoint, confirmDialog, getButton, getCard, getSheet } from "./support/courts";
import { createAccount, expect, expectAccessible } from "./support/fixtures";
import { expectStatus, openLiveLink, test } from "./support/liveLink";
import { startSession } from "./support/roster";

const getShareSheet = (page) => getSheet(page, "Share live link");

async function readShareCode(page) {
  return (await page.getByTestId("share-code").innerText()).replace(" ", "");
}

async function startSignedInSession(page) {
  await signIn(page, await createAccount("free"));
  await startSession(page);
}

async function shareNewSession(page) {
  await startSignedInSession(page);
  await getButton(page, "Share live link").click();
  return readShareCode(page);
}

async function joinWithCode(page, text) {
  await getButton(page, "Watch with a code").click();
  await page.getByRole("textbox", { name: "Code or link" }).fill(text);
  await getButton(page, "Watch live").click();
}

test("a signed-out organizer signs in and carries on to a working link", async ({
  page,
  context,
  openDevice,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await startSession(page);
  await getButton(page, "Share live link").click();
  await getButton(getShareSheet(page), "Sign in").click();
  await submitSignIn(page, await createAccount("free"));

  await expect(page.getByRole("img", { name: "QR code of the live link" })).toBeVisible();
  await getButton(page, "Copy link").click();
  const spectator = await openDevice();
  await spectator.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(getCard(spectator, "Court 1")).toContainText("Ana");
});

test("a stopped link stays closed to spectators, also after sharing again", async ({
  page,
  openDevice,
}) => {
  const stoppedCode = await shareNewSession(page);
  const spectator = await openDevice();
  await openLiveLink(spectator, stoppedCode);

  await getButton(page, "Stop sharing").click();
  await confirmDialog(page, "Stop sharing");
  await expect(spectator.getByText("This link was stopped")).toBeVisible();

  await getButton(page, "Start sharing").click();
  await openLiveLink(spectator, await readShareCode(page));
  await spectator.goto(`/live/${stoppedCode}`);
  await expect(spectator.getByText("This link was stopped")).toBeVisible();
});

test("sharing while offline explains the failure and completes on reconnection", async ({
  page,
  context,
}) => {
  await startSignedInSession(page);
  await context.setOffline(true);
  await getButton(page, "Share live link").click();
  await expect(getShareSheet(page)).toContainText("Can't reach the server");

  await context.setOffline(false);
  await expect(page.getByTestId("share-code")).toBeVisible();
});

test("an offline organizer is told that no alerts go out", async ({ page, context }) => {
  await shareNewSession(page);
  await getButton(getShareSheet(page), "Close").click();
  const note = page.getByText("Players get no updates or alerts until you're back online.");

  await context.setOffline(true);
  await addPoint(page);
  await expect(note).toBeVisible();
  await context.setOffline(false);
  await expect(note).toBeHidden();
});

test("watching another session by a typed code never signs the organizer out", async ({
  page,
  shareSession,
}) => {
  const { shareCode } = await shareSession();
  await signIn(page, await createAccount("free"));
  await joinWithCode(page, ` ${shareCode.toLowerCase()} `);
  await expectStatus(page, "Live");

  await getButton(page, "Back").click();
  await startSession(page);
  // The server accepts this request only with the organizer's own token.
  await getButton(page, "Share live link").click();
  await expect(page.getByTestId("share-code")).toBeVisible();
});

test("a malformed code is refused beside its field", async ({ page }) => {
  await page.goto("/");
  await joinWithCode(page, "K7M2");
  await expect(page.getByText("That isn't a code")).toBeVisible();
  await expectAccessible(page);
});

test("an unknown code has its own page", async ({ page }) => {
  // A real miss would count towards the rate limit that every test on this address shares.
  await page.route("**/joinSession", (route) =>
    route.fulfill({
      status: 404,
      headers: { "access-control-allow-origin": "*" },
      json: { error: { status: "NOT_FOUND" } },
    }),
  );
  await page.goto("/live/K7M2P01X");
  await expect(page.getByText("No session has this code")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getButton(page, "New session")).toBeVisible();
});

test("ending the session replaces the live view", async ({ page, shareSession }) => {
  const organizer = await shareSession();
  await openLiveLink(page, organizer.shareCode);
  organizer.dispatchCommand({ type: "endSession" });
  await expect(page.getByText("This session has ended")).toBeVisible();
});

test("the share sheet is accessible in light and dark mode", async ({ page }) => {
  await shareNewSession(page);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await page.reload();
  await getButton(page, "Share live link").click();
  await expect(page.getByTestId("share-code")).toBeVisible();
  await expectAccessible(page);
});
