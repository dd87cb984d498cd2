import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SHADOWS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface TimeUpBannerProps {
  title: string;
  onDismiss: () => void;
}

/** Covers the header. A tap anywhere on it dismisses it. */
export function TimeUpBanner({ title, onDismiss }: TimeUpBannerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <FontScaleLimit>
      <View role="alert" style={[styles.banner, safePadding, { backgroundColor: colors.danger }]}>
        <Touchable aria-label={`${title}. Dismiss`} onPress={onDismiss} style={styles.content}>
          <Icon name="alarm" size={26} color={colors.onDanger} />
          <Text variant="section" color={colors.onDanger} style={styles.title}>
            {title}
          </Text>
          <Text variant="label" color={colors.onDanger}>
            Dismiss
          </Text>
        </Touchable>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", top: 0, left: 0, right: 0, boxShadow: SHADOWS.raised },
  content: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
