import * as v from "valibot";
import { matchSchema } from "@/engine/records/recordSchemas";
import { findViolations } from "@/engine/session/findViolations";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { readSession } from "@/slices/archiveThunks";
import {
  selectActiveSessions,
  selectPastSessions,
  selectSavedPlayers,
} from "@/slices/workspaceSelectors";
import version1 from "@/test/fixtures/storage/version-1.json";
import { getScores } from "@/test/support/session";
import { createTestDevice } from "@/test/support/store";

// The fixture is what a released version wrote to a device. It must never be regenerated.
describe("a device that stored format version 1", () => {
  let device;
  let sessionId;

  beforeEach(async () => {
    const disk = {
      rows: new Map(Object.entries(version1.rows)),
      files: new Map(Object.entries(version1.files)),
    };
    device = await createTestDevice({ disk });
    sessionId = selectActiveSessions(device.getState())[0].id;
  });

  test("keeps its preferences", () => {
    expect(device.getState().preferences.appearance).toBe("dark");
  });

  test("keeps its saved players", () => {
    const players = selectSavedPlayers(device.getState());
    expect(players).toHaveLength(16);
    expect(players[0]).toMatchObject({
      name: "Chloé",
      skill: 4,
      gender: "F",
      externalRating: 4.125,
      externalId: "AB12CD",
    });
  });

  test("opens its archived session", async () => {
    const [{ id }] = selectPastSessions(device.getState());
    expect(getScores(await device.dispatch(readSession(id)))).toEqual(["11-7", "10-12"]);
  });

  test("keeps the games in progress", () => {
    const matches = getMatchesOnCourt(device.getSession(sessionId));
    expect(matches.map(({ liveScore }) => liveScore.scoreA)).toEqual([3, 3]);
  });

  test("holds matches that today's schema accepts", () => {
    const { pastMatches, liveMatches } = device.getSession(sessionId);
    const matches = [...pastMatches, ...Object.values(liveMatches)];
    expect(v.safeParse(v.array(matchSchema), matches).issues).toBeUndefined();
  });

  test("can play on", () => {
    device.finishMatch(sessionId);
    expect(getScores(device.getSession(sessionId))).toEqual(["4-11", "11-7"]);
    expect(findViolations(device.getSession(sessionId))).toEqual([]);
  });
});
