import xor from "lodash/xor";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Note";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { RosterRow } from "@/engine/roster/rosterRows";
import { useCommand } from "@/hooks/useCommand";
import { usePaidAction } from "@/hooks/usePaidAction";
import { playHaptic } from "@/lib/haptics";
import type { PlayerId } from "@/types/records";

import { LockedPairs } from "./LockedPairs";
import { PlayerSearchList } from "./PlayerSearchList";
import { PlayerSummary } from "./PlayerSummary";
import { PlayerTag } from "./PlayerTag";

interface PartnerLocksSheetProps {
  rows: RosterRow[];
  onClose: () => void;
}

export function PartnerLocksSheet({ rows, onClose }: PartnerLocksSheetProps) {
  const { colors, tones } = useTheme();
  const runCommand = useCommand();
  const partnerLocks = usePaidAction("partnerLocks");
  const [selectedIds, setSelectedIds] = useState<PlayerId[]>([]);
  const [error, setError] = useState<string | null>(null);

  function togglePlayer(playerId: PlayerId) {
    playHaptic("selection");
    setError(null);
    setSelectedIds(xor(selectedIds, [playerId]).slice(-2));
  }

  function lockSelection() {
    const [firstId, secondId] = selectedIds;
    if (!firstId || !secondId) return;
    if (runCommand({ type: "lockPartners", playerIds: [firstId, secondId] }, setError)) {
      playHaptic("success");
      setSelectedIds([]);
    }
  }

  const renderPlayer = ({ id, name, player, partnerName }: RosterRow) => {
    const isSelected = selectedIds.includes(id);
    return (
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => togglePlayer(id)}
        style={[styles.option, isSelected && { backgroundColor: tones.blue.fill }]}
      >
        <PlayerSummary name={name} profile={player}>
          {partnerName ? (
            <PlayerTag label={`With ${partnerName}`} icon="lock-closed" tone="violet" />
          ) : null}
        </PlayerSummary>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
      </Touchable>
    );
  };

  const footer = (
    <>
      {error ? <Note tone="red" message={error} /> : null}
      <Button
        label="Lock partners"
        icon="lock-closed"
        hasPaidMark={!partnerLocks.isAllowed}
        isDisabled={selectedIds.length < 2}
        onPress={lockSelection}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Partner locks"
      subtitle="A locked pair is always on the same team."
      footer={footer}
    >
      <LockedPairs />
      <Section title="Pick two players">
        {rows.length < 2 ? (
          <Text isMuted>Add two players to the roster first.</Text>
        ) : (
          <PlayerSearchList
            players={rows}
            searchLabel="Search players"
            renderPlayer={renderPlayer}
          />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
});
