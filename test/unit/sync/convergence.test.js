import { randomLcg } from "d3-random";
import range from "lodash/range";
import { getChainId } from "@/engine/records/match";
import { createEmptySessionState } from "@/engine/records/session";
import { RuleError } from "@/engine/RuleError";
import { findViolations } from "@/engine/session/findViolations";
import { MODES } from "@/engine/session/settings";
import { decodeSessionChanges, decodeSessionListings } from "@/engine/sync/decodeDocuments";
import { mergeSession } from "@/engine/sync/mergeSession";
import { addPlayerToSession, deletePlayer, editPlayers } from "@/slices/playerThunks";
import { sessionOpened } from "@/slices/storageSlice";
import { selectPlayers } from "@/slices/workspaceSelectors";
import { parseProfile } from "@/test/support/session";
import { createRandomCommand } from "@/test/support/sessionCommands";
import { createSyncNetwork } from "@/test/support/syncNetwork";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const RUN_COUNT = 1000;
const BATCH_SIZE = 100;
const STEP_COUNT = 32;

function createRandomSource(seed) {
  const random = randomLcg(seed / RUN_COUNT);
  return { random, pickItem: (items) => items[Math.floor(random() * items.length)] };
}

/** One organizer action. Returns the command, unless it was a roster edit or was refused. */
function runRandomAction(device, sessionId, { random, pickItem }) {
  const player = pickItem(Object.values(selectPlayers(device.getState())));
  const saveProfile = (profile) => device.dispatch(editPlayers([{ playerId: player.id, profile }]));
  const roll = random();
  try {
    if (roll < 0.04) device.dispatch(addPlayerToSession(sessionId, parseProfile("Late 4 F")));
    else if (roll < 0.07) saveProfile({ ...player, gender: "M" });
    else if (roll < 0.1) saveProfile(parseProfile("Renamed 2 F"));
    else if (roll < 0.11) device.dispatch(deletePlayer(player.id));
    else if (roll < 0.115) device.runCommand(sessionId, "setShareCode", { shareCode: "K7M2P01X" });
    else if (roll < 0.12) device.runCommand(sessionId, "endSession");
    else {
      const command = createRandomCommand(device.getSession(sessionId), random);
      device.runCommand(sessionId, command.type, command);
      return command;
    }
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
  return null;
}

/** Records what is illegal in each state that the cloud commits. */
function watchCommits(cloud) {
  const commits = { state: null, violations: [] };
  cloud.onCommit = (push) => {
    commits.state ??= createEmptySessionState(decodeSessionListings([push.session])[0]);
    commits.state = mergeSession(commits.state, decodeSessionChanges(push));
    commits.violations.push(...findViolations(commits.state));
  };
  return commits;
}

async function playRandomNight(seed) {
  const source = createRandomSource(seed);
  const { random, pickItem } = source;
  const network = createSyncNetwork();
  const commits = watchCommits(network.cloud);
  const deviceCount = pickItem([2, 3]);
  while (network.devices.length < deviceCount) {
    await network.addDevice({ clockOffsetMs: pickItem([0, 4_000, -10 * MINUTE_MS, DAY_MS]) });
  }
  const sessionId = network.devices[0].startSession({
    players: pickItem([5, 8, 9, 12, 14, 17]),
    courts: pickItem([1, 2, 3]),
    mode: pickItem(MODES),
    matchMinutes: pickItem([null, null, 5]),
  });
  await network.deliverAll();
  for (const device of network.devices) device.dispatch(sessionOpened(sessionId));

  const commands = [];
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = pickItem(network.devices);
    const roll = random();
    if (roll < 0.4) commands.push(runRandomAction(device, sessionId, source));
    else if (roll < 0.52) device.setOnline(random() < 0.5);
    else if (roll < 0.54) device.restartSync();
    else pickItem(network.getDeliveries())?.run();
    await network.advanceTime(pickItem([0, 700]));
    pickItem(network.getDeliveries())?.run();
  }
  await network.reconnect(...network.devices);
  return { network, sessionId, commits, commands: commands.filter(Boolean) };
}

/** Finished matches that no longer count, although nobody undid or struck them. */
function findLostResults(state, commands) {
  const getMatchIds = (...types) =>
    commands.filter(({ type }) => types.includes(type)).map(({ matchId }) => matchId);
  const finishedIds = getMatchIds("finishMatch");
  const matches = [
    ...state.pastMatches,
    ...Object.values({ ...state.liveMatches, ...state.discardedMatches }),
  ];

  return finishedIds.filter((matchId) => {
    const match = matches.find(({ id }) => id === matchId);
    if (!match?.result) return !getMatchIds("undoMatch").includes(matchId);
    // Of a match and its substitution, each finished on one device, only one result counts.
    const isFinishedTwice = matches.some(
      (other) =>
        other !== match &&
        getChainId(other) === getChainId(match) &&
        finishedIds.includes(other.id),
    );
    return (
      match.result.isStruck && !isFinishedTwice && !getMatchIds("strikeMatch").includes(matchId)
    );
  });
}

async function verifyNight({ network, sessionId, commits, commands }) {
  const { cloud, devices } = network;
  expect(commits.violations).toEqual([]);
  expect(findLostResults(commits.state, commands)).toEqual([]);
  for (const device of devices) {
    expect({ ...device.getSession(sessionId), cloud: null }).toEqual({
      ...commits.state,
      cloud: null,
    });
    expect(selectPlayers(device.getState())).toEqual(selectPlayers(devices[0].getState()));
    expect(device.getStatus()).toBe("synced");
  }

  const { writeCount } = cloud;
  for (const device of devices) device.restartSync();
  await network.deliverAll();
  expect(cloud.writeCount).toBe(writeCount);
}

afterEach(() => jest.useRealTimers());

test.each(range(0, RUN_COUNT, BATCH_SIZE))(
  `${BATCH_SIZE} random nights from seed %i converge on one legal state with no lost result`,
  async (firstSeed) => {
    for (const seed of range(firstSeed, firstSeed + BATCH_SIZE)) {
      try {
        await verifyNight(await playRandomNight(seed));
      } catch (error) {
        throw new Error(`Seed ${seed} failed`, { cause: error });
      }
    }
  },
);
