import { addPoint, getButton, getCard } from "./support/courts";
import { expect, expectAccessible } from "./support/fixtures";
import { expectStatus, openLiveLink, test } from "./support/liveLink";
import { expirePaidPlan, startOnPaidPlan } from "./support/plan";
import { createPlayerNames, startSession } from "./support/roster";

const TV_SIZE = { width: 1920, height: 1080 };
const LANDSCAPE_PHONE_SIZE = { width: 740, height: 360 };

test("a paid link shows 30 courts, both cards and the code without scrolling", async ({
  page,
  shareSession,
}) => {
  const { shareCode } = await shareSession({
    plan: "pro",
    courtCount: 30,
    playerNames: createPlayerNames(140),
  });
  await openLiveLink(page, `${shareCode}/tv`);

  for (const size of [LANDSCAPE_PHONE_SIZE, TV_SIZE]) {
    await page.setViewportSize(size);
    await expect(page.getByRole("group", { name: /^Court/ })).toHaveCount(30);
    for (const title of ["Court 1", "Court 30", "Up first", "Up next", "Join code", "Waiting"]) {
      await expect(getCard(page, title)).toBeInViewport({ ratio: 1 });
    }
  }
  await expect(getCard(page, "Join code")).toContainText(shareCode.slice(4));
  await expectAccessible(page);
});

test("the TV view follows a finish", async ({ page, shareSession }) => {
  const organizer = await shareSession({ plan: "pro" });
  await page.setViewportSize(TV_SIZE);
  await openLiveLink(page, organizer.shareCode);
  await getButton(page, "Full-screen").click();
  await expect(getCard(page, "Join code")).toBeVisible();
  await expectStatus(page, "Live");

  organizer.finishCourt(1);
  await expect(getCard(page, "Court 1")).toContainText("Eli");
  await expect(getCard(page, "Up first")).toContainText("Ivan");
});

test("a free session's TV link offers the live view instead", async ({ page, shareSession }) => {
  await page.goto(`/live/${(await shareSession()).shareCode}/tv`);
  await expect(page.getByText("The TV view needs Pro")).toBeVisible();
  await getButton(page, "Open live view").click();
  await expectStatus(page, "Live");
});

test("the organizer's full-screen view is read-only, and locks when the plan expires", async ({
  page,
}) => {
  await startOnPaidPlan(page);
  await startSession(page);
  await addPoint(page);
  await getButton(page, "Full-screen").click();
  await page.setViewportSize(LANDSCAPE_PHONE_SIZE);

  await expect(page.getByTestId("tv-courts").getByTestId("live-score")).toHaveText(["1", "0"]);
  await expect(page.getByTestId("tv-courts").getByRole("button")).toHaveCount(0);

  await expirePaidPlan(page);
  await expect(page.getByText("The TV view needs Pro")).toBeVisible();
});
