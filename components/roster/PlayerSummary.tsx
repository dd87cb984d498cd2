import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { useIsLargeText } from "@/components/ui/FontScaleLimit";
import { Text } from "@/components/ui/Text";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import type { PlayerProfile } from "@/types/records";

import { formatProfile } from "./profileText";

interface PlayerSummaryProps {
  name: string;
  profile: PlayerProfile | undefined;
  hasAvatar?: boolean;
  /** Tags, shown after the details. */
  children?: ReactNode;
}

/** The name wraps and is never clipped, because its end may be all that tells two players apart. */
export function PlayerSummary({ name, profile, hasAvatar = true, children }: PlayerSummaryProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {hasAvatar && !isLargeText && <Avatar name={name} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <View style={styles.details}>
          {profile && (
            <Text variant="detail" isMuted isTabular>
              {formatProfile(profile)}
            </Text>
          )}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  // A right-to-left name would otherwise align with the far edge.
  name: { textAlign: "left" },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
