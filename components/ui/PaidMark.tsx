import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { FontScaleLimit } from "./FontScaleLimit";
import { StatusPill } from "./StatusPill";

/** Marks a control that opens Upgrade on the free plan. */
export function PaidMark() {
  return (
    <FontScaleLimit>
      <StatusPill label="Pro" tone="violet" style={styles.mark} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
