import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "@/components/ui/Card";
import { RADIUS, SPACING } from "@/constants/layout";

/** A card with a divider between each two children. */
export function SettingsCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm, borderRadius: RADIUS.sheet },
});
