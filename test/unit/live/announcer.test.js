import { playAlertHaptic } from "@/lib/haptics";
import { requestNotificationPermission, scheduleTimeUpNotifications } from "@/lib/notifications";
import { playSound } from "@/lib/sound";
import { speakText } from "@/lib/speech";
import { callMatchAgain } from "@/services/announcer/announce";
import { selectCourtMatches } from "@/services/announcer/courtMatches";
import { startMatchCalls } from "@/services/announcer/matchCalls";
import { startTimeUpAlerts } from "@/services/announcer/timeUpAlerts";
import { startTimeUpNotifications } from "@/services/announcer/timeUpNotifications";
import { preferencesChanged } from "@/slices/preferencesSlice";
import { updateSession } from "@/slices/sessionThunks";
import { getAvailableIds } from "@/engine/session/queue";
import { placeMatch } from "@/engine/session/placement";
import { createTestDevice } from "@/test/support/store";
import { MINUTE_MS } from "@/utils/time";

const UTTERANCE_MS = 4000;

jest.mock("@/lib/speech", () => ({ speakText: jest.fn(), stopSpeech: jest.fn() }));
jest.mock("@/lib/sound", () => ({
  configureAudioSession: jest.fn(),
  loadSound: jest.fn(),
  playSound: jest.fn(),
}));
jest.mock("@/lib/haptics", () => ({ playAlertHaptic: jest.fn() }));
jest.mock("@/lib/toast", () => ({ showToast: jest.fn() }));
jest.mock("@/lib/notifications", () => ({
  hasNotificationPermission: async () => true,
  requestNotificationPermission: jest.fn(async () => true),
  scheduleTimeUpNotifications: jest.fn(async () => {}),
}));

let device;

const advanceMinutes = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
const getSpokenLines = () => speakText.mock.calls.map(([text]) => text);
const getCalledCourts = () => getSpokenLines().map((line) => line.split(":")[0]);
const getFirstMatch = () => selectCourtMatches(device.getState())[0].match;

function substituteFirstPlayer(sessionId) {
  const { id: matchId, teamA } = getFirstMatch();
  const [incomingId] = getAvailableIds(device.getSession(sessionId));
  device.runCommand(sessionId, "substitutePlayer", { matchId, outgoingId: teamA[0], incomingId });
}

beforeEach(async () => {
  device = await createTestDevice({ plan: "pro" });
  jest.useFakeTimers();
  jest.clearAllMocks();
  speakText.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, UTTERANCE_MS)));
});

afterEach(async () => {
  // The speech queue is shared, so it has to drain before the next test.
  await advanceMinutes(1);
  jest.useRealTimers();
});

describe("match calls", () => {
  test("a match that goes on court is called at the chosen rate", () => {
    device.dispatch(preferencesChanged({ voiceRate: 1.25 }));
    startMatchCalls(device.store);
    device.startSession({ players: 4 });

    expect(speakText.mock.calls).toEqual([
      [expect.stringMatching(/^Court 1: p01 and p0\d versus p0\d and p0\d$/), 1.25],
    ]);
  });

  test("the second court is called only after the first call has ended", async () => {
    startMatchCalls(device.store);
    device.startSession({ players: 8, courts: 2 });

    await jest.advanceTimersByTimeAsync(UTTERANCE_MS - 1);
    expect(getCalledCourts()).toEqual(["Court 1"]);
    await advanceMinutes(1);
    expect(getCalledCourts()).toEqual(["Court 1", "Court 2"]);
  });

  test("a queued call is dropped when its match has left the court", async () => {
    startMatchCalls(device.store);
    const sessionId = device.startSession({ players: 12, courts: 3 });
    device.runCommand(sessionId, "removeCourt", { courtId: "court-2" });
    await advanceMinutes(1);

    expect(getCalledCourts()).toEqual(["Court 1", "Court 3"]);
  });

  test("a match that was on court at launch is not called", () => {
    const sessionId = device.startSession();
    startMatchCalls(device.store);
    device.runCommand(sessionId, "adjustScore", {
      matchId: getFirstMatch().id,
      side: "A",
      delta: 1,
    });

    expect(speakText).not.toHaveBeenCalled();
  });

  test("a merge that replaces the start time repeats nothing", async () => {
    startMatchCalls(device.store);
    const sessionId = device.startSession();
    const match = getFirstMatch();
    const placement = { ...match.placement, startedAt: match.placement.startedAt + 500 };
    device.dispatch(
      updateSession("local", sessionId, (state, { stamp }) =>
        placeMatch(state, match, placement, stamp),
      ),
    );
    await advanceMinutes(1);

    expect(getCalledCourts()).toEqual(["Court 1"]);
  });

  test("a substitution in the middle of a game is not called", async () => {
    startMatchCalls(device.store);
    const sessionId = device.startSession();
    await advanceMinutes(5);
    substituteFirstPlayer(sessionId);

    expect(getCalledCourts()).toEqual(["Court 1"]);
  });

  test("nothing is called with the voice off", () => {
    device.dispatch(preferencesChanged({ isVoiceEnabled: false }));
    startMatchCalls(device.store);
    device.startSession();

    expect(speakText).not.toHaveBeenCalled();
  });

  test("a double tap on Call again speaks once", async () => {
    const sessionId = device.startSession();
    device.dispatch(callMatchAgain(sessionId, getFirstMatch().id));
    device.dispatch(callMatchAgain(sessionId, getFirstMatch().id));
    await advanceMinutes(1);

    expect(getCalledCourts()).toEqual(["Court 1"]);
  });
});

