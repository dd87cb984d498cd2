import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { JoinCodeSheet } from "@/components/spectator/JoinCodeSheet";
import { ShortcutRow } from "@/components/ui/ShortcutRow";
import { usePaidAction } from "@/hooks/usePaidAction";

export function HomeShortcuts() {
  const navigation = useNavigation();
  const fullHistory = usePaidAction("fullHistory");
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);

  return (
    <>
      <ShortcutRow
        shortcuts={[
          {
            label: "Watch with a code",
            icon: "eye-outline",
            tone: "blue",
            onPress: () => setIsJoinSheetOpen(true),
          },
          {
            label: "Player records",
            icon: "stats-chart-outline",
            tone: "green",
            hasPaidMark: !fullHistory.isAllowed,
            onPress: () => fullHistory.runIfAllowed(() => navigation.navigate("PlayerRecords")),
          },
        ]}
      />
      <JoinCodeSheet isOpen={isJoinSheetOpen} onClose={() => setIsJoinSheetOpen(false)} />
    </>
  );
}
