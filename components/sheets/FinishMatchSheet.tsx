import { getMatchLocation } from "@/components/live/playerLocations";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { ScoreSheet } from "@/components/match/ScoreSheet";
import { getWinningSide } from "@/engine/records/match";
import { useIsTimeUp } from "@/hooks/useIsTimeUp";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import type { Match, Score } from "@/types/records";
import { formatTeamName, type PlayerNames } from "@/utils/playerNames";

interface FinishMatchSheetProps {
  match: Match;
  onClose: () => void;
}

function describeWin(match: Match, score: Score, names: PlayerNames): string {
  const winners = formatTeamName(names, match[`team${getWinningSide(score)}`]);
  const points = [score.scoreA, score.scoreB];
  return `${winners} won ${Math.max(...points)}–${Math.min(...points)}`;
}

export function FinishMatchSheet({ match, onClose }: FinishMatchSheetProps) {
  const state = useLineupState();
  const names = usePlayerNames();
  const runAndClose = useSheetCommand(onClose);
  const isTimeUp = useIsTimeUp(match.placement);
  const { targetScore, winBy } = state.session;

  const saveResult = (score: Score) => {
    if (!runAndClose({ type: "finishMatch", matchId: match.id, score })) return;
    playHaptic("success");
    showToast(describeWin(match, score, names), { type: "success" });
  };

  return (
    <ScoreSheet
      title="Finish match"
      subtitle={`${getMatchLocation(state, match)} · Game to ${targetScore}`}
      teams={match}
      names={names}
      initialScore={match.liveScore}
      rules={{ targetScore, winBy, isTimeUp }}
      onSave={saveResult}
      onClose={onClose}
    />
  );
}