describe("time-up alerts", () => {
  const onTimeUp = jest.fn();

  test("the end of a countdown sounds, vibrates and speaks once", async () => {
    startTimeUpAlerts(device.store, onTimeUp);
    device.startSession({ matchMinutes: 5 });
    await advanceMinutes(4.9);
    expect(onTimeUp).not.toHaveBeenCalled();
    await advanceMinutes(1);

    expect(onTimeUp).toHaveBeenCalledTimes(1);
    expect(playSound.mock.calls).toEqual([["timeUp"]]);
    expect(playAlertHaptic).toHaveBeenCalledTimes(1);
    expect(getSpokenLines()).toEqual(["Time on court 1"]);
  });

  test("with sound and voice off only the banner and the vibration remain", async () => {
    device.dispatch(preferencesChanged({ isSoundEnabled: false, isVoiceEnabled: false }));
    startTimeUpAlerts(device.store, onTimeUp);
    device.startSession({ matchMinutes: 5 });
    await advanceMinutes(6);

    expect(onTimeUp).toHaveBeenCalledTimes(1);
    expect(playSound).not.toHaveBeenCalled();
    expect(speakText).not.toHaveBeenCalled();
  });

  test("undoing a match whose time was up does not alert again", async () => {
    startTimeUpAlerts(device.store, onTimeUp);
    const sessionId = device.startSession({ matchMinutes: 5 });
    await advanceMinutes(6);
    device.runCommand(sessionId, "undoMatch", { matchId: device.finishMatch(sessionId) });
    await advanceMinutes(1);

    expect(onTimeUp).toHaveBeenCalledTimes(1);
  });

  test("a countdown that ended before launch is silent", async () => {
    device.startSession({ matchMinutes: 5 });
    await advanceMinutes(6);
    startTimeUpAlerts(device.store, onTimeUp);
    await advanceMinutes(1);

    expect(onTimeUp).not.toHaveBeenCalled();
  });
});

describe("time-up notifications", () => {
  test("courts that started together share one notification at the end of the countdown", async () => {
    startTimeUpNotifications(device.store);
    device.startSession({ players: 8, courts: 2, matchMinutes: 10 });
    await advanceMinutes(0);

    expect(scheduleTimeUpNotifications).toHaveBeenLastCalledWith([
      expect.objectContaining({
        title: "Time on court 1, court 2",
        deliverAt: getFirstMatch().placement.endsAt,
      }),
    ]);
  });

  test("finishing early cancels the notification", async () => {
    startTimeUpNotifications(device.store);
    const sessionId = device.startSession({ matchMinutes: 10 });
    device.runCommand(sessionId, "setLastGames", { isLastGames: true });
    device.finishMatch(sessionId);
    await advanceMinutes(0);

    expect(scheduleTimeUpNotifications).toHaveBeenLastCalledWith([]);
  });

  test("an untimed session never asks for permission", async () => {
    startTimeUpNotifications(device.store);
    device.startSession();
    await advanceMinutes(0);

    expect(requestNotificationPermission).not.toHaveBeenCalled();
  });
});
