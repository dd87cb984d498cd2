import { useRef } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";

import { ScoreForm, type ScoreFormHandle, type ScoreFormProps } from "./ScoreForm";

interface ScoreSheetProps extends ScoreFormProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Score entry for finishing or correcting a match. It is open while mounted. */
export function ScoreSheet({ title, subtitle, onClose, ...formProps }: ScoreSheetProps) {
  // Save is in the footer to stay above the keypad, and the form owns the state of its fields.
  const formRef = useRef<ScoreFormHandle>(null);

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          variant="confirm"
          icon="checkmark"
          onPress={() => formRef.current?.submitScore()}
        />
      }
    >
      <ScoreForm ref={formRef} {...formProps} />
    </Sheet>
  );
}
