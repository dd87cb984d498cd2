import isMatch from "lodash/isMatch";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { settingsSchema } from "@/engine/session/settings";
import type { SessionSettings } from "@/types/records";

import { useFieldErrors } from "./useFieldErrors";

export type SessionFormState = ReturnType<typeof useSessionForm>;

export function useSessionForm(initialSettings: SessionSettings) {
  const [changes, setChanges] = useState<Partial<SessionSettings>>({});
  const { errors, validateFields, setFieldError } = useFieldErrors<keyof SessionSettings>();
  const nameFieldRef = useRef<TextInput>(null);
  const settings = { ...initialSettings, ...changes };
  const hasChanges = !isMatch(initialSettings, changes);

  function setField<Name extends keyof SessionSettings>(name: Name, value: SessionSettings[Name]) {
    setChanges((current) => ({ ...current, [name]: value }));
    setFieldError(name, undefined);
  }

  /** Returns null after showing the error. Only the name can be wrong, and focus scrolls to it. */
  function validateSettings(): SessionSettings | null {
    const validSettings = validateFields(settingsSchema, settings);
    if (!validSettings) nameFieldRef.current?.focus();
    return validSettings;
  }

  return { settings, changes, hasChanges, errors, nameFieldRef, setField, validateSettings };
}
