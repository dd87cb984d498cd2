import range from "lodash/range";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { TYPOGRAPHY } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";
import { MAX_SCORE } from "@/engine/scoring/score";
import type { PlayerId, TeamSide } from "@/types/records";
import { formatTeamName, getPlayerName, type PlayerNames } from "@/utils/playerNames";

import { PlayerName } from "./PlayerName";

interface TeamScoreInputProps {
  side: TeamSide;
  playerIds: PlayerId[];
  names: PlayerNames;
  text: string;
  /** `text` as a number, or NaN. */
  points: number;
  targetScore: number;
  isWinner: boolean;
  /** Highlights the chip that equals `points`. */
  hasSelectedChip: boolean;
  onTextChange: (text: string) => void;
  onChipPress: (side: TeamSide, points: number) => void;
}

interface ScoreChipProps extends Pick<TeamScoreInputProps, "side" | "points" | "onChipPress"> {
  isSelected: boolean;
}

// A game to 21 has 44 chips, of which a tap changes at most four.
const ScoreChip = memo(function ScoreChip({
  side,
  points,
  isSelected,
  onChipPress,
}: ScoreChipProps) {
  return (
    <Chip
      role="button"
      label={String(points)}
      isSelected={isSelected}
      onPress={() => onChipPress(side, points)}
      style={styles.chip}
    />
  );
});

/** One team's score, entered by chip, stepper or keypad. */
export function TeamScoreInput({
  side,
  playerIds,
  names,
  text,
  points,
  targetScore,
  isWinner,
  hasSelectedChip,
  onTextChange,
  onChipPress,
}: TeamScoreInputProps) {
  const { colors, tones } = useTheme();
  const teamName = formatTeamName(names, playerIds);
  const teamColors = isWinner
    ? { backgroundColor: tones.green.fill, borderColor: tones.green.accent }
    : { backgroundColor: colors.inset, borderColor: colors.inset };

  return (
    <View role="group" aria-label={teamName} style={styles.column}>
      <View style={[styles.team, teamColors]}>
        <View style={styles.names}>
          {playerIds.map((playerId) => (
            <PlayerName key={playerId} name={getPlayerName(names, playerId)} />
          ))}
        </View>
        {isWinner && <Icon name="trophy" size={18} color={tones.green.text} />}
      </View>
      <Stepper
        label={`score for ${teamName}`}
        value={points || 0}
        min={0}
        max={MAX_SCORE}
        onChange={(value) => onTextChange(String(value))}
      >
        <TextField
          label={`Score for ${teamName}`}
          isLabelHidden
          value={text}
          onChangeText={onTextChange}
          inputMode="numeric"
          // Gives the iOS number pad a Done button.
          enterKeyHint="done"
          maxLength={3}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.field}
          inputStyle={styles.input}
        />
      </Stepper>
      <View style={styles.chips}>
        {range(targetScore + 1).map((chipPoints) => (
          <ScoreChip
            key={chipPoints}
            side={side}
            points={chipPoints}
            isSelected={hasSelectedChip && chipPoints === points}
            onChipPress={onChipPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  team: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  names: { flex: 1, gap: 2 },
  field: { flex: 1 },
  input: { ...TYPOGRAPHY.score, fontSize: 22, paddingHorizontal: 0, textAlign: "center" },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.xs,
  },
  chip: { width: "31.8%", maxWidth: 68, paddingHorizontal: 0 },
});
