import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Text } from "@/components/ui/Text";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import type { RosterRow } from "@/engine/roster/rosterRows";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { useSessionSelector } from "@/hooks/useStore";
import { checkInPlayers } from "@/slices/rosterThunks";
import { formatCount } from "@/utils/formatCount";

/** The heading of the player list, with the action and the warning that apply to all of it. */
export function RosterToolbar({ rows }: { rows: RosterRow[] }) {
  const sessionId = useSessionId();
  const dispatchGuarded = useGuardedDispatch();
  const isMixedMode = useSessionSelector((state) => state.session.mode === "mixed");
  const [absentRows, presentRows] = partition(rows, ({ status }) => status === "checkedOut");
  const unspecifiedCount = presentRows.filter(({ player }) => player?.gender === "U").length;

  function checkInAll() {
    // The queue follows the order of the sign-up list, not the alphabet.
    const playerIds = sortBy(absentRows, "joinStamp", "joinIndex").map(({ id }) => id);
    dispatchGuarded(checkInPlayers(sessionId, playerIds));
  }

  return (
    <>
      {isMixedMode && unspecifiedCount > 0 && (
        <Note
          tone="amber"
          message={`Mixed doubles needs a gender for ${formatCount(unspecifiedCount, "more player")}. Tap a name to set it.`}
        />
      )}
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="overline" isMuted style={styles.heading}>
          {formatCount(rows.length, "player")}
          {absentRows.length > 0 && ` · ${absentRows.length} not here`}
        </Text>
        {absentRows.length > 1 && (
          <Button label="Check in all" variant="text" isCompact onPress={checkInAll} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -SPACING.sm,
  },
  heading: { flex: 1 },
});
