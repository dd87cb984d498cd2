import range from "lodash/range";
import { Fragment } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BatchedItems } from "@/components/ui/BatchedItems";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS, ROUND_COLORS } from "@/constants/palette";
import type { BracketProgress } from "@/engine/bracket/progress";
import { getRoundTitle } from "./bracketText";
import { FixtureCard } from "./FixtureCard";

const CARD_WIDTH = 280;
const CONNECTOR_WIDTH = 32;
const ROW_HEIGHT = 156;
const ROW_BATCH_SIZE = 4;

interface ConnectorsProps {
  fixtureCount: number;
  height: number;
  color: string;
}

/** Curves from each fixture of a round to the fixture that its winner plays next. */
function Connectors({ fixtureCount, height, color }: ConnectorsProps) {
  const cellHeight = height / fixtureCount;
  const middleX = CONNECTOR_WIDTH / 2;
  const curves = range(fixtureCount).map((index) => {
    const startY = (index + 0.5) * cellHeight;
    const endY = (Math.floor(index / 2) * 2 + 1) * cellHeight;
    return `M0 ${startY} C${middleX} ${startY} ${middleX} ${endY} ${CONNECTOR_WIDTH} ${endY}`;
  });
  return (
    <Svg aria-hidden width={CONNECTOR_WIDTH} height={height}>
      <Path d={curves.join(" ")} stroke={color} strokeWidth={2} fill="none" />
    </Svg>
  );
}

export function EliminationTree({ progress }: { progress: BracketProgress }) {
  const { rounds } = progress;
  // The curves need known positions, so rows have a fixed height that follows the text size.
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const height = (rounds[0]?.length ?? 1) * ROW_HEIGHT * scale;

  return (
    <ScrollView
      horizontal
      role="region"
      aria-label="Bracket"
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.rounds}
    >
      {rounds.map((fixtures, roundIndex) => {
        const color = ROUND_COLORS[rounds.length - 1 - roundIndex] ?? ROUND_COLORS[0];
        return (
          <Fragment key={roundIndex}>
            <View style={{ width: CARD_WIDTH }}>
              <View style={[styles.title, { backgroundColor: color }]}>
                <Text variant="overline" color={FIXED_COLORS.white}>
                  {getRoundTitle(progress, roundIndex + 1)}
                </Text>
              </View>
              <BatchedItems batchSize={Math.ceil(ROW_BATCH_SIZE / 2 ** roundIndex)}>
                {fixtures.map((fixture) => (
                  <View
                    key={fixture.index}
                    style={[styles.cell, { height: height / fixtures.length }]}
                  >
                    <FixtureCard progress={progress} fixture={fixture} />
                  </View>
                ))}
              </BatchedItems>
            </View>
            {fixtures.length > 1 && (
              <Connectors fixtureCount={fixtures.length} height={height} color={color} />
            )}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rounds: {
    flexGrow: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
  title: {
    alignSelf: "flex-start",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  cell: { justifyContent: "center" },
});
