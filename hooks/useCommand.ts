import { useCallback } from "react";
import { useSessionId } from "@/context/SessionContext";
import { RuleError } from "@/engine/RuleError";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { runCommand } from "@/slices/sessionThunks";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { AppThunk } from "@/store";
import type { SessionCommand } from "@/types/commands";
import { useAppDispatch } from "./useStore";

type RefusalHandler = (message: string) => void;

const showRefusal: RefusalHandler = (message) => showToast(message, { type: "error" });

/**
 * Returns a function that dispatches a thunk and reports whether the rules allowed it. A paid
 * feature opens Upgrade; any other refusal goes to `onRefusal`, which shows a toast by default.
 */
export function useGuardedDispatch() {
  const dispatch = useAppDispatch();
  return useCallback(
    (thunk: AppThunk<unknown>, onRefusal = showRefusal): boolean => {
      try {
        dispatch(thunk);
        return true;
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        if (error.paidFeature) {
          dispatch(upgradeOpened(error.paidFeature));
        } else {
          playHaptic("error");
          onRefusal(error.message);
        }
        return false;
      }
    },
    [dispatch],
  );
}

/** Returns a function that runs a command on the current session, as `useGuardedDispatch` does. */
export function useCommand() {
  const sessionId = useSessionId();
  const dispatchGuarded = useGuardedDispatch();
  return useCallback(
    (command: SessionCommand, onRefusal?: RefusalHandler): boolean =>
      dispatchGuarded(runCommand(sessionId, command), onRefusal),
    [dispatchGuarded, sessionId],
  );
}
