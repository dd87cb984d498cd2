import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { PaidMark } from "@/components/ui/PaidMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import { usePaidAction } from "@/hooks/usePaidAction";
import { usePaidShare } from "@/hooks/usePaidShare";
import { useAppDispatch } from "@/hooks/useStore";
import { exportSession } from "@/services/export/exportSession";

import { DuprSheet } from "./DuprSheet";

function FormatButton({ format, onPress }: { format: string; onPress: () => void }) {
  return (
    <Button
      label={format}
      aria-label={`Export ${format}`}
      variant="tonal"
      isCompact
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function ExportBar({ style }: { style: StyleProp<ViewStyle> }) {
  const dispatch = useAppDispatch();
  const sessionId = useSessionId();
  const { isAllowed, runIfAllowed } = usePaidAction("export");
  const runShare = usePaidShare("export");
  const [isDuprSheetOpen, setIsDuprSheetOpen] = useState(false);

  const exportFile = (format: "csv" | "json") =>
    runShare(() => dispatch(exportSession(sessionId, { format })));

  return (
    <View style={[styles.bar, style]}>
      <View style={styles.label}>
        <Text variant="label">Export</Text>
        {!isAllowed && <PaidMark />}
      </View>
      <FormatButton format="CSV" onPress={() => exportFile("csv")} />
      <FormatButton format="JSON" onPress={() => exportFile("json")} />
      <FormatButton format="DUPR" onPress={() => runIfAllowed(() => setIsDuprSheetOpen(true))} />
      {isDuprSheetOpen && <DuprSheet onClose={() => setIsDuprSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  label: { alignItems: "center", gap: 2, marginRight: SPACING.xs },
  button: { flexGrow: 1 },
});
