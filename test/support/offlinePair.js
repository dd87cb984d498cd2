import { findCourtMatch } from "@/dev/sessionFixtures";
import { findViolations } from "@/engine/session/findViolations";
import { sessionOpened } from "@/slices/storageSlice";
import { createSyncNetwork } from "./syncNetwork";

/** Two devices hold the same session and are offline. Each command takes one second. */
export async function createOfflinePair({ benClockOffsetMs = 0, ...setup } = {}) {
  const network = createSyncNetwork();
  await network.addDevice();
  await network.addDevice({ clockOffsetMs: benClockOffsetMs });
  const sessionId = network.devices[0].startSession({ players: 12, courts: 1, ...setup });

  const [ana, ben] = network.devices.map((device) => {
    device.dispatch(sessionOpened(sessionId));
    const getSession = () => device.getSession(sessionId);
    const getCourtMatch = (courtNumber) => findCourtMatch(getSession(), courtNumber);
    const runCommand = (type, input) => {
      jest.advanceTimersByTime(1000);
      device.runCommand(sessionId, type, input);
    };
    const finishCourt = (courtNumber = 1, scoreA = 11, scoreB = 7) => {
      const matchId = getCourtMatch(courtNumber).id;
      runCommand("finishMatch", { matchId, score: { scoreA, scoreB } });
      return matchId;
    };
    const addPoints = (side, delta) =>
      runCommand("adjustScore", { matchId: getCourtMatch().id, side, delta });
    return { ...device, getSession, getCourtMatch, runCommand, finishCourt, addPoints };
  });

  /** Ana pushes, then Ben, and both go offline again. Returns the state that they agree on. */
  async function syncBoth() {
    await network.reconnect(ana, ben);
    for (const device of [ana, ben]) device.setOnline(false);
    expect({ ...ben.getSession(), cloud: null }).toEqual({ ...ana.getSession(), cloud: null });
    expect(findViolations(ana.getSession())).toEqual([]);
    return ana.getSession();
  }

  await syncBoth();
  return { ana, ben, syncBoth, cloud: network.cloud };
}
