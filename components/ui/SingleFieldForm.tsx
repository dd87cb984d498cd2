import { useState, type ComponentProps } from "react";

import { Button } from "./Button";
import { TextField } from "./TextField";
import { useUnsavedChanges } from "./useUnsavedChanges";

export type SubmitText = (text: string, showError: (message: string) => void) => void;

interface SingleFieldFormProps extends Omit<ComponentProps<typeof TextField>, "value" | "error"> {
  initialValue?: string;
  submitLabel: string;
  /** Whether the enclosing sheet asks before it discards typed text. */
  shouldConfirmDiscard?: boolean;
  onSubmit: SubmitText;
}

/** A focused text field with its inline error and submit button. */
export function SingleFieldForm({
  initialValue = "",
  submitLabel,
  shouldConfirmDiscard = true,
  onSubmit,
  ...fieldProps
}: SingleFieldFormProps) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const submitText = () => onSubmit(text, setError);
  useUnsavedChanges(shouldConfirmDiscard && text !== initialValue);

  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
        autoFocus
      />
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
}
