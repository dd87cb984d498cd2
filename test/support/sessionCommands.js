import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";
import { getFinishedMatches, getUndoableMatch } from "@/engine/records/history";
import { getPlayerIds } from "@/engine/records/match";
import { isCheckedIn } from "@/engine/session/attendance";
import { getAvailableIds } from "@/engine/session/queue";
import { MODES } from "@/engine/session/settings";

/** Relative frequencies. `endSession` is left out, because it stops all further play. */
const COMMAND_WEIGHTS = {
  finishMatch: 24,
  adjustScore: 8,
  setAttendance: 10,
  undoMatch: 6,
  swapPlayers: 3,
  substitutePlayer: 3,
  lockPartners: 3,
  resumeCourt: 3,
  addCourt: 2,
  removeCourt: 2,
  holdCourt: 2,
  callOffMatch: 2,
  correctScore: 2,
  updateSettings: 2,
  setLastGames: 2,
  startBracket: 2,
  pauseCourt: 1,
  renameCourt: 1,
  strikeMatch: 1,
  unlockPartners: 1,
  refreshPlayer: 1,
  withdrawTeam: 1,
  closeBracket: 1,
  startPlay: 1,
};

const WEIGHTED_TYPES = Object.entries(COMMAND_WEIGHTS).flatMap(([type, weight]) =>
  Array(weight).fill(type),
);

/**
 * Returns a plausible command for `state`, which the engine may still refuse with a RuleError.
 * `random` returns numbers in [0, 1). `playerIds` may include saved players not yet in the session.
 */
export function createRandomCommand(state, random, playerIds = Object.keys(state.sessionPlayers)) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const pickPlayerId = () => pickItem([...playerIds].sort());
  const pickCourt = () => ({ courtId: pickItem(Object.keys(state.courts).sort()) });
  const pickStartedMatch = () =>
    pickItem(
      sortBy(Object.values(state.liveMatches), "id").filter(
        ({ placement }) => placement.state === "onCourt" || placement.isReturned,
      ),
    );
  const pickFinishedId = () => pickItem(getFinishedMatches(state.pastMatches))?.id;
  const pickScore = () => {
    const { targetScore } = state.session;
    const loserScore = Math.floor(random() * (targetScore - 1));
    return random() < 0.5
      ? { scoreA: targetScore, scoreB: loserScore }
      : { scoreA: loserScore, scoreB: targetScore };
  };

  const inputFactories = {
    finishMatch: () => ({ matchId: pickStartedMatch()?.id, score: pickScore() }),
    adjustScore: () => ({ matchId: pickStartedMatch()?.id, side: pickItem("AB"), delta: 1 }),
    callOffMatch: () => ({ matchId: pickStartedMatch()?.id }),
    undoMatch: () => ({ matchId: getUndoableMatch(state.pastMatches)?.id ?? "none" }),
    correctScore: () => ({ matchId: pickFinishedId(), score: pickScore() }),
    strikeMatch: () => ({ matchId: pickFinishedId() }),
    setAttendance: () => {
      const playerId = pickPlayerId();
      const statuses = isCheckedIn(state, playerId)
        ? ["checkedIn", "onBreak", "checkedOut"]
        : ["checkedIn"];
      return { playerIds: [playerId], status: pickItem(statuses) };
    },
    refreshPlayer: () => ({ playerId: pickPlayerId(), shouldRebuildCards: true }),
    swapPlayers: () => ({ playerIds: [pickPlayerId(), pickPlayerId()] }),
    substitutePlayer: () => {
      const match = pickStartedMatch();
      return {
        matchId: match?.id,
        outgoingId: match && pickItem(getPlayerIds(match)),
        incomingId: pickItem(getAvailableIds(state)),
      };
    },
    lockPartners: () => ({ playerIds: [pickPlayerId(), pickPlayerId()] }),
    unlockPartners: () => ({ playerId: pickPlayerId() }),
    pauseCourt: pickCourt,
    resumeCourt: pickCourt,
    holdCourt: pickCourt,
    removeCourt: pickCourt,
    renameCourt: () => ({ ...pickCourt(), label: pickItem(["North", "South", "Centre"]) }),
    updateSettings: () => ({ settings: { mode: pickItem(MODES) } }),
    setLastGames: () => ({ isLastGames: random() < 0.15 }),
    startBracket: () => {
      const entrantIds = [...playerIds].sort().filter((playerId) => isCheckedIn(state, playerId));
      const teams = chunk(entrantIds, 2).filter((team) => team.length === 2);
      return {
        format: pickItem(["singleElimination", "roundRobin"]),
        teams: teams.slice(0, pickItem([2, 3, 4, 5])),
      };
    },
    withdrawTeam: () => ({ teamIndex: pickItem([0, 1, 2]) }),
  };
  const type = pickItem(WEIGHTED_TYPES);
  return { type, ...inputFactories[type]?.() };
}
