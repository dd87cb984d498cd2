import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { TRANSITION_MS } from "@/constants/motion";

import { ConfirmDialog } from "./ConfirmDialog";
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
import { UnsavedChangesContext } from "./useUnsavedChanges";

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

type OpenSheetProps = Omit<SheetProps, "isOpen">;

interface SheetPanelProps extends OpenSheetProps {
  isSwipeEnabled: boolean;
}

function SheetPanel({ isSwipeEnabled, children, ...chromeProps }: SheetPanelProps) {
  const { footer, onClose } = chromeProps;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? footerHeight : insets.bottom);

  return (
    <GestureHandlerRootView>
      <SheetChromeContext value={{ ...chromeProps, onFooterHeightChange: setFooterHeight }}>
        <TextInputContext value={SheetTextInput}>
          <BottomSheet
            // By default the library exposes the whole sheet as one slider.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            enablePanDownToClose={isSwipeEnabled}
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

function OpenSheet({ onClose, ...panelProps }: OpenSheetProps) {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (!hasChanges) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  return (
    <>
      <Overlay role="dialog" label={panelProps.title} onClose={requestClose}>
        <UnsavedChangesContext value={setHasChanges}>
          <SheetPanel {...panelProps} isSwipeEnabled={!hasChanges} onClose={requestClose} />
        </UnsavedChangesContext>
      </Overlay>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        title="Discard your changes?"
        message="They haven't been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
