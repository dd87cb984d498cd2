import { StyleSheet, View } from "react-native";

import { TV_COLORS } from "@/constants/palette";
import type { PlayerId } from "@/types/records";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

import { TvText } from "./TvText";

interface TvWaitingStripProps {
  playerIds: PlayerId[];
  names: PlayerNames;
  scale: number;
}

/** The players behind the two cards, in queue order, for as far as one line reaches. */
export function TvWaitingStrip({ playerIds, names, scale }: TvWaitingStripProps) {
  if (playerIds.length === 0) return null;
  const fontSize = 36 * scale;

  return (
    <View
      role="group"
      aria-label="Waiting"
      style={[styles.strip, { height: 52 * scale, gap: 24 * scale }]}
    >
      <TvText fontSize={fontSize} color={TV_COLORS.accent} style={styles.count}>
        {playerIds.length} more waiting
      </TvText>
      <TvText fontSize={fontSize} style={styles.names}>
        {playerIds.map((playerId) => getPlayerName(names, playerId).text).join(" · ")}
      </TvText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center" },
  count: { flexShrink: 0 },
  names: { flex: 1 },
});
