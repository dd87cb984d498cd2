import { RecordList } from "@/components/records/RecordList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppDispatch } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";

export function PlayerRecordsScreen() {
  const dispatch = useAppDispatch();
  const { isAllowed } = usePaidAction("fullHistory");

  return (
    <Screen
      header={<Header title="Player records" subtitle="Across all sessions" />}
      isScrollable={!isAllowed}
    >
      {isAllowed ? (
        <RecordList />
      ) : (
        <EmptyState
          icon="ribbon"
          tone="violet"
          title="Player records are part of Pro"
          hint="See each player's wins and losses across every session."
        >
          <Button
            label="See Pro"
            variant="upgrade"
            onPress={() => dispatch(upgradeOpened("fullHistory"))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
