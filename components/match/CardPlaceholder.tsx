import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface CardPlaceholderProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A dashed box that explains why part of a card has no players. */
export function CardPlaceholder({ message, style }: CardPlaceholderProps) {
  const { tones } = useTheme();

  return (
    <View style={[styles.box, { borderColor: tones.neutral.accent }, style]}>
      <Text variant="detail" isMuted isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: "center",
    margin: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.small,
  },
});
