import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { DisplayName } from "@/types/board";

interface PlayerNameProps extends Omit<ComponentProps<typeof Text>, "children"> {
  name: DisplayName;
}

// Text layout drops a plain space at either end of a line.
const preserveEdgeSpaces = (text: string) => text.replace(/^ | $/g, "\u00a0");

/** A name that is truncated to fit, but never in the part that distinguishes it from another. */
export function PlayerName({
  name,
  variant = "bodyStrong",
  numberOfLines = 1,
  style,
  ...otherProps
}: PlayerNameProps) {
  const textProps = { ...otherProps, variant, numberOfLines: 1 };

  if (!name.discriminator) {
    // A single word would wrap in the middle.
    const lineCount = name.text.includes(" ") ? numberOfLines : 1;
    return (
      <Text {...textProps} numberOfLines={lineCount} style={[styles.shrinkable, style]}>
        {name.text}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      <Text {...textProps} style={[styles.shrinkable, style]}>
        {preserveEdgeSpaces(name.prefix)}
      </Text>
      <Text {...textProps} style={[styles.discriminator, style]}>
        {preserveEdgeSpaces(name.discriminator)}
      </Text>
      {name.suffix ? (
        <Text {...textProps} style={[styles.suffix, style]}>
          {preserveEdgeSpaces(name.suffix)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  shrinkable: { flexShrink: 1, minWidth: 0 },
  discriminator: { flexShrink: 0 },
  // The large factor truncates the suffix before the prefix.
  suffix: { flexShrink: 10_000 },
});
