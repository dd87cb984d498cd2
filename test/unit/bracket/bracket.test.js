import * as fc from "fast-check";
import chunk from "lodash/chunk";
import range from "lodash/range";
import { getBracketProgress, getChampionIndex } from "@/engine/bracket/progress";
import { getTeamStandings } from "@/engine/bracket/roundRobin";
import { seedTeams } from "@/engine/bracket/seeding";
import { getFinishedMatches } from "@/engine/records/history";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { createSessionDriver, getSortedPlayerIds, listPlayers } from "@/test/support/session";

const SEED = 20270108;

function startBracket(
  teamCount,
  { format = "singleElimination", courts = 2, extraPlayers = 0 } = {},
) {
  const driver = createSessionDriver({ players: teamCount * 2 + extraPlayers, courts });
  driver.runCommand("startBracket", { format, teams: chunk(listPlayers(teamCount * 2), 2) });
  return driver;
}

const getBracketMatchesOnCourt = (driver) =>
  getMatchesOnCourt(driver.state).filter((match) => match.fixture);
const getPlayedFixtures = (driver) =>
  getFinishedMatches(driver.state.pastMatches).flatMap((match) => match.fixture ?? []);
const getChampion = (driver) => getChampionIndex(getBracketProgress(driver.state));
const getFinal = (driver) => getBracketProgress(driver.state).rounds.at(-1)[0];

/** Finishes matches in a seeded order. The driver throws if anyone is ever on two courts. */
function playBracket(driver, pickWinner = (teamIndexes) => Math.min(...teamIndexes)) {
  const randomNumbers = fc.sample(fc.nat(), { seed: SEED, numRuns: 97, unbiased: true });
  for (let step = 0; getBracketMatchesOnCourt(driver).length > 0; step += 1) {
    const randomNumber = randomNumbers[step % randomNumbers.length];
    const matches = getBracketMatchesOnCourt(driver);
    const { id, fixture } = matches[randomNumber % matches.length];
    const isWinnerA = pickWinner(fixture.teamIndexes, randomNumber) === fixture.teamIndexes[0];
    const score = isWinnerA ? { scoreA: 11, scoreB: 5 } : { scoreA: 5, scoreB: 11 };
    driver.runCommand("finishMatch", { matchId: id, score });
  }
  return driver;
}

describe("single elimination of 2 to 64 teams", () => {
  const pickTopSeedOrRandom = (teamIndexes, randomNumber) =>
    teamIndexes.find((index) => index < 2) ?? teamIndexes[randomNumber % 2];
  let drivers;
  beforeAll(() => {
    drivers = range(2, 65).map((teamCount) =>
      playBracket(startBracket(teamCount, { courts: 4 }), pickTopSeedOrRandom),
    );
  });

  test("n teams play n − 1 matches", () => {
    expect(drivers.map((driver) => getPlayedFixtures(driver).length)).toEqual(range(1, 64));
  });

  test("the top two seeds meet only in the final", () => {
    for (const driver of drivers) expect(getFinal(driver).entrants).toEqual([0, 1]);
  });

  test("byes go to the top seeds", () => {
    for (const driver of drivers) {
      const byes = getBracketProgress(driver.state).rounds[0].filter(
        ({ status }) => status === "bye",
      );
      expect(new Set(byes.map(({ winner }) => winner))).toEqual(new Set(range(byes.length)));
    }
  });
});

describe("round robin", () => {
  function expectEachPairOnce(pairs, teamCount) {
    const pairCount = (teamCount * (teamCount - 1)) / 2;
    expect(pairs).toHaveLength(pairCount);
    expect(new Set(pairs.map((pair) => [...pair].sort().join())).size).toBe(pairCount);
  }

  test("the schedule for 2 to 64 teams has each pair once", () => {
    for (const teamCount of range(2, 65)) {
      const { rounds } = getBracketProgress(
        startBracket(teamCount, { format: "roundRobin" }).state,
      );
      expectEachPairOnce(
        rounds.flat().map(({ entrants }) => entrants),
        teamCount,
      );
    }
  });

  test("played to its end, each pair meets once", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 20 }),
        fc.integer({ min: 1, max: 8 }),
        (teamCount, courts) => {
          const driver = playBracket(startBracket(teamCount, { format: "roundRobin", courts }));
          expectEachPairOnce(
            getPlayedFixtures(driver).map(({ teamIndexes }) => teamIndexes),
            teamCount,
          );
        },
      ),
      { seed: SEED, numRuns: 12 },
    );
  });

  test("equal wins are separated by the match between the two", () => {
    const winners = { "0,1": 1, "0,2": 0, "0,3": 0, "1,2": 1, "1,3": 3, "2,3": 2 };
    const driver = startBracket(4, { format: "roundRobin" });
    playBracket(driver, (teamIndexes) => winners[[...teamIndexes].sort()]);
    expect(getChampion(driver)).toBe(1);
  });

  test("a withdrawal gives each remaining opponent a win", () => {
    const driver = startBracket(3, { format: "roundRobin" });
    driver.runCommand("withdrawTeam", { teamIndex: 0 });
    const standings = getTeamStandings(3, getBracketProgress(driver.state).rounds.flat());
    expect(standings.map(({ teamIndex, wins }) => [teamIndex, wins])).toEqual([
      [1, 1],
      [2, 1],
      [0, 0],
    ]);
  });
});

