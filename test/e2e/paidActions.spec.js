import { editPlayers } from "@/slices/playerThunks";
import { selectSavedPlayers } from "@/slices/workspaceSelectors";

import { getButton, getSheet, getUpgradeSheet } from "./support/courts";
import { expect, test } from "./support/fixtures";
import { expirePaidPlan } from "./support/plan";
import { downloadJson, endSessionFromHome, getSessionCard, seedDevice } from "./support/results";
import { submitPlayer } from "./support/roster";

/** A step is a button's name or a function. A path without a leading slash is in the session. */
const PAID_ACTIONS = [
  { name: "full session history", path: "/", steps: ["Full session history"] },
  { name: "player records", path: "/", steps: ["Player records"] },
  { name: "player records by link", path: "/players", steps: ["See Pro"] },
  {
    name: "a session with 3 courts",
    path: "/new",
    steps: [(page) => page.getByRole("radio", { name: "3 to 30 courts" }).click()],
  },
  { name: "a timed session", path: "/new", steps: ["Match length"] },
  {
    name: "an external rating",
    path: "roster",
    steps: [
      (page) => page.getByRole("textbox", { name: "Player name" }).click(),
      "Add an external rating",
    ],
  },
  { name: "a partner lock", path: "roster", steps: ["Partner locks"] },
  { name: "another court", path: "courts", steps: ["+ Court"] },
  {
    name: "another player",
    path: "courts",
    steps: ["+ Player", (page) => submitPlayer(getSheet(page, "Add player"), "Zed")],
  },
  {
    name: "a match length mid-session",
    path: "courts",
    steps: ["Session menu", "Session settings", "Match length"],
  },
  { name: "the full-screen view", path: "courts", steps: ["Full-screen"] },
  { name: "the full-screen view by link", path: "tv", steps: ["See Pro"] },
  { name: "a bracket", path: "courts", steps: ["Session menu", "Bracket Tools"] },
  { name: "a bracket by link", path: "bracket", steps: ["Start bracket"] },
  { name: "sharing from the history", path: "history", steps: ["Share"] },
  { name: "sharing from the summary", path: "summary", steps: ["Share"] },
  { name: "the CSV export", path: "summary", steps: ["Export CSV"] },
  { name: "the JSON export", path: "summary", steps: ["Export JSON"] },
  { name: "the DUPR export", path: "summary", steps: ["Export DUPR"] },
];

/** Stores an active session with two results, and a past session for each of `pastNames`. */
async function prepareSessions(page, plan, pastNames, setup) {
  const sessionId = await seedDevice(page, plan, (device) => {
    const id = device.startSession(setup);
    for (const scoreB of [4, 9]) device.finishMatch(id, { scoreA: 11, scoreB });
    const [player] = selectSavedPlayers(device.getState());
    if (plan === "pro")
      device.dispatch(
        editPlayers([{ playerId: player.id, profile: { ...player, externalRating: 4.25 } }]),
      );
    for (const name of pastNames) device.startSession({ name, players: 0 });
    return id;
  });
  await page.goto("/");
  for (const name of pastNames) await endSessionFromHome(page, name);
  return sessionId;
}

/** Ends on the session's summary, with Upgrade open. */
async function expectEveryPaidActionRefused(page, sessionId) {
  const downloads = [];
  page.on("download", (download) => downloads.push(download.suggestedFilename()));
  for (const { name, path, steps } of PAID_ACTIONS) {
    await test.step(name, async () => {
      await page.goto(path.startsWith("/") ? path : `/sessions/${sessionId}/${path}`);
      for (const step of steps) {
        await (typeof step === "string" ? getButton(page, step).click() : step(page));
      }
      await expect(getUpgradeSheet(page)).toBeVisible();
    });
  }
  expect(downloads).toEqual([]);
}

async function subscribeToPro(page) {
  await getUpgradeSheet(page)
    .getByRole("button", { name: /^Subscribe/ })
    .click();
  await expect(getUpgradeSheet(page)).toBeHidden();
}

test.beforeEach(() => test.slow());

test("on the free plan, every paid action opens Upgrade and changes nothing", async ({ page }) => {
  const sessionId = await prepareSessions(page, "free", ["Monday"], { players: 20, courts: 2 });

  await expectEveryPaidActionRefused(page, sessionId);

  await subscribeToPro(page);
  const { session, players, courts, matches } = await downloadJson(page);
  expect(session.matchMinutes).toBeNull();
  expect(players.filter((player) => player.checkedIn)).toHaveLength(20);
  expect(courts).toHaveLength(2);
  expect(matches).toMatchObject([{ scoreB: 4 }, { scoreB: 9 }]);
});

test("after expiry, every paid action opens Upgrade and all data is kept", async ({ page }) => {
  const setup = { players: 24, courts: 3, matchMinutes: 60 };
  const sessionId = await prepareSessions(page, "pro", ["Monday", "Tuesday"], setup);
  await page.goto(`/sessions/${sessionId}/summary`);
  const { session, players, courts, matches } = await downloadJson(page);
  await expirePaidPlan(page);
  await expect(getButton(page, "Share")).toContainText("Pro");

  await expectEveryPaidActionRefused(page, sessionId);

  await subscribeToPro(page);
  expect(await downloadJson(page)).toMatchObject({ session, players, courts, matches });
  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /^(Monday|Tuesday),/ })).toHaveCount(2);
});

test("after expiry, a link to an older session opens it only once the plan is renewed", async ({
  page,
}) => {
  await prepareSessions(page, "pro", ["Monday", "Tuesday"]);
  await getSessionCard(page, "Monday").click();
  await expect(page).toHaveURL(/summary/);
  await expirePaidPlan(page);

  await expect(page.getByText("Older sessions are part of Pro")).toBeVisible();

  await getButton(page, "See Pro").click();
  await subscribeToPro(page);
  await expect(page.getByText("Older sessions are part of Pro")).toBeHidden();
});
