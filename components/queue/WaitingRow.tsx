import { StyleSheet } from "react-native";

import type { PlayerListProps } from "@/components/match/players.types";
import { PlayerSeat } from "@/components/match/PlayerSeat";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { formatWait } from "@/engine/rotation/waitEstimates";
import type { PlayerId } from "@/types/records";

interface WaitingRowProps extends PlayerListProps {
  playerId: PlayerId;
  position: number;
  waitMs: number | null;
}

export function WaitingRow({ position, waitMs, ...seatProps }: WaitingRowProps) {
  const { colors } = useTheme();
  const waitText = formatWait(waitMs);

  return (
    <PlayerSeat
      {...seatProps}
      description={`Number ${position} in line. ${waitText}`}
      leading={
        <Text variant="label" isMuted isTabular isCentered style={styles.position}>
          {position}
        </Text>
      }
      trailing={
        <Text
          variant="detail"
          isMuted

          style={styles.wait}
        >
          {waitText}
        </Text>
      }
      style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  position: { minWidth: 28 },
  wait: { maxWidth: "35%", textAlign: "right" },
});
