import { useFocusEffect } from "@react-navigation/native";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import noop from "lodash/noop";

function lockLandscape() {
  // Browsers reject both calls outside their own full-screen mode.
  lockAsync(OrientationLock.LANDSCAPE).catch(noop);
  return () => void unlockAsync().catch(noop);
}

/** Holds the device in landscape while the calling screen is focused. */
export function useLandscapeLock(): void {
  useFocusEffect(lockLandscape);
}
