import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Note";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { SPACING } from "@/constants/layout";
import type { ListSourceState } from "@/hooks/useListSource";

const LABEL = "Sign-up list";

export function ListSourceField({ source }: { source: ListSourceState }) {
  const { text, fileName, error, setText, pasteText, pickFile } = source;
  return (
    <>
      {fileName === null ? (
        <TextField
          label={LABEL}
          multiline
          placeholder={
            "From a chat or a spreadsheet, as it is:\n1. Ana Ruiz 3.5\n2. Ben Okafor (+1)"
          }
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          error={error}
          inputStyle={styles.input}
        />
      ) : (
        <Field label={LABEL} error={error}>
          <Note
            tone="neutral"
            icon="document-text-outline"
            message={fileName}
            action={{ label: "Remove", onPress: () => setText("") }}
          />
        </Field>
      )}
      <View style={styles.actions}>
        <Button
          label="Paste"
          icon="clipboard-outline"
          variant={text === "" ? "primary" : "secondary"}
          isCompact
          onPress={pasteText}
          style={styles.action}
        />
        <Button
          label="Choose a CSV file"
          icon="document-outline"
          variant="secondary"
          isCompact
          onPress={pickFile}
          style={styles.action}
        />
      </View>
      {text === "" && (
        <Text variant="detail" isMuted>
          Numbers, notes and the waitlist are left out for you. Skill, gender and rating are read if
          the list has them. You check the result before anyone is added.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the preview in sight under a long list.
  input: { minHeight: 104, maxHeight: 104 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
