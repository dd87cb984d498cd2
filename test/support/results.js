import uniq from "lodash/uniq";

import { putMatches } from "@/engine/records/putMatches";
import { createRecord } from "@/engine/records/writeRecord";
import { createCourtPlacement } from "@/engine/session/placement";

import { createSessionDriver } from "./session";

const GAME_MINUTES = 10;

/** Parses "Ana Ben 11-7 Cy Di", which lists team A first. */
function parseResult(description) {
  const [a1, a2, score, b1, b2] = description.split(" ");
  const [scoreA, scoreB] = score.split("-").map(Number);
  return { teamA: [a1, a2], teamB: [b1, b2], score: { scoreA, scoreB } };
}

/**
 * A session driver whose history is exactly `descriptions`, played back to back on one court in
 * 10-minute games. The matches have the ids match-1, match-2 and so on.
 */
export function createDriverWithResults(descriptions, options) {
  const results = descriptions.map(parseResult);
  const players = uniq(results.flatMap(({ teamA, teamB }) => [...teamA, ...teamB]));
  const driver = createSessionDriver({ players, isPlayStarted: false, ...options });

  results.forEach(({ teamA, teamB, score }, index) => {
    const placement = createCourtPlacement(driver.state.session, "court-1", driver.createContext());
    driver.advanceMinutes(GAME_MINUTES);
    const { now, stamp } = driver.createContext();
    const fields = {
      teamA,
      teamB,
      selection: { reason: "manual", fallback: null, skippedIds: [], round: null },
      fixture: null,
      originalId: null,
      placement,
      liveScore: { scoreA: 0, scoreB: 0 },
      result: { ...score, finishedAt: now, finishStamp: stamp, isStruck: false, calledIds: [] },
    };
    driver.state = putMatches(driver.state, [createRecord(`match-${index + 1}`, fields, stamp)]);
  });
  return driver;
}

/** Edits a saved player and applies the edit to the session, as the roster does. */
export function editDriverPlayer(driver, playerId, changes) {
  driver.players = { ...driver.players, [playerId]: { ...driver.players[playerId], ...changes } };
  driver.runCommand("refreshPlayer", { playerId, shouldRebuildCards: false });
}
