import { StyleSheet, View } from "react-native";

import type { PlayerListProps } from "@/components/match/players.types";
import { PlayerSeat } from "@/components/match/PlayerSeat";
import { Button } from "@/components/ui/Button";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

interface BreakRowProps extends PlayerListProps {
  playerId: PlayerId;
  onReturnPress: () => void;
}

export function BreakRow({ onReturnPress, ...seatProps }: BreakRowProps) {
  const { colors } = useTheme();
  const { text } = getPlayerName(seatProps.names, seatProps.playerId);

  return (
    <View style={styles.row}>
      <PlayerSeat
        {...seatProps}
        style={[styles.seat, { backgroundColor: colors.card, borderColor: colors.border }]}
      />
      <Button
        label="Back in"
        aria-label={`Back in: ${text}`}
        variant="tonal"
        tone="green"
        icon="enter-outline"
        isCompact
        onPress={onReturnPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  seat: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
