import { useState } from "react";

import { ScoreSheet } from "@/components/match/ScoreSheet";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Sheet } from "@/components/ui/Sheet";
import { getScoreRules } from "@/engine/scoring/score";
import { describeResult } from "@/engine/stats/describeResult";
import type { HistoryEntry } from "@/engine/stats/matchHistory";
import { useCommand } from "@/hooks/useCommand";
import { useSessionSelector } from "@/hooks/useStore";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import type { Score } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

interface ResultSheetsProps {
  entry: HistoryEntry;
  names: PlayerNames;
  onClose: () => void;
}

/** The options of a finished match, and the step that each leads to. Open while mounted. */
export function ResultSheets({ entry: { match, matchNumber }, names, onClose }: ResultSheetsProps) {
  const session = useSessionSelector((state) => state.session);
  const runCommand = useCommand();
  const [step, setStep] = useState<"options" | "correct" | "strike">("options");
  const title = `Match ${matchNumber}`;
  const resultText = describeResult(match, names);

  const correctScore = (score: Score) => {
    if (!runCommand({ type: "correctScore", matchId: match.id, score })) return;
    playHaptic("success");
    showToast("Score corrected", { type: "success" });
    onClose();
  };

  const strikeMatch = () => {
    runCommand({ type: "strikeMatch", matchId: match.id });
    onClose();
  };

  return (
    <>
      <Sheet isOpen={step === "options"} title={title} subtitle={resultText} onClose={onClose}>
        <ActionRow
          icon="create"
          label="Correct score"
          description="Courts and the queue stay as they are"
          onPress={() => setStep("correct")}
        />
        <ActionRow
          icon="close-circle"
          tone="red"
          label="Strike out"
          description="For a match that was logged by mistake"
          onPress={() => setStep("strike")}
        />
      </Sheet>
      {step === "correct" && (
        <ScoreSheet
          title="Correct score"
          subtitle={title}
          teams={match}
          names={names}
          initialScore={match.result}
          rules={getScoreRules(session, match, match.result.finishedAt)}
          onSave={correctScore}
          onClose={onClose}
        />
      )}
      <ConfirmDialog
        isOpen={step === "strike"}
        title={`Strike out match ${matchNumber}?`}
        message={`${resultText}.\n\nThis result will no longer count on the leaderboard or in exports. You can't undo this.`}
        confirmLabel="Strike out"
        onConfirm={strikeMatch}
        onCancel={onClose}
      />
    </>
  );
}
