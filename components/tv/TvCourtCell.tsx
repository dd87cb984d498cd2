import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MatchClock } from "@/components/match/MatchClock";
import { DARK_PALETTE, FIXED_COLORS, TV_COLORS } from "@/constants/palette";
import { useIsTimeUp } from "@/hooks/useIsTimeUp";
import type { BoardCourt, BoardMatch } from "@/types/board";
import type { CourtStatus, TeamSide } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

import { CELL_RESERVED_WIDTH_EM, fitFontSize } from "./tvLayout";
import { getTvTextProps, TvNames, TvText } from "./TvText";

const { colors, tones } = DARK_PALETTE;

const EMPTY_LABELS: Record<CourtStatus, string> = {
  open: "Open",
  held: "Held",
  paused: "Paused",
  removed: "Removed",
};

const SIDES: TeamSide[] = ["A", "B"];

interface TvCourtCellProps {
  court: BoardCourt;
  match: BoardMatch | undefined;
  names: PlayerNames;
  width: number;
  height: number;
  fontSize: number;
}

export const TvCourtCell = memo(function TvCourtCell({
  court,
  match,
  names,
  width,
  height,
  fontSize,
}: TvCourtCellProps) {
  const isTimeUp = useIsTimeUp(match?.placement);
  const textWidth = width - fontSize * CELL_RESERVED_WIDTH_EM;
  const headerFontSize = fontSize * 0.88;
  const labelFontSize = fitFontSize(court.label, headerFontSize, textWidth);
  const paddingHorizontal = fontSize * 0.35;
  const headerColors = isTimeUp
    ? { fill: colors.danger, label: FIXED_COLORS.ink, clock: FIXED_COLORS.ink }
    : { fill: colors.inset, label: TV_COLORS.accent, clock: TV_COLORS.muted };

  return (
    <View
      role="group"
      aria-label={court.label}
      style={[styles.cell, { width, height, borderRadius: fontSize * 0.3 }]}
    >
      <View
        style={[
          styles.row,
          {
            height: fontSize * 1.15,
            gap: paddingHorizontal,
            paddingHorizontal,
            backgroundColor: headerColors.fill,
          },
        ]}
      >
        <TvText fontSize={labelFontSize} color={headerColors.label} style={styles.label}>
          {court.label}
        </TvText>
        {match && (
          <MatchClock
            placement={match.placement}
            {...getTvTextProps(headerFontSize, headerColors.clock)}
            numberOfLines={undefined}
          />
        )}
      </View>
      {match ? (
        SIDES.map((side) => (
          <View
            key={side}
            style={[
              styles.row,
              styles.team,
              { paddingHorizontal },
              side === "B" && { borderTopWidth: Math.max(1, fontSize * 0.04) },
            ]}
          >
            <TvNames
              playerIds={match[`team${side}`]}
              names={names}
              fontSize={fontSize}
              width={textWidth}
            />
            <TvText
              testID="live-score"
              isTabular
              fontSize={fontSize * 1.7}
              color={TV_COLORS.accent}
            >
              {match.liveScore[`score${side}`]}
            </TvText>
          </View>
        ))
      ) : (
        <View style={styles.empty}>
          <TvText
            fontSize={fontSize * 1.2}
            color={court.status === "open" ? tones.green.text : TV_COLORS.muted}
          >
            {EMPTY_LABELS[court.status]}
          </TvText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { overflow: "hidden", backgroundColor: TV_COLORS.card },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  label: { flex: 1 },
  team: { flex: 1, borderColor: TV_COLORS.border },
  empty: { flex: 1, alignItems: "center", justifyContent: "center" },
});
