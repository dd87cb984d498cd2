import keyBy from "lodash/keyBy";

import { editPlayers } from "@/slices/playerThunks";
import { selectSavedPlayers } from "@/slices/workspaceSelectors";

import { finishMatch, getButton, getCard, getSheet } from "./support/courts";
import { expect, expectAccessible, test } from "./support/fixtures";
import { startOnPaidPlan } from "./support/plan";
import { downloadFile, downloadJson, openSummary, seedDevice } from "./support/results";
import { createPlayerNames, startSession } from "./support/roster";

/** Match 1 is p01–p04, won 11–1. Match 2 is p05–p08, won 11–2. Only p08 has no DUPR id. */
async function openPaidSummary(page) {
  const sessionId = await seedDevice(page, "pro", (device) => {
    const id = device.startSession({ players: 8, mode: "fcfo" });
    for (const scoreB of [1, 2]) device.finishMatch(id, { scoreA: 11, scoreB });
    for (const player of selectSavedPlayers(device.getState()).slice(0, 7)) {
      device.dispatch(
        editPlayers([
          { playerId: player.id, profile: { ...player, externalId: `ID${player.name}` } },
        ]),
      );
    }
    return id;
  });
  await page.goto(`/sessions/${sessionId}/summary`);
}

const getDataLines = ({ bytes }) => bytes.toString().trim().split("\r\n").slice(1);

test("check 12: Export JSON holds the session, players and matches, with the history's scores", async ({
  page,
}) => {
  await startOnPaidPlan(page);
  await startSession(page, { name: "Club night", courtCount: 1, players: 6 });
  await finishMatch(page, 1, 11, 7);
  await finishMatch(page, 1, 10, 12);
  await openSummary(page);

  const { session, players, matches } = await downloadJson(page);
  expect(session).toMatchObject({ name: "Club night", mode: "smart", targetScore: 11 });
  expect(players.map(({ name }) => name)).toEqual(createPlayerNames(6));
  expect(matches).toMatchObject([
    { scoreA: 11, scoreB: 7 },
    { scoreA: 10, scoreB: 12 },
  ]);

  const playersById = keyBy(players, "id");
  const formatTeam = (ids) => ids.map((id) => playersById[id].name).join(" and ");
  const [first, second] = matches;
  await page.getByRole("radio", { name: "History" }).click();
  await expect(
    getButton(
      getCard(page, "Match 1"),
      `${formatTeam(first.teamA)} beat ${formatTeam(first.teamB)} 11–7`,
    ),
  ).toBeVisible();
  await expect(
    getButton(
      getCard(page, "Match 2"),
      `${formatTeam(second.teamB)} beat ${formatTeam(second.teamA)} 12–10`,
    ),
  ).toBeVisible();
});

test("Export CSV downloads UTF-8 in which typed names stay text", async ({ page }) => {
  await startOnPaidPlan(page);
  await startSession(page, { name: "Club night", players: ["Zoë", "=1+1", "王芳", "@ben"] });
  await finishMatch(page);
  await openSummary(page);

  const file = await downloadFile(page, "Export CSV");
  expect(file.name).toMatch(/^fairfour-\d{4}-\d\d-\d\d-club-night\.csv$/);
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(getDataLines(file)[0].split(",")).toEqual(
    expect.arrayContaining(["Zoë", `"'=1+1"`, "王芳", `"'@ben"`]),
  );
});

test.describe("when one player lacks a DUPR id", () => {
  test.beforeEach(async ({ page }) => {
    await openPaidSummary(page);
    await getButton(page, "Export DUPR").click();
  });

  test("the sheet lists the game that is left out", async ({ page }) => {
    const sheet = getSheet(page, "DUPR match file");
    await expect(sheet).toContainText("1 of 2 games left out");
    await expect(sheet).toContainText(/Match 2: .*p08.*11–2/);
  });

  test("the file holds the other game, with the chosen scoring", async ({ page }) => {
    await page.getByRole("radio", { name: "Rally" }).click();
    expect(getDataLines(await downloadFile(page, "Export 1 game"))).toEqual([
      expect.stringMatching(/^D,Thursday night,.*p01,IDp01,.*,11,1,+RALLY$/),
    ]);
  });

  test("adding the id brings the game into the file", async ({ page }) => {
    await getButton(page, "Add ID for p08").click();
    await page.getByRole("textbox", { name: "DUPR ID" }).fill(" K3Q9ZB ");
    await getButton(page, "Save").click();
    const lines = getDataLines(await downloadFile(page, "Export 2 games"));
    expect(lines[1]).toMatch(/p08,K3Q9ZB,.*,11,2,+SIDEOUT$/);
  });
});

test.describe("Share", () => {
  test.beforeEach(async ({ page }) => {
    await openPaidSummary(page);
    await getButton(page, "Share").click();
  });

  test("copies the text in a browser without a share sheet", async ({ page, context }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await getButton(page, "Share text").click();
    await expect(page.getByText("Results copied")).toBeInViewport();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toMatch(/^Thursday night\n.*Leaderboard.*11–1\n.*11–2\n.*Fairfour$/s);
  });

  test("downloads a PNG image as large as its preview", async ({ page }) => {
    const preview = await page.getByRole("img", { name: "Preview of the image" }).boundingBox();
    const { bytes } = await downloadFile(page, "Share image");
    expect(bytes.toString("ascii", 1, 4)).toBe("PNG");
    // A PNG header holds the width and the height at these offsets.
    expect([bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([
      preview.width,
      Math.round(preview.height),
    ]);
  });
});

for (const colorScheme of ["light", "dark"]) {
  test(`the summary and its sheets pass axe in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openPaidSummary(page);
    await expect(getCard(page, "Overview")).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("radio", { name: "Fairness" }).tap();
    await expect(page.getByRole("group", { name: /^p01: Games 1/ })).toBeVisible();
    await expectAccessible(page);
    for (const buttonName of ["Share", "Export DUPR"]) {
      await getButton(page, buttonName).tap();
      await expect(getButton(page, "Close")).toBeInViewport();
      await expectAccessible(page);
      await getButton(page, "Close").tap();
    }
  });
}
