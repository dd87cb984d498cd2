import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { TRANSITION_MS } from "@/constants/motion";

import { Overlay } from "./Overlay";
import {
  SheetBackdrop,
  SheetBackground,
  SheetChromeContext,
  SheetFooter,
  SheetHeader,
} from "./SheetChrome";
import { SheetTextInput } from "./SheetTextInput";
import { TextInputContext } from "./TextInputContext";

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false: after a swipe down, the sheet is already off screen. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

function SheetPanel({ onClose, title, subtitle, footer, children }: Omit<SheetProps, "isOpen">) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? footerHeight : insets.bottom);

  return (
    <GestureHandlerRootView>
      <SheetChromeContext
        value={{ title, subtitle, footer, onClose, onFooterHeightChange: setFooterHeight }}
      >
        <TextInputContext value={SheetTextInput}>
          <BottomSheet
            // By default the library exposes the whole sheet as one slider.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            enablePanDownToClose
            // Dragging by the header only leaves vertical swipes to lists and picker wheels.
            enableContentPanningGesture={false}
            enableOverDrag={false}
            keyboardBlurBehavior="restore"
            topInset={insets.top + SPACING.xl}
            onClose={onClose}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            footerComponent={footer ? SheetFooter : undefined}
            style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </TextInputContext>
      </SheetChromeContext>
    </GestureHandlerRootView>
  );
}

export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  if (!isOpen) return null;

  return (
    <Overlay role="dialog" label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
