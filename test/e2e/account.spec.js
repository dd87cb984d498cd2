import { randomUUID } from "node:crypto";
import { getEmulatorAdmin } from "@/dev/scripts/emulatorAdmin";
import { fillCredentials, signIn, submitSignIn } from "./support/account";
import { getButton } from "./support/courts";
import { createAccount, expect, expectAccessible, setAccountPlan, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { createSession } from "./support/roster";

async function openSettingsAs(page, plan) {
  const account = await createAccount(plan);
  await page.goto("/settings");
  await getButton(page, "Sign in").click();
  await submitSignIn(page, account);
  return account;
}

async function readEntitlement(uid) {
  return (await getEmulatorAdmin().firestore.doc(`entitlements/${uid}`).get()).data();
}

async function readFeedback(message) {
  const query = getEmulatorAdmin().firestore.collection("feedback").where("message", "==", message);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

test.describe("signing in", () => {
  test("a new account stays signed in after a reload", async ({ page }) => {
    const email = `${randomUUID()}@fairfour.test`;
    await page.goto("/sign-in");
    await getButton(page, "Create an account").click();
    await fillCredentials(page, { email: ` ${email} `, password: "third-shot-drop" });
    await getButton(page, "Create account").dblclick();
    await getButton(page, "Settings").click();
    await page.reload();

    await expect(page.getByText(email)).toBeVisible();
  });

  test("a wrong password shows a toast and keeps what was typed", async ({ page }) => {
    const { email } = await createAccount("free");
    await page.goto("/sign-in");
    await fillCredentials(page, { email, password: "not-the-password" });
    await getButton(page, "Sign in").click();

    await expect(page.getByText("The e-mail address or password is wrong.")).toBeVisible();
    await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue(email);
  });

  test("an unreachable server leaves the organizer in local mode", async ({ page, context }) => {
    await createSession(page, { name: "Friday social" });
    await page.goto("/sign-in");
    await fillCredentials(page, await createAccount("free"));
    await context.setOffline(true);
    await getButton(page, "Sign in").click();

    await expect(page.getByText("Can't reach the server")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(page.getByText("Friday social")).toBeVisible();
  });

  test("a second attempt succeeds once the network is back", async ({ page, context }) => {
    const account = await createAccount("free");
    await page.goto("/sign-in");
    await fillCredentials(page, account);
    await context.setOffline(true);
    await getButton(page, "Sign in").click();
    await expect(page.getByText("Can't reach the server")).toBeVisible();

    await context.setOffline(false);
    await submitSignIn(page, account);
    await expect(page.getByText("Signed in")).toBeVisible();
  });

  test("Forgot password asks Firebase for a reset link", async ({ page }) => {
    const { email } = await createAccount("free");
    await page.goto("/sign-in");
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    const resetRequest = page.waitForRequest(/sendOobCode/);
    await getButton(page, "Forgot password?").click();

    expect((await resetRequest).postDataJSON()).toMatchObject({
      email,
      requestType: "PASSWORD_RESET",
    });
    await expect(page.getByText("Check your inbox")).toBeVisible();
  });

  test("the first account adopts local sessions, and a second never sees them", async ({
    page,
  }) => {
    await createSession(page, { name: "Friday social" });
    await signIn(page, await createAccount("free"));
    await expect(page.getByText("Friday social")).toBeVisible();

    await getButton(page, "Settings").click();
    await getButton(page, "Sign out").click();
    await expect(page.getByRole("alertdialog")).toContainText("A session is still running.");
    await getButton(page.getByRole("alertdialog"), "Sign out").click();
    await expect(page.getByText("Signed out")).toBeVisible();
    await signIn(page, await createAccount("free"));

    await expect(page.getByText("No sessions yet")).toBeVisible();
  });

  test("signing out asks first when changes have not synced", async ({ page, context }) => {
    await signIn(page, await createAccount("pro"));
    await expect(page.getByText("Synced")).toBeVisible();
    await context.setOffline(true);
    await createSession(page);
    await getButton(page, "Back").click();
    await getButton(page, "Settings").click();
    await getButton(page, "Sign out").click();

    await expect(page.getByRole("alertdialog")).toContainText("Some changes haven't synced yet.");
  });

  test("a sign-in that Firebase has dropped can be renewed from Settings", async ({ page }) => {
    const account = await openSettingsAs(page, "free");
    await getEmulatorAdmin().auth.updateUser(account.uid, { disabled: true });
    await page.reload();
    await expect(page.getByText("Your sign-in has expired")).toBeVisible();

    await getEmulatorAdmin().auth.updateUser(account.uid, { disabled: false });
    await getButton(page, "Sign in").click();
    await submitSignIn(page, account);
    await expect(page.getByText("Your sign-in has expired")).toBeHidden();
  });
});

test.describe("the plan of an account", () => {
  test("follows a subscription through purchase, grace and expiry", async ({ page }) => {
    const { uid } = await openSettingsAs(page, "free");
    await getButton(page, "Upgrade").click();
    await getButton(page, "Subscribe").click();
    await expect(page.getByText("Pro plan")).toBeVisible();
    expect(await readEntitlement(uid)).toMatchObject({ plan: "pro", status: "active" });

    await page.getByRole("radio", { name: "Grace" }).click();
    await expect(page.getByText("Your payment failed")).toBeVisible();

    await page.getByRole("radio", { name: "Expired" }).click();
    await expect(page.getByText("Pro has expired")).toBeVisible();
    expect(await readEntitlement(uid)).toMatchObject({ plan: "free", status: "expired" });
  });

  test("takes over a purchase made before sign-in, for one account only", async ({ page }) => {
    await startOnPaidPlan(page);
    await openSettingsAs(page, "free");
    await expect(page.getByText("Pro plan")).toBeVisible();

    await getButton(page, "Sign out").click();
    await expect(page.getByText("Signed out")).toBeVisible();
    await openSettingsAs(page, "free");
    await getButton(page, "Upgrade").click();
    await getButton(page, "Restore purchase").click();

    await expect(page.getByText("This subscription belongs to another account")).toBeVisible();
    await expect(page.getByText("Free plan")).toBeVisible();
  });

  test("follows the server without a reload", async ({ page }) => {
    const { uid } = await openSettingsAs(page, "pro");
    await expect(page.getByText("Pro plan")).toBeVisible();

    await setAccountPlan(uid, "expired");
    await expect(page.getByText("Pro has expired")).toBeVisible();
  });

  test("holds after a restart that cannot reach the server", async ({ page, baseURL }) => {
    await openSettingsAs(page, "pro");
    await expect(page.getByText("Pro plan")).toBeVisible();

    await page.route(
      (url) => url.origin !== baseURL,
      (route) => route.abort(),
    );
    await page.reload();
    await page.waitForEvent("requestfailed", (request) =>
      request.url().endsWith("checkEntitlement"),
    );
    await expect(page.getByText("Pro plan")).toBeVisible();
  });
});

test.describe("feedback", () => {
  test("written offline without an account is sent once on reconnect", async ({
    page,
    context,
  }) => {
    const message = `Offline feedback ${randomUUID()}`;
    await page.goto("/help");
    await page.getByRole("textbox", { name: "Message" }).fill(message);
    await context.setOffline(true);
    await getButton(page, "Send").dblclick();
    await expect(page.getByText("1 message waiting to send")).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByText("Feedback sent")).toBeVisible();
    expect(await readFeedback(message)).toMatchObject([{ ownerId: null, isPriority: false }]);
  });

  test("from a paid account is marked as priority", async ({ page }) => {
    const message = `Paid feedback ${randomUUID()}`;
    const { uid, email } = await openSettingsAs(page, "pro");
    await getButton(page, "Help").click();
    await page.getByRole("textbox", { name: "Message" }).fill(message);
    await getButton(page, "Send").click();

    await expect(page.getByText("It's marked as priority")).toBeVisible();
    expect(await readFeedback(message)).toMatchObject([{ ownerId: uid, email, isPriority: true }]);
  });
});

test.describe("deleting the account", () => {
  async function submitDeletion(page, password) {
    await getButton(page, "Delete account and data").click();
    await page.getByLabel("Password", { exact: true }).fill(password);
    await getButton(page, "Delete account").click();
  }

  test("is refused with a wrong password", async ({ page }) => {
    const { uid } = await openSettingsAs(page, "free");
    await submitDeletion(page, "not-the-password");

    await expect(page.getByText("That password is wrong")).toBeVisible();
    await expectAccessible(page);
    expect(await getEmulatorAdmin().auth.getUser(uid)).toMatchObject({ uid });
  });

  test("removes it from the server and from the device", async ({ page }) => {
    await createSession(page, { name: "Friday social" });
    const { uid, password } = await openSettingsAs(page, "pro");
    await submitDeletion(page, password);

    await expect(page.getByText("Account deleted")).toBeVisible({ timeout: 60_000 });
    await expect(getEmulatorAdmin().auth.getUser(uid)).rejects.toThrow("no user record");
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`Friday social|${uid}`));
  });
});
