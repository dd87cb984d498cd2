import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSessionId } from "@/context/SessionContext";
import { PLAYERS_PER_MATCH } from "@/engine/records/match";
import { getAvailableIds } from "@/engine/session/queue";
import { useCommand } from "@/hooks/useCommand";
import { useSessionSelector } from "@/hooks/useStore";

export function StartPlayPrompt() {
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const runCommand = useCommand();
  const playerCount = useSessionSelector((state) => getAvailableIds(state).length);
  const openRoster = () => navigation.navigate("Session", { sessionId, screen: "Roster" });

  if (playerCount < PLAYERS_PER_MATCH) {
    return (
      <EmptyState
        icon="people-outline"
        title="Who's playing?"
        hint={`A match needs ${PLAYERS_PER_MATCH} players. Checked in so far: ${playerCount}.`}
      >
        <Button label="Add players" onPress={openRoster} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="tennisball-outline"
      tone="green"
      title="Ready to play?"
      hint={`${playerCount} players are checked in. The courts fill as soon as you start.`}
    >
      <Button label="Start play" icon="play" onPress={() => runCommand({ type: "startPlay" })} />
      <Button label="Add more players" variant="text" onPress={openRoster} />
    </EmptyState>
  );
}
