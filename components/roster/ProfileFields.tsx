import { type ComponentProps, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { PickerField } from "@/components/ui/PickerField";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { TextField } from "@/components/ui/TextField";
import { SPACING } from "@/constants/layout";
import { SKILL_LEVELS } from "@/engine/roster/profile";
import { usePaidAction } from "@/hooks/usePaidAction";
import type { ProfileFormState } from "@/hooks/useProfileForm";

interface ProfileFieldsProps {
  form: ProfileFormState;
  onSubmit: () => void;
}

const SKILL_OPTIONS = SKILL_LEVELS.map((value) => ({ value, label: value.toFixed(1) }));
const GENDER_OPTIONS = [
  { value: "M", label: "M", accessibleName: "Male" },
  { value: "F", label: "F", accessibleName: "Female" },
  { value: "U", label: "–", accessibleName: "Unspecified" },
] as const;

export function NameField({
  form,
  onSubmit,
  ...fieldProps
}: ProfileFieldsProps & Partial<ComponentProps<typeof TextField>>) {
  return (
    <TextField
      label="Player name"
      value={form.draft.name}
      onChangeText={(name) => form.setField("name", name)}
      error={form.errors.name}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      // react-native-web does not read `submitBehavior`.
      blurOnSubmit={false}
      {...fieldProps}
    />
  );
}

export function DetailFields({ form, onSubmit }: ProfileFieldsProps) {
  const { draft, errors, setField } = form;
  const ratings = usePaidAction("externalRatings");
  const [isRatingRequested, setIsRatingRequested] = useState(false);
  const hasRating = draft.externalRating !== "" || draft.externalId !== "";
  const ratingFieldProps = {
    // Focus keeps the fields open while their text is deleted.
    onFocus: () => setIsRatingRequested(true),
    onSubmitEditing: onSubmit,
    style: styles.field,
  };

  return (
    <>
      <View style={styles.row}>
        <PickerField
          label="Skill"
          options={SKILL_OPTIONS}
          value={draft.skill}
          onChange={(skill) => setField("skill", skill)}
          style={styles.field}
        />
        <SegmentedChoice
          label="Gender"
          options={GENDER_OPTIONS}
          value={draft.gender}
          onChange={(gender) => setField("gender", gender)}
          style={styles.field}
        />
      </View>
      {ratings.isAllowed && (isRatingRequested || hasRating) ? (
        <View style={styles.row}>
          <TextField
            label="External rating"
            placeholder="2.000 to 8.000"
            inputMode="decimal"
            value={draft.externalRating}
            onChangeText={(text) => setField("externalRating", text)}
            error={errors.externalRating}
            {...ratingFieldProps}
          />
          <TextField
            label="DUPR ID"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
            value={draft.externalId}
            onChangeText={(text) => setField("externalId", text)}
            error={errors.externalId}
            {...ratingFieldProps}
          />
        </View>
      ) : (
        <Button
          label="Add an external rating"
          variant="text"
          isCompact
          hasPaidMark={!ratings.isAllowed}
          onPress={() => ratings.runIfAllowed(() => setIsRatingRequested(true))}
          style={styles.ratingButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  field: { flex: 1 },
  ratingButton: { alignSelf: "flex-start", marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
});
