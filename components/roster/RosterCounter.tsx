import { StyleSheet } from "react-native";

import { StatusPill } from "@/components/ui/StatusPill";
import { SPACING } from "@/constants/layout";
import { getPlayerLimit } from "@/engine/plan/limits";
import { getPresentCount } from "@/engine/session/attendance";
import { useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { selectPlan } from "@/slices/planSlice";

export function RosterCounter() {
  const playerLimit = getPlayerLimit(useAppSelector(selectPlan));
  const sessionPlayers = useSessionSelector((state) => state.sessionPlayers);
  const presentCount = getPresentCount({ sessionPlayers });
  return (
    <StatusPill
      label={
        Number.isFinite(playerLimit) ? `${presentCount}/${playerLimit}` : `${presentCount} here`
      }
      icon="people"
      tone={presentCount >= playerLimit ? "amber" : "blue"}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { marginRight: SPACING.md },
});
