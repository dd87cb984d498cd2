import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/layout";

/** Keeps forms and lists readable on a tablet, where the elimination tree takes the full width. */
export function ContentColumn({ children }: { children: ReactNode }) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACING.lg },
});
