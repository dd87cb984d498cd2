import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import noop from "lodash/noop";
import { useCallback, useId } from "react";
import { AppState } from "react-native";

/** Screens stay mounted behind other screens, so the wake lock follows focus instead of mounting. */
export function useKeepAwakeWhileFocused(): void {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      // The system can refuse the lock, for example in power saving mode.
      const acquireLock = () => void activateKeepAwakeAsync(tag).catch(noop);
      acquireLock();
      // A browser releases the lock whenever its page is hidden.
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "active") acquireLock();
      });
      return () => {
        subscription.remove();
        deactivateKeepAwake(tag).catch(noop);
      };
    }, [tag]),
  );
}
