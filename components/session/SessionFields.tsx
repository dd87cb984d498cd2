import range from "lodash/range";
import type { ReactNode } from "react";

import { MenuRow } from "@/components/ui/MenuRow";
import { PickerField } from "@/components/ui/PickerField";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { TextField } from "@/components/ui/TextField";
import { useUnsavedChanges } from "@/components/ui/useUnsavedChanges";
import {
  MAX_MATCH_MINUTES,
  MIN_MATCH_MINUTES,
  TARGET_SCORES,
  WIN_BY,
} from "@/engine/session/settings";
import { usePaidAction } from "@/hooks/usePaidAction";
import type { SessionFormState } from "@/hooks/useSessionForm";
import { useAppDispatch } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";

import { ModeChoice } from "./ModeChoice";

interface SessionFieldsProps {
  form: SessionFormState;
  /** Fields that go directly under the name. */
  children?: ReactNode;
}

const TARGET_SCORE_OPTIONS = TARGET_SCORES.map((value) => ({ value, label: String(value) }));
const MATCH_LENGTH_OPTIONS = [
  { value: null, label: "Untimed" },
  ...range(MIN_MATCH_MINUTES, MAX_MATCH_MINUTES + 1).map((value) => ({
    value,
    label: `${value} min`,
  })),
];

export function SessionFields({ form, children }: SessionFieldsProps) {
  const { settings, errors, nameFieldRef, setField } = form;
  const dispatch = useAppDispatch();
  const timedMatches = usePaidAction("timedMatches");
  useUnsavedChanges(form.hasChanges);

  return (
    <>
      <TextField
        ref={nameFieldRef}
        label="Session name"
        value={settings.name}
        onChangeText={(name) => setField("name", name)}
        error={errors.name}
        selectTextOnFocus
        enterKeyHint="done"
      />
      {children}
      <ModeChoice value={settings.mode} onChange={(mode) => setField("mode", mode)} />
      <SegmentedChoice
        label="Target score"
        hint={`Win by ${WIN_BY}.`}
        options={TARGET_SCORE_OPTIONS}
        value={settings.targetScore}
        onChange={(targetScore) => setField("targetScore", targetScore)}
      />
      {timedMatches.isAllowed ? (
        <PickerField
          label="Match length"
          hint="A timed match counts down and calls time."
          options={MATCH_LENGTH_OPTIONS}
          value={settings.matchMinutes}
          onChange={(matchMinutes) => setField("matchMinutes", matchMinutes)}
        />
      ) : (
        <MenuRow
          label="Match length"
          description="Count down and call time."
          icon="timer-outline"
          tone="violet"
          hasPaidMark
          onPress={() => dispatch(upgradeOpened("timedMatches"))}
        />
      )}
    </>
  );
}
