import type { StyleProp, ViewStyle } from "react-native";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailing={
        value !== "" && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />
        )
      }
    />
  );
}
