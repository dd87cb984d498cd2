import { startSharedSession } from "@/dev/liveLink/sharedSession";
import { test as base, expect } from "./fixtures";
import { createPlayerNames } from "./roster";

export const test = base.extend({
  /**
   * Shares a first come first off session from an organizer who runs in the test process. By default
   * Ana to Dev are on Court 1, Eli to Hana on "Up first", Ivan to Lena on "Up next", and Milo waits.
   */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  shareSession: async ({}, provide) => {
    const organizers = [];
    await provide(async (setup) => {
      const playerNames = setup?.playerNames ?? createPlayerNames(13);
      const organizer = await startSharedSession({
        plan: "free",
        courtCount: 1,
        ...setup,
        playerNames,
      });
      organizers.push(organizer);
      return {
        ...organizer,
        getPlayerId: (name) => organizer.playerIds[playerNames.indexOf(name)],
      };
    });
    await Promise.all(organizers.map((organizer) => organizer.stop()));
  },
});

export const getWatchBar = (page) => page.getByRole("region", { name: "That's me" });

export async function expectStatus(page, label) {
  await expect(page.getByTestId("connection-status").last()).toHaveText(label, { timeout: 30_000 });
}

export async function openLiveLink(page, path) {
  await page.goto(`/live/${path}`);
  await expectStatus(page, "Live");
}
