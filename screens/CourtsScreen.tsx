import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import type { LiveSheet } from "@/components/live/live.types";
import { LiveBoard } from "@/components/live/LiveBoard";
import { LiveHeader } from "@/components/live/LiveHeader";
import { LiveSheetHost } from "@/components/live/LiveSheetHost";
import { StartPlayPrompt } from "@/components/live/StartPlayPrompt";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useKeepAwakeWhileFocused } from "@/hooks/useKeepAwakeWhileFocused";
import { useSessionSelector } from "@/hooks/useStore";

function ActiveSessionView({ hasPlayStarted }: { hasPlayStarted: boolean }) {
  const [sheet, setSheet] = useState<LiveSheet | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  useKeepAwakeWhileFocused();

  return (
    <>
      <Screen
        header={<LiveHeader onOpenSheet={setSheet} />}
        isScrollable={!hasPlayStarted}
        isFullWidth
      >
        {hasPlayStarted ? <LiveBoard onOpenSheet={setSheet} /> : <StartPlayPrompt />}
      </Screen>
      {sheet && <LiveSheetHost sheet={sheet} onOpenSheet={setSheet} onClose={closeSheet} />}
    </>
  );
}

export function CourtsScreen() {
  const navigation = useNavigation();
  const {
    id: sessionId,
    name,
    playStartedAt,
    endedAt,
  } = useSessionSelector((state) => state.session);

  if (endedAt === null) return <ActiveSessionView hasPlayStarted={playStartedAt !== null} />;
  return (
    <Screen header={<Header title={name} />}>
      <EmptyState
        icon="flag-outline"
        title="This session has ended"
        hint="The final leaderboard and every result are in its summary."
      >
        <Button
          label="Session Summary"
          onPress={() => navigation.navigate("Summary", { sessionId })}
        />
      </EmptyState>
    </Screen>
  );
}
