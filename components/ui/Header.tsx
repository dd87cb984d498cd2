import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useGoBack } from "@/hooks/useGoBack";

import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderProps {
  /** A string is rendered as the page's heading. */
  title: ReactNode;
  subtitle?: ReactNode;
  hasBackButton?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
}

/** The top bar. It extends under the status bar. */
export function Header({ title, subtitle, hasBackButton = true, onBack, actions }: HeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <FontScaleLimit>
      <View
        style={[
          styles.bar,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.bar,
            borderColor: colors.border,
          },
        ]}
      >
        <View style={styles.row}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
          )}
          <View style={[styles.titles, !hasBackButton && styles.leadingTitles]}>
            {typeof title === "string" ? (
              <Text role="heading" variant="section" numberOfLines={1} style={styles.line}>
                {title}
              </Text>
            ) : (
              title
            )}
            {typeof subtitle === "string" ? (
              <Text variant="caption" isMuted numberOfLines={1} style={styles.line}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
          {actions}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  titles: { flex: 1, alignItems: "flex-start", paddingRight: SPACING.xs },
  leadingTitles: { paddingLeft: SPACING.md },
  line: { maxWidth: "100%" },
});
