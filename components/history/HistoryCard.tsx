import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MatchCard } from "@/components/match/MatchCard";
import { TeamRow } from "@/components/match/TeamRow";
import { VsRule } from "@/components/match/VsRule";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { getWinningSide } from "@/engine/records/match";
import { describeResult } from "@/engine/stats/describeResult";
import type { HistoryEntry } from "@/engine/stats/matchHistory";
import type { FinishedMatch, MatchId } from "@/types/records";
import { formatTimeOfDay } from "@/utils/dates";
import type { PlayerNames } from "@/utils/playerNames";
import { formatMinutes, MINUTE_MS } from "@/utils/time";

interface HistoryCardProps extends HistoryEntry {
  names: PlayerNames;
  courtLabel: string | undefined;
  /** A button in the card's header. */
  action: ReactNode;
  onSelect: (matchId: MatchId) => void;
}

function describeSetting({ placement, result }: FinishedMatch, courtLabel?: string): string {
  const durationMs = result.finishedAt - (placement.startedAt ?? result.finishedAt);
  const duration = durationMs >= MINUTE_MS ? formatMinutes(durationMs) : undefined;
  return [courtLabel, formatTimeOfDay(result.finishedAt), duration].filter(Boolean).join(" · ");
}

export const HistoryCard = memo(function HistoryCard({
  match,
  matchNumber,
  names,
  courtLabel,
  action,
  onSelect,
}: HistoryCardProps) {
  const { teamA, teamB, result } = match;
  const winningSide = result.isStruck ? null : getWinningSide(result);
  const subtitle = describeSetting(match, courtLabel);
  const teams = (
    <>
      <TeamRow
        playerIds={teamA}
        names={names}
        score={result.scoreA}
        isWinner={winningSide === "A"}
      />
      <VsRule />
      <TeamRow
        playerIds={teamB}
        names={names}
        score={result.scoreB}
        isWinner={winningSide === "B"}
      />
    </>
  );

  if (matchNumber === null) {
    return (
      <MatchCard title="Struck out" subtitle={`Not counted · ${subtitle}`} tone="red">
        {teams}
      </MatchCard>
    );
  }

  const title = `Match ${matchNumber}`;
  const onPress = () => onSelect(match.id);
  return (
    <MatchCard
      title={title}
      subtitle={subtitle}
      tone="neutral"
      titleAction={{ label: `${title} options`, onPress }}
      action={action}
    >
      <Touchable aria-label={describeResult(match, names)} onPress={onPress} style={styles.teams}>
        {teams}
      </Touchable>
    </MatchCard>
  );
});

const styles = StyleSheet.create({
  teams: { borderRadius: RADIUS.small },
});
