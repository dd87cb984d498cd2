import { getUndoableMatch } from "@/engine/records/history";
import { getQueueStanding } from "@/engine/rotation/priority";
import { getLockedPartners } from "@/engine/session/partnerLocks";
import { getAvailableIds, getUpFirstMatch } from "@/engine/session/queue";
import { MODES } from "@/engine/session/settings";
import { deletePlayer, editPlayers } from "@/slices/playerThunks";
import { selectPlayers } from "@/slices/workspaceSelectors";
import { createOfflinePair } from "@/test/support/offlinePair";
import { getScores } from "@/test/support/session";
import { HOUR_MS } from "@/utils/time";

afterEach(() => jest.useRealTimers());

/** Ana puts "Up first" on a new Court 2. Ben swaps other players onto that card, and does the same. */
function fillSameCourt(ana, ben, swapCount) {
  const { teamA, teamB } = getUpFirstMatch(ben.getSession());
  const calledIds = [...teamA, ...teamB];
  const spareIds = getAvailableIds(ben.getSession()).filter((id) => !calledIds.includes(id));
  ana.runCommand("addCourt");
  for (let index = 0; index < swapCount; index += 1) {
    ben.runCommand("swapPlayers", { playerIds: [calledIds[index], spareIds[index]] });
  }
  ben.runCommand("addCourt");
  return { anaMatchId: ana.getCourtMatch(2).id, benMatchId: ben.getCourtMatch(2).id };
}

describe("both finish the same match", () => {
  test("the later result wins whole", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ben.finishCourt(1, 11, 7);
    ana.finishCourt(1, 9, 11);

    expect(getScores(await syncBoth())).toEqual(["9-11"]);
  });

  test.each(MODES)(
    "six games scored on both devices are recorded as six in %s mode",
    async (mode) => {
      const { ana, ben, syncBoth } = await createOfflinePair({ mode, players: 14, courts: 2 });
      for (const courtNumber of [1, 2, 1, 2, 1, 2]) {
        ana.finishCourt(courtNumber);
        ben.finishCourt(courtNumber);
      }

      expect(getScores(await syncBoth())).toHaveLength(6);
      expect(ben.onRepair).not.toHaveBeenCalled();
    },
  );

  test("both games stay in the history if the rosters differed", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    fillSameCourt(ana, ben, 1);
    ana.finishCourt(2, 11, 1);
    ben.finishCourt(2, 11, 2);

    expect(getScores(await syncBoth())).toEqual(["11-1", "11-2"]);
  });

  test("a match and its substitution keep one result", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const { id: matchId, teamA } = ben.getCourtMatch();
    const incomingId = getAvailableIds(ben.getSession()).at(-1);
    ana.finishCourt(1, 11, 1);
    ben.runCommand("substitutePlayer", { matchId, outgoingId: teamA[0], incomingId });
    ben.finishCourt(1, 11, 2);

    expect(getScores(await syncBoth())).toEqual(["11-2"]);
  });
});

describe("scoreA from one device and scoreB from the other", () => {
  test("the later live score wins whole", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ana.addPoints("A", 11);
    ben.addPoints("B", 11);

    await syncBoth();

    expect(ana.getCourtMatch().liveScore).toEqual({ scoreA: 0, scoreB: 11 });
  });

  test("a late tap does not touch a result", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ana.finishCourt(1, 11, 7);
    ben.addPoints("B", 10);

    expect(getScores(await syncBoth())).toEqual(["11-7"]);
  });
});

describe("both fill the same court", () => {
  test("the earlier start stays and the other match goes to the front of the queue", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const { anaMatchId, benMatchId } = fillSameCourt(ana, ben, 4);

    const state = await syncBoth();

    expect([ana.getCourtMatch(2).id, getUpFirstMatch(state).id]).toEqual([anaMatchId, benMatchId]);
  });

  test("a match with points beats an earlier start", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const { anaMatchId, benMatchId } = fillSameCourt(ana, ben, 4);
    ben.runCommand("adjustScore", { matchId: benMatchId, side: "A", delta: 1 });

    const state = await syncBoth();

    expect([ana.getCourtMatch(2).id, getUpFirstMatch(state).id]).toEqual([benMatchId, anaMatchId]);
  });
});

describe("one player in two matches", () => {
  test("the later match is voided, with one toast", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const { benMatchId } = fillSameCourt(ana, ben, 1);

    const state = await syncBoth();

    expect(Object.keys(state.discardedMatches)).toContain(benMatchId);
    expect(ben.onRepair).toHaveBeenCalledTimes(1);
    expect(ana.onRepair).not.toHaveBeenCalled();
  });

  test("a match on court beats a later rebuild of its card", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const card = getUpFirstMatch(ana.getSession());
    ana.finishCourt();
    const playerIds = [card.teamA[0], getAvailableIds(ben.getSession()).at(-1)];
    ben.runCommand("swapPlayers", { playerIds });

    await syncBoth();

    expect(ben.getCourtMatch().id).toBe(card.id);
  });
});

