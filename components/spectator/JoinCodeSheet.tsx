import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Sheet } from "@/components/ui/Sheet";
import { SingleFieldForm, type SubmitText } from "@/components/ui/SingleFieldForm";
import { parseShareCode, SHARE_CODE_LENGTH } from "@/engine/link/shareCode";

interface JoinCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function JoinCodeSheet({ isOpen, onClose }: JoinCodeSheetProps) {
  const navigation = useNavigation();

  const submitCode: SubmitText = (text, showError) => {
    const shareCode = parseShareCode(text);
    if (!shareCode) {
      showError(
        `That isn't a code. Enter its ${SHARE_CODE_LENGTH} letters and digits, or paste the link.`,
      );
      return;
    }
    onClose();
    navigation.navigate("Spectator", { shareCode });
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Watch with a code">
      <SingleFieldForm
        label="Code or link"
        hint="The code is next to the organizer's QR code."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        inputStyle={styles.input}
        shouldConfirmDiscard={false}
        submitLabel="Watch live"
        onSubmit={submitCode}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 20, fontWeight: "700", letterSpacing: 2 },
});
