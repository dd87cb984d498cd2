import { memo } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SwitchIndicator } from "@/components/ui/SwitchIndicator";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { RosterRow } from "@/engine/roster/rosterRows";
import { useCommand } from "@/hooks/useCommand";
import { playHaptic } from "@/lib/haptics";
import type { Player } from "@/types/records";

import { PlayerSummary } from "./PlayerSummary";
import { PlayerTag } from "./PlayerTag";
import { formatProfile } from "./profileText";

interface RosterRowCardProps extends RosterRow {
  onEdit: (player: Player) => void;
}

export const RosterRowCard = memo(function RosterRowCard({
  id,
  name,
  status,
  player,
  partnerName,
  onEdit,
}: RosterRowCardProps) {
  const { colors } = useTheme();
  const runCommand = useCommand();
  const isHere = status !== "checkedOut";

  function toggleAttendance() {
    playHaptic("selection");
    runCommand({
      type: "setAttendance",
      playerIds: [id],
      status: isHere ? "checkedOut" : "checkedIn",
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Edit ${name}`}
        accessibilityHint={player && formatProfile(player)}
        isDisabled={!player}
        onPress={() => player && onEdit(player)}
        style={styles.summary}
      >
        <PlayerSummary name={name} profile={player}>
          {!isHere && <PlayerTag label="Not here" icon="time-outline" tone="neutral" />}
          {status === "onBreak" && <PlayerTag label="On a break" icon="cafe" tone="amber" />}
          {partnerName ? (
            <PlayerTag label={`With ${partnerName}`} icon="lock-closed" tone="violet" />
          ) : null}
        </PlayerSummary>
        <Icon name="create-outline" color={colors.muted} />
      </Touchable>
      <Touchable
        role="switch"
        aria-label={`${name} checked in`}
        aria-checked={isHere}
        onPress={toggleAttendance}
        style={styles.toggle}
      >
        <SwitchIndicator isOn={isHere} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  toggle: { justifyContent: "center", paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
});
