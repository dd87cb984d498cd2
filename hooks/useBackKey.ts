import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls `onBack` in place of navigating when Android's back button is pressed. */
export function useBackKey(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
