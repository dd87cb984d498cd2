import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Lifts the tablet width limit, for grids. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = !isFullWidth && styles.column;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, for which the content is already padded.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {header}
      <View
        style={[
          styles.fill,
          sideInsets,
          { paddingTop: header ? 0 : insets.top, paddingBottom: footer ? 0 : insets.bottom },
        ]}
      >
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, columnStyle, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footerBar,
            sideInsets,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.bar,
              borderColor: colors.border,
            },
          ]}
        >
          <View style={[styles.footer, styles.column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
