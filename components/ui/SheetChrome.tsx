import {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import noop from "lodash/noop";
import { createContext, useContext, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SheetChrome {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
  onFooterHeightChange: (height: number) => void;
}

/** The library takes these parts as component types, so their data arrives through a context. */
export const SheetChromeContext = createContext<SheetChrome>({
  title: "",
  onClose: noop,
  onFooterHeightChange: noop,
});

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  const { onClose } = useContext(SheetChromeContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], "clamp"),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

export function SheetHeader() {
  const { colors } = useTheme();
  const { title, subtitle, onClose } = useContext(SheetChromeContext);

  return (
    <FontScaleLimit>
      <View>
        <View style={[styles.grabber, { backgroundColor: colors.skeleton }]} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="section" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" isMuted>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
    </FontScaleLimit>
  );
}

export function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { footer, onFooterHeightChange } = useContext(SheetChromeContext);

  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        onLayout={(event) => onFooterHeightChange(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          {
            paddingBottom: insets.bottom + SPACING.md,
            backgroundColor: colors.card,
            borderColor: colors.border,
          },
        ]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grabber: {
    width: 42,
    height: 5,
    alignSelf: "center",
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
