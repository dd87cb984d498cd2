import { View } from "react-native";

import { Field } from "./Field";
import { OptionPicker } from "./OptionPicker";
import type { ChoiceProps } from "./SegmentedChoice";
import { useFieldBoxStyle } from "./useFieldBoxStyle";

export function PickerField<Value>(props: ChoiceProps<Value>) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(props.error) });

  return (
    <Field {...props}>
      <View style={boxStyle}>
        <OptionPicker {...props} />
      </View>
    </Field>
  );
}
