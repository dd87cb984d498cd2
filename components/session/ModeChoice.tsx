import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import { MODES } from "@/engine/session/settings";
import { playHaptic } from "@/lib/haptics";
import type { Mode } from "@/types/records";

interface ModeChoiceProps {
  value: Mode;
  onChange: (mode: Mode) => void;
}

export function ModeChoice({ value, onChange }: ModeChoiceProps) {
  const { colors, tones } = useTheme();
  return (
    <Field label="Mode">
      <Card role="radiogroup" aria-label="Mode" style={styles.group}>
        {MODES.map((mode) => {
          const { label, description } = MODE_LABELS[mode];
          const isSelected = mode === value;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => {
                playHaptic("selection");
                onChange(mode);
              }}
              style={[styles.option, isSelected && { backgroundColor: tones.blue.fill }]}
            >
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={22}
                color={isSelected ? colors.primary : colors.outline}
              />
              <View style={styles.text}>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="detail" isMuted>
                  {description}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: SPACING.xs },
  option: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1 },
});
