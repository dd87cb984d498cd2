import { useEffect, useEffectEvent } from "react";

/** Calls `onBack` when Escape is pressed. */
export function useBackKey(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const handleKeyUp = (event: KeyboardEvent) => {
      if (event.key === "Escape") handleBack();
    };
    document.addEventListener("keyup", handleKeyUp);
    return () => document.removeEventListener("keyup", handleKeyUp);
  }, [isActive]);
}
