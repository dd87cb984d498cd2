import clamp from "lodash/clamp";
import isEqual from "lodash/isEqual";

import type { ConnectionStatus, LinkFailure, LiveBoard } from "@/types/liveLink";
import type { NetworkState } from "@/types/network";
import { createBackoff } from "@/utils/backoff";
import { MINUTE_MS } from "@/utils/time";

import { getLinkFailure } from "./linkFailure";
import type { LinkAccess, SpectatorClient } from "./spectatorClient.types";

const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;
// `expiresAt` is server time. The bounds keep renewal working when the device clock is wrong.
const MIN_RENEWAL_DELAY_MS = 5 * MINUTE_MS;
const MAX_RENEWAL_DELAY_MS = 90 * MINUTE_MS;

interface SpectatorState {
  status: ConnectionStatus;
  /** The latest board. It is kept through a disconnection. */
  board: LiveBoard | null;
  isOwnerPro: boolean;
  failure: LinkFailure | null;
}

export const INITIAL_SPECTATOR_STATE: SpectatorState = {
  status: "connecting",
  board: null,
  isOwnerPro: false,
  failure: null,
};

interface ConnectionSettings {
  shareCode: string;
  client: SpectatorClient;
  onChange: (state: SpectatorState) => void;
}

interface SpectatorConnection {
  /** Connects while `network.isForeground` is true, and suspends the connection otherwise. */
  setNetwork(network: NetworkState): void;
  /** Joins immediately, also after a failure. */
  connect(): void;
  /** Detaches the listeners and cancels every timer. */
  suspend(): void;
}

export function createSpectatorConnection(settings: ConnectionSettings): SpectatorConnection {
  const { shareCode, client, onChange } = settings;
  const backoff = createBackoff();
  let state = INITIAL_SPECTATOR_STATE;
  let isActive = false;
  let isConnected = true;
  let isRetryPending = false;
  /** Incremented to invalidate the join request that is in flight. */
  let attemptId = 0;
  let detachListeners: (() => void) | undefined;
  let renewalTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<SpectatorState>) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function cancelRetry() {
    backoff.reset();
    isRetryPending = false;
  }

  function scheduleRetry() {
    if (isRetryPending) return;
    isRetryPending = true;
    backoff.schedule(() => {
      isRetryPending = false;
      void joinSession();
    });
  }

  function releaseAccess() {
    clearTimeout(renewalTimer);
    detachListeners?.();
    detachListeners = undefined;
  }

  function cancelPendingWork() {
    attemptId += 1;
    cancelRetry();
    releaseAccess();
  }

  function handleBoard(board: LiveBoard) {
    // The listeners also deliver a board when only their metadata has changed.
    if (state.status === "live" && isEqual(board, state.board)) return;
    // A retry that is pending while live belongs to a failed token renewal, and must still run.
    if (state.status !== "live") cancelRetry();
    updateState({ status: "live", board });
  }

  function handleDisconnect() {
    updateState({ status: isConnected ? "reconnecting" : "offline" });
    scheduleRetry();
  }

  function handleError(error: unknown) {
    const failure = getLinkFailure(error);
    // A club shares one address, so other people's wrong codes must not close a working view.
    const isRetryable = failure === null || (failure === "rateLimited" && state.board !== null);
    if (isRetryable) {
      if (state.status === "live" && detachListeners) scheduleRetry();
      else handleDisconnect();
    } else {
      cancelPendingWork();
      updateState({ ...INITIAL_SPECTATOR_STATE, failure });
    }
  }

  function applyAccess(access: LinkAccess) {
    releaseAccess();
    // During a token renewal, the listeners' board can be newer than the response's.
    const board = state.status === "live" ? state.board : access.board;
    updateState({ board, isOwnerPro: access.isOwnerPro });
    detachListeners = client.subscribeToBoard(access, {
      onBoard: handleBoard,
      onDisconnect: handleDisconnect,
      onError(error) {
        releaseAccess();
        handleError(error);
      },
    });
    const delayMs = access.expiresAt - RENEWAL_MARGIN_MS - Date.now();
    renewalTimer = setTimeout(
      joinSession,
      clamp(delayMs, MIN_RENEWAL_DELAY_MS, MAX_RENEWAL_DELAY_MS),
    );
  }

  async function joinSession() {
    const ownAttemptId = ++attemptId;
    try {
      const access = await client.joinSession(shareCode);
      if (ownAttemptId === attemptId) applyAccess(access);
    } catch (error) {
      if (ownAttemptId === attemptId) handleError(error);
    }
  }

  function connect() {
    isActive = true;
    cancelRetry();
    if (state.failure) updateState({ failure: null });
    if (state.status === "offline" && isConnected) updateState({ status: "reconnecting" });
    void joinSession();
  }

  function suspend() {
    isActive = false;
    cancelPendingWork();
    if (state.status === "live") updateState({ status: "reconnecting" });
  }

  function setNetwork(network: NetworkState) {
    const hasConnectivityChanged = network.isConnected !== isConnected;
    isConnected = network.isConnected;
    if (state.failure) return;

    if (!network.isForeground) suspend();
    else if (!isActive || (hasConnectivityChanged && isConnected)) connect();
    else if (hasConnectivityChanged) handleDisconnect();
  }

  return { setNetwork, connect, suspend };
}
