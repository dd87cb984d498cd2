import xor from "lodash/xor";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Note";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getDisplayNames } from "@/engine/roster/displayNames";
import type { RosterRow } from "@/engine/roster/rosterRows";
import { getCurrentLocks } from "@/engine/session/partnerLocks";
import { useCommand } from "@/hooks/useCommand";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useSessionSelector } from "@/hooks/useStore";
import { playHaptic } from "@/lib/haptics";
import type { PlayerId } from "@/types/records";
import { formatTeamName } from "@/utils/playerNames";

import { PlayerSearchList } from "./PlayerSearchList";
import { PlayerSummary } from "./PlayerSummary";
import { PlayerTag } from "./PlayerTag";

interface PartnerLocksSheetProps {
  rows: RosterRow[];
  onClose: () => void;
}

function LockedPairs() {
  const { violet } = useTheme().tones;
  const runCommand = useCommand();
  const names = useSessionSelector((state) => getDisplayNames(state.sessionPlayers));
  const partnerLocks = useSessionSelector((state) => state.partnerLocks);
  // An unlocked pair keeps its row, or a double tap would also unlock the pair that moved up.
  const [unlockedIds, setUnlockedIds] = useState<string[]>([]);
  const currentLocks = getCurrentLocks({ partnerLocks });

  return Object.values(partnerLocks)
    .filter((lock) => currentLocks.includes(lock) || unlockedIds.includes(lock.id))
    .map((lock) => {
      const pairName = formatTeamName(names, [lock.playerAId, lock.playerBId]);
      const isLocked = currentLocks.includes(lock);
      return (
        <View key={lock.id} style={[styles.pair, { backgroundColor: violet.fill }]}>
          <Icon name={isLocked ? "lock-closed" : "lock-open-outline"} color={violet.text} />
          <Text variant="bodyStrong" tone="violet" style={styles.pairName}>
            {pairName}
          </Text>
          <Button
            label={isLocked ? "Unlock" : "Unlocked"}
            aria-label={`Unlock ${pairName}`}
            variant="text"
            tone="violet"
            isCompact
            isDisabled={!isLocked}
            onPress={() => {
              setUnlockedIds([...unlockedIds, lock.id]);
              runCommand({ type: "unlockPartners", playerId: lock.playerAId });
            }}
          />
        </View>
      );
    });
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
  pair: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  pairName: { flex: 1, paddingVertical: SPACING.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
});
