import { Fragment } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { CardNote } from "@/components/match/CardNote";
import { PlayerName } from "@/components/match/PlayerName";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { hasOpenSeats } from "@/engine/records/match";
import type { QueueCard, QueueSlot } from "@/types/board";
import type { PlayerId, Teams } from "@/types/records";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

import {
  describeLineup,
  formatOpenSeats,
  getCardNote,
  getCardSubtitle,
  EMPTY_CARD_MESSAGE,
  QUEUE_SLOTS,
} from "./cardText";

interface QueueStripProps {
  slot: QueueSlot;
  card: QueueCard | undefined;
  names: PlayerNames;
  onCardPress: (card: QueueCard) => void;
  style?: StyleProp<ViewStyle>;
}

function CompactLineup({ teams, names }: { teams: Teams; names: PlayerNames }) {
  const renderNames = (playerIds: PlayerId[]) =>
    playerIds.map((playerId, index) => (
      <PlayerName key={index} name={getPlayerName(names, playerId)} variant="label" />
    ));

  if (hasOpenSeats(teams)) {
    return (
      <View style={styles.fill}>
        <View style={styles.wrappedNames}>
          {renderNames(teams.teamA).map((name, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <Text variant="label" isMuted>
                  ·
                </Text>
              )}
              {name}
            </Fragment>
          ))}
        </View>
        <Text variant="caption" isMuted>
          {formatOpenSeats(teams)}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.fill, styles.row]}>
      <View style={styles.fill}>{renderNames(teams.teamA)}</View>
      <Text variant="caption" isMuted>
        VS
      </Text>
      <View style={[styles.fill, styles.trailingTeam]}>{renderNames(teams.teamB)}</View>
    </View>
  );
}

/** A queue card reduced to two lines, for the dock. */
export function QueueStrip({ slot, card, names, onCardPress, style }: QueueStripProps) {
  const { title, tone } = QUEUE_SLOTS[slot];
  const { accent, fill } = useTheme().tones[tone];
  const heading = (
    <View style={styles.heading}>
      <Text variant="bodyStrong" tone={tone} style={styles.title}>
        {title}
      </Text>
      {card && (
        <Text variant="caption" tone={tone}>
          {getCardSubtitle(card)}
        </Text>
      )}
    </View>
  );

  return (
    <FontScaleLimit>
      <View
        role="group"
        aria-label={title}
        style={[styles.strip, { backgroundColor: fill, borderLeftColor: accent }, style]}
      >
        {card ? (
          <Touchable
            aria-label={`${title} details: ${describeLineup(card.match, names)}`}
            onPress={() => onCardPress(card)}
          >
            <View style={[styles.row, styles.content, styles.target]}>
              {heading}
              <CompactLineup teams={card.match} names={names} />
            </View>
            <CardNote message={getCardNote(card, names)} />
          </Touchable>
        ) : (
          <View style={[styles.row, styles.content]}>
            {heading}
            <Text variant="detail" isMuted style={styles.fill}>
              {EMPTY_CARD_MESSAGE}
            </Text>
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: "center", borderLeftWidth: 3 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  content: { paddingLeft: 9, paddingRight: SPACING.md, paddingVertical: 6 },
  target: { minHeight: MIN_TARGET_SIZE },
  heading: { width: "27%" },
  title: { fontWeight: "800" },
  fill: { flex: 1 },
  wrappedNames: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  trailingTeam: { alignItems: "flex-end" },
});
