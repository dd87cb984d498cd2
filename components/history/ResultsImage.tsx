import { LinearGradient } from "expo-linear-gradient";
import type { Ref } from "react";
import { StyleSheet, View } from "react-native";

import { LeaderCard } from "@/components/leaderboard/LeaderCard";
import { Text } from "@/components/ui/Text";
import { Wordmark } from "@/components/ui/Wordmark";
import { SPACING } from "@/constants/layout";
import { DARK_PALETTE, GRADIENTS } from "@/constants/palette";
import { ThemeContext } from "@/context/ThemeContext";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { formatWinLoss } from "@/engine/stats/formatStats";
import { getLeaderboard, getLeaders, type LeaderboardRow } from "@/engine/stats/leaderboard";
import { describeSession } from "@/engine/stats/overview";
import type { SessionState } from "@/types/session";
import { formatCount } from "@/utils/formatCount";
import { getPlayerName } from "@/utils/playerNames";

const MAX_PLAYER_COUNT = 8;

interface ResultsImageProps {
  ref: Ref<View>;
  state: SessionState;
}

function RunnerUpRow({ row, name }: { row: LeaderboardRow; name: string }) {
  const textProps = { variant: "label", allowFontScaling: false } as const;

  return (
    <View style={styles.runnerUp}>
      <Text {...textProps} isMuted isCentered style={styles.rank}>
        {row.rank}
      </Text>
      <Text {...textProps} style={styles.name}>
        {name}
      </Text>
      <Text {...textProps} isCentered style={styles.figure}>
        {formatWinLoss(row)}
      </Text>
    </View>
  );
}

/** The picture that "Share image" sends. It ignores the sender's theme and text size. */
export function ResultsImage({ ref, state }: ResultsImageProps) {
  const names = getDisplayNames(state.sessionPlayers);
  const rows = getLeaderboard(state).filter((row) => row.rank !== null);
  const leaders = getLeaders(rows);
  const omittedCount = rows.length - MAX_PLAYER_COUNT;
  const getName = (row: LeaderboardRow) => getPlayerName(names, row.playerId).text;

  return (
    <ThemeContext value={DARK_PALETTE}>
      <View ref={ref} collapsable={false} accessible role="img" aria-label="Preview of the image">
        <LinearGradient
          colors={GRADIENTS.tabLine}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.line}
        />
        <LinearGradient colors={GRADIENTS.resultsImage} style={styles.body}>
          <View style={styles.titles}>
            <Text variant="pageTitle" allowFontScaling={false} style={styles.title}>
              {state.session.name}
            </Text>
            <Text variant="caption" isMuted allowFontScaling={false}>
              {describeSession(state)}
            </Text>
          </View>
          {leaders.map((row) => (
            <LeaderCard
              key={row.playerId}
              rank={row.rank}
              name={getName(row)}
              stats={[{ label: "W-L", value: formatWinLoss(row) }]}
              maxFontScale={1}
            />
          ))}
          {rows.slice(leaders.length, MAX_PLAYER_COUNT).map((row) => (
            <RunnerUpRow key={row.playerId} row={row} name={getName(row)} />
          ))}
          <View style={styles.footer}>
            <Wordmark />
            {omittedCount > 0 && (
              <Text variant="caption" isMuted allowFontScaling={false}>
                and {formatCount(omittedCount, "more player")}
              </Text>
            )}
          </View>
        </LinearGradient>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  line: { height: 4 },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  titles: { gap: SPACING.xs, marginBottom: SPACING.sm },
  title: { fontSize: 24 },
  // The widths line these rows up with the leader cards above them.
  runnerUp: { flexDirection: "row", alignItems: "center", paddingRight: 2, paddingTop: 2 },
  rank: { width: 58 },
  name: { flex: 1, minWidth: 0 },
  figure: { width: 64 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: SPACING.sm,
  },
});
