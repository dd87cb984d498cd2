import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { BatchedItems } from "@/components/ui/BatchedItems";
import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";
import type { BracketProgress } from "@/engine/bracket/progress";
import { getRoundTitle } from "./bracketText";
import { FixtureCard } from "./FixtureCard";

const CHIP_BATCH_SIZE = 8;
const CARD_BATCH_SIZE = 4;

/** Shows one round at a time: the chosen one, or else the earliest that is unfinished. */
export function RoundRobinSchedule({ progress }: { progress: BracketProgress }) {
  const { rounds, openFixtures } = progress;
  const [chosenRound, setChosenRound] = useState<number | null>(null);
  const round = Math.min(chosenRound ?? openFixtures[0]?.round ?? Infinity, rounds.length);
  const fixtures = rounds[round - 1] ?? [];

  return (
    <Section title="Schedule">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Round"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <BatchedItems batchSize={CHIP_BATCH_SIZE}>
          {rounds.map((_fixtures, index) => (
            <Chip
              key={index}
              role="radio"
              label={getRoundTitle(progress, index + 1)}
              isSelected={round === index + 1}
              onPress={() => setChosenRound(index + 1)}
            />
          ))}
        </BatchedItems>
      </ScrollView>
      <BatchedItems batchSize={CARD_BATCH_SIZE}>
        {fixtures.map((fixture) => (
          <FixtureCard key={fixture.index} progress={progress} fixture={fixture} />
        ))}
      </BatchedItems>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
