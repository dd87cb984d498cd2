import { expect } from "@playwright/test";
import { getButton } from "./courts";

const MODE_LABELS = {
  smart: /^Smart/,
  mixed: /^Mixed/,
  skill: /^Skill/,
  fcfo: /^First come/,
  roundRobinIndividual: /^Round robin/,
};
const GENDER_LABELS = { M: "Male", F: "Female", U: "Unspecified" };

const FIRST_NAMES =
  "Ana Ben Cleo Dev Eli Fay Gus Hana Ivan Jo Kai Lena Milo Nia Omar Pia Quinn Rosa Sam Tess Uma Vic Wes Xena Yuri Zoe".split(
    " ",
  );
const SURNAMES = ["", "Ruiz", "Okafor", "Tran", "Patel", "Novak", "Berg", "Costa"];

/** Up to 208 distinct names: Ana to Zoe, then "Ana Ruiz" and so on. */
export function createPlayerNames(count) {
  return SURNAMES.flatMap((surname) =>
    FIRST_NAMES.map((firstName) => `${firstName} ${surname}`.trim()),
  ).slice(0, count);
}

/** Goes from Home to the empty roster, and opens the app first if the page is blank. */
export async function createSession(page, settings = {}) {
  const { name, mode, courtCount, targetScore, matchMinutes } = settings;
  if (page.url() === "about:blank") await page.goto("/");
  await getButton(page, "New session").click();
  if (name) await page.getByRole("textbox", { name: "Session name" }).fill(name);
  if (mode) await page.getByRole("radio", { name: MODE_LABELS[mode] }).click();
  if (courtCount)
    await page.getByRole("radio", { name: new RegExp(`^${courtCount} court`) }).click();
  if (targetScore) await page.getByRole("radio", { name: `${targetScore}`, exact: true }).click();
  if (matchMinutes) {
    await page
      .getByRole("combobox", { name: "Match length" })
      .selectOption({ label: `${matchMinutes} min` });
  }
  await getButton(page, "Start").click();
  await expect(page.getByRole("textbox", { name: "Player name" })).toBeVisible();
}

/** `scope` is the page or the "Add player" sheet. `player` is a name or a partial profile. */
export async function submitPlayer(scope, player) {
  const { name, skill, gender, externalRating, externalId } =
    typeof player === "string" ? { name: player } : player;
  const nameField = scope.getByRole("textbox", { name: "Player name" });
  await nameField.fill(name);
  if (skill) {
    await scope.getByRole("combobox", { name: "Skill" }).selectOption({ label: skill.toFixed(1) });
  }
  if (gender) await scope.getByRole("radio", { name: GENDER_LABELS[gender], exact: true }).click();
  if (externalRating || externalId) {
    const ratingField = scope.getByRole("textbox", { name: "External rating" });
    if (!(await ratingField.isVisible())) await getButton(scope, "Add an external rating").click();
    await ratingField.fill(`${externalRating ?? ""}`);
    await scope.getByRole("textbox", { name: "DUPR ID" }).fill(externalId ?? "");
  }
  await nameField.press("Enter");
}

export async function addPlayers(scope, players) {
  for (const player of players) {
    await submitPlayer(scope, player);
    await expect(scope.getByRole("textbox", { name: "Player name" })).toHaveValue("");
  }
}

/** Goes from Home to the live view. `players` is a count, or a list for `addPlayers`. */
export async function startSession(page, { players = 4, ...settings } = {}) {
  await createSession(page, settings);
  await addPlayers(page, typeof players === "number" ? createPlayerNames(players) : players);
  await getButton(page, "Done").click();
  await expect(page).toHaveURL(/\/courts/);
}