describe("changes during an elimination", () => {
  function playSemifinals() {
    const driver = startBracket(4);
    const matchIds = [driver.finishCourt(1), driver.finishCourt(2)];
    return { driver, matchIds };
  }

  test("a corrected score sends the right team into the unplayed final", () => {
    const { driver, matchIds } = playSemifinals();
    driver.runCommand("correctScore", { matchId: matchIds[0], score: { scoreA: 7, scoreB: 11 } });
    expect(getSortedPlayerIds(getFinal(driver).match)).toEqual(["p03", "p04", "p07", "p08"]);
  });

  test("a correction leaves a played final as it is", () => {
    const { driver, matchIds } = playSemifinals();
    playBracket(driver);
    driver.runCommand("correctScore", { matchId: matchIds[0], score: { scoreA: 7, scoreB: 11 } });
    expect(getChampion(driver)).toBe(0);
  });

  test("an undone semifinal takes the final off court", () => {
    const { driver, matchIds } = playSemifinals();
    driver.runCommand("undoMatch", { matchId: matchIds[1] });
    expect(getMatchesOnCourt(driver.state).map(({ id }) => id)).toEqual([matchIds[1]]);
  });

  test("a withdrawal is a walkover", () => {
    const { driver } = playSemifinals();
    driver.runCommand("withdrawTeam", { teamIndex: 0 });
    expect(getFinal(driver)).toMatchObject({ status: "walkover", winner: 1 });
  });

  test("checking out a waiting player is a walkover", () => {
    const driver = startBracket(4, { courts: 1 });
    driver.setAttendance("p03", "checkedOut");
    expect(getFinal(driver).entrants).toEqual(["undecided", 2]);
  });

  test("a substitute stays on the team in later rounds", () => {
    const driver = startBracket(4, { extraPlayers: 1 });
    const matchId = driver.getCourtMatch(1).id;
    driver.runCommand("substitutePlayer", { matchId, outgoingId: "p01", incomingId: "p09" });
    playBracket(driver);
    expect(getFinal(driver).match.teamA).toEqual(["p09", "p02"]);
  });

  test("a correction cannot bring back a team that has lent a substitute", () => {
    const driver = startBracket(4, { courts: 1 });
    const matchId = driver.finishCourt();
    const substitution = { outgoingId: "p03", incomingId: "p07" };
    driver.runCommand("substitutePlayer", { matchId: driver.getCourtMatch().id, ...substitution });
    driver.runCommand("correctScore", { matchId, score: { scoreA: 7, scoreB: 11 } });
    driver.finishCourt();
    expect(getFinal(driver)).toMatchObject({ status: "walkover", winner: 1 });
  });

  test("a called-off match lets the next one go first and is played later", () => {
    const driver = startBracket(4, { courts: 1 });
    driver.runCommand("callOffMatch", { matchId: driver.getCourtMatch().id });
    playBracket(driver);
    expect(getPlayedFixtures(driver).map(({ teamIndexes }) => teamIndexes)).toEqual([
      [1, 2],
      [0, 3],
      [0, 1],
    ]);
  });

  test("open play uses the courts that the bracket does not need", () => {
    const driver = startBracket(2, { extraPlayers: 4 });
    expect(getSortedPlayerIds(driver.getCourtMatch(2))).toEqual(listPlayers(4, 5));
  });

  test("open play resumes after the final", () => {
    const driver = playBracket(startBracket(2, { courts: 1 }));
    expect(driver.getCourtMatch().fixture).toBeNull();
  });
});

describe("seeding", () => {
  const PLAYERS = ["Ana 5", "Ben 4.5", "Cy 3", "Di 2", "Ed 4"];
  const getSeeding = (driver, options) =>
    seedTeams(driver.state, { entrants: "checkedIn", seedBy: "rating", ...options }, driver);

  test("pairs the strongest with the weakest and names the odd player", () => {
    expect(getSeeding(createSessionDriver({ players: PLAYERS }))).toEqual({
      teams: [
        ["Ben", "Cy"],
        ["Ana", "Di"],
      ],
      unpairedId: "Ed",
    });
  });

  test("can take locked pairs alone", () => {
    const driver = createSessionDriver({ players: PLAYERS });
    driver.runCommand("lockPartners", { playerIds: ["Ed", "Di"] });
    expect(getSeeding(driver, { entrants: "lockedPairs" }).teams).toEqual([["Di", "Ed"]]);
  });

  test("by standings, tonight's winners are the top seed", () => {
    const driver = createSessionDriver({ players: PLAYERS.slice(0, 4) });
    driver.finishCourt();
    expect(getSeeding(driver, { seedBy: "standings" }).teams[0]).toEqual(["Ana", "Di"]);
  });
});
