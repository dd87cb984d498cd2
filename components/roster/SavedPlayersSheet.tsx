import partition from "lodash/partition";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import { isPresent } from "@/engine/session/attendance";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { useKnownPlayers } from "@/hooks/useKnownPlayers";
import { playHaptic } from "@/lib/haptics";
import { checkInPlayers } from "@/slices/rosterThunks";
import type { Player } from "@/types/records";
import { formatCount } from "@/utils/formatCount";

import { PlayerSearchList } from "./PlayerSearchList";
import { PlayerSummary } from "./PlayerSummary";
import { PlayerTag } from "./PlayerTag";

interface SavedPlayersSheetProps {
  onEdit: (player: Player) => void;
  onClose: () => void;
}

export function SavedPlayersSheet({ onEdit, onClose }: SavedPlayersSheetProps) {
  const sessionId = useSessionId();
  const dispatchGuarded = useGuardedDispatch();
  const { savedPlayers, sessionPlayers } = useKnownPlayers();
  // The order is fixed when the sheet opens, so that adding a player moves no row.
  const [initialSessionPlayers] = useState(sessionPlayers);
  const orderedPlayers = useMemo(
    () =>
      partition(
        savedPlayers,
        ({ id }) => !isPresent({ sessionPlayers: initialSessionPlayers }, id),
      ).flat(),
    [savedPlayers, initialSessionPlayers],
  );

  const renderPlayer = (player: Player) => (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${player.name}`}
        onPress={() => onEdit(player)}
        style={styles.summary}
      >
        <PlayerSummary name={player.name} profile={player} />
      </Touchable>
      <View style={styles.action}>
        {isPresent({ sessionPlayers }, player.id) ? (
          <PlayerTag label="Here" icon="checkmark-circle" tone="green" />
        ) : (
          <Button
            label="Add"
            aria-label={`Add ${player.name}`}
            icon="add"
            variant="tonal"
            isCompact
            onPress={() => {
              if (dispatchGuarded(checkInPlayers(sessionId, [player.id]))) playHaptic("light");
            }}
          />
        )}
      </View>
    </View>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Saved players"
      subtitle={savedPlayers.length > 0 ? formatCount(savedPlayers.length, "player") : undefined}
    >
      {savedPlayers.length > 0 ? (
        <PlayerSearchList
          players={orderedPlayers}
          searchLabel="Search saved players"
          renderPlayer={renderPlayer}
        />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          title="No saved players yet"
          hint="Everyone you add is saved here, ready for next time."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  summary: { flex: 1, borderRadius: RADIUS.control },
  action: { minWidth: 80, alignItems: "center" },
});
