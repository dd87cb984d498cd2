import { MatchHistory } from "@/components/history/MatchHistory";
import { ShareResultsButton } from "@/components/history/ShareResultsButton";
import { ResultsHeader } from "@/components/stats/ResultsHeader";
import { Screen } from "@/components/ui/Screen";

export function HistoryScreen() {
  return (
    <Screen
      header={<ResultsHeader title="Match history" actions={<ShareResultsButton />} />}
      isScrollable={false}
    >
      <MatchHistory />
    </Screen>
  );
}
