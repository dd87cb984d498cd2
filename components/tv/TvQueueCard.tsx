import { StyleSheet, View } from "react-native";

import {
  formatOpenSeats,
  getCardSubtitle,
  EMPTY_CARD_MESSAGE,
  QUEUE_SLOTS,
} from "@/components/queue/cardText";
import type { QueueEntry } from "@/components/queue/queueEntries";
import { DARK_PALETTE, FIXED_COLORS, TV_COLORS } from "@/constants/palette";
import { hasOpenSeats } from "@/engine/records/match";
import type { PlayerNames } from "@/utils/playerNames";

import { TvNames, TvText } from "./TvText";

const { colors, tones } = DARK_PALETTE;

const SLOT_STYLES = {
  upFirst: { nameSize: 58, header: colors.primary, title: FIXED_COLORS.ink, body: tones.blue.fill },
  other: { nameSize: 42, header: colors.inset, title: TV_COLORS.text, body: TV_COLORS.card },
};

interface TvQueueCardProps extends QueueEntry {
  names: PlayerNames;
  width: number;
  scale: number;
}

export function TvQueueCard({ slot, card, names, width, scale }: TvQueueCardProps) {
  const { title } = QUEUE_SLOTS[slot];
  const slotStyle = slot === "upFirst" ? SLOT_STYLES.upFirst : SLOT_STYLES.other;
  const fontSize = slotStyle.nameSize * scale;
  const paddingHorizontal = 20 * scale;
  const namesProps = { names, fontSize, width: width - 2 * paddingHorizontal };
  const remarkProps = { fontSize: 30 * scale, color: TV_COLORS.muted, numberOfLines: 2 };

  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.card,
        {
          width,
          flexGrow: slotStyle.nameSize,
          borderRadius: 16 * scale,
          backgroundColor: slotStyle.body,
        },
      ]}
    >
      <View
        style={[
          styles.header,
          {
            height: fontSize * 1.25,
            gap: 12 * scale,
            paddingHorizontal,
            backgroundColor: slotStyle.header,
          },
        ]}
      >
        <TvText fontSize={fontSize * 0.8} color={slotStyle.title} style={styles.title}>
          {title}
        </TvText>
        <TvText fontSize={24 * scale} color={slotStyle.title} style={styles.subtitle}>
          {card && getCardSubtitle(card)}
        </TvText>
      </View>
      <View style={[styles.body, { paddingHorizontal }]}>
        {!card && (
          <TvText {...remarkProps} isCentered>
            {EMPTY_CARD_MESSAGE}
          </TvText>
        )}
        {card && <TvNames playerIds={card.match.teamA} {...namesProps} />}
        {card && hasOpenSeats(card.match) && (
          <TvText {...remarkProps}>{formatOpenSeats(card.match)}</TvText>
        )}
        {card && !hasOpenSeats(card.match) && (
          <>
            <View style={[styles.rule, { height: Math.max(1, 2 * scale) }]} />
            <TvNames playerIds={card.match.teamB} {...namesProps} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 0, overflow: "hidden" },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 0 },
  subtitle: { flex: 1, textAlign: "right" },
  body: { flex: 1, justifyContent: "space-evenly" },
  rule: { backgroundColor: TV_COLORS.border },
});
