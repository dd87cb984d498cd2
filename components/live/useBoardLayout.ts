import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const QUEUE_PANEL_WIDTH = 340;
const MIN_COURT_WIDTH = 336;

/** Puts the queue beside the courts where both fit, and fills the rest with columns of courts. */
export function useBoardLayout() {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const columnCount = Math.floor((width - QUEUE_PANEL_WIDTH) / MIN_COURT_WIDTH);
  return { isWide: columnCount >= 1, columnCount: Math.max(1, columnCount) };
}
