import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { Note } from "@/components/ui/Note";
import { useKeepAwakeWhileFocused } from "@/hooks/useKeepAwakeWhileFocused";
import type { PushStatus } from "@/services/liveLink/pushRegistrar";

const SETTINGS_ACTION = { label: "Open Settings", onPress: () => void openSettings() };

interface AlertNotesProps {
  pushStatus: PushStatus | null;
  isChimeLocked: boolean;
  onUnlockChime: () => void;
}

function ForegroundOnlyNote({ pushStatus }: { pushStatus: PushStatus }) {
  // Without push, a display that sleeps would miss the alert.
  useKeepAwakeWhileFocused();
  // A browser gets no push even with permission, so its settings would not help.
  const canEnablePush = pushStatus === "denied" && Platform.OS !== "web";

  return (
    <Note
      tone="neutral"
      title={canEnablePush ? "Notifications are off" : undefined}
      message="Alerts work only while this screen is open."
      action={canEnablePush ? SETTINGS_ACTION : undefined}
    />
  );
}

/** Tells a watching player what could make them miss the on-deck alert. */
export function AlertNotes({ pushStatus, isChimeLocked, onUnlockChime }: AlertNotesProps) {
  return (
    <>
      {isChimeLocked && (
        <Note
          tone="amber"
          icon="volume-mute"
          message="The chime needs a tap after the page reloads."
          action={{ label: "Turn on sound", onPress: onUnlockChime }}
        />
      )}
      {pushStatus && pushStatus !== "registered" && <ForegroundOnlyNote pushStatus={pushStatus} />}
    </>
  );
}
