import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerName } from "@/components/match/PlayerName";
import { Button } from "@/components/ui/Button";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import { getPlayerStatus } from "@/engine/link/playerStatus";
import { getDisplayNames } from "@/engine/roster/displayNames";
import type { WaitEstimate } from "@/engine/rotation/waitEstimates";
import type { LiveBoard } from "@/types/liveLink";
import type { PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

import { describePlayerStatus } from "./playerStatusText";

interface WatchBarProps {
  board: LiveBoard;
  playerId: PlayerId | null;
  estimate: WaitEstimate | undefined;
  onChoosePress: () => void;
}

function BarFrame({
  tone,
  action,
  children,
}: {
  tone: Tone;
  action: ReactNode;
  children: ReactNode;
}) {
  const { fill, accent } = useTheme().tones[tone];

  return (
    <FontScaleLimit>
      <View
        role="region"
        aria-label="That's me"
        style={[styles.bar, { backgroundColor: fill, borderColor: accent }]}
      >
        <View style={styles.text}>{children}</View>
        {action}
      </View>
    </FontScaleLimit>
  );
}

/** Shows the watched player's queue position or court, or a prompt to choose a player. */
export function WatchBar({ board, playerId, estimate, onChoosePress }: WatchBarProps) {
  const buttonProps = { isCompact: true, onPress: onChoosePress, style: styles.action };

  if (playerId === null) {
    return (
      <BarFrame tone="blue" action={<Button label="Find me" icon="search" {...buttonProps} />}>
        <Text variant="section">Tap your name</Text>
        <Text variant="detail" tone="blue">
          Get an alert when you&apos;re up first
        </Text>
      </BarFrame>
    );
  }

  const names = getDisplayNames(board.sessionPlayers);
  const status = getPlayerStatus(board, playerId);
  const { headline, detail, tone } = describePlayerStatus({ status, playerId, names, estimate });
  return (
    <BarFrame
      tone={tone}
      action={<Button label="Change" variant="text" tone={tone} {...buttonProps} />}
    >
      <View style={styles.identity}>
        <Text variant="caption" tone={tone}>
          That&apos;s me:
        </Text>
        <PlayerName name={getPlayerName(names, playerId)} variant="caption" tone={tone} />
      </View>
      <Text variant="title" aria-live="polite">
        {headline}
      </Text>
      {detail ? (
        <Text variant="label" tone={tone} numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 84,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 3,
  },
  text: { flex: 1, gap: 2 },
  identity: { flexDirection: "row", gap: SPACING.xs },
  action: { maxWidth: "45%" },
});
