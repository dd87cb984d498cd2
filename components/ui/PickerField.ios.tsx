import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";

import { Field } from "./Field";
import { Icon } from "./Icon";
import { OptionPicker } from "./OptionPicker";
import type { ChoiceProps } from "./SegmentedChoice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useFieldBoxStyle } from "./useFieldBoxStyle";

/** The iOS wheel is 216 points high, so it stays collapsed under a one-line field until tapped. */
export function PickerField<Value>(props: ChoiceProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(props.error), isFocused: isExpanded });
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;

  const toggleWheel = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };

  return (
    <Field {...props}>
      <View style={boxStyle}>
        <Touchable
          aria-label={props.label}
          aria-valuetext={selectedLabel}
          aria-expanded={isExpanded}
          onPress={toggleWheel}
          style={styles.summary}
        >
          <Text style={styles.value}>{selectedLabel}</Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} />
        </Touchable>
        {isExpanded && <OptionPicker {...props} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1, fontSize: 16 },
});
