import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { NetworkState } from "@/types/network";
import { hasResumed } from "@/utils/networkState";

// The reachability check would poll a third-party host. `isConnected` does not depend on it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state at once, and then on each change. */
export function subscribeToNetwork(listener: (state: NetworkState) => void): () => void {
  // iOS reports `inactive` under the share sheet and Control Center, where the app is still visible.
  let state: NetworkState = {
    isConnected: true,
    isForeground: AppState.currentState !== "background",
  };
  const updateState = (key: keyof NetworkState, value: boolean) => {
    if (state[key] === value) return;
    state = { ...state, [key]: value };
    listener(state);
  };

  listener(state);
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    updateState("isConnected", isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", (status) =>
    updateState("isForeground", status !== "background"),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

/** Calls `listener` each time the network or the foreground returns. */
export function subscribeToResume(listener: () => void): () => void {
  let previous: NetworkState | undefined;
  return subscribeToNetwork((state) => {
    const isResumed = hasResumed(previous ?? state, state);
    previous = state;
    if (isResumed) listener();
  });
}
