import { getMatchLocation } from "@/components/live/playerLocations";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { ScoreSheet } from "@/components/match/ScoreSheet";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { useIsTimeUp } from "@/hooks/useIsTimeUp";
import { useLineupState } from "@/hooks/useLineupState";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import type { Match, Score } from "@/types/records";

interface FinishMatchSheetProps {
  match: Match;
  onClose: () => void;
}

export function FinishMatchSheet({ match, onClose }: FinishMatchSheetProps) {
  const state = useLineupState();
  const runAndClose = useSheetCommand(onClose);
  const isTimeUp = useIsTimeUp(match.placement);
  const { targetScore, winBy } = state.session;

  const saveResult = (score: Score) => {
    if (!runAndClose({ type: "finishMatch", matchId: match.id, score })) return;
    playHaptic("success");
    showToast(`Result saved: ${score.scoreA}–${score.scoreB}`, { type: "success" });
  };

  return (
    <ScoreSheet
      title="Finish match"
      subtitle={`${getMatchLocation(state, match)} · Game to ${targetScore}`}
      teams={match}
      names={getDisplayNames(state.sessionPlayers)}
      initialScore={match.liveScore}
      rules={{ targetScore, winBy, isTimeUp }}
      onSave={saveResult}
      onClose={onClose}
    />
  );
}
