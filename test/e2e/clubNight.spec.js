import {
  addPoint,
  chooseCourtAction,
  choosePlayerAction,
  confirmDialog,
  findCourt,
  formatLineup,
  getButton,
  getCard,
  getCardLineup,
  getCourtPlayers,
  getSheet,
  openFinishSheet,
  openTab,
  pressSheetButton,
  scrollToRow,
} from "./support/courts";
import { expect, getSpeech, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { getLeaderboardRow } from "./support/results";
import { createPlayerNames, submitPlayer } from "./support/roster";

const SIGN_UP_LIST = [
  "Thursday open play 7-9pm",
  ...createPlayerNames(34).map((name, index) => `${index + 1}. ${name}`),
].join("\n");

function installInputCounter() {
  window.inputCount = 0;
  for (const type of ["pointerdown", "keydown"]) {
    // Playwright stops a click that it will retry at `window`, so `document` sees only real ones.
    document.addEventListener(type, () => (window.inputCount += 1), true);
  }
}

/** Counts the taps and key presses that reach the page during `action`. */
async function countInputs(page, action) {
  await page.evaluate(() => (window.inputCount = 0));
  await action();
  return page.evaluate(() => window.inputCount);
}

async function finishWithChip(page, courtNumber) {
  const sheet = await openFinishSheet(page, courtNumber);
  await getButton(sheet, "7").last().click();
  await getButton(sheet, "Save").click();
  await expect(sheet).toBeHidden();
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a club night with 34 players on 6 courts", async ({ page }) => {
  test.slow();
  await startOnPaidPlan(page);
  await page.addInitScript(installInputCounter);
  await page.goto("/");
  await page.evaluate((text) => navigator.clipboard.writeText(text), SIGN_UP_LIST);
  const expectTaps = async (expected, action) =>
    expect(await countInputs(page, action)).toBe(expected);
  const expectWaitingCount = (expected) =>
    expect(getButton(page, `${expected} waiting`)).toBeAttached();

  await test.step("Home to first serve takes 6 taps", async () => {
    await expectTaps(6, async () => {
      await getButton(page, "New session").click();
      await page.getByRole("radio", { name: "6 courts", exact: true }).click();
      for (const name of ["Start", "Paste a list", "Paste", "Add and start"])
        await getButton(page, name).click();
    });
    await expect(page.getByText("6 in play")).toBeVisible();
    await expectWaitingCount(10);
  });

  const [firstWinner] = await getCourtPlayers(page, 1);
  await test.step("a result takes 3 taps", async () => {
    const upFirst = await getCardLineup(page, "Up first");
    await expectTaps(3, () => finishWithChip(page, 1));
    expect(formatLineup(await getCourtPlayers(page, 1))).toBe(upFirst);
  });

  await test.step("calling a match again takes 2 taps", async () => {
    const expectedLine = `Court 2: ${formatLineup(await getCourtPlayers(page, 2))}`;
    await expectTaps(2, () => chooseCourtAction(page, 2, "Call again"));
    await expect.poll(async () => (await getSpeech(page)).at(-1)).toBe(expectedLine);
  });

  await test.step("a latecomer takes 1 tap, the name and Enter", async () => {
    await expectTaps(2, async () => {
      await getButton(page, "+ Player").click();
      await submitPlayer(getSheet(page, "Add player"), "Noor");
    });
    await expectWaitingCount(11);
  });

  await test.step("a break takes 2 taps and the return 1", async () => {
    await expectTaps(2, () => choosePlayerAction(page, "Noor", "Take a break"));
    await expectWaitingCount(10);
    await expectTaps(1, async () =>
      (await scrollToRow(page, getButton(page, "Back in: Noor"))).click(),
    );
    await expectWaitingCount(11);
  });

  await test.step("a check-out takes 2 taps", async () => {
    await expectTaps(2, () => choosePlayerAction(page, "Hana Ruiz", "Check out"));
    await expectWaitingCount(10);
  });

  await test.step("a swap onto Up first takes 3 taps", async () => {
    const [replacedName] = (await getCardLineup(page, "Up first")).split(" and ");
    await expectTaps(3, async () => {
      await choosePlayerAction(page, "Noor", "Swap");
      await pressSheetButton(page, "Swap Noor", replacedName);
    });
    await expect(getCard(page, "Up first")).toContainText("Noor");
  });

  await test.step("a substitution takes 3 taps and keeps the score", async () => {
    await addPoint(page, 3);
    const [injuredName, ...otherNames] = await getCourtPlayers(page, 3);
    await expectTaps(3, async () => {
      await choosePlayerAction(page, injuredName, "Substitute");
      await pressSheetButton(page, `Substitute ${injuredName}`, "Noor");
    });
    expect(await getCourtPlayers(page, 3)).toEqual(expect.arrayContaining(["Noor", ...otherNames]));
    await expect(getCard(page, "Court 3").getByTestId("live-score")).toHaveText(["1", "0"]);
    await expectWaitingCount(9);
  });

  await test.step("leaving after this game takes 2 taps", async () => {
    const [name] = await getCourtPlayers(page, 4);
    await expectTaps(2, () => choosePlayerAction(page, name, "Leave after this game"));
    await expect(getCard(page, "Court 4")).toContainText(`${name} leaves after this game`);
    await finishWithChip(page, 4);
    await expectWaitingCount(8);
  });

  await test.step("ending with no result takes 3 taps and starts Up first", async () => {
    const upFirst = await getCardLineup(page, "Up first");
    await expectTaps(3, async () => {
      await chooseCourtAction(page, 5, "End with no result");
      await confirmDialog(page, "End match");
    });
    expect(formatLineup(await getCourtPlayers(page, 5))).toBe(upFirst);
  });

  await test.step("a hold takes 2 taps and lasts until the next court finishes", async () => {
    await expectTaps(2, () => chooseCourtAction(page, 6, "Hold to mix"));
    await finishWithChip(page, 6);
    await expect(await findCourt(page, 6)).toContainText("Held");
    await finishWithChip(page, 2);
    await expect(page.getByText("6 in play")).toBeAttached();
  });

  await test.step("correcting a score from three games back takes 5 taps", async () => {
    await expectTaps(5, async () => {
      await openTab(page, "History");
      await getButton(page, "Match 1 options").click();
      await getButton(page, "Correct score").click();
      await getButton(getSheet(page, "Correct score"), "9").last().click();
      await getButton(page, "Save").click();
    });
    await openTab(page, "Leaderboard");
    await expect(getLeaderboardRow(page, firstWinner)).toHaveAccessibleName(/1 win, 0 losses.*\+2/);
  });

  await test.step("striking out a result takes 4 taps", async () => {
    await expectTaps(4, async () => {
      await openTab(page, "History");
      await getButton(page, "Match 2 options").click();
      await getButton(page, "Strike out").click();
      await confirmDialog(page, "Strike out");
    });
    await openTab(page, "Courts");
    await expect(page.getByText("6 in play")).toBeAttached();
  });

  await test.step("Last games takes 2 taps and stops the courts refilling", async () => {
    await expectTaps(2, async () => {
      await getButton(page, "Session menu").click();
      await page.getByRole("switch", { name: "Last games" }).click();
    });
    for (const courtNumber of [1, 2, 3, 4, 5, 6]) await finishWithChip(page, courtNumber);
    await expect(page.getByText("0 in play")).toBeAttached();
  });

  await test.step("the summary counts the nine results that stand", async () => {
    await getButton(page, "See summary").click();
    await expect(getCard(page, "Overview")).toContainText(/\D9\s*Matches/);
    await page.getByRole("radio", { name: "Fairness" }).click();
    await expect(page.getByText("Longest wait").first()).toBeVisible();
  });
});
