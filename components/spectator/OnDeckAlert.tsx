import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { playAlertHaptic } from "@/lib/haptics";
import { playSound } from "@/lib/sound";
import { claimOnDeckAlert } from "@/services/liveLink/onDeckAlert";
import { selectPreferences } from "@/slices/preferencesSlice";
import { selectWatch } from "@/slices/watchSlice";
import type { BoardPlayer } from "@/types/board";
import type { LiveBoard } from "@/types/liveLink";

import { FLASH_DURATION_MS, OnDeckFlash } from "./OnDeckFlash";

interface OnDeckAlertProps {
  shareCode: string;
  session: LiveBoard["session"];
  player: BoardPlayer;
}

/** Flashes, chimes and vibrates once per turn. Key it by the watched player's id. */
export function OnDeckAlert({ shareCode, session, player }: OnDeckAlertProps) {
  const store = useAppStore();
  const alertedTurnKey = useAppSelector((state) => selectWatch(state, shareCode)?.alertedTurnKey);
  const [flashedTurnKey, setFlashedTurnKey] = useState(alertedTurnKey);
  const isFlashing = alertedTurnKey !== flashedTurnKey;

  useEffect(() => {
    if (!store.dispatch(claimOnDeckAlert(shareCode, session))) return;
    if (selectPreferences(store.getState()).isSoundEnabled) playSound("chime");
    playAlertHaptic();
    AccessibilityInfo.announceForAccessibility("You're on deck");
  }, [store, shareCode, session]);

  useEffect(() => {
    if (!isFlashing) return;
    const timer = setTimeout(() => setFlashedTurnKey(alertedTurnKey), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFlashing, alertedTurnKey]);

  // A player who is called to a court during the flash needs to see which one.
  if (!isFlashing || !(player.id in session.upFirstTurns)) return null;
  return (
    <OnDeckFlash playerName={player.name} onDismiss={() => setFlashedTurnKey(alertedTurnKey)} />
  );
}
