import range from "lodash/range";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { SPACING } from "@/constants/layout";
import { FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { MAX_INITIAL_COURT_COUNT } from "@/engine/session/settings";
import { usePaidAction } from "@/hooks/usePaidAction";
import { playHaptic } from "@/lib/haptics";
import { formatCount } from "@/utils/formatCount";

interface CourtCountChoiceProps {
  value: number;
  onChange: (courtCount: number) => void;
}

const COURT_COUNTS = range(1, MAX_INITIAL_COURT_COUNT + 1);

/** A row of numbers takes one tap where a stepper takes one for each court. */
export function CourtCountChoice({ value, onChange }: CourtCountChoiceProps) {
  const extraCourts = usePaidAction("extraCourts");

  function selectCount(count: number) {
    playHaptic("selection");
    if (count > FREE_COURT_LIMIT) extraCourts.runIfAllowed(() => onChange(count));
    else onChange(count);
  }

  return (
    <Field label="Number of courts">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Number of courts"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {COURT_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={String(count)}
            aria-label={formatCount(count, "court")}
            isSelected={count === value}
            hasPaidMark={count > FREE_COURT_LIMIT && !extraCourts.isAllowed}
            onPress={() => selectCount(count)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The row runs under the page gutter, so a cut-off chip shows that it scrolls.
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  chip: { paddingHorizontal: SPACING.md },
});
