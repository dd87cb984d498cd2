import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { CourtCountChoice } from "@/components/session/CourtCountChoice";
import { SessionFields } from "@/components/session/SessionFields";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { getDefaultSessionName } from "@/engine/roster/repeatSession";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { useSessionForm } from "@/hooks/useSessionForm";
import type { RootNavigation } from "@/navigation/routes.types";
import { startSession } from "@/slices/sessionThunks";

const DEFAULT_SETTINGS = { mode: "smart", targetScore: 11, matchMinutes: null } as const;
const DEFAULT_COURT_COUNT = 2;

export function NewSessionScreen() {
  const navigation = useNavigation<RootNavigation>();
  const dispatchGuarded = useGuardedDispatch();
  const [defaultName] = useState(() => getDefaultSessionName(Date.now()));
  const [courtCount, setCourtCount] = useState(DEFAULT_COURT_COUNT);
  const form = useSessionForm({ ...DEFAULT_SETTINGS, name: defaultName });

  function submitForm() {
    const settings = form.validateSettings();
    // The second press of a double tap arrives after the screen has lost focus.
    if (!settings || !navigation.isFocused()) return;
    dispatchGuarded((dispatch) => {
      const sessionId = dispatch(startSession({ settings, courtCount }));
      navigation.replace("Session", { sessionId, screen: "Roster" });
    });
  }

  return (
    <Screen
      header={<Header title="New session" />}
      footer={<Button label="Start" onPress={submitForm} />}
    >
      <SessionFields form={form}>
        <CourtCountChoice value={courtCount} onChange={setCourtCount} />
      </SessionFields>
    </Screen>
  );
}
