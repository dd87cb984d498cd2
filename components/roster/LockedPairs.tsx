import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getCurrentLocks } from "@/engine/session/partnerLocks";
import { useCommand } from "@/hooks/useCommand";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { useSessionSelector } from "@/hooks/useStore";
import { formatTeamName } from "@/utils/playerNames";

export function LockedPairs() {
  const { violet } = useTheme().tones;
  const runCommand = useCommand();
  const names = usePlayerNames();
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
        <FontScaleLimit key={lock.id}>
          <View style={[styles.pair, { backgroundColor: violet.fill }]}>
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
        </FontScaleLimit>
      );
    });
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  pairName: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
});
