import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { useIsLargeText } from "@/components/ui/FontScaleLimit";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import type { PlayerId } from "@/types/records";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

import { PlayerName } from "./PlayerName";

interface TeamRowProps {
  playerIds: PlayerId[];
  names: PlayerNames;
  /** Shown while `playerIds` is empty. */
  placeholder?: string;
  score?: number;
  isWinner?: boolean;
  isLive?: boolean;
}

/** A compact, read-only team with its score, for results and brackets. */
export function TeamRow({
  playerIds,
  names,
  placeholder,
  score,
  isWinner = false,
  isLive = false,
}: TeamRowProps) {
  const { colors, tones } = useTheme();
  const isSideBySide = !useIsLargeText();
  const isAccented = isWinner || isLive;
  const { accent, fill } = tones[isWinner ? "green" : "amber"];

  return (
    <View style={[styles.row, isWinner && { backgroundColor: fill, borderLeftColor: accent }]}>
      <View style={[styles.players, isSideBySide && styles.sideBySide]}>
        {playerIds.length === 0 && (
          <Text variant="detail" isMuted style={styles.placeholder}>
            {placeholder}
          </Text>
        )}
        {playerIds.map((playerId) => {
          const name = getPlayerName(names, playerId);
          return (
            <View key={playerId} style={[styles.player, isSideBySide && styles.column]}>
              <Avatar name={name.text} size={26} />
              <PlayerName name={name} variant="label" numberOfLines={isSideBySide ? 2 : 1} />
            </View>
          );
        })}
      </View>
      {score !== undefined && (
        <View style={[styles.scoreBox, { backgroundColor: isAccented ? accent : colors.inset }]}>
          <Text variant="cardTitle" isTabular color={isAccented ? FIXED_COLORS.ink : undefined}>
            {score}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderLeftWidth: 3,
    borderLeftColor: "transparent",
    borderRadius: RADIUS.small,
  },
  players: { flex: 1, columnGap: 6 },
  sideBySide: { flexDirection: "row" },
  column: { flex: 1 },
  placeholder: { flexShrink: 1, fontStyle: "italic" },
  player: { flexDirection: "row", alignItems: "center", gap: 6 },
  scoreBox: {
    minWidth: 34,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
  },
});
