import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

/** Gives content that is not a row the same vertical padding as the rows around it. */
export function SettingsItem({ children }: { children: ReactNode }) {
  return <View style={styles.item}>{children}</View>;
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
