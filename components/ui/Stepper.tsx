import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { playHaptic } from "@/lib/haptics";

import { IconButton } from "./IconButton";

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** Shows `value` between the buttons. */
  children: ReactNode;
}

export function Stepper({ label, value, onChange, min, max, children }: StepperProps) {
  const changeValue = (delta: number) => {
    playHaptic("light");
    onChange(value + delta);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="neutral"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
        style={styles.button}
      />
      {children}
      <IconButton
        icon="add"
        tone="blue"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 2 },
  button: { borderRadius: RADIUS.control },
});
