import { MINUTE_MS } from "@/utils/time";
import {
  addPoint,
  getButton,
  getCard,
  getCardLineup,
  getCourtPlayers,
  openFinishSheet,
  openTab,
} from "./support/courts";
import { expect, getSounds, getSpeech, getVibrations, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { startSession } from "./support/roster";

const START_TIME = Date.now();

const setElapsedMinutes = (page, minutes) =>
  page.clock.setFixedTime(START_TIME + minutes * MINUTE_MS);
const getClock = (page) => getCard(page, "Court 1").getByRole("timer");
const getBanner = (page) => page.getByRole("alert").filter({ hasText: "Time on court 1" });

async function startTimedSession(page) {
  await startOnPaidPlan(page);
  await startSession(page, { matchMinutes: 10 });
  await expect(getClock(page)).toHaveText("10:00");
}

test.beforeEach(({ page }) => setElapsedMinutes(page, 0));

test("check 11: after 10 minutes the countdown shows 0:00 with a sound and a banner", async ({
  page,
}) => {
  await startTimedSession(page);
  const vibrationCount = (await getVibrations(page)).length;

  await setElapsedMinutes(page, 10.1);

  await expect(getClock(page)).toHaveText("0:00");
  await expect(getBanner(page)).toBeVisible();
  await expect.poll(() => getSpeech(page)).toContain("Time on court 1");
  expect(await getSounds(page)).toEqual(["time_up"]);
  expect(await getVibrations(page)).toHaveLength(vibrationCount + 1);
});

test("the time-up banner appears on another tab, and one tap dismisses it", async ({ page }) => {
  await startTimedSession(page);
  await openTab(page, "Leaderboard");
  await setElapsedMinutes(page, 10);

  await getBanner(page).click();

  await expect(getBanner(page)).toBeHidden();
});

test("after time is up a tie prompts for one more point, and any lead wins", async ({ page }) => {
  await startTimedSession(page);
  await setElapsedMinutes(page, 10);
  const sheet = await openFinishSheet(page);
  await getButton(sheet, "6").first().click();
  await getButton(sheet, "6").last().click();
  await expect(sheet).toContainText("play one point");

  await getButton(sheet, "7").last().click();
  await getButton(sheet, "Save").click();

  await expect(page.getByText("won 7–6")).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test("a reload mid-game keeps the board and the timer, and announces nothing", async ({ page }) => {
  await startSession(page, { players: 16 });
  const getBoard = async () => [
    await getCourtPlayers(page, 1),
    await getCourtPlayers(page, 2),
    await getCardLineup(page, "Up first"),
    await getCardLineup(page, "Up next"),
  ];
  await addPoint(page, 1, "B");
  await setElapsedMinutes(page, 6);
  await expect(getClock(page)).toHaveText("6:00");
  const expectedBoard = await getBoard();
  const url = page.url();

  await page.goto("about:blank");
  await setElapsedMinutes(page, 8);
  await page.goto(url);

  await expect(getClock(page)).toHaveText("8:00");
  await expect(getCard(page, "Court 1").getByTestId("live-score")).toHaveText(["0", "1"]);
  expect(await getBoard()).toEqual(expectedBoard);
  expect(await getSpeech(page)).toEqual([]);
});
