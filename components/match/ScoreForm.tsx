import { useCallback, useImperativeHandle, useState, type Ref } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Note } from "@/components/ui/Note";
import type { Tone } from "@/constants/palette";
import { getScoreError, isUnusualScore, type ScoreRules } from "@/engine/scoring/score";
import { playHaptic } from "@/lib/haptics";
import type { PlayerId, Score, Teams, TeamSide } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

import { applyScoreChip, createScoreDraft, getDraftWinner, parseScoreDraft } from "./scoreDraft";
import { TeamColumns } from "./TeamColumns";
import { TeamScoreInput } from "./TeamScoreInput";

export interface ScoreFormHandle {
  submitScore: () => void;
}

export interface ScoreFormProps {
  teams: Teams;
  names: PlayerNames;
  initialScore: Score;
  rules: ScoreRules;
  /** Called only with a valid score. */
  onSave: (score: Score) => void;
}

function getGuidance(
  score: Score,
  rules: ScoreRules,
  hasSubmitted: boolean,
): { message: string; tone: Tone } {
  const error = getScoreError(score, rules);
  const isTiedAtTimeUp = rules.isTimeUp && score.scoreA > 0 && score.scoreA === score.scoreB;
  if (error !== null && hasSubmitted) return { message: error, tone: "red" };
  if (error !== null && isTiedAtTimeUp) return { message: error, tone: "amber" };
  if (isUnusualScore(score, rules)) {
    return { message: `Games go to ${rules.targetScore}, so check the score`, tone: "amber" };
  }
  const message = rules.isTimeUp
    ? "Any lead wins now. Tap both scores"
    : "Tap the losing team's score";
  return { message, tone: "blue" };
}

export function ScoreForm({
  ref,
  teams,
  names,
  initialScore,
  rules,
  onSave,
}: ScoreFormProps & { ref: Ref<ScoreFormHandle> }) {
  const [draft, setDraft] = useState(() => createScoreDraft(initialScore));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const score = parseScoreDraft(draft);
  const winner = getDraftWinner(draft, rules);

  const submitScore = () => {
    const error = getScoreError(score, rules);
    if (error === null) {
      onSave(score);
      return;
    }
    setHasSubmitted(true);
    playHaptic("error");
    AccessibilityInfo.announceForAccessibility(error);
  };
  useImperativeHandle(ref, () => ({ submitScore }));

  const handleChipPress = useCallback(
    (side: TeamSide, points: number) => {
      playHaptic("selection");
      setDraft((currentDraft) => applyScoreChip(currentDraft, side, points, rules));
    },
    [rules],
  );

  // A chip stands for the loser's score until time is up, and for either team's after that.
  const hasSelectedChip = (side: TeamSide) =>
    (winner !== null && winner !== side) || (rules.isTimeUp && score[`score${side}`] > 0);

  const renderTeam = (playerIds: PlayerId[], side: TeamSide) => (
    <TeamScoreInput
      side={side}
      playerIds={playerIds}
      names={names}
      text={draft[side]}
      points={score[`score${side}`]}
      targetScore={rules.targetScore}
      isWinner={winner === side}
      hasSelectedChip={hasSelectedChip(side)}
      onTextChange={(text) => setDraft({ ...draft, [side]: text })}
      onChipPress={handleChipPress}
    />
  );

  return (
    <FontScaleLimit>
      <Note {...getGuidance(score, rules, hasSubmitted)} style={styles.guidance} />
      <TeamColumns teams={teams} renderTeam={renderTeam} ruleLeadLength={10} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  guidance: { minHeight: 40 },
});
