import { createAccount } from "@/dev/scripts/accounts";
import { createEmulatorDevice } from "@/dev/sync/emulatorDevice";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { getMatchesOnCourt } from "@/engine/session/queue";
import type { FirebaseClient, FirebaseConnection } from "@/lib/firebase/types";
import { shareLink, stopLink } from "@/services/liveLink/linkThunks";
import { createPlayers } from "@/slices/playerThunks";
import { runCommand, startSession } from "@/slices/sessionThunks";
import { selectSession } from "@/slices/workspaceSelectors";
import type { SessionCommand } from "@/types/commands";
import type { SessionSettings } from "@/types/records";
import type { Plan } from "@/types/session";

const DEFAULT_SETTINGS: SessionSettings = {
  name: "Thursday night",
  mode: "fcfo",
  targetScore: 11,
  matchMinutes: null,
};

interface SharedSessionSetup {
  plan: Plan;
  playerNames: string[];
  courtCount: number;
  settings?: Partial<SessionSettings>;
}

export function wrapClient(client: FirebaseClient): FirebaseConnection {
  return { getOrganizerClient: async () => client, getSpectatorClient: async () => client };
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
  const firebase = wrapClient(device.client);
  const sessionId = dispatch(
    startSession({ settings: { ...DEFAULT_SETTINGS, ...settings }, courtCount }),
  );
  const dispatchCommand = (command: SessionCommand) => dispatch(runCommand(sessionId, command));

  function getSessionState() {
    const state = selectSession(getState(), sessionId);
    if (!state) throw new Error(`Session ${sessionId} is not in the store`);
    return state;
  }

  function getCourtMatch(courtNumber: number) {
    const courtId = `court-${courtNumber}`;
    const match = getMatchesOnCourt(getSessionState()).find(
      ({ placement }) => placement.courtId === courtId,
    );
    if (!match) throw new Error(`Court ${courtId} has no match`);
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
