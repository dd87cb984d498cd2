import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "./Text";

export interface FieldProps {
  /** Shown above the control, and used as its accessible name. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and inline error around a form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="red" style={styles.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" isMuted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { fontWeight: "600" },
});
