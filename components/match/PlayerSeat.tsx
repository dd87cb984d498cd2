import { memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

import { PlayerName } from "./PlayerName";
import type { PlayerListProps } from "./players.types";

interface PlayerSeatProps extends PlayerListProps {
  playerId: PlayerId;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Read by screen readers after the name, in place of `leading` and `trailing`. */
  description?: string;
  style?: StyleProp<ViewStyle>;
}

/** One player's initials and name, on a card or in a list. */
export const PlayerSeat = memo(function PlayerSeat({
  playerId,
  names,
  highlightedId,
  onPlayerPress,
  leading,
  trailing,
  description,
  style,
}: PlayerSeatProps) {
  const { tones } = useTheme();
  const name = getPlayerName(names, playerId);
  const isHighlighted = playerId === highlightedId;
  const seatStyle = [
    styles.seat,
    style,
    isHighlighted && { backgroundColor: tones.blue.fill, borderColor: tones.blue.accent },
  ];
  const content = (
    <>
      {leading}
      <Avatar name={name.text} size={28} />
      <View style={styles.name}>
        <PlayerName name={name} numberOfLines={2} tone={isHighlighted ? "blue" : undefined} />
      </View>
      {trailing ? <FontScaleLimit>{trailing}</FontScaleLimit> : null}
    </>
  );

  if (!onPlayerPress) return <View style={seatStyle}>{content}</View>;
  return (
    <Touchable
      testID="player-seat"
      aria-label={name.text}
      accessibilityHint={description}
      onPress={() => onPlayerPress(playerId)}
      style={seatStyle}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  seat: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
});
