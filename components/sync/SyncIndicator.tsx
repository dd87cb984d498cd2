import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { SessionContext } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectSessionSyncStatus } from "@/slices/syncSelectors";
import type { SyncStatus } from "@/slices/syncSlice";

const APPEARANCES: Record<SyncStatus, { label: string; icon: IconName }> = {
  off: { label: "Saved here", icon: "phone-portrait-outline" },
  paused: { label: "Saved here", icon: "cloud-offline-outline" },
  syncing: { label: "Syncing", icon: "cloud-upload-outline" },
  synced: { label: "Synced", icon: "cloud-done-outline" },
};

/** The status of the enclosing session, or of the whole workspace outside a session. */
export function SyncIndicator() {
  const { colors } = useTheme();
  const sessionId = useContext(SessionContext);
  const status = useAppSelector((state) => selectSessionSyncStatus(state, sessionId));
  const isSaveFailing = useAppSelector((state) => state.storage.isSaveFailing);
  const { label, icon } = APPEARANCES[status];

  // "Saved here" would contradict the save error banner.
  if (isSaveFailing) return null;
  // A workspace that never syncs has no status to report.
  if (sessionId === null && status === "off") return null;
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={colors.muted} />
      <Text
        variant="caption"
        isMuted
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
