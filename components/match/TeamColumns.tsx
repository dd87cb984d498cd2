import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsLargeText } from "@/components/ui/FontScaleLimit";
import { SPACING } from "@/constants/layout";
import type { PlayerId, Teams, TeamSide } from "@/types/records";

import { VsRule } from "./VsRule";

// The narrowest window that fits two score steppers in one row.
const MIN_SIDE_BY_SIDE_WIDTH = 350;

interface TeamColumnsProps {
  teams: Teams;
  renderTeam: (playerIds: PlayerId[], side: TeamSide) => ReactNode;
  /** Aligns "VS" with the names when the columns hold more than names. */
  ruleLeadLength?: number;
}

/** Lays out two teams on either side of the net, or stacks them where that would not fit. */
export function TeamColumns({ teams, renderTeam, ruleLeadLength }: TeamColumnsProps) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && !isLargeText;

  return (
    <View style={[styles.teams, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>{renderTeam(teams.teamA, "A")}</View>
      <VsRule isVertical={isSideBySide} leadLength={ruleLeadLength} />
      <View style={isSideBySide && styles.column}>{renderTeam(teams.teamB, "B")}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  teams: { gap: SPACING.xs },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
