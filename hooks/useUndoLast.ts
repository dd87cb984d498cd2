import { useSessionId } from "@/context/SessionContext";
import { getUndoableMatch } from "@/engine/records/history";
import { findMatchCourt } from "@/engine/session/courts";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { runCommand } from "@/slices/sessionThunks";
import { selectSession } from "@/slices/workspaceSelectors";
import type { AppThunk } from "@/store";
import type { SessionId } from "@/types/records";

import { useGuardedDispatch } from "./useCommand";
import { useCooldown } from "./useCooldown";
import { useSessionSelector } from "./useStore";

function undoAndReport(sessionId: SessionId): AppThunk {
  return (dispatch, getState) => {
    const matchId = getUndoableMatch(selectSession(getState(), sessionId)?.pastMatches ?? [])?.id;
    if (matchId === undefined) return;
    const { liveMatches, courts } = dispatch(runCommand(sessionId, { type: "undoMatch", matchId }));
    const match = liveMatches[matchId];
    const court = match && findMatchCourt(courts, match);
    playHaptic("light");
    showToast(`Undone. The match is back ${court ? `on ${court.label}` : "in the queue"}.`);
  };
}

/** Undoes the latest result. A double tap undoes one match. */
export function useUndoLast() {
  const sessionId = useSessionId();
  const hasResult = useSessionSelector((state) => getUndoableMatch(state.pastMatches) !== null);
  const dispatchGuarded = useGuardedDispatch();
  const { isCoolingDown, runWithCooldown } = useCooldown();

  return {
    canUndo: hasResult && !isCoolingDown,
    undoLast: () => runWithCooldown(() => dispatchGuarded(undoAndReport(sessionId))),
  };
}
