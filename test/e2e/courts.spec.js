import {
  addPoint,
  chooseCourtAction,
  confirmDialog,
  findCourt,
  finishMatch,
  formatLineup,
  getButton,
  getCard,
  getCardLineup,
  getCourtPlayers,
  getSheet,
  openFinishSheet,
  openTab,
} from "./support/courts";
import { expect, expectAccessible, getSpeech, test } from "./support/fixtures";
import { expirePaidPlan, startOnPaidPlan } from "./support/plan";
import { addPlayers, createPlayerNames, createSession, startSession } from "./support/roster";

const createSkilledPlayers = (skills) =>
  createPlayerNames(skills.length).map((name, index) => ({ name, skill: skills[index] }));

test("check 1: 4 players on 2 courts give one match and an empty Up first", async ({ page }) => {
  await startSession(page, { players: 4, courtCount: 2 });

  expect((await getCourtPlayers(page, 1)).sort()).toEqual(createPlayerNames(4));
  await expect(getCard(page, "Court 2")).toContainText("Needs 4 more players");
  await expect(getCard(page, "Up first")).toContainText("No match lined up");
});

test("check 6: smart mode pairs skills 5 and 2 against 4 and 3", async ({ page }) => {
  await startSession(page, { mode: "smart", players: createSkilledPlayers([5, 4, 3, 2]) });

  expect(formatLineup(await getCourtPlayers(page))).toBe("Ana and Dev versus Ben and Cleo");
});

test("two courts that fill together are announced in order, once each", async ({ page }) => {
  await startSession(page, { players: 8 });
  const expectedLines = [
    `Court 1: ${formatLineup(await getCourtPlayers(page, 1))}`,
    `Court 2: ${formatLineup(await getCourtPlayers(page, 2))}`,
  ];
  await addPoint(page);

  await expect.poll(() => getSpeech(page)).toEqual(expectedLines);
});

test("a match that starts while the voice is off is never announced", async ({ page }) => {
  await startSession(page);
  const voiceSwitch = page.getByRole("switch", { name: "Announce matchups" });

  await voiceSwitch.click();
  await finishMatch(page);
  await voiceSwitch.click();

  await expect.poll(async () => (await getSpeech(page)).slice(1)).toEqual(["Announcements on"]);
});

test("a double tap on + Court adds one court, which starts the next game", async ({ page }) => {
  await startOnPaidPlan(page);
  await startSession(page, { players: 12, courtCount: 1 });
  const upFirst = await getCardLineup(page, "Up first");

  await getButton(page, "+ Court").dblclick();

  expect(formatLineup(await getCourtPlayers(page, 2))).toBe(upFirst);
  await expect(page.getByText("2 in play")).toBeVisible();
});

test("on the free plan each paid action opens Upgrade", async ({ page }) => {
  await startSession(page);

  for (const buttonNames of [["+ Court"], ["Full-screen"], ["Session menu", "Bracket Tools"]]) {
    for (const name of buttonNames) await getButton(page, name).click();
    await expect(getSheet(page, "Upgrade to Pro")).toBeVisible();
    await getButton(getSheet(page, "Upgrade to Pro"), "Close").click();
  }
});

test("a paused court stays empty until it is resumed", async ({ page }) => {
  await startSession(page, { players: 8, courtCount: 1 });
  await chooseCourtAction(page, 1, "Pause court");
  await finishMatch(page);
  await expect(getCard(page, "Court 1")).toContainText("Paused");

  await getButton(page, "Resume").click();

  expect(await getCourtPlayers(page)).toContain("Eli");
});

test("removing a court mid-match warns, then queues the match first with its score", async ({
  page,
}) => {
  await startSession(page, { players: 12 });
  const lineup = formatLineup(await getCourtPlayers(page, 2));
  await addPoint(page, 2);

  await chooseCourtAction(page, 2, "Remove court");
  await expect(page.getByRole("alertdialog")).toHaveAccessibleName("Remove Court 2 mid-match?");
  await confirmDialog(page, "Remove court");

  await expect(getCard(page, "Up first")).toContainText("Back at 1–0");
  expect(await getCardLineup(page, "Up first")).toBe(lineup);
});

test("a court cannot take another court's name, and the typed name stays", async ({ page }) => {
  await startSession(page);
  await chooseCourtAction(page, 1, "Rename court");
  const nameField = page.getByRole("textbox", { name: "Court name" });

  await nameField.fill("court 2");
  await nameField.press("Enter");

  await expect(page.getByText("Another court has that name")).toBeVisible();
  await expect(nameField).toHaveValue("court 2");
});

