import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";

const MIN_COLUMN_WIDTH = 360;

interface CardGridProps {
  title?: string;
  children: ReactElement[];
}

/** One column on a phone, and as many equal columns as fit on a wider screen. */
export function CardGrid({ title, children }: CardGridProps) {
  const { width, fontScale } = useWindowDimensions();
  if (children.length === 0) return null;

  const columnCount = clamp(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1, children.length);
  // Rounded down, because a row whose widths add up to a fraction over 100% wraps.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const grid = (
    <View style={styles.grid}>
      {children.map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );

  if (!title) return grid;
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <Section title={title}>{grid}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
