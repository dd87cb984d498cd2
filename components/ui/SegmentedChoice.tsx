import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { playHaptic } from "@/lib/haptics";

import { Field, type FieldProps } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four short options. */
export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.accessibleName ?? option.label}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic("selection");
                onChange(option.value);
              }}
              style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
            >
              <Text variant="label" isCentered color={isSelected ? colors.onPrimary : colors.text}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderWidth: 1, borderRadius: RADIUS.control },
  segment: {
    // Sized from its label, so large text wraps the row instead of breaking a word.
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 1,
  },
});
