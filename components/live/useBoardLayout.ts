import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const QUEUE_PANEL_WIDTH = 340;
const MIN_COURT_WIDTH = 326;

/** In landscape the queue is a panel beside the courts; in portrait it is a dock under them. */
export function useBoardLayout() {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = window.width - insets.left - insets.right;
  const isWide = width >= QUEUE_PANEL_WIDTH + MIN_COURT_WIDTH;
  const hasQueuePanel = isWide && window.width > window.height;
  const courtsWidth = hasQueuePanel ? width - QUEUE_PANEL_WIDTH : width;
  return {
    isWide,
    hasQueuePanel,
    columnCount: Math.max(1, Math.floor(courtsWidth / MIN_COURT_WIDTH)),
  };
}
