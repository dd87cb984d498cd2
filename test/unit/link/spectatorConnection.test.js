import { parseSnapshot } from "@/engine/link/boardSchemas";
import {
  createSpectatorConnection,
  INITIAL_SPECTATOR_STATE,
} from "@/services/liveLink/spectatorConnection";
import { createFunctionError } from "@/test/support/account";
import { MINUTE_MS } from "@/utils/time";

const ONLINE = { isConnected: true, isForeground: true };
const OFFLINE = { isConnected: false, isForeground: true };
const BACKGROUND = { isConnected: true, isForeground: false };
const TOKEN_DURATION_MS = 120 * MINUTE_MS;
const JOIN_BOARD = { source: "join" };
const LISTENER_BOARD = { source: "listener" };
const NETWORK_ERROR = createFunctionError("internal");

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function createSpectator({ tokenDurationMs = TOKEN_DURATION_MS } = {}) {
  const spectator = {
    state: INITIAL_SPECTATOR_STATE,
    /** Null while no listeners are attached. */
    observer: null,
    joinSession: jest.fn(async () => ({
      board: JOIN_BOARD,
      token: "token",
      expiresAt: Date.now() + tokenDurationMs,
      isOwnerPro: false,
    })),
    async setNetwork(network) {
      spectator.connection.setNetwork(network);
      await advanceTime(0);
    },
  };
  function subscribeToBoard(_access, observer) {
    spectator.observer = observer;
    return () => (spectator.observer = null);
  }
  spectator.connection = createSpectatorConnection({
    shareCode: "K7M2P01X",
    client: { joinSession: spectator.joinSession, subscribeToBoard },
    onChange: (state) => (spectator.state = state),
  });
  return spectator;
}

async function createLiveSpectator(options) {
  const spectator = createSpectator(options);
  await spectator.setNetwork(ONLINE);
  spectator.observer.onBoard(LISTENER_BOARD);
  spectator.joinSession.mockClear();
  return spectator;
}

async function measureRetryDelays(count) {
  const delays = [];
  while (delays.length < count) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - startTime);
  }
  return delays;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("status", () => {
  test("shows the join snapshot without reporting live", async () => {
    const spectator = createSpectator();
    await spectator.setNetwork(ONLINE);
    expect(spectator.state).toMatchObject({ status: "connecting", board: JOIN_BOARD });
  });

  test("is live once the listeners are in sync", async () => {
    const spectator = await createLiveSpectator();
    expect(spectator.state).toMatchObject({ status: "live", board: LISTENER_BOARD });
  });

  test("is reconnecting, with the last board, when the listeners lose the server", async () => {
    const spectator = await createLiveSpectator();
    spectator.observer.onDisconnect();
    expect(spectator.state).toMatchObject({ status: "reconnecting", board: LISTENER_BOARD });
  });

  test("is offline as soon as the device loses its network", async () => {
    const spectator = await createLiveSpectator();
    await spectator.setNetwork(OFFLINE);
    expect(spectator.state.status).toBe("offline");
  });

  test("returns to live when the device wrongly reports no network", async () => {
    const spectator = await createLiveSpectator();
    await spectator.setNetwork(OFFLINE);
    await advanceTime(1000);
    spectator.observer.onBoard(LISTENER_BOARD);
    expect(spectator.joinSession).toHaveBeenCalledTimes(1);
    expect(spectator.state.status).toBe("live");
  });
});

describe("retries", () => {
  test("run after 1, 2, 4… up to 30 s", async () => {
    const spectator = await createLiveSpectator();
    spectator.joinSession.mockRejectedValue(NETWORK_ERROR);
    spectator.observer.onError(createFunctionError("permission-denied"));
    expect(await measureRetryDelays(7)).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
    expect(spectator.joinSession).toHaveBeenCalledTimes(7);
  });

  test("are not postponed by repeated disconnect events", async () => {
    const spectator = await createLiveSpectator();
    spectator.observer.onDisconnect();
    spectator.observer.onDisconnect();
    expect(await measureRetryDelays(1)).toEqual([1000]);
  });

  test("restart at 1 s after a recovery", async () => {
    const spectator = await createLiveSpectator();
    spectator.joinSession.mockRejectedValue(NETWORK_ERROR);
    spectator.observer.onDisconnect();
    await measureRetryDelays(3);
    spectator.observer.onBoard(LISTENER_BOARD);
    spectator.observer.onDisconnect();
    expect(await measureRetryDelays(1)).toEqual([1000]);
  });

  test("are cancelled when the listeners recover by themselves", async () => {
    const spectator = await createLiveSpectator();
    spectator.observer.onDisconnect();
    spectator.observer.onBoard(LISTENER_BOARD);
    await advanceTime(MINUTE_MS);
    expect(spectator.joinSession).not.toHaveBeenCalled();
  });

  test("run immediately when the network returns", async () => {
    const spectator = await createLiveSpectator();
    await spectator.setNetwork(OFFLINE);
    await spectator.setNetwork(ONLINE);
    expect(spectator.joinSession).toHaveBeenCalledTimes(1);
  });
});

