import { useState, type ComponentProps } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";

export function PasswordField(props: Omit<ComponentProps<typeof TextField>, "label">) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide characters" : "Show characters"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
