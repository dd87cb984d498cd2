import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type TextStyle,
} from "react-native";

import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { TextInputContext } from "./TextInputContext";
import { useFieldBoxStyle } from "./useFieldBoxStyle";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A control at the trailing edge, inside the box. */
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={[boxStyle, styles.row]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.muted} />
          </View>
        )}
        <TextInputContext.Consumer>
          {(Input) => (
            <Input
              aria-label={label}
              placeholderTextColor={colors.muted}
              cursorColor={colors.primary}
              keyboardAppearance={isDark ? "dark" : "light"}
              {...inputProps}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[
                styles.input,
                inputProps.multiline && styles.multiline,
                { color: colors.text },
                inputStyle,
              ]}
            />
          )}
        </TextInputContext.Consumer>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  icon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, paddingVertical: SPACING.md, textAlignVertical: "top" },
});
