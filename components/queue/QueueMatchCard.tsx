import type { StyleProp, ViewStyle } from "react-native";

import { CardNote } from "@/components/match/CardNote";
import { CardPlaceholder } from "@/components/match/CardPlaceholder";
import { MatchCard } from "@/components/match/MatchCard";
import type { PlayerListProps } from "@/components/match/players.types";
import { Text } from "@/components/ui/Text";
import type { QueueCard, QueueSlot } from "@/types/board";

import { getCardNote, getCardSubtitle, EMPTY_CARD_MESSAGE, QUEUE_SLOTS } from "./cardText";
import { QueueLineup } from "./QueueLineup";

interface QueueMatchCardProps extends PlayerListProps {
  slot: QueueSlot;
  /** Undefined renders an empty card. */
  card: QueueCard | undefined;
  onCardPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function QueueMatchCard({
  slot,
  card,
  onCardPress,
  style,
  ...playerProps
}: QueueMatchCardProps) {
  const { title, tone } = QUEUE_SLOTS[slot];

  if (!card) {
    return (
      <MatchCard title={title} tone={tone} style={style}>
        <CardPlaceholder message={EMPTY_CARD_MESSAGE} />
      </MatchCard>
    );
  }

  return (
    <MatchCard
      title={title}
      tone={tone}
      titleAction={onCardPress && { label: `${title} details`, onPress: onCardPress }}
      status={
        <Text variant="caption" tone={tone}>
          {getCardSubtitle(card)}
        </Text>
      }
      style={style}
    >
      <QueueLineup teams={card.match} {...playerProps} />
      <CardNote message={getCardNote(card, playerProps.names)} />
    </MatchCard>
  );
}
