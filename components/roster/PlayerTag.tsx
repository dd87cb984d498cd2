import { StyleSheet, View } from "react-native";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

interface PlayerTagProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status that is one text line high, so that a row keeps its height when the status appears. */
export function PlayerTag({ label, icon, tone }: PlayerTagProps) {
  const { tones } = useTheme();
  return (
    <FontScaleLimit>
      <View style={styles.tag}>
        <Icon name={icon} size={13} color={tones[tone].text} />
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 3 },
  label: { flexShrink: 1, minWidth: 0 },
});
