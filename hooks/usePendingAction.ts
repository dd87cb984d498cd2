import { useRef, useState } from "react";

/** Runs one asynchronous action at a time, and reports which by its name. */
export function usePendingAction<Name extends string>() {
  const [pendingAction, setPendingAction] = useState<Name | null>(null);
  // A double tap can arrive before the state update disables the button.
  const isPendingRef = useRef(false);

  async function runAction(name: Name, action: () => Promise<void>) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(name);
    try {
      await action();
    } finally {
      isPendingRef.current = false;
      setPendingAction(null);
    }
  }

  return { pendingAction, runAction };
}
