import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { StatusPill } from "./StatusPill";

/** Marks a control that opens Upgrade on the free plan. */
export function PaidMark() {
  return <StatusPill label="Pro" tone="violet" style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
