import range from "lodash/range";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { MAX_INITIAL_COURT_COUNT } from "@/engine/session/settings";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppDispatch } from "@/hooks/useStore";
import { playHaptic } from "@/lib/haptics";
import { upgradeOpened } from "@/slices/upgradeSlice";
import { formatCount } from "@/utils/formatCount";

interface CourtCountChoiceProps {
  value: number;
  onChange: (courtCount: number) => void;
}

/** A row of numbers takes one tap where a stepper takes one for each court. */
export function CourtCountChoice({ value, onChange }: CourtCountChoiceProps) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const extraCourts = usePaidAction("extraCourts");
  const maxCount = extraCourts.isAllowed ? MAX_INITIAL_COURT_COUNT : FREE_COURT_LIMIT;
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  function selectCount(count: number) {
    playHaptic("selection");
    onChange(count);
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
        {range(1, maxCount + 1).map((count) => (
          <Chip
            key={count}
            role="radio"
            label={String(count)}
            aria-label={formatCount(count, "court")}
            isSelected={count === value}
            onPress={() => selectCount(count)}
            style={[styles.chip, count === value && selectedStyle]}
          />
        ))}
        {!extraCourts.isAllowed && (
          <Chip
            role="radio"
            label={`${maxCount + 1} to ${MAX_INITIAL_COURT_COUNT} courts`}
            isSelected={false}
            hasPaidMark
            onPress={() => dispatch(upgradeOpened("extraCourts"))}
          />
        )}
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
