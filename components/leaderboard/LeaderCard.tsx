import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { StatStrip, type Stat } from "@/components/stats/StatStrip";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS, GRADIENTS } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import type { LeaderboardRow } from "@/engine/stats/leaderboard";

const FRAME_WIDTH = 2;

interface LeaderCardProps {
  rank: LeaderboardRow["rank"];
  name: string;
  stats: Stat[];
  maxFontScale?: number;
}

/** Tied leaders have the same rank, and so the same medal. */
function getMedalGradient(rank: LeaderboardRow["rank"]) {
  if (rank === 1) return GRADIENTS.gold;
  return rank === 2 ? GRADIENTS.silver : GRADIENTS.bronze;
}

export function LeaderCard({
  rank,
  name,
  stats,
  maxFontScale = MAX_COMPACT_FONT_SCALE,
}: LeaderCardProps) {
  const { colors } = useTheme();
  const gradient = getMedalGradient(rank);

  return (
    <View accessible role="group" aria-label={`Leader ${rank}: ${name}`}>
      <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={styles.frame}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <View style={[styles.medal, { backgroundColor: gradient[0] }]}>
            <Text variant="section" color={FIXED_COLORS.ink} allowFontScaling={false}>
              {rank}
            </Text>
          </View>
          <Text variant="cardTitle" maxFontSizeMultiplier={maxFontScale} style={styles.name}>
            {name}
          </Text>
          <StatStrip maxFontScale={maxFontScale} stats={stats} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_WIDTH, borderRadius: RADIUS.card + FRAME_WIDTH },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  medal: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  name: { flex: 1, minWidth: 0, marginLeft: 10 },
});
