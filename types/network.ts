export interface NetworkState {
  /** The system's report, which can be wrong both ways. It triggers retries and never blocks one. */
  isConnected: boolean;
  isForeground: boolean;
}
