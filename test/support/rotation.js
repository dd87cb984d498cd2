import { getPlayerIds } from "@/engine/records/match";
import { getMatchesOnCourt } from "@/engine/session/queue";
import minBy from "lodash/minBy";

function getTeamKey(team) {
  return [...team].sort().join("+");
}

/** Formats a match as "Ana+Dev vs Ben+Cleo", in alphabetical order. */
export function describeTeams({ teamA, teamB }) {
  return [teamA, teamB].map(getTeamKey).sort().join(" vs ");
}

export function listTeamKeys(matches) {
  return matches.flatMap(({ teamA, teamB }) => [teamA, teamB]).map(getTeamKey);
}

/** Finishes `count` matches on a session driver, each time the one that started first. */
export function finishMatches(driver, count) {
  for (let index = 0; index < count; index += 1) {
    const match = minBy(getMatchesOnCourt(driver.state), ({ placement }) => placement.startedAt);
    driver.advanceMinutes(1);
    driver.runCommand("finishMatch", { matchId: match.id, score: { scoreA: 11, scoreB: 7 } });
  }
}

/** Describes each game of a simulated night that breaks a rule. */
export function findFaults(night, games) {
  const isPresent = (id, time) => {
    const { arrives, leaves } = night.players.find((player) => player.id === id);
    return arrives <= time && time < (leaves ?? Infinity);
  };
  const freeTimes = new Map();
  const faults = [];
  for (const game of games) {
    const playerIds = getPlayerIds(game);
    const addFault = (message) =>
      faults.push(`${describeTeams(game)} at ${game.start}: ${message}`);
    if (new Set(playerIds).size !== 4) addFault("not four players");
    for (const id of playerIds) {
      if (!isPresent(id, game.start) || freeTimes.get(id) > game.start)
        addFault(`${id} is not free`);
      freeTimes.set(id, game.end);
    }
    for (const id of game.called) {
      if (isPresent(id, game.start) && !playerIds.includes(id))
        addFault(`${id} was on Up first but did not play`);
    }
    for (const lock of night.locks.filter((ids) => ids.some((id) => playerIds.includes(id)))) {
      const isActive = lock.every((id) => isPresent(id, game.start));
      if (isActive && !listTeamKeys([game]).includes(getTeamKey(lock))) addFault(`splits ${lock}`);
    }
  }
  return faults;
}