describe("failures", () => {
  test.each([
    ["unknown", createFunctionError("not-found")],
    ["stopped", createFunctionError("failed-precondition", { reason: "stopped" })],
    ["lapsed", createFunctionError("failed-precondition", { reason: "lapsed" })],
    ["rateLimited", createFunctionError("resource-exhausted")],
  ])("%s is reported and not retried", async (expectedFailure, error) => {
    const spectator = createSpectator();
    spectator.joinSession.mockRejectedValue(error);
    for (const network of [ONLINE, OFFLINE, BACKGROUND, ONLINE])
      await spectator.setNetwork(network);
    await advanceTime(MINUTE_MS);
    expect(spectator.state.failure).toBe(expectedFailure);
    expect(spectator.joinSession).toHaveBeenCalledTimes(1);
  });

  test("a malformed snapshot is reported as invalid data", async () => {
    const spectator = createSpectator();
    spectator.joinSession.mockImplementation(async () => parseSnapshot({ session: { id: 7 } }));
    await spectator.setNetwork(ONLINE);
    expect(spectator.state.failure).toBe("invalidData");
  });

  test("a link that is stopped while open drops its board", async () => {
    const spectator = await createLiveSpectator();
    spectator.joinSession.mockRejectedValue(
      createFunctionError("failed-precondition", { reason: "stopped" }),
    );
    spectator.observer.onError(createFunctionError("permission-denied"));
    await advanceTime(1000);
    expect(spectator.state).toMatchObject({ failure: "stopped", board: null });
  });

  test("the rate limit does not close a view that has a board", async () => {
    const spectator = await createLiveSpectator();
    spectator.joinSession.mockRejectedValue(createFunctionError("resource-exhausted"));
    spectator.observer.onDisconnect();
    await advanceTime(1000);
    expect(spectator.state).toMatchObject({ failure: null, status: "reconnecting" });
  });

  test("connect joins again after a failure", async () => {
    const spectator = createSpectator();
    spectator.joinSession.mockRejectedValueOnce(createFunctionError("resource-exhausted"));
    await spectator.setNetwork(ONLINE);
    spectator.connection.connect();
    await advanceTime(0);
    expect(spectator.state).toMatchObject({ failure: null, board: JOIN_BOARD });
  });
});

describe("background", () => {
  test("detaches the listeners and cancels every timer", async () => {
    const spectator = await createLiveSpectator();
    await spectator.setNetwork(BACKGROUND);
    expect(spectator.observer).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test("rejoins on returning to the foreground, and is not live until in sync", async () => {
    const spectator = await createLiveSpectator();
    await spectator.setNetwork(BACKGROUND);
    await spectator.setNetwork(ONLINE);
    expect(spectator.state).toMatchObject({ status: "reconnecting", board: JOIN_BOARD });
  });

  test("ignores a join response that arrives after suspension", async () => {
    const spectator = createSpectator();
    spectator.connection.setNetwork(ONLINE);
    await spectator.setNetwork(BACKGROUND);
    expect(spectator.observer).toBeNull();
  });
});

describe("token renewal", () => {
  test("rejoins before expiry without changing the status or the board", async () => {
    const spectator = await createLiveSpectator();
    await advanceTime(TOKEN_DURATION_MS - MINUTE_MS);
    expect(spectator.joinSession).toHaveBeenCalledTimes(1);
    expect(spectator.state).toMatchObject({ status: "live", board: LISTENER_BOARD });
  });

  test("retries a failed renewal while the listeners stay live", async () => {
    const spectator = await createLiveSpectator();
    spectator.joinSession.mockRejectedValueOnce(NETWORK_ERROR);
    await jest.advanceTimersToNextTimerAsync();
    expect(spectator.state.status).toBe("live");
    spectator.observer.onBoard(LISTENER_BOARD);
    await advanceTime(1000);
    expect(spectator.joinSession).toHaveBeenCalledTimes(2);
  });

  test("does not loop when the device clock is past the expiry", async () => {
    const spectator = await createLiveSpectator({ tokenDurationMs: -MINUTE_MS });
    await advanceTime(MINUTE_MS);
    expect(spectator.joinSession).not.toHaveBeenCalled();
  });
});
