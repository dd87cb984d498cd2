import { Picker } from "@react-native-picker/picker";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import type { ChoiceProps } from "./SegmentedChoice";

/** The platform's picker: a dropdown on Android and the web, and a wheel on iOS. */
export function OptionPicker<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(value)}
      // The web picker reports every value as a string, so the option is found by its index.
      onValueChange={(_, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={[styles.picker, { color: colors.text, backgroundColor: colors.inset }]}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.sm,
    borderWidth: 0,
    borderRadius: RADIUS.control,
    fontSize: 16,
  },
});
