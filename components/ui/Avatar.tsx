import toArray from "lodash/toArray";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

import { Text } from "./Text";

const AVATAR_TONES: Tone[] = ["blue", "green", "amber", "red", "violet"];
const MIN_FONT_SIZE = 12;

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.match(/[^\s"(),.]+/g) ?? [];
  // `toArray` keeps an emoji or a letter with combining marks in one piece.
  return [firstWord, otherWords.at(-1)]
    .map((word) => toArray(word)[0] ?? "")
    .join("")
    .toUpperCase();
}

function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce(
    (hash, character) => (hash * 33 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "neutral";
}

/** An initials disc. A name always gets the same colour, so players find themselves quickly. */
export function Avatar({ name, size = 36 }: AvatarProps) {
  const { fill, text } = useTheme().tones[getAvatarTone(name)];

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="label"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: Math.max(MIN_FONT_SIZE, size * 0.38) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