test("a different game finished on each device adds two games waited", async () => {
  const { ana, ben, syncBoth } = await createOfflinePair({ players: 20, courts: 2 });
  const lastPlayerId = getAvailableIds(ana.getSession()).at(-1);
  ana.finishCourt(1);
  ben.finishCourt(2);

  expect(getQueueStanding(await syncBoth(), lastPlayerId).gamesWaited).toBe(2);
});

describe("clock skew", () => {
  test("a correction from a slow clock beats the result that it corrects", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair({ benClockOffsetMs: -HOUR_MS });
    const matchId = ana.finishCourt(1, 11, 7);
    await syncBoth();

    ben.runCommand("correctScore", { matchId, score: { scoreA: 7, scoreB: 11 } });

    expect(getScores(await syncBoth())).toEqual(["7-11"]);
  });

  test("a correction does not make its match the latest", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair({ benClockOffsetMs: HOUR_MS });
    const firstId = ana.finishCourt();
    const secondId = ana.finishCourt();
    await syncBoth();

    ben.runCommand("correctScore", { matchId: firstId, score: { scoreA: 7, scoreB: 11 } });

    expect(getUndoableMatch((await syncBoth()).pastMatches).id).toBe(secondId);
  });
});

describe("Undo against Finish", () => {
  test("a later Undo wins", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const matchId = ana.finishCourt();
    ben.finishCourt();
    ana.runCommand("undoMatch", { matchId });

    const state = await syncBoth();

    expect(getScores(state)).toEqual([]);
    expect(ben.getCourtMatch().id).toBe(matchId);
  });

  test("a later Finish wins", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ana.runCommand("undoMatch", { matchId: ana.finishCourt() });
    ben.finishCourt(1, 11, 3);

    expect(getScores(await syncBoth())).toEqual(["11-3"]);
  });

  test("two undos take back one match", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ana.finishCourt(1, 11, 1);
    const matchId = ana.finishCourt(1, 11, 2);
    await syncBoth();

    ana.runCommand("undoMatch", { matchId });
    ben.runCommand("undoMatch", { matchId });

    expect(getScores(await syncBoth())).toEqual(["11-1"]);
  });
});

describe("a result stands against a later", () => {
  test("court removal", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    ana.finishCourt();
    ben.runCommand("removeCourt", { courtId: "court-1" });

    expect(getScores(await syncBoth())).toEqual(["11-7"]);
  });

  test("check-out of one of its players", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const playerIds = getUpFirstMatch(ben.getSession()).teamA;
    ana.finishCourt(1, 11, 1);
    ana.finishCourt(1, 11, 2);
    ben.runCommand("setAttendance", { playerIds, status: "checkedOut" });

    expect(getScores(await syncBoth())).toEqual(["11-1", "11-2"]);
  });
});

describe("deletes", () => {
  test("an edit on the other device does not bring a deleted player back", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const [player] = Object.values(selectPlayers(ana.getState()));
    ana.dispatch(deletePlayer(player.id));
    ben.dispatch(editPlayers([{ playerId: player.id, profile: { ...player, skill: 5 } }]));

    await syncBoth();

    const expected = { skill: 5, deletedAt: expect.any(Number) };
    expect(selectPlayers(ana.getState())[player.id]).toMatchObject(expected);
    expect(selectPlayers(ben.getState())[player.id]).toMatchObject(expected);
  });

  test("a removed lock stays removed", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const playerIds = ana.getCourtMatch().teamA;
    ana.runCommand("lockPartners", { playerIds });
    await syncBoth();

    ana.runCommand("unlockPartners", { playerId: playerIds[0] });
    ben.finishCourt();

    expect(getLockedPartners(await syncBoth()).size).toBe(0);
  });

  test("of two locks on one player the newer stays", async () => {
    const { ana, ben, syncBoth } = await createOfflinePair();
    const [playerId, olderId, newerId] = getAvailableIds(ana.getSession());
    ben.runCommand("lockPartners", { playerIds: [playerId, olderId] });
    ana.runCommand("lockPartners", { playerIds: [playerId, newerId] });

    expect([...getLockedPartners(await syncBoth()).keys()]).toEqual([playerId, newerId]);
  });
});

test("End against late results: they merge, and nothing starts", async () => {
  const { ana, ben, syncBoth } = await createOfflinePair();
  ana.runCommand("endSession");
  ben.finishCourt(1, 11, 1);
  ben.finishCourt(1, 11, 2);

  const state = await syncBoth();

  expect(getScores(state)).toEqual(["11-1", "11-2"]);
  expect(state.liveMatches).toEqual({});
});

test("repairing a conflict takes one push from each device", async () => {
  const { ana, ben, syncBoth, cloud } = await createOfflinePair();
  fillSameCourt(ana, ben, 2);
  const { writeCount } = cloud;

  await syncBoth();
  await syncBoth();

  expect(cloud.writeCount - writeCount).toBe(2);
});