test("with nobody waiting, one tap holds a court so that the groups mix", async ({ page }) => {
  await startSession(page, { players: 8 });
  const firstGroup = await getCourtPlayers(page, 1);

  await getButton(page, "Hold to mix").click();
  await finishMatch(page, 2);
  await expect(getCard(page, "Court 2")).toContainText("Held");
  await finishMatch(page, 1);

  const stayers = (await getCourtPlayers(page, 1)).filter((name) => firstGroup.includes(name));
  expect([1, 2, 3]).toContain(stayers.length);
});

test("two low and two high players in skill mode play, with a note", async ({ page }) => {
  await startSession(page, { mode: "skill", players: createSkilledPlayers([2, 2, 4.5, 4.5]) });

  await expect(getCard(page, "Court 1")).toContainText("Levels merged");
});

test("a tablet shows the courts in columns beside the queue", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await startSession(page, { players: 12 });
  await getCourtPlayers(page, 2);

  const [first, second, upFirst] = await Promise.all(
    ["Court 1", "Court 2", "Up first"].map((title) => getCard(page, title).boundingBox()),
  );
  expect(second.y).toBe(first.y);
  expect(upFirst.x).toBeGreaterThan(second.x + second.width);
});

test("a player deleted on court finishes the game and cannot be kept playing", async ({ page }) => {
  await startSession(page);
  await openTab(page, "Roster");
  await getButton(page, "Edit Ana").click();
  await page.getByRole("button", { name: /^Delete/ }).click();
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: /^Delete/ })
    .click();
  await openTab(page, "Courts");

  await getButton(getCard(page, "Court 1"), "Ana").click();
  await expect(getButton(getSheet(page, "Ana"), "Substitute")).toBeVisible();
  await expect(getButton(page, "Keep playing")).toBeHidden();
  await getButton(getSheet(page, "Ana"), "Close").click();
  await finishMatch(page);

  await expect(getCard(page, "Court 1")).toContainText("Needs 1 more player");
});

test("the part that distinguishes two long names is shown whole and spoken", async ({ page }) => {
  const similarNames = ["Alexandria Montgomery-Smith K", "Alexandria Montgomery-Smith R"];
  await startSession(page, { players: [...similarNames, "Ben", "Cleo"] });

  for (const name of similarNames) {
    const initial = getButton(getCard(page, "Court 1"), name).getByText(name.at(-1), {
      exact: true,
    });
    await expect(initial).toBeInViewport({ ratio: 0.99 });
    expect((await getSpeech(page))[0]).toContain(name);
  }
});

test("after the plan expires the third court stays empty and says why", async ({ page }) => {
  await startOnPaidPlan(page);
  await startSession(page, { players: 12, courtCount: 3 });
  await expirePaidPlan(page);

  await finishMatch(page, 3);

  await expect(await findCourt(page, 3)).toContainText("first 2 courts only");
});

test("before the roster is done the live view offers to start play", async ({ page }) => {
  await createSession(page);
  await addPlayers(page, createPlayerNames(4));
  await openTab(page, "Courts");

  await getButton(page, "Start play").click();

  expect(await getCourtPlayers(page)).toContain("Ana");
});

test("the live view of an ended session leads to its summary", async ({ page }) => {
  await startSession(page);
  const url = page.url();
  await getButton(page, "Session menu").click();
  await getButton(page, "Session Summary").click();
  await getButton(page, "End session").click();
  await confirmDialog(page, "End session");

  await page.goto(url);
  await expect(page.getByText("This session has ended")).toBeVisible();
  await getButton(page, "Session Summary").click();

  await expect(page).toHaveURL(/\/summary/);
});

for (const colorScheme of ["light", "dark"]) {
  test(`the live view and its sheets pass axe in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await startSession(page, { players: 14 });
    await getCourtPlayers(page);
    await expectAccessible(page);

    for (const openSheet of [
      () => openFinishSheet(page),
      () => getButton(page, "Court 1 options").click(),
      () => getCard(page, "Up first").getByRole("button").click(),
    ]) {
      await openSheet();
      await expect(page.getByRole("dialog")).toBeVisible();
      await expectAccessible(page);
      await getButton(page.getByRole("dialog"), "Close").click();
    }
  });
}
