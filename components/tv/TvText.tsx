import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerName } from "@/components/match/PlayerName";
import { Text } from "@/components/ui/Text";
import { TV_COLORS } from "@/constants/palette";
import type { PlayerId } from "@/types/records";
import { getPlayerName, type PlayerNames } from "@/utils/playerNames";

import { fitFontSize } from "./tvLayout";

const LINE_HEIGHT_EM = 1.16;

/** The view is sized to the display, so system text scaling would only make it overflow. */
export function getTvTextProps(fontSize: number, color: string = TV_COLORS.text) {
  return {
    color,
    allowFontScaling: false,
    numberOfLines: 1,
    style: { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, fontWeight: "700" as const },
  };
}

interface TvTextProps extends ComponentProps<typeof Text> {
  fontSize: number;
}

export function TvText({ fontSize, color, style, ...otherProps }: TvTextProps) {
  const textProps = getTvTextProps(fontSize, color);
  return <Text {...textProps} {...otherProps} style={[textProps.style, style]} />;
}

interface TvNamesProps {
  playerIds: PlayerId[];
  names: PlayerNames;
  fontSize: number;
  width: number;
}

/** One name a line, each shrunk to fit `width`. */
export function TvNames({ playerIds, names, fontSize, width }: TvNamesProps) {
  return (
    <View style={{ width }}>
      {playerIds.map((playerId) => {
        const name = getPlayerName(names, playerId);
        return (
          <View key={playerId} style={[styles.line, { height: fontSize * LINE_HEIGHT_EM }]}>
            <PlayerName name={name} {...getTvTextProps(fitFontSize(name.text, fontSize, width))} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
});
