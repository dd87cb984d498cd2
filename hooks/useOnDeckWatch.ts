import noop from "lodash/noop";
import { useCallback, useEffect, useState } from "react";
import { Platform } from "react-native";

import { loadSound, unlockSound } from "@/lib/sound";
import { selectPreferences } from "@/slices/preferencesSlice";
import { selectWatch, watchStarted, watchStopped } from "@/slices/watchSlice";
import type { PlayerId } from "@/types/records";

import { useCooldown } from "./useCooldown";
import { usePushWatch } from "./usePushWatch";
import { useAppDispatch, useAppSelector } from "./useStore";

/** The "That's me" choice for one live link. */
export function useOnDeckWatch(shareCode: string, isLive: boolean) {
  const dispatch = useAppDispatch();
  const playerId = useAppSelector((state) => selectWatch(state, shareCode)?.playerId ?? null);
  const isSoundEnabled = useAppSelector((state) => selectPreferences(state).isSoundEnabled);
  // A browser plays no sound after a page load until a press has started one.
  const [isSoundLocked, setIsSoundLocked] = useState(Platform.OS === "web");
  const { pushStatus, requestPermission } = usePushWatch(playerId, isLive);
  // A choice shifts the layout, so the second press of a double tap can land on another name.
  const { runWithCooldown } = useCooldown();

  useEffect(() => {
    if (isLive) loadSound("chime");
  }, [isLive]);

  const unlockChime = useCallback(() => {
    if (isSoundLocked) unlockSound("chime");
    setIsSoundLocked(false);
  }, [isSoundLocked]);

  const startWatch = useCallback(
    (chosenId: PlayerId) =>
      runWithCooldown(() => {
        unlockChime();
        dispatch(watchStarted({ shareCode, playerId: chosenId }));
        requestPermission();
      }),
    [dispatch, requestPermission, runWithCooldown, shareCode, unlockChime],
  );

  function stopWatch() {
    dispatch(watchStopped({ shareCode }));
    // Stopping is never ignored, but it starts the cooldown too.
    runWithCooldown(noop);
  }

  return {
    playerId,
    pushStatus,
    isChimeLocked: isSoundEnabled && isSoundLocked,
    unlockChime,
    startWatch,
    stopWatch,
  };
}
