import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { ActionRow } from "@/components/ui/ActionRow";
import { Section } from "@/components/ui/Section";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { configureAudioSession } from "@/lib/sound";
import { speakText } from "@/lib/speech";
import { preferencesChanged, selectPreferences, type Preferences } from "@/slices/preferencesSlice";

import { SettingsCard } from "./SettingsCard";
import { SettingsItem } from "./SettingsItem";

const VOICE_RATE_OPTIONS = [
  { value: 0.8, label: "Slow" },
  { value: 1, label: "Normal" },
  { value: 1.2, label: "Fast" },
];

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const VOICE_SAMPLE = "Matches are announced like this";
const VOICE_HINT = Platform.select({ ios: "If you hear nothing, turn off Silent Mode." });

/** From Android 14 (API level 34), only the user can grant the exact alarm permission. */
const isExactAlarmOptIn = () => Platform.OS === "android" && Platform.Version >= 34;

export function PreferenceSections() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const timedMatches = usePaidAction("timedMatches");
  const changePreferences = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));

  function changeVoiceRate(voiceRate: number) {
    changePreferences({ voiceRate });
    configureAudioSession();
    void speakText(VOICE_SAMPLE, voiceRate);
  }

  return (
    <>
      <Section title="Voice and alerts">
        <SettingsCard>
          <SwitchRow
            label="Voice"
            description="Announce matchups aloud"
            icon="megaphone"
            value={preferences.isVoiceEnabled}
            onChange={(isVoiceEnabled) => changePreferences({ isVoiceEnabled })}
          />
          {preferences.isVoiceEnabled && (
            <SettingsItem>
              <SegmentedChoice
                label="Voice rate"
                hint={VOICE_HINT}
                options={VOICE_RATE_OPTIONS}
                value={preferences.voiceRate}
                onChange={changeVoiceRate}
              />
            </SettingsItem>
          )}
          <SwitchRow
            label="Sound"
            description="Time-up and on-deck chimes"
            icon="notifications"
            tone="amber"
            value={preferences.isSoundEnabled}
            onChange={(isSoundEnabled) => changePreferences({ isSoundEnabled })}
          />
          <SwitchRow
            label="Vibration"
            description="For alerts and taps"
            icon="phone-portrait"
            tone="green"
            value={preferences.isVibrationEnabled}
            onChange={(isVibrationEnabled) => changePreferences({ isVibrationEnabled })}
          />
          {timedMatches.isAllowed && isExactAlarmOptIn() && (
            <ActionRow
              label="On-time alerts"
              description="Allow “Alarms & reminders”, or time-up can be late on a locked phone"
              icon="alarm"
              tone="neutral"
              onPress={() => void openSettings()}
            />
          )}
        </SettingsCard>
      </Section>
      <Section title="Appearance">
        <SegmentedChoice
          label="Appearance"
          isLabelHidden
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => changePreferences({ appearance })}
        />
      </Section>
    </>
  );
}
