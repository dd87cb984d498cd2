import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, RADIUS } from "@/constants/layout";
import { playHaptic } from "@/lib/haptics";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Replaces the plain number between the buttons. */
  children?: ReactNode;
}

export function Stepper({ label, value, onChange, min, max, step = 1, children }: StepperProps) {
  const changeBy = (delta: number) => {
    playHaptic("light");
    onChange(value + delta);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="neutral"
        label={`Decrease ${label}`}
        isDisabled={value - step < min}
        onPress={() => changeBy(-step)}
        style={styles.button}
      />
      {children ?? (
        <Text
          aria-live="polite"
          variant="title"
          isTabular
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      <IconButton
        icon="add"
        tone="blue"
        label={`Increase ${label}`}
        isDisabled={value + step > max}
        onPress={() => changeBy(step)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 2 },
  button: { borderRadius: RADIUS.control },
  value: { minWidth: 40 },
});
