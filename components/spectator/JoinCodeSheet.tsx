import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { parseShareCode, SHARE_CODE_LENGTH } from "@/engine/link/shareCode";

interface JoinCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function JoinCodeForm({ onClose }: Pick<JoinCodeSheetProps, "onClose">) {
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function submitCode() {
    const shareCode = parseShareCode(text);
    if (!shareCode) {
      setError(
        `That isn't a code. Enter its ${SHARE_CODE_LENGTH} letters and digits, or paste the link.`,
      );
      return;
    }
    onClose();
    navigation.navigate("Spectator", { shareCode });
  }

  return (
    <>
      <TextField
        label="Code or link"
        hint="The code is next to the organizer's QR code."
        error={error}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        inputStyle={styles.input}
      />
      <Button label="Watch live" onPress={submitCode} />
    </>
  );
}

export function JoinCodeSheet({ isOpen, onClose }: JoinCodeSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Watch with a code">
      <JoinCodeForm onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 20, fontWeight: "700", letterSpacing: 2 },
});
