import { expect } from "@playwright/test";

export async function fillCredentials(page, { email, password }) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
}

/** Signs in on the open Sign in screen, and waits for the screen to close. */
export async function submitSignIn(page, account) {
  await fillCredentials(page, account);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByLabel("Password", { exact: true })).toBeHidden({ timeout: 30_000 });
}

/** Loads the app, signs in and ends on Home. */
export async function signIn(page, account) {
  await page.goto("/sign-in");
  await submitSignIn(page, account);
}
