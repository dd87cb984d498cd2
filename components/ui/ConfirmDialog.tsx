import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog } from "react-native-paper";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const MAX_WIDTH = 420;
const MAX_WINDOW_RATIO = 0.9;

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  if (!isOpen) return null;

  // On iOS, Paper applies `width` to an outer view and the limits to an inner one, so neither a
  // percentage nor `maxWidth` would size the dialog.
  const size = {
    width: Math.min(MAX_WIDTH, width * MAX_WINDOW_RATIO),
    maxHeight: height * MAX_WINDOW_RATIO,
  };

  return (
    <Overlay role="alertdialog" label={title} onClose={onCancel}>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, size, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <View style={styles.content}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false}>
            <Text isMuted style={styles.message}>
              {message}
            </Text>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant="danger"
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    marginHorizontal: 0,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { flexShrink: 1, gap: SPACING.md, paddingHorizontal: 20, paddingBottom: 20 },
  message: { lineHeight: 21 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1 },
});
