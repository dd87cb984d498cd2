import times from "lodash/times";
import { getButton } from "./support/courts";
import { expect, test } from "./support/fixtures";
import { getHistoryCards, seedDevice } from "./support/results";

const MATCH_COUNT = 60;

test("a long list mounts no further rows while another screen covers it", async ({ page }) => {
  const sessionId = await seedDevice(page, "free", (device) => {
    const id = device.startSession();
    times(MATCH_COUNT, () => device.finishMatch(id));
    return id;
  });
  await page.goto(`/sessions/${sessionId}/history`);
  await expect(getHistoryCards(page).first()).toBeVisible();

  await page.getByRole("tab", { name: "Leaderboard" }).click();
  await getButton(page, "Summary").click();
  await page.getByRole("radio", { name: "Fairness" }).click();

  const mountedCards = page.getByRole("group", { name: /^Match \d+$/, includeHidden: true });
  expect(await mountedCards.count()).toBeLessThan(MATCH_COUNT / 2);
});

test("the largest bracket draws every match", async ({ page }) => {
  const sessionId = await seedDevice(page, "pro", (device) =>
    device.startSession({ players: 128 }),
  );
  await page.goto(`/sessions/${sessionId}/bracket`);

  await expect(page.getByRole("region", { name: "Bracket" }).getByRole("group")).toHaveCount(63);
});
