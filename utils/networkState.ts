import type { NetworkState } from "@/types/network";

/** True when the network or the foreground has returned: the moments to retry. */
export function hasResumed(previous: NetworkState, current: NetworkState): boolean {
  return (
    (current.isConnected && !previous.isConnected) ||
    (current.isForeground && !previous.isForeground)
  );
}
