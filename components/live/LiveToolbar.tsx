import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { PaidMark } from "@/components/ui/PaidMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useSessionId } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import { useCommand } from "@/hooks/useCommand";
import { useCooldown } from "@/hooks/useCooldown";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useUndoLast } from "@/hooks/useUndoLast";
import { showToast } from "@/lib/toast";

import type { OpenSheet } from "./live.types";

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  hasPaidMark?: boolean;
  isDisabled?: boolean;
  /** Keeps the label on one line when large text makes the others wrap. */
  isSingleLine?: boolean;
  onPress: () => void;
}

interface LiveToolbarProps {
  onOpenSheet: OpenSheet;
  style: StyleProp<ViewStyle>;
}

function ToolbarButton({
  label,
  icon,
  tone,
  hasPaidMark,
  isSingleLine,
  ...touchableProps
}: ToolbarButtonProps) {
  const { colors, tones } = useTheme();
  const toneColors = tone && tones[tone];

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        { flexShrink: isSingleLine ? 0 : 1, backgroundColor: toneColors?.fill },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={toneColors?.text ?? colors.primary} />
        {hasPaidMark && <PaidMark />}
      </View>
      <Text variant="caption" tone={tone} isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LiveToolbar({ onOpenSheet, style }: LiveToolbarProps) {
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const runCommand = useCommand();
  const fullScreen = usePaidAction("fullScreen");
  const { canUndo, undoLast } = useUndoLast();
  const { isCoolingDown, runWithCooldown } = useCooldown();

  const addCourt = () => {
    // The new card may be scrolled out of view.
    if (runCommand({ type: "addCourt" })) showToast("Court added", { type: "success" });
  };

  return (
    <View style={[styles.toolbar, style]}>
      <ToolbarButton
        label="Undo last"
        icon="arrow-undo"
        tone={canUndo ? "amber" : undefined}
        isDisabled={!canUndo}
        onPress={undoLast}
      />
      <ToolbarButton
        label="+ Court"
        icon="grid-outline"
        isSingleLine
        isDisabled={isCoolingDown}
        onPress={() => runWithCooldown(addCourt)}
      />
      <ToolbarButton
        label="+ Player"
        icon="person-outline"
        isSingleLine
        onPress={() => onOpenSheet({ type: "addPlayer" })}
      />
      <ToolbarButton
        label="Share live link"
        icon="qr-code-outline"
        onPress={() => onOpenSheet({ type: "shareLink" })}
      />
      <ToolbarButton
        label="Full-screen"
        icon="tv-outline"
        hasPaidMark={!fullScreen.isAllowed}
        onPress={() =>
          fullScreen.runIfAllowed(() => navigation.navigate("FullScreen", { sessionId }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row" },
  button: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  icon: { minHeight: 22, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
