import { DEFAULT_SETTINGS } from "@/dev/sessionFixtures";
import {
  createMemoryDependencies,
  createMemoryDisk,
  loadAppStore,
} from "@/dev/storage/memoryDependencies";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { serverEntitlementReceived, storeEntitlementReceived } from "@/slices/planSlice";
import { createPlayers } from "@/slices/playerThunks";
import { runCommand, startSession } from "@/slices/sessionThunks";
import { selectSession } from "@/slices/workspaceSelectors";
import { listPlayers, parseProfile } from "./session";

/** The app's real store on in-memory storage. Pass another device's `disk` to model a restart. */
export async function createTestDevice({
  disk = createMemoryDisk(),
  plan,
  migrations,
  ...overrides
} = {}) {
  const dependencies = { ...createMemoryDependencies(disk), ...overrides };
  const app = await loadAppStore(dependencies, migrations);
  const { dispatch, getState } = app.store;

  const device = {
    ...app,
    disk,
    dependencies,
    dispatch,
    getState,
    getSession: (sessionId) => selectSession(getState(), sessionId),
    runCommand: (sessionId, type, input) => dispatch(runCommand(sessionId, { type, ...input })),

    setPlan(nextPlan) {
      const entitlement = {
        plan: nextPlan,
        status: "active",
        renewsAt: null,
        paidUntil: null,
        checkedAt: dependencies.now(),
      };
      const uid = getState().account.user?.uid;
      dispatch(
        uid
          ? serverEntitlementReceived({ uid, entitlement })
          : storeEntitlementReceived(entitlement),
      );
    },
    /** Starts play with `players` new players and returns the session's id. */
    startSession({ players = 6, courts = 1, ...settings } = {}) {
      const sessionId = dispatch(
        startSession({ settings: { ...DEFAULT_SETTINGS, ...settings }, courtCount: courts }),
      );
      const playerIds = dispatch(createPlayers(listPlayers(players).map(parseProfile)));
      device.runCommand(sessionId, "setAttendance", { playerIds, status: "checkedIn" });
      device.runCommand(sessionId, "startPlay");
      return sessionId;
    },
    finishMatch(sessionId, score = { scoreA: 11, scoreB: 7 }) {
      const [{ id: matchId }] = getMatchesOnCourt(device.getSession(sessionId));
      device.runCommand(sessionId, "finishMatch", { matchId, score });
      return matchId;
    },
  };
  if (plan) device.setPlan(plan);
  return device;
}
