import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { JoinCodeSheet } from "@/components/spectator/JoinCodeSheet";
import { ShortcutRow, type Shortcut } from "@/components/ui/ShortcutRow";
import { useServices } from "@/context/ServicesContext";
import { usePaidAction } from "@/hooks/usePaidAction";

export function HomeShortcuts() {
  const navigation = useNavigation();
  const { firebase } = useServices();
  const fullHistory = usePaidAction("fullHistory");
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);

  const watchShortcut: Shortcut = {
    label: "Watch with a code",
    icon: "eye-outline",
    tone: "blue",
    onPress: () => setIsJoinSheetOpen(true),
  };
  const recordsShortcut: Shortcut = {
    label: "Player records",
    icon: "stats-chart-outline",
    tone: "green",
    hasPaidMark: !fullHistory.isAllowed,
    onPress: () => fullHistory.runIfAllowed(() => navigation.navigate("PlayerRecords")),
  };

  return (
    <>
      <ShortcutRow shortcuts={firebase ? [watchShortcut, recordsShortcut] : [recordsShortcut]} />
      <JoinCodeSheet isOpen={isJoinSheetOpen} onClose={() => setIsJoinSheetOpen(false)} />
    </>
  );
}
