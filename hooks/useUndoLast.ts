import { useSessionId } from "@/context/SessionContext";
import { getUndoableMatch } from "@/engine/records/history";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { runCommand } from "@/slices/sessionThunks";
import type { AppThunk } from "@/store";
import type { MatchId, SessionId } from "@/types/records";

import { useGuardedDispatch } from "./useCommand";
import { useCooldown } from "./useCooldown";
import { useSessionSelector } from "./useStore";

function undoAndReport(sessionId: SessionId, matchId: MatchId): AppThunk {
  return (dispatch) => {
    const { liveMatches, courts } = dispatch(runCommand(sessionId, { type: "undoMatch", matchId }));
    const courtId = liveMatches[matchId]?.placement.courtId;
    const court = courtId ? courts[courtId] : undefined;
    playHaptic("light");
    showToast(`Undone. The match is back ${court ? `on ${court.label}` : "in the queue"}.`);
  };
}

/** Undoes the latest result. A double tap undoes one match. */
export function useUndoLast() {
  const sessionId = useSessionId();
  const matchId = useSessionSelector((state) => getUndoableMatch(state.pastMatches)?.id);
  const dispatchGuarded = useGuardedDispatch();
  const { isCoolingDown, runWithCooldown } = useCooldown();

  return {
    canUndo: matchId !== undefined && !isCoolingDown,
    undoLast: () => {
      if (matchId) runWithCooldown(() => dispatchGuarded(undoAndReport(sessionId, matchId)));
    },
  };
}
