import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useLayoutEffect, useState, type ComponentProps } from "react";
import { Platform, TextInput } from "react-native";

import type { TextInputComponent } from "./TextInputContext";

// `BottomSheetTextInput` calls a native-only API on blur.
const Input = (Platform.OS === "web" ? TextInput : BottomSheetTextInput) as TextInputComponent;

/**
 * A `value` held outside the sheet crosses the portal one commit late. A native input would revert
 * the keystroke and move the caret in between, so the typed text stands in for that one commit.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: ComponentProps<TextInputComponent>) {
  const [typedText, setTypedText] = useState<string>();

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with the portal's update.
    setTypedText(undefined);
  }, [typedText]);

  return (
    <Input
      {...inputProps}
      value={typedText ?? value}
      onChangeText={(text) => {
        if (value !== undefined) setTypedText(text);
        onChangeText?.(text);
      }}
    />
  );
}
