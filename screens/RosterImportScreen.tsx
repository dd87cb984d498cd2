import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ImportNotes } from "@/components/roster/ImportNotes";
import { ImportPreview, type ImportPreviewHandle } from "@/components/roster/ImportPreview";
import { ListSourceField } from "@/components/roster/ListSourceField";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Header } from "@/components/ui/Header";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import { type ImportEdits, planImport } from "@/engine/roster/importPlan";
import { useCommand, useGuardedDispatch } from "@/hooks/useCommand";
import { useKnownPlayers } from "@/hooks/useKnownPlayers";
import { useListSource } from "@/hooks/useListSource";
import { useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { playHaptic } from "@/lib/haptics";
import type { RootNavigation } from "@/navigation/routes.types";
import { selectPlan } from "@/slices/planSlice";
import { importPlayers } from "@/slices/rosterThunks";
import { formatCount } from "@/utils/formatCount";

export function RosterImportScreen() {
  const navigation = useNavigation<RootNavigation>();
  const sessionId = useSessionId();
  const runCommand = useCommand();
  const dispatchGuarded = useGuardedDispatch();
  const plan = useAppSelector(selectPlan);
  const hasPlayStarted = useSessionSelector((state) => state.session.playStartedAt !== null);
  const known = useKnownPlayers();
  const source = useListSource();
  const [edits, setEdits] = useState<ImportEdits>({});
  const [isAbsent, setIsAbsent] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const previewRef = useRef<ImportPreviewHandle>(null);
  const isImportedRef = useRef(false);

  const rows = useMemo(
    () => planImport(source.items, edits, known, plan),
    [source.items, edits, known, plan],
  );
  const includedRows = rows.filter(({ isIncluded }) => isIncluded);
  const invalidRows = rows.filter(({ nameError }) => nameError !== null);

  usePreventRemove(includedRows.length > 0, ({ data: { action } }) => {
    if (isImportedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function showFirstError() {
    if (invalidRows[0]) previewRef.current?.scrollToRow(invalidRows[0]);
  }

  function addPlayers(nextScreen: "Roster" | "Courts") {
    if (isImportedRef.current) return;
    isImportedRef.current = true;
    playHaptic("success");
    // Past the free limit this opens Upgrade, after adding everyone who fits.
    dispatchGuarded(importPlayers(sessionId, includedRows, isAbsent ? "checkedOut" : "checkedIn"));
    if (nextScreen === "Courts") runCommand({ type: "startPlay" });
    navigation.popTo("Session", { sessionId, screen: nextScreen });
  }

  const hasList = rows.length > 0 || (source.fileName !== null && source.error === null);
  const canStartPlay = !hasPlayStarted && !isAbsent && includedRows.length > 0;
  const footer =
    invalidRows.length > 0 ? (
      <Button
        label={`Fix ${formatCount(invalidRows.length, "name")} to continue`}
        icon="alert-circle"
        variant="tonal"
        tone="red"
        onPress={showFirstError}
      />
    ) : (
      <View style={styles.actions}>
        <Button
          label={
            includedRows.length > 0
              ? `Add ${formatCount(includedRows.length, "player")}`
              : "Add players"
          }
          variant={canStartPlay ? "secondary" : "primary"}
          isDisabled={includedRows.length === 0}
          onPress={() => addPlayers("Roster")}
          style={styles.action}
        />
        {canStartPlay && (
          <Button
            label="Add and start"
            onPress={() => addPlayers("Courts")}
            style={styles.action}
          />
        )}
      </View>
    );
  const previewHeader = (
    <View style={styles.previewHeader}>
      <ListSourceField source={source} />
      {hasList && rows.every(({ item }) => item.name === "") && (
        <Note
          tone="amber"
          message="No players found. Put one name on each line, or head a column “Name”."
        />
      )}
      {rows.length > 0 && (
        <SwitchRow
          label="Add as not here yet"
          description="Check each one in as they arrive."
          value={isAbsent}
          onChange={setIsAbsent}
        />
      )}
      <ImportNotes includedRows={includedRows} isCheckingIn={!isAbsent} />
    </View>
  );

  return (
    <Screen isScrollable={false} header={<Header title="Paste a list" />} footer={footer}>
      <ImportPreview
        ref={previewRef}
        header={previewHeader}
        rows={rows}
        onChange={(rowKey, edit) =>
          setEdits((current) => ({ ...current, [rowKey]: { ...current[rowKey], ...edit } }))
        }
      />
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title="Discard this list?"
        message="Its players haven't been added yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewHeader: { gap: SPACING.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
