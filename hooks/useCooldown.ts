import { useCallback, useEffect, useRef, useState } from "react";

const COOLDOWN_MS = 500;

/**
 * Guards an action whose repeat would act on something else, such as the next result or the next
 * row. `runWithCooldown` ignores the second press of a double tap.
 */
export function useCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  // Both presses can arrive before the state update is rendered.
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const runWithCooldown = useCallback((action: () => void) => {
    if (timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      setIsCoolingDown(false);
    }, COOLDOWN_MS);
    setIsCoolingDown(true);
    action();
  }, []);

  return { isCoolingDown, runWithCooldown };
}
