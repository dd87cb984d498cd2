import * as fc from "fast-check";
import { getFinishedMatches, getUndoableMatch } from "@/engine/records/history";
import { getPlayerIds, hasOpenSeats, isRotationCard } from "@/engine/records/match";
import { matchSchema, sessionSchema } from "@/engine/records/recordSchemas";
import { RuleError } from "@/engine/RuleError";
import { isHoldWaiting } from "@/engine/session/courtHolds";
import { findViolations } from "@/engine/session/findViolations";
import { getActivePartners } from "@/engine/session/partnerLocks";
import { getAvailableIds, getPlayerIdsOnCourt, getQueuedMatches } from "@/engine/session/queue";
import { MODES } from "@/engine/session/settings";
import { getOpenCourts, settleSession } from "@/engine/session/settleSession";
import { hasSameLineups } from "@/engine/sync/compareSessions";
import * as v from "valibot";
import { createSessionDriver, describeBoard, getSortedPlayerIds } from "../../support/session";
import { createRandomCommand } from "../../support/sessionCommands";

const STEP_COUNT = 60;
const RUN_OPTIONS = {
  seed: Number(process.env.SEED ?? 20270108),
  numRuns: Number(process.env.RUNS ?? 60),
  endOnFailure: true,
};

const playerArbitrary = fc.tuple(
  fc.constantFrom(2, 2.5, 3, 3.5, 4, 5),
  fc.constantFrom("M", "F", "U"),
);
const nightArbitrary = fc.record({
  mode: fc.constantFrom(...MODES),
  courts: fc.integer({ min: 1, max: 4 }),
  players: fc
    .array(playerArbitrary, { minLength: 3, maxLength: 24, size: "max" })
    .map((players) => players.map(([skill, gender], index) => `p${index} ${skill} ${gender}`)),
});
const randomStreamArbitrary = fc.infiniteStream(fc.noBias(fc.nat({ max: 999_999 })));

/** Calls `checkStep` after each accepted command of many random nights. */
function forEachRandomStep(checkStep) {
  fc.assert(
    fc.property(nightArbitrary, randomStreamArbitrary, (night, stream) => {
      const driver = createSessionDriver(night);
      const random = () => stream.next().value / 1_000_000;
      for (let step = 0; step < STEP_COUNT; step += 1) {
        const before = driver.state;
        const { type, ...input } = createRandomCommand(before, random);
        driver.advanceMinutes(1);
        try {
          driver.runCommand(type, input);
        } catch (error) {
          if (error instanceof RuleError) continue;
          throw error;
        }
        checkStep({ driver, before, type });
      }
    }),
    RUN_OPTIONS,
  );
}

function hasPriorityMatches(state) {
  return state.session.bracket !== null || !getQueuedMatches(state).every(isRotationCard);
}

test("every command leaves a legal state", () => {
  forEachRandomStep(({ driver }) => expect(findViolations(driver.state)).toEqual([]));
});

test("every record passes the schema that other devices check it with", () => {
  forEachRandomStep(({ driver: { state } }) => {
    expect(v.safeParse(sessionSchema, state.session).issues).toBeUndefined();
    const matches = [...Object.values(state.liveMatches), ...state.pastMatches.slice(-1)];
    expect(v.safeParse(v.array(matchSchema), matches).issues).toBeUndefined();
  });
});

test("settling a second time changes nothing", () => {
  forEachRandomStep(({ driver }) => {
    expect(settleSession(driver.state, driver.createContext())).toBe(driver.state);
  });
});

test("only undo and strike remove a result", () => {
  forEachRandomStep(({ driver, before, type }) => {
    if (type === "undoMatch" || type === "strikeMatch") return;
    const getResultIds = (state) => getFinishedMatches(state.pastMatches).map(({ id }) => id);
    expect(getResultIds(driver.state)).toEqual(expect.arrayContaining(getResultIds(before)));
  });
});

test("no open court stays empty while four unlocked players are free", () => {
  forEachRandomStep(({ driver }) => {
    const { state } = driver;
    const { mode, isLastGames } = state.session;
    if (mode === "roundRobinIndividual" || isLastGames || isHoldWaiting(state)) return;
    if (getOpenCourts(state, driver.createContext()).length === 0) return;
    const partners = getActivePartners(state);
    expect(getAvailableIds(state).filter((id) => !partners.has(id)).length).toBeLessThan(4);
  });
});

test("after a finish, everyone whom Up first named is on court or still on it", () => {
  forEachRandomStep(({ driver, before, type }) => {
    if (type !== "finishMatch" || hasPriorityMatches(before)) return;
    const promisedIds = getQueuedMatches(before).slice(0, 1).flatMap(getPlayerIds);
    const keptIds = [
      ...getPlayerIdsOnCourt(driver.state),
      ...getSortedPlayerIds(driver.getCard("upFirst")),
    ];
    expect(keptIds).toEqual(expect.arrayContaining(promisedIds));
  });
});

test("undo right after a finish restores the courts and both cards", () => {
  forEachRandomStep(({ driver, before, type }) => {
    if (type !== "finishMatch" || hasPriorityMatches(before)) return;
    // A finish can merge a hand-arranged "Up next" with open seats into the match that it starts.
    const upNext = getQueuedMatches(before)[1];
    if (upNext?.selection.reason === "manual" && hasOpenSeats(upNext)) return;
    const finishedState = driver.state;
    driver.runCommand("undoMatch", { matchId: getUndoableMatch(finishedState.pastMatches).id });
    expect(describeBoard(driver.state)).toEqual(describeBoard(before));
    driver.state = finishedState;
  });
});

test("every command but a score tap that changes the session also changes its lineups", () => {
  forEachRandomStep(({ driver, before, type }) => {
    if (type === "adjustScore" || !hasSameLineups(before, driver.state)) return;
    expect(driver.state).toEqual(before);
  });
});
