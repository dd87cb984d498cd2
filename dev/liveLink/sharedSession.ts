import { createAccount } from "@/dev/scripts/accounts";
import { DEFAULT_SETTINGS, findCourtMatch } from "@/dev/sessionFixtures";
import { createConnectionFromClient } from "@/dev/sync/emulatorClient";
import { createEmulatorDevice } from "@/dev/sync/emulatorDevice";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { shareLink, stopLink } from "@/services/liveLink/linkThunks";
import { createPlayers } from "@/slices/playerThunks";
import { runCommand, startSession } from "@/slices/sessionThunks";
import { selectSession } from "@/slices/workspaceSelectors";
import type { SessionCommand } from "@/types/commands";
import type { SessionSettings } from "@/types/records";
import type { Plan } from "@/types/session";

interface SharedSessionSetup {
  plan: Plan;
  playerNames: string[];
  courtCount: number;
  settings?: Partial<SessionSettings>;
}

/** Starts and shares a session for a new account, through the app's own store and sync. */
export async function startSharedSession({
  plan,
  playerNames,
  courtCount,
  settings,
}: SharedSessionSetup) {
  const account = await createAccount(plan);
  const device = await createEmulatorDevice(account);
  const { dispatch, getState } = device.store;
  const firebase = createConnectionFromClient(device.client);
  const sessionId = dispatch(
    startSession({ settings: { ...DEFAULT_SETTINGS, mode: "fcfo", ...settings }, courtCount }),
  );
  const dispatchCommand = (command: SessionCommand) => dispatch(runCommand(sessionId, command));

  function getSessionState() {
    const state = selectSession(getState(), sessionId);
    if (!state) throw new Error(`Session ${sessionId} is not in the store`);
    return state;
  }

  function getCourtMatch(courtNumber: number) {
    const match = findCourtMatch(getSessionState(), courtNumber);
    if (!match) throw new Error(`Court ${courtNumber} has no match`);
    return match;
  }

  /** Returns the id of the finished match. */
  function finishCourt(courtNumber: number) {
    const matchId = getCourtMatch(courtNumber).id;
    dispatchCommand({ type: "finishMatch", matchId, score: { scoreA: 11, scoreB: 7 } });
    return matchId;
  }

  const playerIds = dispatch(
    createPlayers(playerNames.map((name) => ({ ...DEFAULT_PROFILE, name }))),
  );
  dispatchCommand({ type: "setAttendance", playerIds, status: "checkedIn" });
  dispatchCommand({ type: "startPlay" });
  if (plan === "pro") await device.waitUntilSynced();
  await dispatch(shareLink(firebase, sessionId));
  await device.waitUntil(() => getSessionState().cloud.cursor > 0);

  return {
    ...device,
    account,
    playerIds,
    shareCode: getSessionState().session.shareCode,
    getSessionState,
    getCourtMatch,
    dispatchCommand,
    finishCourt,
    stopSharing: () => dispatch(stopLink(firebase, sessionId)),
  };
}
