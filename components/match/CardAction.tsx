import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface CardActionProps {
  label: string;
  onPress: () => void;
}

/** A pill for a card's header. Its touch target fills the header's height. */
export function CardAction({ label, onPress }: CardActionProps) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.primary }]}>
        <Text variant="label" color={colors.onPrimary}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding that the header gives its action.
  target: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.xs,
    marginRight: -SPACING.xs,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
  // The negative index keeps the press feedback above the pill.
  pill: {
    flexGrow: 1,
    zIndex: -1,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
