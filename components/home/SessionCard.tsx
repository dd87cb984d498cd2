import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { StatusPill } from "@/components/ui/StatusPill";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import type { SessionSummary } from "@/types/session";
import { formatDate, formatTimeOfDay } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

/** An active session opens its live view, and a past one its summary. */
export function SessionCard({ session }: { session: SessionSummary }) {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const isActive = session.endedAt === null;
  const tone = isActive ? "amber" : "neutral";
  const startDate = dayjs(session.startedAt);
  const startText = startDate.isSame(dayjs(), "year")
    ? formatTimeOfDay(session.startedAt)
    : startDate.year();
  const modeLabel = MODE_LABELS[session.mode].label;
  const counts = [
    formatCount(session.playerCount, "player"),
    formatCount(session.courtCount, "court"),
    formatCount(session.matchCount, "match", "matches"),
  ];
  const dateTextProps = { tone, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

  return (
    <Card
      aria-label={`${session.name}, ${isActive ? "in progress" : formatDate(session.startedAt)}`}
      accessibilityHint={[modeLabel, ...counts].join(", ")}
      onPress={() =>
        navigation.navigate(isActive ? "Session" : "Summary", { sessionId: session.id })
      }
      style={[styles.card, isActive && { borderTopWidth: 3, borderTopColor: tones.amber.accent }]}
    >
      <View style={[styles.date, { backgroundColor: tones[tone].fill }]}>
        <Text variant="overline" {...dateTextProps}>
          {startDate.format("MMM")}
        </Text>
        <Text variant="title" isTabular {...dateTextProps}>
          {startDate.format("D")}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="detail" isMuted>{`${startText} · ${modeLabel}`}</Text>
        <Text variant="detail" isMuted>
          {counts.join(" · ")}
        </Text>
        {isActive && <StatusPill label="In progress" tone="amber" isLive style={styles.status} />}
      </View>
      <Icon name="chevron-forward" color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0 },
  date: {
    minWidth: 52,
    alignSelf: "flex-start",
    alignItems: "center",
    padding: 6,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2, marginLeft: SPACING.md },
  status: { alignSelf: "flex-start", marginTop: SPACING.xs },
});
