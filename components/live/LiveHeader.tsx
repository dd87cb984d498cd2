import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncIndicator } from "@/components/sync/SyncIndicator";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useAppDispatch, useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { setVoiceEnabled } from "@/services/announcer/announce";
import { selectPreferences } from "@/slices/preferencesSlice";

import type { OpenSheet } from "./live.types";
import { LiveToolbar } from "./LiveToolbar";
import { useBoardLayout } from "./useBoardLayout";

export const LiveHeader = memo(function LiveHeader({ onOpenSheet }: { onOpenSheet: OpenSheet }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useBoardLayout();
  const dispatch = useAppDispatch();
  const sessionName = useSessionSelector((state) => state.session.name);
  const { isVoiceEnabled } = useAppSelector(selectPreferences);
  const barStyle = {
    paddingLeft: insets.left + SPACING.sm,
    paddingRight: insets.right + SPACING.xs,
    backgroundColor: colors.bar,
    borderColor: colors.border,
  };

  return (
    <>
      <Header
        title={sessionName}
        subtitle={<SyncIndicator />}
        actions={
          <>
            {isWide && <LiveToolbar onOpenSheet={onOpenSheet} style={styles.inlineToolbar} />}
            <IconButton
              icon={isVoiceEnabled ? "volume-high" : "volume-mute-outline"}
              label="Announce matchups"
              isChecked={isVoiceEnabled}
              onPress={() => dispatch(setVoiceEnabled(!isVoiceEnabled))}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label="Session menu"
              onPress={() => onOpenSheet({ type: "menu" })}
            />
          </>
        }
      />
      {!isWide && (
        <LiveToolbar onOpenSheet={onOpenSheet} style={[styles.stackedToolbar, barStyle]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  inlineToolbar: { width: 390 },
  // The negative margin covers the header's border, so that the two read as one bar.
  stackedToolbar: { marginTop: -1, paddingBottom: 2, borderBottomWidth: 1 },
});
