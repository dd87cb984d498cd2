import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface TeamLineProps {
  /** A seed or a rank. */
  position: number;
  teamName: string;
  children?: ReactNode;
}

export function TeamLine({ position, teamName, children }: TeamLineProps) {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={teamName} style={styles.line}>
      <View style={[styles.disc, { backgroundColor: colors.inset }]}>
        <Text variant="label" isTabular>
          {position}
        </Text>
      </View>
      <Text variant="bodyStrong" style={styles.name}>
        {teamName}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  name: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
});
