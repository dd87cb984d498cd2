import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

/** A footnote on a card. It renders nothing without a `message`. */
export function CardNote({ message }: { message: string | null | undefined }) {
  const { tones } = useTheme();
  if (!message) return null;

  return (
    <View style={styles.note}>
      <Icon name="information-circle" size={15} color={tones.amber.text} />
      <Text variant="caption" tone="amber" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, padding: SPACING.xs },
  message: { flex: 1 },
});
