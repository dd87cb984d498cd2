import { useFocusEffect } from "@react-navigation/native";
import { type Ref, useCallback, useImperativeHandle, useRef, useState } from "react";
import { ScrollView, StyleSheet, type TextInput, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useUnsavedChanges } from "@/components/ui/useUnsavedChanges";
import { SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import { findNamesake, searchPlayers } from "@/engine/roster/playerSearch";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { isPresent } from "@/engine/session/attendance";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { useCooldown } from "@/hooks/useCooldown";
import { useKnownPlayers } from "@/hooks/useKnownPlayers";
import { useProfileForm } from "@/hooks/useProfileForm";
import { playHaptic } from "@/lib/haptics";
import { addPlayerByName, checkInPlayers } from "@/slices/rosterThunks";
import type { AppThunk } from "@/store";

import { DetailFields, NameField } from "./ProfileFields";

const MAX_SUGGESTION_COUNT = 8;

export interface AddPlayerFormHandle {
  /** Adds a name that was typed but never submitted. Returns false if it is refused. */
  submitPendingName: () => boolean;
}

interface AddPlayerFormProps {
  ref?: Ref<AddPlayerFormHandle>;
  /** Shows only the name field until it is focused. */
  isCollapsible?: boolean;
  /** Focuses the name, and suggests the roster's absent players before anything is typed. */
  isForLatecomer?: boolean;
  onAdded?: (name: string) => void;
}

export function AddPlayerForm({
  ref,
  isCollapsible = false,
  isForLatecomer = false,
  onAdded,
}: AddPlayerFormProps) {
  const sessionId = useSessionId();
  const dispatchGuarded = useGuardedDispatch();
  const { isCoolingDown, runWithCooldown } = useCooldown();
  const known = useKnownPlayers();
  const form = useProfileForm((typedName) => findNamesake(typedName, known) ?? DEFAULT_PROFILE);
  const nameFieldRef = useRef<TextInput>(null);
  const [lastAddedName, setLastAddedName] = useState<string | null>(null);
  const [submittedName, setSubmittedName] = useState("");
  const [isExpanded, setIsExpanded] = useState(false);
  // Collapsing on the field's blur would move the list under the tap that caused the blur.
  useFocusEffect(useCallback(() => () => setIsExpanded(false), []));

  const query = form.draft.name.trim();
  const hasPendingName = query !== "" && query !== submittedName;
  const namesake = findNamesake(query, known);
  const isSavedPlayer = namesake !== undefined && !isPresent(known, namesake.id);
  const candidates = query
    ? searchPlayers(known.savedPlayers, query)
    : known.savedPlayers.filter(({ id }) => isForLatecomer && known.sessionPlayers[id]);
  const suggestions = candidates
    .filter(({ id }) => !isPresent(known, id))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addPlayer(name: string, thunk: AppThunk<void>): boolean {
    if (!dispatchGuarded(thunk, form.showNameError)) return false;
    playHaptic("light");
    form.resetDraft();
    if (!isForLatecomer) nameFieldRef.current?.focus();
    setLastAddedName(name);
    onAdded?.(name);
    return true;
  }

  function submitDraft(): boolean {
    setSubmittedName(query);
    const profile = form.validateDraft();
    if (!profile) return false;
    return addPlayer(namesake?.name ?? profile.name, addPlayerByName(sessionId, profile));
  }

  function handleAddPress() {
    // The second press of a double tap finds the field empty. One with a new name is deliberate.
    if (isCoolingDown && hasPendingName) submitDraft();
    else runWithCooldown(submitDraft);
  }

  useUnsavedChanges(hasPendingName);
  useImperativeHandle(ref, () => ({ submitPendingName: () => !hasPendingName || submitDraft() }));

  return (
    <View style={styles.form}>
      <View>
        <NameField
          ref={nameFieldRef}
          form={form}
          onSubmit={submitDraft}
          autoFocus={isForLatecomer}
          onFocus={() => setIsExpanded(true)}
          onBlur={() => setLastAddedName(null)}
          placeholder="Type a name"
          enterKeyHint={isForLatecomer ? "done" : "next"}
          hint={isSavedPlayer ? "This is a saved player. Someone else? Add an initial." : undefined}
          trailing={<Button label="Add" icon="add" isCompact onPress={handleAddPress} />}
        />
        <Text
          aria-live="polite"
          variant="caption"
          tone="green"
          numberOfLines={1}
          style={styles.confirmation}
        >
          {lastAddedName && `Added ${lastAddedName}`}
        </Text>
      </View>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Add ${name}`}
              icon="add"
              onPress={() => addPlayer(name, checkInPlayers(sessionId, [id]))}
            />
          ))}
        </ScrollView>
      )}
      {(!isCollapsible || isExpanded || form.hasChanges) && (
        <DetailFields form={form} onSubmit={submitDraft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  // Beside the label it stays above the keyboard, which covers the list.
  confirmation: { position: "absolute", top: 2, right: 0, maxWidth: "50%" },
  suggestions: { gap: SPACING.sm },
});
