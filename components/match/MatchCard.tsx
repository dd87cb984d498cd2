import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

interface MatchCardProps {
  /** Also the accessible name of the card's group. */
  title: string;
  subtitle?: string;
  tone: Tone;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress: () => void };
  /** Status shown after the title. */
  status?: ReactNode;
  /** A button at the trailing edge of the header. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame that court, queue, history and bracket cards share. */
export function MatchCard({
  title,
  subtitle,
  tone,
  titleAction,
  status,
  action,
  style,
  children,
}: MatchCardProps) {
  const { colors, tones } = useTheme();
  const { accent, fill, text } = tones[tone];
  const titles = (
    <View style={styles.titles}>
      <View style={styles.titleLine}>
        <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={16} color={text} />}
      </View>
      {subtitle ? (
        <Text variant="caption" color={text}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      <FontScaleLimit>
        <View style={[styles.header, { backgroundColor: fill, borderTopColor: accent }]}>
          {titleAction ? (
            <Touchable
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={[styles.titleArea, styles.titleButton]}
            >
              {titles}
            </Touchable>
          ) : (
            <View style={styles.titleArea}>{titles}</View>
          )}
          {status ? <View style={styles.status}>{status}</View> : null}
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      </FontScaleLimit>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    boxShadow: SHADOWS.card,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderTopWidth: 3,
  },
  titleArea: {
    flexGrow: 1,
    flexBasis: 100,
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: 38,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  titleButton: { minHeight: MIN_TARGET_SIZE },
  titles: { gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flexShrink: 1, fontWeight: "800" },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingRight: SPACING.md },
  action: { padding: SPACING.xs, paddingLeft: 0 },
  body: { flexGrow: 1, padding: SPACING.xs },
});
