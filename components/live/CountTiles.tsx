import { StyleSheet, View } from "react-native";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
  onPress?: () => void;
}

interface CountTilesProps {
  inPlayCount: number;
  openCount: number;
  waitingCount: number;
  onWaitingPress?: () => void;
}

function CountTile({ label, count, tone, onPress }: CountTileProps) {
  const { fill, text } = useTheme().tones[tone];
  const style = [styles.tile, { backgroundColor: fill }];
  const content = (
    <Text variant="label" color={text}>
      <Text variant="title" color={text} isTabular>
        {count}
      </Text>{" "}
      {label}
    </Text>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={`${count} ${label}`} onPress={onPress} style={style}>
      {content}
      <Icon name="arrow-down" size={14} color={text} />
    </Touchable>
  );
}

export function CountTiles({
  inPlayCount,
  openCount,
  waitingCount,
  onWaitingPress,
}: CountTilesProps) {
  return (
    <FontScaleLimit>
      <View style={styles.tiles}>
        <CountTile label="in play" count={inPlayCount} tone="amber" />
        <CountTile label="open" count={openCount} tone="green" />
        <CountTile label="waiting" count={waitingCount} tone="neutral" onPress={onWaitingPress} />
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
