import { StyleSheet, View } from "react-native";

import type { PlayerListProps } from "@/components/match/players.types";
import { PlayerSeat } from "@/components/match/PlayerSeat";
import { TeamColumns } from "@/components/match/TeamColumns";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { MAX_SCORE } from "@/engine/scoring/score";
import type { BoardMatch } from "@/types/board";
import type { PlayerId, TeamSide } from "@/types/records";
import { formatTeamName } from "@/utils/playerNames";

export interface CourtTeamsProps extends PlayerListProps {
  match: BoardMatch;
  /** Adds the score steppers. */
  onScoreAdjust?: (side: TeamSide, delta: number) => void;
}

export function CourtTeams({ match, onScoreAdjust, ...playerProps }: CourtTeamsProps) {
  const { colors } = useTheme();

  const renderTeam = (playerIds: PlayerId[], side: TeamSide) => {
    const score = match.liveScore[`score${side}`];
    const scoreText = (
      <Text
        testID="live-score"
        aria-live={onScoreAdjust && "polite"}
        variant="score"
        numberOfLines={1}
        adjustsFontSizeToFit
        isCentered
        style={styles.score}
      >
        {score}
      </Text>
    );

    return (
      <>
        {playerIds.map((playerId, index) => (
          // An index key lets the next match on this court reuse the native views.
          <PlayerSeat key={index} playerId={playerId} {...playerProps} style={styles.seat} />
        ))}
        {onScoreAdjust ? (
          <Stepper
            label={`score for ${formatTeamName(playerProps.names, playerIds)}`}
            value={score}
            min={0}
            max={MAX_SCORE}
            onChange={(nextScore) => onScoreAdjust(side, nextScore - score)}
          >
            {scoreText}
          </Stepper>
        ) : (
          <View style={[styles.scoreBox, { backgroundColor: colors.inset }]}>{scoreText}</View>
        )}
      </>
    );
  };

  return <TeamColumns teams={match} renderTeam={renderTeam} ruleLeadLength={29} />;
}

const styles = StyleSheet.create({
  seat: { flexGrow: 1 },
  score: { flex: 1 },
  scoreBox: { flexDirection: "row", paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
