import { useNavigation } from "@react-navigation/native";

import { Leaderboard } from "@/components/leaderboard/Leaderboard";
import { ResultsHeader } from "@/components/stats/ResultsHeader";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useSessionId } from "@/context/SessionContext";

export function LeaderboardScreen() {
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const summaryButton = (
    <Button
      label="Summary"
      icon="stats-chart"
      variant="text"
      isCompact
      onPress={() => navigation.navigate("Summary", { sessionId })}
    />
  );

  return (
    <Screen
      header={<ResultsHeader title="Leaderboard" actions={summaryButton} />}
      isScrollable={false}
    >
      <Leaderboard />
    </Screen>
  );
}
