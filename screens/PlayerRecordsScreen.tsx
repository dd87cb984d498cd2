import { PaidFeatureNotice } from "@/components/account/PaidFeatureNotice";
import { RecordList } from "@/components/records/RecordList";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { usePaidAction } from "@/hooks/usePaidAction";

export function PlayerRecordsScreen() {
  const { isAllowed } = usePaidAction("fullHistory");

  return (
    <Screen
      header={<Header title="Player records" subtitle="Across all sessions" />}
      isScrollable={!isAllowed}
    >
      {isAllowed ? (
        <RecordList />
      ) : (
        <PaidFeatureNotice
          feature="fullHistory"
          icon="ribbon"
          title="Player records are part of Pro"
          hint="See each player's wins and losses across every session."
        />
      )}
    </Screen>
  );
}
