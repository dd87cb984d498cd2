import isMatch from "lodash/isMatch";
import { useState } from "react";
import * as v from "valibot";

import { profileSchema } from "@/engine/roster/profile";
import type { PlayerProfile } from "@/types/records";

import { useFieldErrors } from "./useFieldErrors";

const draftSchema = v.object({
  ...profileSchema.entries,
  externalRating: v.pipe(
    v.string(),
    // The decimal keypad has only a comma in many regions.
    v.transform((text) => (text.trim() === "" ? null : Number(text.replace(",", ".")))),
    profileSchema.entries.externalRating,
  ),
  externalId: v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    profileSchema.entries.externalId,
  ),
});

type ProfileDraft = v.InferInput<typeof draftSchema>;
type InitialProfile = Omit<PlayerProfile, "name"> & { name?: string };

export type ProfileFormState = ReturnType<typeof useProfileForm>;

/** Fields that the organizer has not touched follow `getInitialProfile`. */
export function useProfileForm(getInitialProfile: (typedName: string) => InitialProfile) {
  const [changes, setChanges] = useState<Partial<ProfileDraft>>({});
  const { errors, validateFields, setFieldError } = useFieldErrors<keyof ProfileDraft>();
  const initialProfile = getInitialProfile(changes.name ?? "");
  const initialDraft: ProfileDraft = {
    name: initialProfile.name ?? "",
    skill: initialProfile.skill,
    gender: initialProfile.gender,
    externalRating: initialProfile.externalRating?.toString() ?? "",
    externalId: initialProfile.externalId ?? "",
  };
  const draft = { ...initialDraft, ...changes };

  function setField<Name extends keyof ProfileDraft>(name: Name, value: ProfileDraft[Name]) {
    setChanges((current) => ({ ...current, [name]: value }));
    setFieldError(name, undefined);
  }

  return {
    draft,
    hasChanges: !isMatch(initialDraft, changes),
    errors,
    setField,
    showNameError: (message: string) => setFieldError("name", message),
    /** Returns null after showing the errors. */
    validateDraft: (): PlayerProfile | null => validateFields(draftSchema, draft),
    resetDraft: () => setChanges({}),
  };
}
